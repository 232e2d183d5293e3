import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';

/** Resolves with the indexes into `trackIds` of the tracks that can play now, in ascending order. */
export async function getPlayableIndexes(
	sql: SqlReader,
	trackIds: readonly string[],
	isOnline: boolean
): Promise<number[]> {
	const rows = await sql.getRows<{ key: number }>(
		`SELECT key FROM json_each(?) AS queued
		WHERE EXISTS (
			SELECT 1 FROM playable_tracks WHERE id = queued.value AND (source = 'local' OR ?)
		)
		ORDER BY key`,
		[JSON.stringify(trackIds), Number(isOnline)]
	);
	return rows.map((row) => row.key);
}

/** Resolves with the indexes into `trackIds` of the tracks that are deleted or blacklisted. */
export async function getExcludedIndexes(
	sql: SqlReader,
	trackIds: readonly string[]
): Promise<number[]> {
	const rows = await sql.getRows<{ key: number }>(
		`SELECT key FROM json_each(?)
		WHERE value NOT IN (SELECT id FROM tracks) OR value IN (
			SELECT id FROM hidden_tracks WHERE EXISTS (
				SELECT 1 FROM track_blacklist_keys CROSS JOIN blacklist_entries USING (type, key)
				WHERE track_id = hidden_tracks.id
			)
		)`,
		[JSON.stringify(trackIds)]
	);
	return rows.map((row) => row.key);
}

/** Resolves with one duration for each of `trackIds`; that of a deleted track is 0. */
export async function getTrackDurations(
	sql: SqlReader,
	trackIds: readonly string[]
): Promise<number[]> {
	const row = await sql.getRow<{ durations: string }>(
		`SELECT json_group_array(coalesce(duration_ms, 0)) AS durations
		FROM json_each(?) AS queued LEFT JOIN tracks ON tracks.id = queued.value`,
		[JSON.stringify(trackIds)]
	);
	return row ? JSON.parse(row.durations) : [];
}

export async function recordPlay(
	transaction: SqlTransaction,
	trackId: string,
	playedAt: number
): Promise<void> {
	await transaction.runStatement(
		'UPDATE tracks SET play_count = play_count + 1, last_played_at = ? WHERE id = ?',
		[playedAt, trackId]
	);
}

/** Ignores the network: a cloud track that is already playing continues from its buffer. */
export async function isTrackAvailable(sql: SqlReader, trackId: string): Promise<boolean> {
	return (await sql.getRow('SELECT 1 FROM playable_tracks WHERE id = ?', [trackId])) !== null;
}
