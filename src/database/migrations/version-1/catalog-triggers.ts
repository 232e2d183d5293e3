/** The columns of `tracks` that visibility, `catalog_tracks` or a group summary depends on. */
const CONTENT_COLUMNS = `
	source, is_available, directory_path, album_artist, album, genre, year, track_number,
	disc_number, duration_ms, art_path, added_at, album_key, album_artist_key, genre_key,
	title_sort_key, artist_sort_key, album_sort_key, album_artist_sort_key, genre_sort_key,
	directory_sort_key, file_sort_key, search_text
`;
const STATISTICS_COLUMNS = 'rating, play_count, last_played_at';

function getRowValue(row: 'OLD' | 'NEW', columns: string): string {
	return `(${columns.replace(/\w+/g, (column) => `${row}.${column}`)})`;
}

function getChangeCondition(columns: string): string {
	return `${getRowValue('OLD', columns)} IS NOT ${getRowValue('NEW', columns)}`;
}

// `OR IGNORE` would not do: the statement that fires a trigger overrides its conflict resolution.
function getStaleGroupsInsert(row: 'OLD' | 'NEW'): string {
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

function getCreditChangeStatements(row: 'OLD' | 'NEW'): string {
	return `
		INSERT INTO stale_groups VALUES ('artist', ${row}.artist_key) ON CONFLICT DO NOTHING;
		INSERT INTO track_changes
		SELECT ${row}.track_id FROM blacklist_entries WHERE type = 'artist' AND key = ${row}.artist_key;
	`;
}

function getBlacklistChangeStatement(row: 'OLD' | 'NEW'): string {
	return `
		INSERT INTO track_changes
		SELECT DISTINCT track_id FROM track_blacklist_keys WHERE type = ${row}.type AND key = ${row}.key;
	`;
}

/**
 * Keeps the derived tables current, whichever statement changes a base table. SQLite has no
 * procedures, so `track_changes` serves as one: inserting a track id into it recomputes that
 * track's derived rows.
 */
export const CATALOG_TRIGGERS = `
	CREATE VIEW track_changes (track_id) AS SELECT NULL WHERE 0;
	CREATE TRIGGER on_track_change INSTEAD OF INSERT ON track_changes BEGIN
		DELETE FROM hidden_tracks WHERE id = NEW.track_id;
		INSERT INTO hidden_tracks SELECT id FROM computed_hidden_tracks WHERE id = NEW.track_id;
		DELETE FROM catalog_tracks WHERE id = NEW.track_id;
		INSERT INTO catalog_tracks
		SELECT library_id, fields.* FROM catalog_track_fields AS fields
		JOIN library_playable_tracks USING (id)
		WHERE id = NEW.track_id;
	END;

	CREATE TRIGGER on_track_insert AFTER INSERT ON tracks
	WHEN NEW.source = 'cloud' OR EXISTS (SELECT 1 FROM computed_hidden_tracks WHERE id = NEW.id) BEGIN
		INSERT INTO track_changes VALUES (NEW.id);
	END;
	CREATE TRIGGER on_track_content_update AFTER UPDATE OF ${CONTENT_COLUMNS} ON tracks
	WHEN ${getChangeCondition(CONTENT_COLUMNS)} BEGIN
		INSERT INTO track_changes VALUES (NEW.id);
	END;
	CREATE TRIGGER on_track_statistics_update AFTER UPDATE OF ${STATISTICS_COLUMNS} ON tracks
	WHEN ${getChangeCondition(STATISTICS_COLUMNS)} BEGIN
		UPDATE catalog_tracks SET (${STATISTICS_COLUMNS}) = ${getRowValue('NEW', STATISTICS_COLUMNS)}
		WHERE id = NEW.id;
		INSERT INTO stale_groups SELECT 'album', NEW.album_key WHERE OLD.rating <> NEW.rating
		ON CONFLICT DO NOTHING;
	END;
	CREATE TRIGGER on_track_delete AFTER DELETE ON tracks BEGIN
		DELETE FROM blacklist_entries WHERE type = 'track' AND key = OLD.id;
	END;

	CREATE TRIGGER on_credit_insert AFTER INSERT ON track_artists BEGIN
		${getCreditChangeStatements('NEW')}
	END;
	CREATE TRIGGER on_credit_update AFTER UPDATE ON track_artists BEGIN
		${getCreditChangeStatements('OLD')}
		${getCreditChangeStatements('NEW')}
	END;
	CREATE TRIGGER on_credit_delete AFTER DELETE ON track_artists BEGIN
		${getCreditChangeStatements('OLD')}
	END;

	CREATE TRIGGER on_membership_insert AFTER INSERT ON library_tracks BEGIN
		INSERT INTO track_changes VALUES (NEW.track_id);
	END;
	CREATE TRIGGER on_membership_update AFTER UPDATE ON library_tracks BEGIN
		INSERT INTO track_changes VALUES (OLD.track_id), (NEW.track_id);
	END;
	CREATE TRIGGER on_membership_delete AFTER DELETE ON library_tracks BEGIN
		INSERT INTO track_changes VALUES (OLD.track_id);
	END;

	CREATE TRIGGER on_blacklist_insert AFTER INSERT ON blacklist_entries BEGIN
		${getBlacklistChangeStatement('NEW')}
	END;
	CREATE TRIGGER on_blacklist_update AFTER UPDATE OF type, key ON blacklist_entries BEGIN
		${getBlacklistChangeStatement('OLD')}
		${getBlacklistChangeStatement('NEW')}
	END;
	CREATE TRIGGER on_blacklist_delete AFTER DELETE ON blacklist_entries BEGIN
		${getBlacklistChangeStatement('OLD')}
	END;

	CREATE TRIGGER on_library_insert AFTER INSERT ON libraries BEGIN
		INSERT INTO catalog_track_counts (library_id) VALUES (NEW.id);
		INSERT INTO track_changes SELECT id FROM tracks WHERE source = 'cloud';
	END;
	CREATE TRIGGER on_cloud_status_update AFTER UPDATE OF status ON cloud_account
	WHEN OLD.status <> NEW.status BEGIN
		INSERT INTO track_changes SELECT id FROM tracks WHERE source = 'cloud' AND is_available = 1;
	END;

	CREATE TRIGGER on_catalog_track_insert AFTER INSERT ON catalog_tracks BEGIN
		UPDATE catalog_track_counts SET track_count = track_count + 1 WHERE library_id = NEW.library_id;
		${getStaleGroupsInsert('NEW')}
	END;
	CREATE TRIGGER on_catalog_track_delete AFTER DELETE ON catalog_tracks BEGIN
		UPDATE catalog_track_counts SET track_count = track_count - 1 WHERE library_id = OLD.library_id;
		${getStaleGroupsInsert('OLD')}
	END;
`;
