import type { SqlReader } from '@/src/database/sql-client';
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
export function listTrackPathsWithin(sql: SqlReader, path: string): Promise<string[]> {
	// "0" follows "/" in ASCII, so the range is a prefix match that uses the index on `uri`.
	return sql.getValues('SELECT uri FROM tracks WHERE uri = ? OR (uri > ? AND uri < ?)', [
		path,
		`${path}/`,
		`${path}0`,
	]);
}
