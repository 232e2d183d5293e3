/**
 * `computed_hidden_tracks` is the visibility rule, and `hidden_tracks` is its result, kept current
 * by triggers. `playable_tracks` is what playlists and the queue may hold. `track_blacklist_keys`
 * lists, for each track, every blacklist entry that would hide it.
 */
const VISIBILITY_TABLES = `
	CREATE TABLE blacklist_entries (
		id TEXT PRIMARY KEY NOT NULL,
		type TEXT NOT NULL CHECK (type IN ('artist', 'album', 'track')),
		key TEXT NOT NULL,
		name TEXT,
		created_at INTEGER NOT NULL,
		UNIQUE (type, key)
	);
	CREATE INDEX blacklist_entries_by_creation ON blacklist_entries (created_at DESC);
	CREATE INDEX tracks_by_album_artist ON tracks (album_artist_key, id);

	CREATE VIEW track_blacklist_keys (track_id, type, key) AS
	SELECT id, 'track', id FROM tracks
	UNION ALL SELECT id, 'album', album_key FROM tracks
	UNION ALL SELECT id, 'artist', album_artist_key FROM tracks
	UNION ALL SELECT track_id, 'artist', artist_key FROM track_artists;

	CREATE VIEW computed_hidden_tracks AS
	SELECT id FROM tracks
	WHERE is_available = 0 OR EXISTS (
		SELECT 1 FROM track_blacklist_keys CROSS JOIN blacklist_entries USING (type, key)
		WHERE track_id = tracks.id
	);

	CREATE TABLE hidden_tracks (
		id TEXT PRIMARY KEY NOT NULL REFERENCES tracks (id) ON DELETE CASCADE
	) WITHOUT ROWID;

	CREATE VIEW playable_tracks AS
	SELECT * FROM tracks WHERE id NOT IN (SELECT id FROM hidden_tracks);
`;

/** Hides the tracks that meet `condition` and that the rule hides. */
function buildHideStatement(condition: string): string {
	return `INSERT INTO hidden_tracks SELECT id FROM computed_hidden_tracks WHERE ${condition}
		ON CONFLICT DO NOTHING;`;
}

/** Shows the tracks that meet `condition` and that the rule no longer hides. */
function buildUnhideStatement(condition: string): string {
	return `DELETE FROM hidden_tracks WHERE ${condition}
		AND NOT EXISTS (SELECT 1 FROM computed_hidden_tracks WHERE id = hidden_tracks.id);`;
}

function buildEntryCondition(row: 'OLD' | 'NEW'): string {
	return `id IN (
		SELECT track_id FROM track_blacklist_keys WHERE type = ${row}.type AND key = ${row}.key
	)`;
}

const VISIBILITY_TRIGGERS = `
	CREATE TRIGGER visibility_on_track_insert AFTER INSERT ON tracks
	WHEN EXISTS (SELECT 1 FROM computed_hidden_tracks WHERE id = NEW.id) BEGIN
		INSERT INTO hidden_tracks VALUES (NEW.id);
	END;
	CREATE TRIGGER visibility_on_track_update
	AFTER UPDATE OF is_available, album_key, album_artist_key ON tracks BEGIN
		${buildUnhideStatement('id = NEW.id')}
		${buildHideStatement('id = NEW.id')}
	END;
	CREATE TRIGGER visibility_on_track_delete AFTER DELETE ON tracks BEGIN
		DELETE FROM blacklist_entries WHERE type = 'track' AND key = OLD.id;
	END;

	CREATE TRIGGER visibility_on_credit_insert AFTER INSERT ON track_artists
	WHEN EXISTS (SELECT 1 FROM blacklist_entries WHERE type = 'artist' AND key = NEW.artist_key) BEGIN
		INSERT INTO hidden_tracks VALUES (NEW.track_id) ON CONFLICT DO NOTHING;
	END;
	CREATE TRIGGER visibility_on_credit_update AFTER UPDATE ON track_artists BEGIN
		${buildUnhideStatement('id = OLD.track_id')}
		${buildHideStatement('id = NEW.track_id')}
	END;
	CREATE TRIGGER visibility_on_credit_delete AFTER DELETE ON track_artists BEGIN
		${buildUnhideStatement('id = OLD.track_id')}
	END;

	CREATE TRIGGER visibility_on_blacklist_insert AFTER INSERT ON blacklist_entries BEGIN
		${buildHideStatement(buildEntryCondition('NEW'))}
	END;
	CREATE TRIGGER visibility_on_blacklist_update AFTER UPDATE OF type, key ON blacklist_entries BEGIN
		${buildUnhideStatement(buildEntryCondition('OLD'))}
		${buildHideStatement(buildEntryCondition('NEW'))}
	END;
	CREATE TRIGGER visibility_on_blacklist_delete AFTER DELETE ON blacklist_entries BEGIN
		${buildUnhideStatement(buildEntryCondition('OLD'))}
	END;
`;

export const VISIBILITY_SCHEMA = VISIBILITY_TABLES + VISIBILITY_TRIGGERS;
