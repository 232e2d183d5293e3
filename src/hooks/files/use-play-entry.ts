import { isSupportedAudioPath } from '@/src/domain/audio-format';
import type { FileEntry } from '@/src/domain/files/file-entry';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { useToast } from '@/src/hooks/use-toast';

/** Returns a function that plays the tracks among `entries`, in that order, from a given entry. */
export function usePlayEntry(
	entries: readonly FileEntry[],
	directoryName: string
): (entry: FileEntry) => void {
	const { playCollection } = usePlayActions();
	const { showToast } = useToast();

	return ({ path, trackId }) => {
		if (trackId === null) {
			showToast(
				isSupportedAudioPath(path)
					? "This song is blacklisted or isn't in your library"
					: "Spindle can't play this kind of file"
			);
			return;
		}
		const trackIds = entries.flatMap((entry) => entry.trackId ?? []);
		playCollection(
			{ collection: { kind: 'tracks', trackIds }, name: directoryName },
			{ startIndex: trackIds.indexOf(trackId) }
		);
	};
}
