import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { TrackFingerprint, TrackMove } from '@/src/domain/scan/moved-tracks';

import { WITH_RECORDS } from './track-columns';
import { relocateTracks } from './track-index-repository';

const SELECT_FINGERPRINTS = `
	SELECT uri, duration_ms AS durationMs, json_array(
		size_bytes, format, iif(is_title_inferred, NULL, title), artist, album,
		iif(is_album_artist_inferred, NULL, album_artist), genre, year, track_number, disc_number
	) AS fingerprint
	FROM tracks`;

const IS_CANDIDATE = 'id IN (SELECT track_id FROM move_candidates)';

const WITH_MOVES = `${WITH_RECORDS},
	moves AS MATERIALIZED (
		SELECT older.id AS old_id, newer.id AS new_id FROM records
		CROSS JOIN tracks AS older ON older.uri = value ->> 'oldPath'
		CROSS JOIN tracks AS newer ON newer.uri = value ->> 'newPath'
	)`;

export async function insertMoveCandidates(
	transaction: SqlTransaction,
	paths: readonly string[]
): Promise<void> {
	await transaction.runStatement(
		`INSERT INTO move_candidates (track_id)
		SELECT id FROM tracks WHERE uri IN (SELECT value FROM json_each(?))`,
		[JSON.stringify(paths)]
	);
}

export async function deleteMoveCandidates(transaction: SqlTransaction): Promise<void> {
	await transaction.runStatement('DELETE FROM move_candidates');
}

export function getCandidateFingerprints(sql: SqlReader): Promise<TrackFingerprint[]> {
	return sql.getRows(`${SELECT_FINGERPRINTS} WHERE ${IS_CANDIDATE} ORDER BY uri`);
}

export function getFingerprints(
	sql: SqlReader,
	paths: readonly string[]
): Promise<TrackFingerprint[]> {
	return sql.getRows(`${SELECT_FINGERPRINTS} WHERE uri IN (SELECT value FROM json_each(?))`, [
		JSON.stringify(paths),
	]);
}

/** Resolves with the paths of the older tracks that have the size of a move candidate. */
export async function getPossibleMoveSources(sql: SqlReader): Promise<string[]> {
	const rows = await sql.getRows<{ uri: string }>(
		`SELECT uri FROM tracks
		WHERE size_bytes IN (SELECT size_bytes FROM tracks WHERE ${IS_CANDIDATE})
			AND source = 'local' AND NOT ${IS_CANDIDATE}`
	);
	return rows.map((row) => row.uri);
}

/**
 * Replaces the track at each `newPath` with the one at its `oldPath`. The user may have rated,
 * played or listed the newer track since it was added, so its data is merged first.
 */
export async function mergeMovedTracks(
	transaction: SqlTransaction,
	moves: readonly TrackMove[]
): Promise<void> {
	const parameters = [JSON.stringify(moves)];
	for (const tableName of ['playlist_entries', 'eq_profiles']) {
		await transaction.runStatement(
			`${WITH_MOVES}
			UPDATE OR IGNORE ${tableName} SET track_id = old_id FROM moves WHERE track_id = new_id`,
			parameters
		);
	}
	await transaction.runStatement(
		`${WITH_MOVES}
		UPDATE tracks SET
			rating = iif(newer.rating > 0, newer.rating, tracks.rating),
			play_count = tracks.play_count + newer.play_count,
			last_played_at = coalesce(newer.last_played_at, tracks.last_played_at),
			file_modified_at = newer.file_modified_at,
			art_path = coalesce(newer.art_path, tracks.art_path),
			art_source = iif(newer.art_path IS NULL, tracks.art_source, newer.art_source)
		FROM (SELECT old_id, tracks.* FROM moves CROSS JOIN tracks ON id = new_id) AS newer
		WHERE tracks.id = newer.old_id`,
		parameters
	);
	await relocateTracks(transaction, moves);
}
