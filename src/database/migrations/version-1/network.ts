export const NETWORK_SCHEMA = `
	CREATE TABLE cloud_account (
		id INTEGER PRIMARY KEY CHECK (id = 1),
		status TEXT NOT NULL CHECK (status IN ('disconnected', 'connected', 'failed')),
		last_sync_at INTEGER
	);
	INSERT INTO cloud_account (id, status) VALUES (1, 'disconnected');

	CREATE TABLE art_lookups (
		album_key TEXT PRIMARY KEY NOT NULL,
		art_path TEXT,
		looked_up_at INTEGER NOT NULL
	);
`;
