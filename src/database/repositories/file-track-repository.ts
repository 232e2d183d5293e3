import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { Track } from '@/src/domain/track';

export type TrackFile = Pick<Track, 'id' | 'uri' | 'source' | 'sizeBytes' | 'artPath'>;

const SELECT_TRACK_FILES = `
	SELECT id, uri, source, size_bytes AS sizeBytes, art_path AS artPath FROM playable_tracks`;

export function listPlayableFilesInDirectory(
	sql: SqlReader,
	directoryPath: string
): Promise<TrackFile[]> {
	return sql.getRows(`${SELECT_TRACK_FILES} WHERE directory_path = ?`, [directoryPath]);
}

export function listPlayableFilesById(
	sql: SqlReader,
	trackIds: readonly string[]
): Promise<TrackFile[]> {
	return sql.getRows(
		`${SELECT_TRACK_FILES} WHERE id IN (SELECT value FROM json_each(?)) ORDER BY uri`,
		[JSON.stringify(trackIds)]
	);
}

/** Lists the track at `path` and those below it, hidden tracks included. */
export async function listTrackPathsWithin(sql: SqlReader, path: string): Promise<string[]> {
	// "0" follows "/" in ASCII, so the range is a prefix match that uses the index on `uri`.
	const rows = await sql.getRows<{ uri: string }>(
		'SELECT uri FROM tracks WHERE uri = ? OR (uri > ? AND uri < ?)',
		[path, `${path}/`, `${path}0`]
	);
	return rows.map(({ uri }) => uri);
}

/**
 * Transfers the play count and playlist entries of the track at `replacedPath`, if any, to the
 * track at `keptPath`. The kept track's own rating and equalizer profile take precedence.
 */
export async function mergeReplacedTrack(
	transaction: SqlTransaction,
	keptPath: string,
	replacedPath: string
): Promise<void> {
	const replacedId = await findTrackId(transaction, replacedPath);
	if (replacedId === null) return;
	const trackIds = [await findTrackId(transaction, keptPath), replacedId];

	await transaction.runStatement(
		`UPDATE tracks SET
			rating = iif(tracks.rating > 0, tracks.rating, replaced.rating),
			play_count = tracks.play_count + replaced.play_count,
			last_played_at = nullif(
				max(ifnull(tracks.last_played_at, 0), ifnull(replaced.last_played_at, 0)), 0
			)
		FROM tracks AS replaced WHERE tracks.id = ? AND replaced.id = ?`,
		trackIds
	);
	await transaction.runStatement(
		'UPDATE playlist_entries SET track_id = ? WHERE track_id = ?',
		trackIds
	);
	await transaction.runStatement(
		'UPDATE OR IGNORE eq_profiles SET track_id = ? WHERE track_id = ?',
		trackIds
	);
}

async function findTrackId(sql: SqlReader, path: string): Promise<string | null> {
	const row = await sql.getRow<{ id: string }>('SELECT id FROM tracks WHERE uri = ?', [path]);
	return row?.id ?? null;
}
