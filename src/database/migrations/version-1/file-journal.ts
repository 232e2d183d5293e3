export const FILE_JOURNAL_SCHEMA = `
	CREATE TABLE file_journal (
		id TEXT PRIMARY KEY NOT NULL,
		destination_path TEXT NOT NULL
	);
`;
