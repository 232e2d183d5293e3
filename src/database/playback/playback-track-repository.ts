import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';

interface ReachableSources {
	readonly isOnline: boolean;
	/** `is_available` alone is not enough: it reflects an ejected volume only after the next scan. */
	readonly mountedRootPaths: readonly string[];
}

/** Resolves with the indexes into `trackIds` of the tracks that can play now, in ascending order. */
export async function getPlayableIndexes(
	sql: SqlReader,
	trackIds: readonly string[],
	{ isOnline, mountedRootPaths }: ReachableSources
): Promise<number[]> {
	const rows = await sql.getRows<{ key: number }>(
		`SELECT queued.key FROM json_each(?) AS queued
		CROSS JOIN playable_tracks ON playable_tracks.id = queued.value
		WHERE (source = 'cloud' AND ?)
			OR EXISTS (SELECT 1 FROM json_each(?) AS root WHERE instr(uri, root.value || '/') = 1)
		ORDER BY queued.key`,
		[JSON.stringify(trackIds), Number(isOnline), JSON.stringify(mountedRootPaths)]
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
			SELECT track_id FROM blacklist_entries JOIN track_blacklist_keys USING (type, key)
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
		FROM json_each(?) AS queued
		LEFT JOIN tracks INDEXED BY track_durations ON tracks.id = queued.value`,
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
