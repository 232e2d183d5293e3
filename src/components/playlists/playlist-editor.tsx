import type { ReactElement } from 'react';

import { EmptyPlaylistState } from '@/src/components/detail/empty-playlist-state';
import { EmptyState } from '@/src/components/ui/empty-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { toPlaylistCollection } from '@/src/domain/playlists/playlist';
import { useEntryCounts } from '@/src/hooks/playlists/use-playlist-entries';
import { usePlaylists } from '@/src/hooks/playlists/use-playlists';

import { PlaylistEditorHeader } from './playlist-editor-header';
import { PlaylistEntryList } from './playlist-entry-list';

/** Saves each edit as it is made. */
export function PlaylistEditor({ playlistId }: { readonly playlistId: string }): ReactElement {
	const playlists = usePlaylists();
	const counts = useEntryCounts(playlistId);
	if (playlists.error) return <ErrorState error={playlists.error} onRetry={playlists.refetch} />;
	if (counts.error) return <ErrorState error={counts.error} onRetry={counts.refetch} />;
	if (!playlists.data || !counts.data) return <ListSkeleton />;

	const { playableCount, hiddenCount } = counts.data;
	const playlist = playlists.data.find(({ id }) => id === playlistId);
	if (!playlist) {
		return (
			<EmptyState
				icon="playlist-remove"
				title="Playlist deleted"
				message="Its songs are still in your library."
			/>
		);
	}

	return (
		<>
			<PlaylistEditorHeader playlist={playlist} hiddenCount={hiddenCount} />
			{playableCount > 0 ? (
				<PlaylistEntryList playlistId={playlistId} entryCount={playableCount} />
			) : (
				<EmptyPlaylistState {...toPlaylistCollection(playlist)} />
			)}
		</>
	);
}
