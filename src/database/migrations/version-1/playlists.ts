/**
 * A `position` orders rows and is not an index: deleting a row leaves a gap. `is_hidden` mirrors
 * `hidden_tracks`, so that counting or skipping entries reads one index.
 */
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
		position INTEGER NOT NULL,
		is_hidden INTEGER NOT NULL DEFAULT 0
	);
	CREATE INDEX playlist_entries_by_position
		ON playlist_entries (playlist_id, position, is_hidden, track_id);
	CREATE INDEX playlist_entries_by_track ON playlist_entries (track_id);

	CREATE TRIGGER playlists_on_entry_insert AFTER INSERT ON playlist_entries
	WHEN NEW.track_id IN (SELECT id FROM hidden_tracks) BEGIN
		UPDATE playlist_entries SET is_hidden = 1 WHERE id = NEW.id;
	END;
	CREATE TRIGGER playlists_on_entry_update AFTER UPDATE OF track_id ON playlist_entries BEGIN
		UPDATE playlist_entries SET is_hidden = track_id IN (SELECT id FROM hidden_tracks)
		WHERE id = NEW.id;
	END;
	CREATE TRIGGER playlists_on_hide AFTER INSERT ON hidden_tracks BEGIN
		UPDATE playlist_entries SET is_hidden = 1 WHERE track_id = NEW.id;
	END;
	CREATE TRIGGER playlists_on_unhide AFTER DELETE ON hidden_tracks BEGIN
		UPDATE playlist_entries SET is_hidden = 0 WHERE track_id = OLD.id;
	END;
`;
