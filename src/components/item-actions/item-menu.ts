import type { IconName } from '@/src/components/ui/icon';
import { getSingleTrackId, isSameCollection } from '@/src/domain/browse/collection-identity';
import type { RelatedCollections } from '@/src/domain/catalog/collection-summary';
import type { CollectionRef } from '@/src/domain/collection';
import type { ItemActionsRequest } from '@/src/hooks/browse/use-item-actions';

import type { ItemCommand } from './item-commands';
import type { ItemFlowName } from './item-flows';

export interface ItemMenuEntry {
	readonly icon: IconName;
	readonly label: string;
	readonly description?: string;
	readonly isDestructive?: boolean;
	readonly command: ItemCommand;
}

const SELECT_ENTRY: ItemMenuEntry = {
	icon: 'checkbox-marked-circle-outline',
	label: 'Select',
	command: { type: 'select' },
};

const REMOVE_ENTRY: ItemMenuEntry = {
	icon: 'minus-circle-outline',
	label: 'Remove from playlist',
	command: { type: 'remove' },
};

function toFlowCommand(flowName: ItemFlowName): ItemCommand {
	return { type: 'startFlow', flowName };
}

/** Omits a destination that is already on screen as `currentCollection`. */
function getNavigationEntries(
	{ album, artists }: RelatedCollections,
	currentCollection: CollectionRef | null
): ItemMenuEntry[] {
	const entries: ItemMenuEntry[] = [];
	if (album && !isSameCollection(album.collection, currentCollection)) {
		entries.push({
			icon: 'album',
			label: 'Go to album',
			command: { type: 'open', destination: album },
		});
	}

	const otherArtists = artists.filter(
		({ collection }) => !isSameCollection(collection, currentCollection)
	);
	const [firstArtist] = otherArtists;
	if (firstArtist) {
		const command: ItemCommand =
			otherArtists.length > 1
				? { type: 'chooseArtist', artists: otherArtists }
				: { type: 'open', destination: firstArtist };
		entries.push({ icon: 'account-music', label: 'Go to artist', command });
	}
	return entries;
}

/** Returns the actions that apply to the tracks of the request's target. */
export function getTrackEntries(
	request: ItemActionsRequest,
	related: RelatedCollections | undefined
): ItemMenuEntry[] {
	const isSingleTrack = getSingleTrackId(request.target.collection) !== null;

	return [
		{
			icon: 'playlist-music',
			label: 'Add to playlist',
			command: toFlowCommand('addToPlaylist'),
		},
		...(request.onRemove ? [REMOVE_ENTRY] : []),
		...(related ? getNavigationEntries(related, request.currentCollection) : []),
		...(request.onSelect ? [SELECT_ENTRY] : []),
		{ icon: 'tag-edit-outline', label: 'Edit tags', command: { type: 'editTags' } },
		{ icon: 'eye-off-outline', label: 'Blacklist', command: toFlowCommand('blacklist') },
		{
			icon: 'trash-can-outline',
			label: 'Delete file',
			description: isSingleTrack ? undefined : 'Deletes these songs from your device',
			isDestructive: true,
			command: toFlowCommand('deleteTracks'),
		},
	];
}

/** Returns the actions that apply to a user playlist itself. None of them changes an audio file. */
export function getPlaylistEntries(playlistId: string): ItemMenuEntry[] {
	return [
		{
			icon: 'playlist-edit',
			label: 'Edit playlist',
			command: { type: 'editPlaylist', playlistId },
		},
		{
			icon: 'pencil-outline',
			label: 'Rename playlist',
			command: toFlowCommand('renamePlaylist'),
		},
		{
			icon: 'tray-arrow-up',
			label: 'Export playlist',
			command: toFlowCommand('exportPlaylist'),
		},
		{
			icon: 'playlist-remove',
			label: 'Delete playlist',
			description: 'The songs stay on your device',
			command: toFlowCommand('deletePlaylist'),
		},
	];
}
