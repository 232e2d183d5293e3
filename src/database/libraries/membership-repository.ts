import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import { isPathIncluded } from '@/src/domain/libraries/directory-selection';

import { getLibraries } from './library-repository';

/** A condition on `tracks` with the values for its placeholders. */
interface TrackScope {
	readonly condition: string;
	readonly parameters: readonly string[];
}

const LIBRARY_ROW_ID = '(SELECT row_id FROM libraries WHERE id = ?)';
const ALL_LOCAL_TRACKS: TrackScope = { condition: 'directory_path IS NOT NULL', parameters: [] };

/**
 * Makes `library_tracks` agree with the libraries' directories, for the local tracks at `paths` or
 * for all of them, and marks a track that is in no library unavailable. Resolves with the number of
 * changed rows.
 */
export async function syncLibraryMembership(
	transaction: SqlTransaction,
	paths?: readonly string[]
): Promise<number> {
	const scope = paths ? createPathScope(paths) : ALL_LOCAL_TRACKS;
	const directoryPaths = await getDirectoryPaths(transaction, scope);

	let changedRowCount = 0;
	for (const library of await getLibraries(transaction)) {
		const includedPaths = directoryPaths.filter((path) => isPathIncluded(library, path));
		changedRowCount += await replaceMembers(transaction, scope, library.id, includedPaths);
	}
	changedRowCount += await transaction.runStatement(
		`UPDATE tracks SET is_available = 0
		WHERE ${scope.condition} AND is_available = 1
			AND NOT EXISTS (SELECT 1 FROM library_tracks WHERE track_id = tracks.id)`,
		scope.parameters
	);
	return changedRowCount;
}

/** Resolves with the number of playable local tracks by library id. */
export async function countTracksByLibrary(sql: SqlReader): Promise<Record<string, number>> {
	const rows = await sql.getRows<{ libraryId: string; trackCount: number }>(
		`SELECT id AS libraryId, count(*) AS trackCount
		FROM libraries CROSS JOIN library_tracks ON library_row_id = row_id
		WHERE track_id NOT IN (SELECT id FROM hidden_tracks) GROUP BY row_id`
	);
	return Object.fromEntries(rows.map((row) => [row.libraryId, row.trackCount]));
}

function createPathScope(paths: readonly string[]): TrackScope {
	return {
		condition: 'uri IN (SELECT value FROM json_each(?))',
		parameters: [JSON.stringify(paths)],
	};
}

function getDirectoryPaths(sql: SqlReader, scope: TrackScope): Promise<string[]> {
	return sql.getValues(
		`SELECT DISTINCT directory_path FROM tracks WHERE ${scope.condition}`,
		scope.parameters
	);
}

// The unary "+" keeps the planner off the directory index, which would read a whole directory for
// each scan batch.
async function replaceMembers(
	transaction: SqlTransaction,
	scope: TrackScope,
	libraryId: string,
	directoryPaths: readonly string[]
): Promise<number> {
	const parameters = [libraryId, ...scope.parameters, JSON.stringify(directoryPaths)];
	const deletedRowCount = await transaction.runStatement(
		`DELETE FROM library_tracks WHERE library_row_id = ${LIBRARY_ROW_ID} AND track_id IN (
			SELECT id FROM tracks
			WHERE ${scope.condition} AND +directory_path NOT IN (SELECT value FROM json_each(?))
		)`,
		parameters
	);
	const insertedRowCount = await transaction.runStatement(
		`INSERT INTO library_tracks (library_row_id, track_id)
		SELECT ${LIBRARY_ROW_ID}, id FROM tracks
		WHERE ${scope.condition} AND +directory_path IN (SELECT value FROM json_each(?))
		ON CONFLICT DO NOTHING`,
		parameters
	);
	return deletedRowCount + insertedRowCount;
}
