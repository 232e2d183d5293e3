import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { JournalEntry } from '@/src/domain/files/journal-entry';

export async function insertJournalEntry(
	transaction: SqlTransaction,
	{ id, operation, sourcePath, destinationPath }: JournalEntry
): Promise<void> {
	await transaction.runStatement(
		'INSERT INTO file_journal (id, operation, source_path, destination_path) VALUES (?, ?, ?, ?)',
		[id, operation, sourcePath, destinationPath]
	);
}

export async function deleteJournalEntry(transaction: SqlTransaction, id: string): Promise<void> {
	await transaction.runStatement('DELETE FROM file_journal WHERE id = ?', [id]);
}

/** Lists the pending entries, oldest first. */
export function listJournalEntries(sql: SqlReader): Promise<JournalEntry[]> {
	return sql.getRows<JournalEntry>(
		`SELECT id, operation, source_path AS sourcePath, destination_path AS destinationPath
		FROM file_journal ORDER BY rowid`
	);
}

/** A track within one of these paths is not missing: recovery will restore or relocate it. */
export async function listJournaledPaths(sql: SqlReader): Promise<string[]> {
	const entries = await listJournalEntries(sql);
	return entries.flatMap(({ sourcePath, destinationPath }) => [sourcePath, destinationPath]);
}
