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
			SELECT rowid AS row_id, uri, file_modified_at, is_available FROM tracks
			WHERE rowid > ? AND source = 'local' ORDER BY rowid LIMIT ?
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
	const rows = await sql.getRows<{ uri: string }>(
		'SELECT uri FROM tracks WHERE uri IN (SELECT value FROM json_each(?))',
		[JSON.stringify(paths)]
	);
	return new Set(rows.map((row) => row.uri));
}

export async function getAvailableLocalPaths(sql: SqlReader): Promise<string[]> {
	const rows = await sql.getRows<{ uri: string }>(
		`SELECT uri FROM tracks WHERE source = 'local' AND is_available = 1`
	);
	return rows.map((row) => row.uri);
}

export async function getDirectoriesWithoutArt(sql: SqlReader): Promise<string[]> {
	const rows = await sql.getRows<{ path: string }>(
		`SELECT DISTINCT directory_path AS path FROM tracks
		WHERE source = 'local' AND is_available = 1 AND art_source IN ('none', 'fetched')`
	);
	return rows.map((row) => row.path);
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
