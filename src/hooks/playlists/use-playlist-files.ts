import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import { logError } from '@/src/domain/log-error';
import type { PlaylistImport } from '@/src/domain/playlists/resolve-locations';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

/** The data is null when the user cancelled the picker. */
export function useImportPlaylist(): UseMutationResult<PlaylistImport | null, Error, void> {
	const { playlists } = useServices();

	return useMutation({
		mutationFn: () => playlists.importPlaylist(),
		onError: (error) => logError('Playlist import failed', error),
	});
}

/** Takes a playlist id, and shows the outcome in a toast. */
export function useExportPlaylist(
	onSettled: () => void
): UseMutationResult<string | null, Error, string> {
	const { playlists } = useServices();
	const { showToast } = useToast();

	return useMutation({
		mutationFn: (playlistId) => playlists.exportPlaylist(playlistId),
		onSuccess(fileName) {
			if (fileName !== null) showToast(`Saved “${fileName}”`);
		},
		onError(error, playlistId) {
			logError(`Playlist export failed for playlistId ${playlistId}`, error);
			showToast(`Couldn't export the playlist. ${getFailureReason(error)}`);
		},
		onSettled: () => onSettled(),
	});
}
