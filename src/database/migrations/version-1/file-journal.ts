/** One row for each file operation that has started and is not yet settled. See docs/storage.md. */
export const FILE_JOURNAL_SCHEMA = `
	CREATE TABLE file_journal (
		id TEXT PRIMARY KEY NOT NULL,
		operation TEXT NOT NULL CHECK (operation IN ('write', 'copy', 'move', 'rename', 'delete')),
		source_path TEXT NOT NULL,
		destination_path TEXT NOT NULL
	);
`;
