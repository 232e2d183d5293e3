import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';

export interface IndexedFile {
	readonly rowId: number;
	readonly path: string;
	readonly modifiedAt: number;
	/** 1 or 0. */
	readonly isAvailable: number;
}

/**
 * Resolves with up to `limit` local tracks after `afterRowId`, in `rowId` order. They are read as one
 * JSON value, which is cheaper than rows to pass from native code.
 */
export async function getIndexedFilePage(
	sql: SqlReader,
	afterRowId: number,
	limit: number
): Promise<IndexedFile[]> {
	const row = await sql.getRow<{ json: string }>(
		`SELECT json_group_array(json_object(
			'rowId', row_id, 'path', uri, 'modifiedAt', file_modified_at, 'isAvailable', is_available
		)) AS json FROM (
			SELECT row_id, uri, file_modified_at, is_available FROM tracks
			WHERE row_id > ? AND source = 'local' ORDER BY row_id LIMIT ?
		)`,
		[afterRowId, limit]
	);
	return row ? JSON.parse(row.json) : [];
}

/** Resolves with the elements of `paths` that have a track. */
export async function getIndexedPaths(
	sql: SqlReader,
	paths: readonly string[]
): Promise<Set<string>> {
	const indexedPaths = await sql.getValues<string>(
		'SELECT uri FROM tracks WHERE uri IN (SELECT value FROM json_each(?))',
		[JSON.stringify(paths)]
	);
	return new Set(indexedPaths);
}

export function getAvailableLocalPaths(sql: SqlReader): Promise<string[]> {
	return sql.getValues(`SELECT uri FROM tracks WHERE source = 'local' AND is_available = 1`);
}

export function getDirectoriesWithoutArt(sql: SqlReader): Promise<string[]> {
	return sql.getValues(
		`SELECT DISTINCT directory_path FROM tracks
		WHERE source = 'local' AND is_available = 1 AND art_source IN ('none', 'fetched')`
	);
}

export function getDirectoryArt(
	sql: SqlReader
): Promise<{ readonly directoryPath: string; readonly artPath: string }[]> {
	return sql.getRows(
		`SELECT DISTINCT directory_path AS directoryPath, art_path AS artPath FROM tracks
		WHERE art_source = 'directory' AND is_available = 1`
	);
}

export async function updateDirectoryArt(
	transaction: SqlTransaction,
	directoryPath: string,
	artPath: string
): Promise<void> {
	await transaction.runStatement(
		`UPDATE tracks SET art_path = ?, art_source = 'directory'
		WHERE directory_path = ? AND art_source <> 'embedded'`,
		[artPath, directoryPath]
	);
}
