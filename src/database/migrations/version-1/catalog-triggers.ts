/** The columns of `tracks` whose change replaces the track's rows in `catalog_tracks`. */
const CONTENT_COLUMNS = `
	source, directory_path, album_artist, album, genre, year, track_number, disc_number, duration_ms,
	added_at, album_key, album_artist_key, genre_key, title_sort_key, artist_sort_key, album_sort_key,
	album_artist_sort_key, genre_sort_key, directory_sort_key, file_sort_key, search_mask, search_text
`;

function buildContentValue(row: 'OLD' | 'NEW'): string {
	return `(${CONTENT_COLUMNS.replace(/\w+/g, (column) => `${row}.${column}`)})`;
}

// `OR IGNORE` would not do: the statement that fires a trigger overrides its conflict resolution.
function buildStaleGroupsInsert(row: 'OLD' | 'NEW'): string {
	return `
		INSERT INTO stale_groups (kind, key)
		VALUES
			('album', ${row}.album_key),
			('albumArtist', ${row}.album_artist_key),
			('genre', ${row}.genre_key),
			('directory', coalesce(${row}.directory_path, ''))
		UNION ALL SELECT 'artist', artist_key FROM track_artists WHERE track_id = ${row}.id
		ON CONFLICT DO NOTHING;
	`;
}

function buildStaleArtistInsert(row: 'OLD' | 'NEW'): string {
	return `INSERT INTO stale_groups VALUES ('artist', ${row}.artist_key) ON CONFLICT DO NOTHING;`;
}

/** Adds the missing rows that meet `condition`. A cloud track is in every library. */
function buildCatalogInsert(condition: string): string {
	return `
		INSERT INTO catalog_tracks
		SELECT library.row_id, track.* FROM catalog_track_fields AS track CROSS JOIN libraries AS library
		WHERE ${condition} AND (source = 'cloud' OR EXISTS (
			SELECT 1 FROM library_tracks WHERE track_id = track.id AND library_row_id = library.row_id
		))
		ON CONFLICT DO NOTHING;
	`;
}

const INSERT_NEW_MEMBER = buildCatalogInsert(
	'track.id = NEW.track_id AND library.row_id = NEW.library_row_id'
);
const DELETE_OLD_MEMBER = `
	DELETE FROM catalog_tracks
	WHERE id = OLD.track_id AND library_row_id = OLD.library_row_id AND source = 'local';
`;

/**
 * Keeps the catalog current, whichever statement changes a base table. The result does not depend
 * on whether these triggers or the visibility triggers fire first.
 */
export const CATALOG_TRIGGERS = `
	CREATE TRIGGER catalog_on_track_insert AFTER INSERT ON tracks WHEN NEW.source = 'cloud' BEGIN
		${buildCatalogInsert('track.id = NEW.id')}
	END;
	CREATE TRIGGER catalog_on_content_update AFTER UPDATE OF ${CONTENT_COLUMNS} ON tracks
	WHEN ${buildContentValue('OLD')} IS NOT ${buildContentValue('NEW')} BEGIN
		DELETE FROM catalog_tracks WHERE id = NEW.id;
		${buildCatalogInsert('track.id = NEW.id')}
	END;
	CREATE TRIGGER catalog_on_art_update AFTER UPDATE OF art_path ON tracks
	WHEN OLD.art_path IS NOT NEW.art_path BEGIN
		UPDATE catalog_tracks SET art_path = NEW.art_path WHERE id = NEW.id;
		${buildStaleGroupsInsert('NEW')}
	END;
	CREATE TRIGGER catalog_on_rating_update AFTER UPDATE OF rating ON tracks
	WHEN OLD.rating <> NEW.rating BEGIN
		UPDATE catalog_tracks SET rating = NEW.rating WHERE id = NEW.id;
		INSERT INTO stale_groups VALUES ('album', NEW.album_key) ON CONFLICT DO NOTHING;
	END;
	CREATE TRIGGER catalog_on_play_update AFTER UPDATE OF play_count, last_played_at ON tracks BEGIN
		UPDATE catalog_tracks SET play_count = NEW.play_count, last_played_at = NEW.last_played_at
		WHERE id = NEW.id;
	END;

	CREATE TRIGGER catalog_on_hide AFTER INSERT ON hidden_tracks BEGIN
		DELETE FROM catalog_tracks WHERE id = NEW.id;
	END;
	CREATE TRIGGER catalog_on_unhide AFTER DELETE ON hidden_tracks BEGIN
		${buildCatalogInsert('track.id = OLD.id')}
	END;

	CREATE TRIGGER catalog_on_credit_insert AFTER INSERT ON track_artists BEGIN
		${buildStaleArtistInsert('NEW')}
	END;
	CREATE TRIGGER catalog_on_credit_update AFTER UPDATE ON track_artists BEGIN
		${buildStaleArtistInsert('OLD')}
		${buildStaleArtistInsert('NEW')}
	END;
	CREATE TRIGGER catalog_on_credit_delete AFTER DELETE ON track_artists BEGIN
		${buildStaleArtistInsert('OLD')}
	END;

	CREATE TRIGGER catalog_on_membership_insert AFTER INSERT ON library_tracks BEGIN
		${INSERT_NEW_MEMBER}
	END;
	CREATE TRIGGER catalog_on_membership_update AFTER UPDATE ON library_tracks BEGIN
		${DELETE_OLD_MEMBER}
		${INSERT_NEW_MEMBER}
	END;
	CREATE TRIGGER catalog_on_membership_delete AFTER DELETE ON library_tracks BEGIN
		${DELETE_OLD_MEMBER}
	END;

	CREATE TRIGGER catalog_on_library_insert AFTER INSERT ON libraries BEGIN
		INSERT INTO catalog_track_counts (library_row_id) VALUES (NEW.row_id);
		${buildCatalogInsert("library.row_id = NEW.row_id AND source = 'cloud'")}
	END;

	CREATE TRIGGER summaries_on_catalog_insert AFTER INSERT ON catalog_tracks BEGIN
		UPDATE catalog_track_counts SET track_count = track_count + 1
		WHERE library_row_id = NEW.library_row_id;
		${buildStaleGroupsInsert('NEW')}
	END;
	CREATE TRIGGER summaries_on_catalog_delete AFTER DELETE ON catalog_tracks BEGIN
		UPDATE catalog_track_counts SET track_count = track_count - 1
		WHERE library_row_id = OLD.library_row_id;
		${buildStaleGroupsInsert('OLD')}
	END;
`;
