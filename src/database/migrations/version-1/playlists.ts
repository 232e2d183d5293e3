/** A `position` orders rows and is not an index: deleting a row leaves a gap. */
export const PLAYLISTS_SCHEMA = `
	CREATE TABLE playlists (
		id TEXT PRIMARY KEY NOT NULL,
		name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
		kind TEXT NOT NULL DEFAULT 'user' CHECK (kind IN ('user', 'smart')),
		smart_rule TEXT CHECK (smart_rule IN ('top25', 'topRated', 'recentAdded', 'recentPlayed')),
		position INTEGER NOT NULL,
		search_text TEXT NOT NULL,
		created_at INTEGER NOT NULL
	);

	CREATE TABLE playlist_entries (
		id TEXT PRIMARY KEY NOT NULL,
		playlist_id TEXT NOT NULL REFERENCES playlists (id) ON DELETE CASCADE,
		track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
		position INTEGER NOT NULL
	);
	CREATE INDEX playlist_entries_by_position ON playlist_entries (playlist_id, position, track_id);
	CREATE INDEX playlist_entries_by_track ON playlist_entries (track_id);
`;
