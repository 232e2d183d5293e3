import type { SqlTransaction } from '@/src/database/sql-client';
import type { BackupBlacklistEntry } from '@/src/domain/backup/backup-format';
import type { TrackChange } from '@/src/domain/backup/merge-tracks';
import { createId } from '@/src/domain/id';

/** Keeps the order and duplicates of `uris`. */
export function getTrackIdsByUri(
	transaction: SqlTransaction,
	uris: readonly string[]
): Promise<string[]> {
	return transaction.getValues(
		`SELECT tracks.id FROM json_each(?) AS element CROSS JOIN tracks
		WHERE uri = element.value ORDER BY element.key`,
		[JSON.stringify(uris)]
	);
}

export async function updateTrackStatistics(
	transaction: SqlTransaction,
	changes: readonly TrackChange[]
): Promise<void> {
	const rows = changes.map(({ uri, merged }) => [
		uri,
		merged.rating,
		merged.playCount,
		merged.lastPlayedAt,
	]);
	await transaction.runStatement(
		`UPDATE tracks SET rating = value ->> 1, play_count = value ->> 2, last_played_at = value ->> 3
		FROM json_each(?) WHERE uri = value ->> 0`,
		[JSON.stringify(rows)]
	);
}

export async function saveTrackEqProfiles(
	transaction: SqlTransaction,
	changes: readonly TrackChange[]
): Promise<void> {
	const profiles = changes.map(({ uri, merged }) => ({
		id: createId(),
		uri,
		...merged.eqProfile,
	}));
	await transaction.runStatement(
		`INSERT OR REPLACE INTO eq_profiles
			(id, scope, track_id, bands_db, bass_boost, virtualizer, reverb_preset)
		SELECT value ->> 'id', 'track', tracks.id, value -> 'bandsDb', value ->> 'bassBoost',
			value ->> 'virtualizer', value ->> 'reverbPreset'
		FROM json_each(?) CROSS JOIN tracks WHERE uri = value ->> 'uri'`,
		[JSON.stringify(profiles)]
	);
}

/** Stores the given names, since this device may have no track to take a name from. */
export async function insertNamedBlacklistEntries(
	transaction: SqlTransaction,
	entries: readonly BackupBlacklistEntry[]
): Promise<void> {
	await transaction.runStatement(
		`INSERT INTO blacklist_entries (id, type, key, name, created_at)
		SELECT value ->> 'id', value ->> 'type', value ->> 'key', value ->> 'name', ?
		FROM json_each(?) WHERE true
		ON CONFLICT DO NOTHING`,
		[Date.now(), JSON.stringify(entries.map((entry) => ({ ...entry, id: createId() })))]
	);
}
