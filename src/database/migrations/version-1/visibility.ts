export const VISIBILITY_SCHEMA = `
	CREATE TABLE blacklist_entries (
		id TEXT PRIMARY KEY NOT NULL,
		type TEXT NOT NULL CHECK (type IN ('artist', 'album', 'track')),
		key TEXT NOT NULL,
		created_at INTEGER NOT NULL,
		UNIQUE (type, key)
	);

	CREATE VIEW playable_tracks AS
	SELECT * FROM tracks
	WHERE is_available = 1
		AND (source = 'local' OR (SELECT status FROM cloud_account) = 'connected')
		AND id NOT IN (SELECT key FROM blacklist_entries WHERE type = 'track')
		AND album_key NOT IN (SELECT key FROM blacklist_entries WHERE type = 'album')
		AND id NOT IN (
			SELECT track_id FROM track_artists
			JOIN blacklist_entries ON type = 'artist' AND key = artist_key
		);

	CREATE VIEW visible_tracks AS
	SELECT * FROM playable_tracks
	WHERE source = 'cloud' OR EXISTS (
		SELECT 1 FROM library_tracks
		WHERE track_id = playable_tracks.id
			AND library_id = (SELECT id FROM libraries WHERE is_active = 1)
	);
`;
