import type { SqlReader } from '@/src/database/sql-client';
import type { PathCandidate } from '@/src/domain/path-matcher';
import type { Track } from '@/src/domain/track';

type LocationFields = Pick<Track, 'id' | 'uri' | 'durationMs'>;

/** Lists the tracks of every library, including hidden and unavailable ones. */
export async function getTrackLocations(
	sql: SqlReader
): Promise<(LocationFields & PathCandidate)[]> {
	const rows = await sql.getRows<LocationFields & { isAvailable: number }>(
		'SELECT id, uri, duration_ms AS durationMs, is_available AS isAvailable FROM tracks'
	);
	return rows.map((row) => ({ ...row, isAvailable: row.isAvailable === 1 }));
}
