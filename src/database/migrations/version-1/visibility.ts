/**
 * `computed_hidden_tracks` is the visibility rule, and `hidden_tracks` is its result, kept current
 * by triggers. `playable_tracks` is what playlists and the queue may hold; `visible_tracks` is the
 * subset in the active library. `track_blacklist_keys` lists, for each track, every blacklist entry
 * that would hide it.
 */
export const VISIBILITY_SCHEMA = `
	CREATE TABLE blacklist_entries (
		id TEXT PRIMARY KEY NOT NULL,
		type TEXT NOT NULL CHECK (type IN ('artist', 'album', 'track')),
		key TEXT NOT NULL,
		name TEXT,
		created_at INTEGER NOT NULL,
		UNIQUE (type, key)
	);
	CREATE INDEX blacklist_entries_by_creation ON blacklist_entries (created_at DESC);
	CREATE INDEX tracks_by_album_artist ON tracks (album_artist_key);

	CREATE VIEW track_blacklist_keys (track_id, type, key) AS
	SELECT id, 'track', id FROM tracks
	UNION ALL SELECT id, 'album', album_key FROM tracks
	UNION ALL SELECT id, 'artist', album_artist_key FROM tracks
	UNION ALL SELECT track_id, 'artist', artist_key FROM track_artists;

	CREATE VIEW computed_hidden_tracks AS
	SELECT id FROM tracks
	WHERE is_available = 0
		OR (source = 'cloud' AND (SELECT status FROM cloud_account) IS NOT 'connected')
		OR EXISTS (
			SELECT 1 FROM track_blacklist_keys CROSS JOIN blacklist_entries USING (type, key)
			WHERE track_id = tracks.id
		);

	CREATE TABLE hidden_tracks (
		id TEXT PRIMARY KEY NOT NULL REFERENCES tracks (id) ON DELETE CASCADE
	) WITHOUT ROWID;

	CREATE VIEW playable_tracks AS
	SELECT * FROM tracks WHERE id NOT IN (SELECT id FROM hidden_tracks);

	CREATE VIEW library_playable_tracks AS
	SELECT playable_tracks.*, libraries.id AS library_id
	FROM playable_tracks CROSS JOIN libraries
	WHERE source = 'cloud' OR EXISTS (
		SELECT 1 FROM library_tracks
		WHERE track_id = playable_tracks.id AND library_tracks.library_id = libraries.id
	);

	CREATE VIEW active_library AS SELECT id FROM libraries WHERE is_active = 1;

	CREATE VIEW visible_tracks AS
	SELECT * FROM library_playable_tracks WHERE library_id = (SELECT id FROM active_library);
`;
