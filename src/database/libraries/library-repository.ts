import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import {
	relocateSelection,
	type DirectorySelection,
} from '@/src/domain/libraries/directory-selection';
import type { Library } from '@/src/domain/libraries/library';

interface LibraryRow extends Pick<Library, 'id' | 'name' | 'createdAt' | 'lastScannedAt'> {
	readonly directories: string;
	readonly excludedDirectories: string;
	readonly isActive: number;
}

export async function getLibraries(sql: SqlReader): Promise<Library[]> {
	const rows = await sql.getRows<LibraryRow>(
		`SELECT id, name, directories, excluded_directories AS excludedDirectories,
			is_active AS isActive, created_at AS createdAt, last_scanned_at AS lastScannedAt
		FROM libraries ORDER BY created_at, row_id`
	);
	return rows.map((row) => ({
		...row,
		directories: JSON.parse(row.directories),
		excludedDirectories: JSON.parse(row.excludedDirectories),
		isActive: row.isActive === 1,
	}));
}

/** Inserts an inactive library without directories. */
export async function insertLibrary(
	transaction: SqlTransaction,
	{ id, name, createdAt }: Pick<Library, 'id' | 'name' | 'createdAt'>
): Promise<void> {
	await transaction.runStatement(
		'INSERT INTO libraries (id, name, created_at) VALUES (?, ?, ?)',
		[id, name, createdAt]
	);
}

export async function updateLibraryName(
	transaction: SqlTransaction,
	libraryId: string,
	name: string
): Promise<void> {
	await transaction.runStatement('UPDATE libraries SET name = ? WHERE id = ?', [name, libraryId]);
}

export async function updateLibrarySelection(
	transaction: SqlTransaction,
	libraryId: string,
	{ directories, excludedDirectories }: DirectorySelection
): Promise<void> {
	await transaction.runStatement(
		'UPDATE libraries SET directories = ?, excluded_directories = ? WHERE id = ?',
		[JSON.stringify(directories), JSON.stringify(excludedDirectories), libraryId]
	);
}

/** Makes every library follow a directory that moved from `oldPath` to `newPath`. */
export async function relocateLibraryDirectories(
	transaction: SqlTransaction,
	oldPath: string,
	newPath: string
): Promise<void> {
	for (const library of await getLibraries(transaction)) {
		const selection = relocateSelection(library, oldPath, newPath);
		await updateLibrarySelection(transaction, library.id, selection);
	}
}

export async function updateActiveLibrary(
	transaction: SqlTransaction,
	libraryId: string
): Promise<void> {
	// The unique index on `is_active` is checked row by row, so one statement cannot swap the flag.
	await transaction.runStatement('UPDATE libraries SET is_active = 0 WHERE is_active = 1');
	await transaction.runStatement('UPDATE libraries SET is_active = 1 WHERE id = ?', [libraryId]);
}

export async function updateLastScannedAt(
	transaction: SqlTransaction,
	lastScannedAt: number
): Promise<void> {
	await transaction.runStatement('UPDATE libraries SET last_scanned_at = ?', [lastScannedAt]);
}

export async function deleteLibraryRow(
	transaction: SqlTransaction,
	libraryId: string
): Promise<void> {
	await transaction.runStatement('DELETE FROM libraries WHERE id = ?', [libraryId]);
}
