export const PLAYBACK_SCHEMA = `
	CREATE TABLE queue_items (
		id INTEGER PRIMARY KEY,
		position INTEGER NOT NULL,
		track_id TEXT NOT NULL,
		added_by TEXT NOT NULL CHECK (added_by IN ('play', 'next', 'enqueue'))
	);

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
