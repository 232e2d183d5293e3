import { filterYielding, forEachYielding, type YieldControl } from '@/src/domain/yielding-loops';

import type { BackupTrack } from './backup-format';
import { isSameJson } from './is-same-json';

export type TrackData = Omit<BackupTrack, 'uri' | 'title' | 'durationMs'>;

export interface TrackChange {
	readonly uri: string;
	readonly current: TrackData;
	readonly merged: TrackData;
}

/** Each list holds the tracks in which that part changes. */
export interface TrackChanges {
	readonly ratings: readonly TrackChange[];
	readonly playHistories: readonly TrackChange[];
	readonly eqProfiles: readonly TrackChange[];
	readonly blacklistEntries: readonly TrackChange[];
}

const EMPTY_TRACK_DATA: TrackData = {
	rating: 0,
	playCount: 0,
	lastPlayedAt: null,
	isBlacklisted: false,
	eqProfile: null,
};

/** `matchedUris` holds this device's URI for each element of `backupTracks`, or undefined. */
export async function mergeTracks(
	backupTracks: readonly BackupTrack[],
	matchedUris: readonly (string | undefined)[],
	currentTracks: readonly BackupTrack[],
	yieldControl: YieldControl
): Promise<TrackChanges> {
	const currentByUri = new Map<string, BackupTrack>();
	await forEachYielding(currentTracks, yieldControl, (track) =>
		currentByUri.set(track.uri, track)
	);
	// Copies of a file on two volumes can both match one track.
	const changesByUri = new Map<string, TrackChange>();
	await forEachYielding(backupTracks, yieldControl, (track, index) => {
		const uri = matchedUris[index];
		if (uri === undefined) return;
		const current = currentByUri.get(uri) ?? EMPTY_TRACK_DATA;
		const merged = mergeTrackData(track, changesByUri.get(uri)?.merged ?? current);
		changesByUri.set(uri, { uri, current, merged });
	});

	const changes = [...changesByUri.values()];
	const getChangesOf = (...fields: (keyof TrackData)[]): Promise<TrackChange[]> =>
		filterYielding(changes, yieldControl, ({ current, merged }) =>
			fields.some((field) => !isSameJson(current[field], merged[field]))
		);
	return {
		ratings: await getChangesOf('rating'),
		playHistories: await getChangesOf('playCount', 'lastPlayedAt'),
		eqProfiles: await getChangesOf('eqProfile'),
		blacklistEntries: await getChangesOf('isBlacklisted'),
	};
}

/** Takes the greater play count, because a sum would grow with each restore. */
function mergeTrackData(backup: TrackData, current: TrackData): TrackData {
	return {
		rating: backup.rating || current.rating,
		playCount: Math.max(backup.playCount, current.playCount),
		lastPlayedAt: Math.max(backup.lastPlayedAt ?? 0, current.lastPlayedAt ?? 0) || null,
		isBlacklisted: backup.isBlacklisted || current.isBlacklisted,
		eqProfile: backup.eqProfile ?? current.eqProfile,
	};
}
