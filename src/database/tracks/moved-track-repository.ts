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
const FROM_REPLACED_TRACKS = `
	FROM (SELECT old_id, tracks.* FROM moves CROSS JOIN tracks ON id = new_id) AS replaced
	WHERE tracks.id = replaced.old_id`;

export async function insertMoveCandidates(
	transaction: SqlTransaction,
	paths: readonly string[]
): Promise<void> {
	await transaction.runStatement(
		`INSERT INTO move_candidates (track_id)
		SELECT id FROM tracks WHERE uri IN (SELECT value FROM json_each(?))
		ON CONFLICT DO NOTHING`,
		[JSON.stringify(paths)]
	);
}

/** Keeps the candidates that may still turn out to be one of the tracks at `unverifiedPaths`. */
export async function deleteMoveCandidates(
	transaction: SqlTransaction,
	unverifiedPaths: readonly string[]
): Promise<void> {
	await transaction.runStatement(
		`DELETE FROM move_candidates WHERE (SELECT size_bytes FROM tracks WHERE id = track_id) NOT IN (
			SELECT size_bytes FROM tracks WHERE uri IN (SELECT value FROM json_each(?))
		)`,
		[JSON.stringify(unverifiedPaths)]
	);
}

export function getFileSizes(
	sql: SqlReader,
	paths: readonly string[]
): Promise<{ readonly uri: string; readonly sizeBytes: number }[]> {
	return sql.getRows(
		'SELECT uri, size_bytes AS sizeBytes FROM tracks WHERE uri IN (SELECT value FROM json_each(?))',
		[JSON.stringify(paths)]
	);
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
export function getPossibleMoveSources(sql: SqlReader): Promise<string[]> {
	return sql.getValues(
		`SELECT uri FROM tracks
		WHERE size_bytes IN (SELECT size_bytes FROM tracks WHERE ${IS_CANDIDATE})
			AND source = 'local' AND NOT ${IS_CANDIDATE}`
	);
}

/**
 * Completes moves that a scan has recognized. The track at each `newPath` is the same file, indexed
 * later, so its file details and the rating or blacklist entry that it has received are current.
 */
export async function mergeMovedTracks(
	transaction: SqlTransaction,
	moves: readonly TrackMove[]
): Promise<void> {
	const parameters = [JSON.stringify(moves)];
	await transaction.runStatement(
		`${WITH_MOVES}
		UPDATE OR IGNORE blacklist_entries SET key = old_id FROM moves
		WHERE type = 'track' AND key = new_id`,
		parameters
	);
	await transaction.runStatement(
		`${WITH_MOVES}
		UPDATE tracks SET
			rating = iif(replaced.rating > 0, replaced.rating, tracks.rating),
			file_modified_at = replaced.file_modified_at,
			art_path = coalesce(replaced.art_path, tracks.art_path),
			art_source = iif(replaced.art_path IS NULL, tracks.art_source, replaced.art_source)
		${FROM_REPLACED_TRACKS}`,
		parameters
	);
	await moveAndMergeTracks(transaction, moves);
}

/**
 * Gives each track its `newPath`, with the plays and playlist entries of any track that it replaces
 * there. The moved track's own rating and equalizer profile take precedence.
 */
export async function moveAndMergeTracks(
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
			rating = iif(tracks.rating > 0, tracks.rating, replaced.rating),
			play_count = tracks.play_count + replaced.play_count,
			last_played_at = nullif(
				max(ifnull(tracks.last_played_at, 0), ifnull(replaced.last_played_at, 0)), 0
			)
		${FROM_REPLACED_TRACKS}`,
		parameters
	);
	await relocateTracks(transaction, moves);
}
