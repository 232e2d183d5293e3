import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import { formatCount } from '@/src/domain/format';
import { logError } from '@/src/domain/log-error';
import type { PlaylistImport } from '@/src/domain/playlists/resolve-locations';
import {
	useCancellableMutation,
	type CancellableMutation,
} from '@/src/hooks/use-cancellable-mutation';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

/** Calls `onFinished` unless there is an error or an unresolved entry for the caller to show. */
export function useImportPlaylist(
	onFinished: () => void
): CancellableMutation<PlaylistImport, void> {
	const { playlists } = useServices();
	const { showToast } = useToast();

	return useCancellableMutation((_variables, signal) => playlists.importPlaylist(signal), {
		onSuccess(result) {
			if (result && result.unresolvedEntries.length > 0) return;
			if (result?.playlist) {
				const trackCountText = formatCount(result.trackIds.length, 'song');
				showToast(`Imported “${result.playlist.name}” with ${trackCountText}`);
			}
			onFinished();
		},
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
