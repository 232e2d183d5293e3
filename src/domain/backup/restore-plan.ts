import type { EqSettings } from '@/src/domain/equalizer/eq-settings';
import {
	isPathIncluded,
	type DirectorySelection,
} from '@/src/domain/libraries/directory-selection';
import { memoizeByKey } from '@/src/domain/memoize';
import { getParentPath, getPathKey } from '@/src/domain/path';
import { isAbsolutePath } from '@/src/domain/path-matcher';
import { forEachYielding, type YieldControl } from '@/src/domain/yielding-loops';

import type {
	Backup,
	BackupBlacklistEntry,
	BackupPlaylist,
	BackupSettings,
	BackupTrack,
} from './backup-format';
import { isSameJson } from './is-same-json';
import { createDirectoryMapper } from './map-directories';
import { matchTracks, type DeviceTrack } from './match-tracks';
import { mergeLibraries, type LibraryChange } from './merge-libraries';
import { mergePlaylists, type PlaylistChange, type PlaylistContents } from './merge-playlists';
import { mergeTracks, type TrackChanges } from './merge-tracks';

export interface DeviceStorage {
	readonly mountedRootPaths: readonly string[];
	readonly audioFiles: readonly { readonly path: string; readonly durationMs: number | null }[];
}

export interface DeviceState extends DeviceStorage {
	/** A backup of this device as it is now. */
	readonly current: Backup;
	readonly indexedTracks: readonly DeviceTrack[];
}

/** What a restore changes. It lists nothing that is already as the backup has it. */
export interface RestorePlan {
	readonly libraryChanges: readonly LibraryChange[];
	readonly playlistChanges: readonly PlaylistChange[];
	readonly trackChanges: TrackChanges;
	readonly newBlacklistEntries: readonly BackupBlacklistEntry[];
	readonly globalEqProfile: EqSettings | null;
	readonly changedSettings: BackupSettings;
	/** Matched files that need a track row. */
	readonly unindexedTracks: readonly DeviceTrack[];
	/** The number of matched tracks that are outside every library or on an unmounted volume. */
	readonly unavailableTrackCount: number;
	readonly unmatchedTracks: readonly BackupTrack[];
	readonly unmatchedDirectories: readonly string[];
}

export async function planRestore(
	backup: Backup,
	device: DeviceState,
	yieldControl: YieldControl
): Promise<RestorePlan> {
	const { current, audioFiles, mountedRootPaths } = device;
	const mapDirectory = await createDirectoryMapper(
		getUris(backup),
		audioFiles.map(({ path }) => path),
		mountedRootPaths,
		yieldControl
	);
	const libraryMerge = mergeLibraries(backup.libraries, current.libraries, mapDirectory);
	const selections = [
		...current.libraries,
		...libraryMerge.libraryChanges.map(({ selection }) => selection),
	];
	const matches = await matchTracks(
		backup.tracks,
		await listDeviceTracks(device, selections, yieldControl),
		mountedRootPaths,
		yieldControl
	);
	const matchedUris = matches.map((track) => track?.uri);
	const matchedTracks = [...new Set(matches)].filter((track) => track !== null);

	return {
		...libraryMerge,
		playlistChanges: mergePlaylists(
			resolvePlaylists(backup.playlists, matchedUris),
			resolvePlaylists(current.playlists, getUris(current))
		),
		trackChanges: await mergeTracks(backup.tracks, matchedUris, current.tracks, yieldControl),
		newBlacklistEntries: getNewBlacklistEntries(backup, current),
		globalEqProfile: isSameJson(backup.globalEqProfile, current.globalEqProfile)
			? null
			: backup.globalEqProfile,
		changedSettings: getChangedSettings(backup.settings, current.settings),
		unindexedTracks: matchedTracks.filter(({ id }) => id === null),
		unavailableTrackCount: matchedTracks.filter(({ isAvailable }) => !isAvailable).length,
		unmatchedTracks: backup.tracks.filter((_, index) => matches[index] === null),
	};
}

function getUris({ tracks }: Backup): string[] {
	return tracks.map(({ uri }) => uri);
}

/** Lists the tracks as they will be after a scan of `selections`, and all other audio files. */
async function listDeviceTracks(
	{ indexedTracks, audioFiles }: DeviceState,
	selections: readonly DirectorySelection[],
	yieldControl: YieldControl
): Promise<DeviceTrack[]> {
	const isDirectoryIncluded = memoizeByKey((directory) =>
		selections.some((selection) => isPathIncluded(selection, directory))
	);
	const tracksByKey = new Map<string, DeviceTrack>();
	await forEachYielding(indexedTracks, yieldControl, (track) =>
		tracksByKey.set(getUriKey(track.uri), track)
	);
	await forEachYielding(audioFiles, yieldControl, ({ path, durationMs }) => {
		const key = getUriKey(path);
		const isAvailable = isDirectoryIncluded(getParentPath(path));
		tracksByKey.set(key, {
			id: null,
			uri: path,
			durationMs,
			...tracksByKey.get(key),
			isAvailable,
		});
	});
	return [...tracksByKey.values()];
}

/** Paths ignore letter case, and the URIs of cloud tracks do not. */
function getUriKey(uri: string): string {
	return isAbsolutePath(uri) ? getPathKey(uri) : uri;
}

function resolvePlaylists(
	playlists: readonly BackupPlaylist[],
	urisByIndex: readonly (string | undefined)[]
): PlaylistContents[] {
	return playlists.map(({ trackIndexes, ...playlist }) => ({
		...playlist,
		trackUris: trackIndexes.flatMap((index) => urisByIndex[index] ?? []),
	}));
}

function getNewBlacklistEntries(backup: Backup, current: Backup): BackupBlacklistEntry[] {
	const getEntryKey = ({ type, key }: BackupBlacklistEntry): string => `${type}:${key}`;
	const currentKeys = new Set(current.blacklist.map(getEntryKey));
	return backup.blacklist.filter((entry) => !currentKeys.has(getEntryKey(entry)));
}

function getChangedSettings(
	settings: BackupSettings,
	currentSettings: Readonly<Record<string, unknown>>
): BackupSettings {
	return Object.fromEntries(
		Object.entries(settings).filter(
			([name, value]) => !isSameJson(value, currentSettings[name])
		)
	);
}
