import type { PlayOptions } from './player-state';

/** Returns `startIndex`, or the index of `startTrackId` when that track is now elsewhere. */
export function resolveStartIndex(
	trackIds: readonly string[],
	{ startIndex, startTrackId }: PlayOptions
): number | undefined {
	// A playlist may repeat the track, so a `startIndex` that still holds it takes precedence.
	if (startTrackId === undefined || trackIds[startIndex ?? -1] === startTrackId)
		return startIndex;
	const trackIndex = trackIds.indexOf(startTrackId);
	return trackIndex < 0 ? startIndex : trackIndex;
}
