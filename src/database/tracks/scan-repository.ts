import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';

export interface IndexedFile {
	readonly path: string;
	readonly modifiedAt: number;
	/** 1 or 0. */
	readonly isAvailable: number;
}

const LACKS_LOCAL_ART = `art_source IN ('none', 'fetched')`;

export function getIndexedFiles(sql: SqlReader): Promise<IndexedFile[]> {
	return sql.getRows(
		`SELECT uri AS path, file_modified_at AS modifiedAt, is_available AS isAvailable
		FROM tracks WHERE source = 'local'`
	);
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

/** Resolves with the number of tracks that were available. */
export function markLocalTracksUnavailable(transaction: SqlTransaction): Promise<number> {
	return transaction.runStatement(
		`UPDATE tracks SET is_available = 0 WHERE source = 'local' AND is_available = 1`
	);
}

export async function getDirectoriesWithoutArt(sql: SqlReader): Promise<string[]> {
	const rows = await sql.getRows<{ path: string }>(
		`SELECT DISTINCT directory_path AS path FROM tracks
		WHERE source = 'local' AND is_available = 1 AND ${LACKS_LOCAL_ART}`
	);
	return rows.map((row) => row.path);
}

export async function updateDirectoryArt(
	transaction: SqlTransaction,
	directoryPath: string,
	artPath: string
): Promise<void> {
	await transaction.runStatement(
		`UPDATE tracks SET art_path = ?, art_source = 'directory'
		WHERE directory_path = ? AND ${LACKS_LOCAL_ART}`,
		[artPath, directoryPath]
	);
}
