/**
 * Columns ending in `_key` hold grouping keys and those ending in `_sort_key` hold sort keys. The
 * grouping key of an absent tag is the empty string. Lyrics have their own table to keep the rows
 * that lists scan small. `move_candidates` holds the tracks added since the last complete scan, any
 * of which may turn out to be a missing track at a new path.
 *
 * Most indexes repeat a track and a library in each entry, so both have short keys. AUTOINCREMENT
 * keeps the id of a deleted track, which the queue may still hold, from being reused.
 */
export const TRACKS_SCHEMA = `
	CREATE TABLE libraries (
		row_id INTEGER PRIMARY KEY,
		id TEXT NOT NULL UNIQUE,
		name TEXT NOT NULL,
		directories TEXT NOT NULL DEFAULT '[]',
		excluded_directories TEXT NOT NULL DEFAULT '[]',
		is_active INTEGER NOT NULL DEFAULT 0,
		created_at INTEGER NOT NULL,
		last_scanned_at INTEGER
	);
	CREATE UNIQUE INDEX libraries_single_active ON libraries (is_active) WHERE is_active = 1;
	CREATE VIEW active_library AS SELECT row_id FROM libraries WHERE is_active = 1;

	CREATE TABLE tracks (
		row_id INTEGER PRIMARY KEY AUTOINCREMENT,
		id TEXT NOT NULL UNIQUE GENERATED ALWAYS AS (printf('%06d', row_id)) STORED,
		uri TEXT NOT NULL UNIQUE,
		source TEXT NOT NULL CHECK (source IN ('local', 'cloud')),
		directory_path TEXT,
		title TEXT NOT NULL,
		artist TEXT,
		album_artist TEXT,
		album TEXT,
		genre TEXT,
		year INTEGER,
		track_number INTEGER,
		disc_number INTEGER,
		duration_ms INTEGER NOT NULL,
		format TEXT NOT NULL,
		size_bytes INTEGER NOT NULL,
		art_path TEXT,
		art_source TEXT NOT NULL DEFAULT 'none'
			CHECK (art_source IN ('embedded', 'directory', 'fetched', 'none')),
		track_gain_db REAL,
		track_peak REAL,
		album_gain_db REAL,
		album_peak REAL,
		rating INTEGER NOT NULL DEFAULT 0 CHECK (rating BETWEEN 0 AND 5),
		play_count INTEGER NOT NULL DEFAULT 0,
		last_played_at INTEGER,
		added_at INTEGER NOT NULL,
		file_modified_at INTEGER NOT NULL,
		is_available INTEGER NOT NULL DEFAULT 1,
		is_title_inferred INTEGER NOT NULL DEFAULT 0,
		is_album_artist_inferred INTEGER NOT NULL DEFAULT 0,
		album_key TEXT NOT NULL,
		album_title_key TEXT NOT NULL DEFAULT '',
		album_artist_key TEXT NOT NULL,
		genre_key TEXT NOT NULL,
		title_sort_key TEXT NOT NULL,
		artist_sort_key TEXT NOT NULL,
		album_sort_key TEXT NOT NULL,
		album_artist_sort_key TEXT NOT NULL,
		genre_sort_key TEXT NOT NULL,
		directory_sort_key TEXT NOT NULL,
		file_sort_key TEXT NOT NULL,
		search_mask INTEGER NOT NULL,
		search_text TEXT NOT NULL
	);
	CREATE INDEX track_durations ON tracks (id, duration_ms);
	CREATE INDEX tracks_by_album ON tracks (album_key, id);
	CREATE INDEX tracks_by_directory ON tracks (directory_path, album_title_key);

	CREATE TABLE track_lyrics (
		track_id TEXT PRIMARY KEY NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
		embedded_lyrics TEXT NOT NULL
	);

	CREATE TABLE track_artists (
		track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
		artist_key TEXT NOT NULL,
		position INTEGER NOT NULL,
		name TEXT,
		sort_key TEXT NOT NULL,
		PRIMARY KEY (track_id, artist_key)
	) WITHOUT ROWID;
	CREATE INDEX track_artists_by_artist ON track_artists (artist_key);

	CREATE TABLE library_tracks (
		track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
		library_row_id INTEGER NOT NULL REFERENCES libraries (row_id) ON DELETE CASCADE,
		PRIMARY KEY (track_id, library_row_id)
	) WITHOUT ROWID;

	CREATE TABLE move_candidates (
		track_id TEXT PRIMARY KEY NOT NULL REFERENCES tracks (id) ON DELETE CASCADE
	) WITHOUT ROWID;
`;
