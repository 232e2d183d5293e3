/**
 * `locker_tracks` mirrors the listing of the current account. A sync writes only the rows whose
 * `track_json` differs, and copies them to `tracks` once the listing is complete. In `art_lookups`,
 * a null `art_path` records a failure or no match.
 */
export const NETWORK_SCHEMA = `
	CREATE TABLE cloud_account (
		id INTEGER PRIMARY KEY CHECK (id = 1),
		status TEXT NOT NULL CHECK (status IN ('disconnected', 'connected', 'failed')),
		last_sync_at INTEGER,
		track_count INTEGER NOT NULL DEFAULT 0
	);
	INSERT INTO cloud_account (id, status) VALUES (1, 'disconnected');

	CREATE TABLE locker_tracks (
		uri TEXT PRIMARY KEY NOT NULL,
		track_json TEXT NOT NULL,
		cover_id TEXT,
		cover_key TEXT,
		is_index_pending INTEGER NOT NULL,
		is_cover_pending INTEGER NOT NULL
	);
	CREATE INDEX locker_tracks_pending_index ON locker_tracks (is_index_pending)
		WHERE is_index_pending = 1;
	CREATE INDEX locker_tracks_pending_cover ON locker_tracks (cover_key) WHERE is_cover_pending = 1;
	CREATE INDEX cloud_tracks_by_availability ON tracks (is_available) WHERE source = 'cloud';

	CREATE TABLE art_lookups (
		album_key TEXT PRIMARY KEY NOT NULL,
		art_path TEXT,
		looked_up_at INTEGER NOT NULL
	);
	CREATE INDEX tracks_without_art ON tracks (album_key) WHERE art_path IS NULL;
`;
