import type { SqlTransaction } from '@/src/database/sql-client';
import type { TrackRecord } from '@/src/domain/scan/track-record';

export type TrackField = Exclude<keyof TrackRecord, 'artists' | 'embeddedLyrics'>;

type TrackUpdate<Field extends TrackField> = Pick<TrackRecord, Field> & { readonly id: string };

/** Exposes a bound JSON array as rows. Unmaterialized, each field access serializes `value` again. */
export const WITH_RECORDS = 'WITH records AS MATERIALIZED (SELECT value FROM json_each(?))';

export function getColumnName(field: TrackField): string {
	return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Sets `fields` on the track of each element of `updates`, in one statement. */
export async function updateTrackFields<Field extends TrackField>(
	transaction: SqlTransaction,
	fields: readonly Field[],
	updates: readonly TrackUpdate<Field>[]
): Promise<void> {
	if (updates.length === 0) return;
	const assignments = fields.map((field) => `${getColumnName(field)} = value ->> '${field}'`);
	await transaction.runStatement(
		`${WITH_RECORDS}
		UPDATE tracks SET ${assignments.join(', ')} FROM records WHERE id = value ->> 'id'`,
		[JSON.stringify(updates)]
	);
}
