/**
 * Each list of the queue is one value, because with a row per item a shuffle would write 50,000
 * rows: `track_ids` is comma-separated, and `item_ids` is a JSON array. `queue_orders.current_index`
 * dates from the last edit; the persisted player state holds the current item, so a track change
 * writes to neither table. `deleted_tracks` lets the queue find its deleted tracks without a lookup
 * for each item.
 */
export const PLAYBACK_SCHEMA = `
	CREATE TABLE queue_batches (
		first_item_id INTEGER PRIMARY KEY,
		added_by TEXT NOT NULL CHECK (added_by IN ('play', 'next', 'enqueue')),
		context TEXT,
		track_ids TEXT NOT NULL
	);

	CREATE TABLE queue_orders (
		kind TEXT PRIMARY KEY NOT NULL CHECK (kind IN ('play', 'unshuffled')),
		current_index INTEGER,
		item_ids TEXT NOT NULL
	);

	CREATE TABLE deleted_tracks (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
	CREATE TRIGGER queue_on_track_delete AFTER DELETE ON tracks BEGIN
		INSERT INTO deleted_tracks VALUES (OLD.id);
	END;

	CREATE TABLE eq_profiles (
		id TEXT PRIMARY KEY NOT NULL,
		scope TEXT NOT NULL CHECK (scope IN ('global', 'track')),
		track_id TEXT UNIQUE REFERENCES tracks (id) ON DELETE CASCADE,
		bands_db TEXT NOT NULL,
		bass_boost INTEGER NOT NULL,
		virtualizer INTEGER NOT NULL,
		reverb_preset TEXT NOT NULL,
		enabled INTEGER NOT NULL DEFAULT 1,
		CHECK ((scope = 'global') = (track_id IS NULL))
	);
	CREATE UNIQUE INDEX eq_profiles_single_global ON eq_profiles (scope) WHERE scope = 'global';
`;
