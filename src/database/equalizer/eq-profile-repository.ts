import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { EqSettings } from '@/src/domain/equalizer/eq-settings';
import { createId } from '@/src/domain/id';

/** A `trackId` of null selects the global profile. */
export async function getEqProfile(
	sql: SqlReader,
	trackId: string | null
): Promise<EqSettings | null> {
	const row = await sql.getRow<Omit<EqSettings, 'bandsDb'> & { readonly bandsDb: string }>(
		`SELECT bands_db AS bandsDb, bass_boost AS bassBoost, virtualizer, reverb_preset AS reverbPreset
		FROM eq_profiles WHERE track_id IS ? AND enabled = 1`,
		[trackId]
	);
	return row && { ...row, bandsDb: JSON.parse(row.bandsDb) };
}

/** A `trackId` of null selects the global profile. */
export async function saveEqProfile(
	transaction: SqlTransaction,
	trackId: string | null,
	{ bandsDb, bassBoost, virtualizer, reverbPreset }: EqSettings
): Promise<void> {
	const scope = trackId === null ? 'global' : 'track';
	await transaction.runStatement(
		`INSERT OR REPLACE INTO eq_profiles
			(id, scope, track_id, bands_db, bass_boost, virtualizer, reverb_preset)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		[createId(), scope, trackId, JSON.stringify(bandsDb), bassBoost, virtualizer, reverbPreset]
	);
}

export async function deleteEqProfile(transaction: SqlTransaction, trackId: string): Promise<void> {
	await transaction.runStatement('DELETE FROM eq_profiles WHERE track_id = ?', [trackId]);
}
