import { CATALOG_TRIGGERS } from './catalog-triggers';

/**
 * One row for each playable track in each of its libraries, so that a count or a page at any offset
 * reads one index and a library switch writes nothing. `album_order_key` orders tracks by album
 * artist, album, disc, track number and title; `char` encodes a number in few bytes that sort by
 * value. A sort field has an index for each direction because its ties stay in ascending album order.
 */
const CATALOG_TRACKS_SCHEMA = `
	CREATE VIEW catalog_track_fields AS
	SELECT
		id, source, album_key, album_artist_key, genre_key, directory_path, year, duration_ms,
		art_path, added_at, rating, play_count, last_played_at, title_sort_key,
		iif(artist IS NULL, NULL, artist_sort_key) AS artist_sort_key,
		file_sort_key,
		concat_ws(
			char(1), album_artist_sort_key, album_sort_key,
			char(coalesce(disc_number, 1), coalesce(track_number, 99999)), title_sort_key
		) AS album_order_key,
		search_mask, search_text
	FROM playable_tracks;

	CREATE TABLE catalog_tracks (
		library_row_id INTEGER NOT NULL REFERENCES libraries (row_id) ON DELETE CASCADE,
		id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
		source TEXT NOT NULL,
		album_key TEXT NOT NULL,
		album_artist_key TEXT NOT NULL,
		genre_key TEXT NOT NULL,
		directory_path TEXT,
		year INTEGER,
		duration_ms INTEGER NOT NULL,
		art_path TEXT,
		added_at INTEGER NOT NULL,
		rating INTEGER NOT NULL,
		play_count INTEGER NOT NULL,
		last_played_at INTEGER,
		title_sort_key TEXT NOT NULL,
		artist_sort_key TEXT,
		file_sort_key TEXT NOT NULL,
		album_order_key TEXT NOT NULL,
		search_mask INTEGER NOT NULL,
		search_text TEXT NOT NULL,
		PRIMARY KEY (id, library_row_id)
	);

	CREATE INDEX catalog_tracks_by_title
		ON catalog_tracks (library_row_id, title_sort_key, id, search_mask, search_text);
	CREATE INDEX catalog_tracks_by_artist_asc
		ON catalog_tracks (library_row_id, artist_sort_key, album_order_key, id);
	CREATE INDEX catalog_tracks_by_artist_desc
		ON catalog_tracks (library_row_id, artist_sort_key DESC, album_order_key, id);
	CREATE INDEX catalog_tracks_by_year_asc
		ON catalog_tracks (library_row_id, year, album_order_key, id);
	CREATE INDEX catalog_tracks_by_year_desc
		ON catalog_tracks (library_row_id, year DESC, album_order_key, id);
	CREATE INDEX catalog_tracks_by_added_at_asc
		ON catalog_tracks (library_row_id, added_at, album_order_key, id);
	CREATE INDEX catalog_tracks_by_added_at_desc
		ON catalog_tracks (library_row_id, added_at DESC, album_order_key, id);
	CREATE INDEX catalog_tracks_by_rating_asc
		ON catalog_tracks (library_row_id, rating, album_order_key, id);
	CREATE INDEX catalog_tracks_by_rating_desc
		ON catalog_tracks (library_row_id, rating DESC, album_order_key, id);

	CREATE INDEX catalog_tracks_by_album ON catalog_tracks (album_key, library_row_id);
	CREATE INDEX catalog_tracks_by_album_artist
		ON catalog_tracks (album_artist_key, library_row_id, album_order_key, id);
	CREATE INDEX catalog_tracks_by_genre
		ON catalog_tracks (genre_key, library_row_id, album_order_key, id);
	CREATE INDEX catalog_tracks_by_directory
		ON catalog_tracks (directory_path, library_row_id, file_sort_key, id);

	CREATE INDEX catalog_tracks_by_play_count
		ON catalog_tracks (library_row_id, play_count DESC, last_played_at DESC, id)
		WHERE play_count > 0;
	CREATE INDEX catalog_tracks_by_top_rating ON catalog_tracks (
		library_row_id, rating DESC, play_count DESC, title_sort_key, id, album_key, duration_ms
	) WHERE rating >= 4;
	CREATE INDEX catalog_tracks_by_last_played_at
		ON catalog_tracks (library_row_id, last_played_at DESC, id)
		WHERE last_played_at IS NOT NULL;

	CREATE TABLE catalog_track_counts (
		library_row_id INTEGER PRIMARY KEY NOT NULL REFERENCES libraries (row_id) ON DELETE CASCADE,
		track_count INTEGER NOT NULL DEFAULT 0
	);
`;

/**
 * One row for each album, artist, album artist, genre and directory of each library. Triggers only
 * record a changed group in `stale_groups`; the next read of its kind, or the end of a scan,
 * recomputes it. Only albums have an artist, a year, a rating and a source.
 */
const GROUP_SUMMARIES_SCHEMA = `
	CREATE TABLE group_summaries (
		library_row_id INTEGER NOT NULL REFERENCES libraries (row_id) ON DELETE CASCADE,
		kind TEXT NOT NULL,
		key TEXT NOT NULL,
		name TEXT,
		sort_key TEXT,
		artist TEXT,
		artist_sort_key TEXT,
		year INTEGER,
		rating REAL,
		source TEXT,
		added_at INTEGER NOT NULL,
		track_count INTEGER NOT NULL,
		album_count INTEGER NOT NULL,
		duration_ms INTEGER NOT NULL,
		art_paths TEXT NOT NULL,
		search_text TEXT NOT NULL DEFAULT '',
		PRIMARY KEY (key, kind, library_row_id)
	);
	CREATE INDEX group_summaries_by_name ON group_summaries (
		library_row_id, kind, sort_key, key,
		artist_sort_key, year, added_at, rating, track_count, search_text
	);

	CREATE TABLE stale_groups (
		kind TEXT NOT NULL,
		key TEXT NOT NULL,
		PRIMARY KEY (kind, key)
	) WITHOUT ROWID;
`;

export const CATALOG_SCHEMA = CATALOG_TRACKS_SCHEMA + GROUP_SUMMARIES_SCHEMA + CATALOG_TRIGGERS;
