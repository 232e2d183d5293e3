import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { SmartRule } from '@/src/domain/collection';
import type { Playlist } from '@/src/domain/playlists/playlist';
import { TRACK_TOPICS } from '@/src/hooks/query-client';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

const PLAYLISTS_QUERY_KEY = ['playlists'];

export function usePlaylists(): UseQueryResult<Playlist[]> {
	const { playlists } = useServices();

	return useQuery({
		queryKey: PLAYLISTS_QUERY_KEY,
		queryFn: () => playlists.getPlaylists(),
		meta: { topics: ['playlists'] },
	});
}

export function useSmartPlaylistTrackCount(smartRule: SmartRule): number | undefined {
	const { catalog } = useServices();

	return useQuery({
		queryKey: ['smartPlaylistTrackCount', smartRule],
		queryFn: () => catalog.countTracks({ kind: 'smartPlaylist', smartRule }),
		meta: { topics: TRACK_TOPICS },
	}).data;
}

/** Returns a function that shows the new order at once, and the stored order if saving fails. */
export function useMovePlaylist(): (playlist: Playlist, toIndex: number) => Promise<void> {
	const { playlists } = useServices();
	const queryClient = useQueryClient();
	const { reportFailure } = useActionToasts();

	return async (playlist, toIndex) => {
		queryClient.setQueryData<Playlist[]>(PLAYLISTS_QUERY_KEY, (currentPlaylists = []) => {
			const reorderedPlaylists = currentPlaylists.filter(({ id }) => id !== playlist.id);
			reorderedPlaylists.splice(toIndex, 0, playlist);
			return reorderedPlaylists;
		});
		await reportFailure(
			playlists.movePlaylist(playlist.id, toIndex),
			"Couldn't move the playlist"
		);
		await queryClient.invalidateQueries({ queryKey: PLAYLISTS_QUERY_KEY });
	};
}
