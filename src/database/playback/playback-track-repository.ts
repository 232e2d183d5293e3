import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';

interface ReachableSources {
	readonly isOnline: boolean;
	/** `is_available` alone is not enough: it reflects an ejected volume only after the next scan. */
	readonly mountedRootPaths: readonly string[];
}

/** Resolves with the indexes into `trackIds` of the tracks that can play now, in ascending order. */
export function getPlayableIndexes(
	sql: SqlReader,
	trackIds: readonly string[],
	{ isOnline, mountedRootPaths }: ReachableSources
): Promise<number[]> {
	return sql.getValues(
		`SELECT queued.key FROM json_each(?) AS queued
		CROSS JOIN playable_tracks ON playable_tracks.id = queued.value
		WHERE (source = 'cloud' AND ?)
			OR EXISTS (SELECT 1 FROM json_each(?) AS root WHERE instr(uri, root.value || '/') = 1)
		ORDER BY queued.key`,
		[JSON.stringify(trackIds), Number(isOnline), JSON.stringify(mountedRootPaths)]
	);
}

/** Resolves with the tracks that are blacklisted, or were deleted since `clearDeletedTracks`. */
export function getExcludedTrackIds(sql: SqlReader): Promise<string[]> {
	return sql.getValues(
		`SELECT id FROM deleted_tracks
		UNION ALL SELECT track_id FROM blacklist_entries JOIN track_blacklist_keys USING (type, key)`
	);
}

export async function clearDeletedTracks(transaction: SqlTransaction): Promise<void> {
	// Without WHERE, SQLite writes and syncs a page even when the table is empty.
	await transaction.runStatement('DELETE FROM deleted_tracks WHERE true');
}

/** Resolves with one duration for each of `trackIds`; that of a deleted track is 0. */
export function getTrackDurations(sql: SqlReader, trackIds: readonly string[]): Promise<number[]> {
	return sql.getValues(
		`SELECT coalesce(duration_ms, 0) FROM json_each(?) AS queued
		LEFT JOIN tracks INDEXED BY track_durations ON tracks.id = queued.value`,
		[JSON.stringify(trackIds)]
	);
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
