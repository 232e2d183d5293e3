import { memoizeByKey } from '@/src/domain/memoize';
import { createPathMatcher, type PathCandidate } from '@/src/domain/path-matcher';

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

/**
 * Pairs missing tracks with the new tracks that have their size, duration and tags. Among identical
 * files the longest common path suffix decides, and a tie between missing tracks pairs neither.
 */
export function matchMovedTracks(
	missingTracks: readonly TrackFingerprint[],
	newTracks: readonly TrackFingerprint[]
): TrackMove[] {
	const moves = matchUnambiguousTracks(missingTracks, newTracks);
	if (moves.length === 0) return [];

	// Each pair removes a candidate, which can break a tie among the remaining tracks.
	const pairedPaths = new Set(moves.flatMap(({ oldPath, newPath }) => [oldPath, newPath]));
	const isUnpaired = ({ uri }: TrackFingerprint): boolean => !pairedPaths.has(uri);
	return moves.concat(
		matchMovedTracks(missingTracks.filter(isUnpaired), newTracks.filter(isUnpaired))
	);
}

function matchUnambiguousTracks(
	missingTracks: readonly TrackFingerprint[],
	newTracks: readonly TrackFingerprint[]
): TrackMove[] {
	const missingByFingerprint = groupByFingerprint(missingTracks);
	const getPathMatcher = memoizeByKey((fingerprint) => {
		const matcher = createPathMatcher<TrackFingerprint & PathCandidate>();
		for (const track of missingByFingerprint.get(fingerprint) ?? [])
			matcher.addCandidate({ ...track, isAvailable: false });
		return matcher;
	});

	const matchesByOldPath = new Map<string, { newPath: string; segmentCount: number }>();
	for (const { uri, fingerprint, durationMs } of newTracks) {
		const sources = missingByFingerprint.get(fingerprint);
		if (!sources) continue;
		const { candidate, segmentCount } = getPathMatcher(fingerprint).matchPath(uri);
		const source = sources.length === 1 ? sources[0] : candidate;
		if (!source || Math.abs(source.durationMs - durationMs) > DURATION_TOLERANCE_MS) continue;
		if (segmentCount > (matchesByOldPath.get(source.uri)?.segmentCount ?? -1)) {
			matchesByOldPath.set(source.uri, { newPath: uri, segmentCount });
		}
	}
	return [...matchesByOldPath].map(([oldPath, { newPath }]) => ({ oldPath, newPath }));
}

function groupByFingerprint(tracks: readonly TrackFingerprint[]): Map<string, TrackFingerprint[]> {
	const groups = new Map<string, TrackFingerprint[]>();
	for (const track of tracks) {
		const group = groups.get(track.fingerprint);
		if (group) group.push(track);
		else groups.set(track.fingerprint, [track]);
	}
	return groups;
}
