import type { ReactElement } from 'react';

import { COLLECTION_ICONS } from '@/src/components/browse/collection-artwork';
import { EmptyState } from '@/src/components/ui/empty-state';
import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import { MIN_TOP_RATING, RECENTLY_ADDED_DAYS } from '@/src/domain/catalog/smart-playlists';
import type { NamedCollection, SmartRule } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { useEntryCounts } from '@/src/hooks/playlists/use-playlist-entries';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

const SMART_PLAYLIST_MESSAGES: Readonly<Record<SmartRule, string>> = {
	top25: 'The songs you play most will appear here.',
	topRated: `Songs you rate ${MIN_TOP_RATING} stars or more will appear here.`,
	recentAdded: `Songs added in the last ${RECENTLY_ADDED_DAYS} days will appear here.`,
	recentPlayed: 'Songs will appear here as you listen.',
};

interface EmptyUserPlaylistProps {
	readonly playlistId: string;
	readonly name: string;
}

function EmptyUserPlaylist({ playlistId, name }: EmptyUserPlaylistProps): ReactElement {
	const navigation = useAppNavigation();
	const hiddenCount = useEntryCounts(playlistId).data?.hiddenCount;
	const message = hiddenCount
		? `This playlist still has ${formatCount(hiddenCount, 'song')}, hidden or unavailable for now.`
		: 'No songs yet. Long-press a song or album, then choose Add to playlist.';

	return (
		<EmptyState
			icon={COLLECTION_ICONS.playlist}
			title={name}
			message={message}
			action={{
				label: 'Find songs',
				icon: 'magnify',
				onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
			}}
		/>
	);
}

/** Only playlists exist without tracks; a collection of any other kind is then missing. */
export function EmptyPlaylistState({ collection, name }: NamedCollection): ReactElement | null {
	const { playCollection } = usePlayActions();
	if (collection.kind === 'playlist') {
		return <EmptyUserPlaylist playlistId={collection.playlistId} name={name} />;
	}
	if (collection.kind !== 'smartPlaylist') return null;

	return (
		<EmptyState
			icon={COLLECTION_ICONS.smartPlaylist}
			title={name}
			message={SMART_PLAYLIST_MESSAGES[collection.smartRule]}
			action={{
				label: 'Shuffle all songs',
				icon: 'shuffle-variant',
				onPress: () => playCollection(ALL_TRACKS, { isShuffled: true }),
			}}
		/>
	);
}
