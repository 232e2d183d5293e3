import { useState, type ReactElement } from 'react';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { Sheet } from '@/src/components/ui/sheet';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { useAddToPlaylist } from '@/src/hooks/playlists/use-add-to-playlist';
import { usePlaylists } from '@/src/hooks/playlists/use-playlists';

import { CreatePlaylistFlow } from './create-playlist-flow';
import { DuplicateTracksDialog } from './duplicate-tracks-dialog';
import { PlaylistRow } from './playlist-row';

export function AddToPlaylistFlow({ target, onConfirm, onClose }: ItemFlowProps): ReactElement {
	const { data: playlists, isPending, isError, refetch } = usePlaylists();
	const { pendingAddition, choosePlaylist, addTracks } = useAddToPlaylist(
		target.collection,
		() => {
			onConfirm?.();
			onClose();
		}
	);
	const [isCreating, setIsCreating] = useState(false);

	if (isCreating)
		return <CreatePlaylistFlow target={target} onConfirm={onConfirm} onClose={onClose} />;
	if (pendingAddition) {
		return (
			<DuplicateTracksDialog
				addition={pendingAddition}
				onAdd={(trackIds) => addTracks(pendingAddition.playlist, trackIds)}
				onDismiss={onClose}
			/>
		);
	}

	return (
		<Sheet isVisible title="Add to playlist" onDismiss={onClose}>
			<ListRow
				title="New playlist"
				leading={<IconBadge icon="plus" shape="square" size={THUMBNAIL_SIZE} />}
				onPress={() => setIsCreating(true)}
			/>
			{isPending && <ListSkeleton rowCount={2} />}
			{isError && (
				<ListRow
					title="Couldn't load your playlists"
					subtitle="Tap to retry"
					leading={
						<IconBadge
							icon="refresh"
							shape="square"
							tone="error"
							size={THUMBNAIL_SIZE}
						/>
					}
					onPress={refetch}
				/>
			)}
			{playlists?.map((playlist) => (
				<PlaylistRow
					key={playlist.id}
					playlist={playlist}
					onPress={() => choosePlaylist(playlist)}
				/>
			))}
		</Sheet>
	);
}
