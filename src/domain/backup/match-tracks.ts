import { isWithinDirectory } from '@/src/domain/path';
import {
	indexCandidates,
	type PathCandidate,
	type PathMatch,
	type PathMatcher,
} from '@/src/domain/path-matcher';
import { getGroupingKey } from '@/src/domain/text-keys';
import { isSameVolumeKind, removeVolumeRoot, replaceVolumeRoot } from '@/src/domain/volume-path';
import {
	filterYielding,
	forEachYielding,
	mapYielding,
	type YieldControl,
} from '@/src/domain/yielding-loops';

import type { BackupTrack } from './backup-format';

/** Decoders differ in how they count encoder padding and estimate a variable bit rate. */
const DURATION_TOLERANCE_MS = 2000;

/** An indexed track, or an audio file that no scan has read yet. */
export interface DeviceTrack extends PathCandidate {
	/** Null for a file that is not indexed. */
	readonly id: string | null;
	readonly durationMs: number | null;
}

type TrackIdentity = Pick<BackupTrack, 'uri' | 'durationMs'>;

/**
 * Returns the device track of each element of `tracks`, or null. Many albums have an
 * "01 Intro.mp3", so a suffix shorter than the path within the volume counts only when the
 * durations agree and no other track matches that file as well or better.
 */
export async function matchTracks(
	tracks: readonly TrackIdentity[],
	deviceTracks: readonly DeviceTrack[],
	mountedRootPaths: readonly string[],
	yieldControl: YieldControl
): Promise<(DeviceTrack | null)[]> {
	const candidates = await omitReplacedTracks(deviceTracks, mountedRootPaths, yieldControl);
	const matcher = await indexCandidates(candidates, yieldControl);
	const matches = await mapYielding(tracks, yieldControl, (track) => ({
		track,
		...matchUri(matcher, track.uri, mountedRootPaths),
	}));

	const bestMatches = new Map<
		DeviceTrack | null,
		{ segmentCount: number; track: TrackIdentity | null }
	>();
	await forEachYielding(matches, yieldControl, ({ track, candidate, segmentCount }) => {
		const bestCount = bestMatches.get(candidate)?.segmentCount ?? 0;
		if (segmentCount >= bestCount) {
			bestMatches.set(candidate, {
				segmentCount,
				track: segmentCount > bestCount ? track : null,
			});
		}
	});

	return mapYielding(matches, yieldControl, ({ track, candidate }) => {
		if (!candidate || hasSameRelativePath(track, candidate)) return candidate;
		const isBestMatch = bestMatches.get(candidate)?.track === track;
		return isBestMatch && hasCompatibleDuration(track, candidate) ? candidate : null;
	});
}

/** A tie goes to the same path within a volume, preferably one of the same kind. */
function matchUri(
	{ matchPath }: PathMatcher<DeviceTrack>,
	uri: string,
	mountedRootPaths: readonly string[]
): PathMatch<DeviceTrack> {
	const match = matchPath(uri);
	if (match.candidate || match.segmentCount === 0) return match;

	const preferredRootPaths = mountedRootPaths.filter((rootPath) =>
		isSameVolumeKind(rootPath, uri)
	);
	const exactMatch = [...preferredRootPaths, ...mountedRootPaths]
		.map((rootPath) => matchPath(replaceVolumeRoot(uri, rootPath)))
		.find(({ segmentCount }) => segmentCount === Infinity);
	return exactMatch ?? match;
}

/** A replaced card leaves unavailable tracks, which must not take precedence over their copies. */
async function omitReplacedTracks(
	deviceTracks: readonly DeviceTrack[],
	mountedRootPaths: readonly string[],
	yieldControl: YieldControl
): Promise<readonly DeviceTrack[]> {
	const isUnmounted = ({ uri, isAvailable }: DeviceTrack): boolean =>
		!isAvailable && !mountedRootPaths.some((rootPath) => isWithinDirectory(uri, rootPath));
	if (!deviceTracks.some(isUnmounted)) return deviceTracks;

	const availableTracks = deviceTracks.filter(({ isAvailable }) => isAvailable);
	const availableKeys = new Set(
		await mapYielding(availableTracks, yieldControl, getRelativePathKey)
	);
	return filterYielding(
		deviceTracks,
		yieldControl,
		(track) => !isUnmounted(track) || !availableKeys.has(getRelativePathKey(track))
	);
}

function getRelativePathKey({ uri }: Pick<PathCandidate, 'uri'>): string {
	return getGroupingKey(removeVolumeRoot(uri));
}

function hasSameRelativePath(track: TrackIdentity, candidate: DeviceTrack): boolean {
	return (
		track.uri === candidate.uri || getRelativePathKey(track) === getRelativePathKey(candidate)
	);
}

function hasCompatibleDuration(track: TrackIdentity, candidate: DeviceTrack): boolean {
	if (!track.durationMs || !candidate.durationMs) return true;
	return Math.abs(track.durationMs - candidate.durationMs) <= DURATION_TOLERANCE_MS;
}
