import { TRACK_SUMMARY_COLUMNS } from '@/src/database/catalog/track-queries';
import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { PageRange } from '@/src/domain/catalog/library-list';
import { createId } from '@/src/domain/id';
import type { EntryCounts, PlaylistEntry } from '@/src/domain/playlists/playlist';
import { splitIntoBatches } from '@/src/domain/split-into-batches';
import type { TrackSummary } from '@/src/domain/track';
import { ITEMS_PER_YIELD, type YieldControl } from '@/src/domain/yielding-loops';

const PLAYABLE_ENTRIES = 'playlist_entries WHERE playlist_id = ? AND NOT is_hidden';
const ENTRY_COLUMNS = 'id, playlist_id AS playlistId, track_id AS trackId, position';

interface EntryRow {
	readonly id: string;
	readonly playlistId: string;
	readonly trackId: string;
	readonly position: number;
}

export async function countEntries(sql: SqlReader, playlistId: string): Promise<EntryCounts> {
	const counts = await sql.getRow<EntryCounts>(
		`SELECT total(NOT is_hidden) AS playableCount, total(is_hidden) AS hiddenCount
		FROM playlist_entries WHERE playlist_id = ?`,
		[playlistId]
	);
	return counts ?? { playableCount: 0, hiddenCount: 0 };
}

export async function getPlayableEntries(
	sql: SqlReader,
	playlistId: string,
	{ offset, limit }: PageRange
): Promise<PlaylistEntry[]> {
	const rows = await sql.getRows<TrackSummary & { entryId: string }>(
		`SELECT entryId, ${TRACK_SUMMARY_COLUMNS}
		FROM (
			SELECT id AS entryId, track_id, position FROM ${PLAYABLE_ENTRIES}
			ORDER BY position LIMIT ? OFFSET ?
		)
		CROSS JOIN tracks ON id = track_id ORDER BY position`,
		[playlistId, limit, offset]
	);
	return rows.map(({ entryId, ...track }) => ({ id: entryId, track }));
}

/** Includes hidden and unavailable tracks. */
export function getEntryTrackIds(sql: SqlReader, playlistId: string): Promise<string[]> {
	return sql.getValues(
		'SELECT track_id FROM playlist_entries WHERE playlist_id = ? ORDER BY position',
		[playlistId]
	);
}

/** Skips tracks that no longer exist, and resolves with the ids of the new entries. */
export async function appendEntries(
	transaction: SqlTransaction,
	playlistId: string,
	trackIds: readonly string[]
): Promise<string[]> {
	const rows = await transaction.getRows<{ id: string }>(
		`INSERT INTO playlist_entries (id, playlist_id, track_id, position)
		SELECT element.value ->> 0, ?, tracks.id, element.key + (
			SELECT coalesce(max(position) + 1, 0) FROM playlist_entries WHERE playlist_id = ?
		)
		FROM json_each(?) AS element CROSS JOIN tracks WHERE tracks.id = element.value ->> 1
		RETURNING id`,
		[playlistId, playlistId, JSON.stringify(trackIds.map((trackId) => [createId(), trackId]))]
	);
	return rows.map(({ id }) => id);
}

/** Yields after each batch, so a cancellation during the last one also rolls `transaction` back. */
export async function appendEntriesYielding(
	transaction: SqlTransaction,
	playlistId: string,
	trackIds: readonly string[],
	yieldControl: YieldControl
): Promise<void> {
	for (const batch of splitIntoBatches(trackIds, ITEMS_PER_YIELD)) {
		await appendEntries(transaction, playlistId, batch);
		await yieldControl();
	}
}

/** `toIndex` counts playable entries only. All other entries keep their relative order. */
export async function moveEntry(
	transaction: SqlTransaction,
	entryId: string,
	toIndex: number
): Promise<void> {
	const entry = await transaction.getRow<EntryRow>(
		`SELECT ${ENTRY_COLUMNS} FROM playlist_entries WHERE id = ?`,
		[entryId]
	);
	if (!entry) throw new Error(`No playlist entry exists for entryId ${entryId}`);
	const target = await transaction.getRow<EntryRow>(
		`SELECT ${ENTRY_COLUMNS} FROM ${PLAYABLE_ENTRIES} ORDER BY position LIMIT 1 OFFSET ?`,
		[entry.playlistId, toIndex]
	);
	if (!target) {
		throw new RangeError(
			`toIndex ${toIndex} is out of range for playlistId ${entry.playlistId}`
		);
	}

	await transaction.runStatement(
		`UPDATE playlist_entries SET position = iif(id = ?, ?, position + ?)
		WHERE playlist_id = ? AND position BETWEEN ? AND ?`,
		[
			entryId,
			target.position,
			Math.sign(entry.position - target.position),
			entry.playlistId,
			Math.min(entry.position, target.position),
			Math.max(entry.position, target.position),
		]
	);
}

/** Resolves with the deleted rows. */
export function deleteEntries(
	transaction: SqlTransaction,
	entryIds: readonly string[]
): Promise<EntryRow[]> {
	return transaction.getRows(
		`DELETE FROM playlist_entries WHERE id IN (SELECT value FROM json_each(?))
		RETURNING ${ENTRY_COLUMNS}`,
		[JSON.stringify(entryIds)]
	);
}

export async function deleteAllEntries(
	transaction: SqlTransaction,
	playlistId: string
): Promise<void> {
	await transaction.runStatement('DELETE FROM playlist_entries WHERE playlist_id = ?', [
		playlistId,
	]);
}

/** Inserts a deleted row at its former position, unless its playlist or track no longer exists. */
export async function reinsertEntry(
	transaction: SqlTransaction,
	{ id, playlistId, trackId, position }: EntryRow
): Promise<void> {
	const conflictingEntry = await transaction.getRow(
		'SELECT id FROM playlist_entries WHERE playlist_id = ? AND position = ?',
		[playlistId, position]
	);
	if (conflictingEntry) {
		await transaction.runStatement(
			'UPDATE playlist_entries SET position = position + 1 WHERE playlist_id = ? AND position >= ?',
			[playlistId, position]
		);
	}
	await transaction.runStatement(
		`INSERT INTO playlist_entries (id, playlist_id, track_id, position)
		SELECT ?, playlists.id, tracks.id, ? FROM playlists, tracks
		WHERE playlists.id = ? AND tracks.id = ?
		ON CONFLICT DO NOTHING`,
		[id, position, playlistId, trackId]
	);
}
