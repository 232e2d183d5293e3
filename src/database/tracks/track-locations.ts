import type { SqlReader } from '@/src/database/sql-client';
import type { PathCandidate } from '@/src/domain/path-matcher';
import type { Track } from '@/src/domain/track';

type LocationFields = Pick<Track, 'id' | 'uri' | 'durationMs'>;

interface LocationRow extends LocationFields {
	readonly rowId: number;
	readonly isAvailable: number;
}

/** Rows are converted on the JavaScript thread, which one large result would block. */
const PAGE_SIZE = 1000;

/** Lists the tracks of every library, including hidden and unavailable ones. */
export async function getTrackLocations(
	sql: SqlReader
): Promise<(LocationFields & PathCandidate)[]> {
	const locations: (LocationFields & PathCandidate)[] = [];
	let rows: LocationRow[] = [];
	do {
		rows = await sql.getRows<LocationRow>(
			`SELECT row_id AS rowId, id, uri, duration_ms AS durationMs, is_available AS isAvailable
			FROM tracks WHERE row_id > ? ORDER BY row_id LIMIT ?`,
			[rows.at(-1)?.rowId ?? 0, PAGE_SIZE]
		);
		for (const { id, uri, durationMs, isAvailable } of rows)
			locations.push({ id, uri, durationMs, isAvailable: isAvailable === 1 });
	} while (rows.length === PAGE_SIZE);
	return locations;
}
