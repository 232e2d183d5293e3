/** The media index and the tag parser can report slightly different durations for one file. */
const DURATION_TOLERANCE_MS = 1000;

export interface TrackFingerprint {
	readonly uri: string;
	/** Equal for files with the same size and tags. */
	readonly fingerprint: string;
	readonly durationMs: number;
}

export interface TrackMove {
	readonly oldPath: string;
	readonly newPath: string;
}

/** Pairs each new track with the one missing track that has its size, duration and tags. */
export function matchMovedTracks(
	missingTracks: readonly TrackFingerprint[],
	newTracks: readonly TrackFingerprint[]
): TrackMove[] {
	// Null marks a fingerprint that several missing tracks share.
	const missingByFingerprint = new Map<string, TrackFingerprint | null>();
	for (const track of missingTracks) {
		const isAmbiguous = missingByFingerprint.has(track.fingerprint);
		missingByFingerprint.set(track.fingerprint, isAmbiguous ? null : track);
	}

	const moves: TrackMove[] = [];
	for (const { uri, fingerprint, durationMs } of newTracks) {
		const missingTrack = missingByFingerprint.get(fingerprint);
		if (
			missingTrack &&
			Math.abs(missingTrack.durationMs - durationMs) <= DURATION_TOLERANCE_MS
		) {
			moves.push({ oldPath: missingTrack.uri, newPath: uri });
			missingByFingerprint.delete(fingerprint);
		}
	}
	return moves;
}
