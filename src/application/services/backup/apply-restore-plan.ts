import { createUnreadableResult } from '@/src/application/services/scan/read-track';
import {
	getTrackIdsByUri,
	insertNamedBlacklistEntries,
	saveTrackEqProfiles,
	updateTrackStatistics,
} from '@/src/database/backup/restore-repository';
import {
	getLibraries,
	insertLibrary,
	updateActiveLibrary,
	updateLibrarySelection,
} from '@/src/database/libraries/library-repository';
import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import { appendEntries, deleteAllEntries } from '@/src/database/playlists/entry-repository';
import { insertPlaylist } from '@/src/database/playlists/playlist-repository';
import { insertBlacklistEntries } from '@/src/database/blacklist/blacklist-repository';
import { saveEqProfile } from '@/src/database/equalizer/eq-profile-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import { upsertTracks } from '@/src/database/tracks/track-index-repository';
import type { DeviceTrack } from '@/src/domain/backup/match-tracks';
import type { LibraryChange } from '@/src/domain/backup/merge-libraries';
import type { PlaylistChange } from '@/src/domain/backup/merge-playlists';
import type { TrackChanges } from '@/src/domain/backup/merge-tracks';
import type { RestorePlan } from '@/src/domain/backup/restore-plan';
import { createId } from '@/src/domain/id';
import { splitIntoBatches } from '@/src/domain/split-into-batches';
import { ITEMS_PER_YIELD, type YieldControl } from '@/src/domain/yielding-loops';

/** Writes every part of `plan` except its settings. */
export async function applyRestorePlan(
	transaction: SqlTransaction,
	plan: RestorePlan,
	yieldControl: YieldControl
): Promise<void> {
	for (const change of plan.libraryChanges) await applyLibraryChange(transaction, change);
	await insertUnindexedTracks(transaction, plan.unindexedTracks, yieldControl);
	await applyTrackChanges(transaction, plan.trackChanges, yieldControl);
	await insertNamedBlacklistEntries(transaction, plan.newBlacklistEntries);
	if (plan.globalEqProfile) await saveEqProfile(transaction, null, plan.globalEqProfile);
	for (const change of plan.playlistChanges)
		await applyPlaylistChange(transaction, change, yieldControl);
	if (hasMembershipChanges(plan)) await syncLibraryMembership(transaction);
}

export function hasMembershipChanges(plan: RestorePlan): boolean {
	return plan.libraryChanges.length > 0 || plan.unindexedTracks.length > 0;
}

async function applyLibraryChange(
	transaction: SqlTransaction,
	{ name, selection, isActivated }: LibraryChange
): Promise<void> {
	const library = (await getLibraries(transaction)).find((other) => other.name === name);
	const id = library?.id ?? createId();
	if (!library) await insertLibrary(transaction, { id, name, createdAt: Date.now() });
	await updateLibrarySelection(transaction, id, selection);
	if (isActivated) await updateActiveLibrary(transaction, id);
}

/** Lists files by name without opening them. The next scan reads their tags and keeps their ids. */
async function insertUnindexedTracks(
	transaction: SqlTransaction,
	tracks: readonly DeviceTrack[],
	yieldControl: YieldControl
): Promise<void> {
	for (const batch of splitIntoBatches(tracks, ITEMS_PER_YIELD)) {
		await yieldControl();
		const records = batch.map(
			({ uri, durationMs }) =>
				createUnreadableResult({ path: uri, durationMs, modifiedAt: 0 }).record
		);
		await upsertTracks(transaction, records);
	}
}

async function applyTrackChanges(
	transaction: SqlTransaction,
	{ ratings, playHistories, eqProfiles, blacklistEntries }: TrackChanges,
	yieldControl: YieldControl
): Promise<void> {
	const statisticsChanges = [...new Set([...ratings, ...playHistories])];
	for (const batch of splitIntoBatches(statisticsChanges, ITEMS_PER_YIELD)) {
		await yieldControl();
		await updateTrackStatistics(transaction, batch);
	}
	await saveTrackEqProfiles(transaction, eqProfiles);
	const keys = await getTrackIdsByUri(
		transaction,
		blacklistEntries.map(({ uri }) => uri)
	);
	await insertBlacklistEntries(transaction, { type: 'track', keys });
}

async function applyPlaylistChange(
	transaction: SqlTransaction,
	change: PlaylistChange,
	yieldControl: YieldControl
): Promise<void> {
	if (change.isNew) await insertPlaylist(transaction, change);
	else await deleteAllEntries(transaction, change.id);
	for (const uris of splitIntoBatches(change.trackUris, ITEMS_PER_YIELD)) {
		await yieldControl();
		await appendEntries(transaction, change.id, await getTrackIdsByUri(transaction, uris));
	}
}
