import type { ReactElement } from 'react';

import { EmptyPlaylistState } from '@/src/components/detail/empty-playlist-state';
import { MissingCollectionState } from '@/src/components/detail/missing-collection-state';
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
	const { error, refetch } = playlists.error ? playlists : counts;
	if (error)
		return <ErrorState title="Couldn't load the playlist" error={error} onRetry={refetch} />;
	if (!playlists.data || !counts.data) return <ListSkeleton />;

	const { playableCount, hiddenCount } = counts.data;
	const playlist = playlists.data.find(({ id }) => id === playlistId);
	if (!playlist) return <MissingCollectionState kind="playlist" />;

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
