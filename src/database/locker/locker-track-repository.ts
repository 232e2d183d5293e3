import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import { WITH_RECORDS } from '@/src/database/tracks/track-columns';
import { setTracksAvailable, upsertTracks } from '@/src/database/tracks/track-index-repository';
import {
	createCloudTrackRecord,
	getLockerUri,
	type LockerTrack,
} from '@/src/domain/locker/locker-track';

/** Servers give each track its own `coverId`; the tracks of one album share a `coverKey`. */
export interface PendingCover {
	readonly coverKey: string;
	readonly coverId: string;
}

/** Records the new and changed elements of `tracks` as pending. No view changes. */
export async function stageLockerTracks(
	transaction: SqlTransaction,
	accountId: string,
	tracks: readonly LockerTrack[]
): Promise<void> {
	const rows = tracks.map((track) => [
		getLockerUri(accountId, track.remoteId),
		track,
		track.coverId,
		track.albumId ?? track.coverId,
	]);
	await transaction.runStatement(
		`${WITH_RECORDS}
		REPLACE INTO locker_tracks
			(uri, track_json, cover_id, cover_key, is_index_pending, is_cover_pending)
		SELECT value ->> 0, value -> 1, value ->> 2, value ->> 3, 1, value ->> 2 IS NOT NULL
		FROM records WHERE NOT EXISTS (
			SELECT 1 FROM locker_tracks WHERE uri = value ->> 0 AND track_json = value -> 1
		)`,
		[JSON.stringify(rows)]
	);
}

export function getPendingUris(sql: SqlReader): Promise<string[]> {
	return getUris(sql, 'is_index_pending = 1');
}

/** Copies the staged tracks at `uris` into `tracks`. */
export async function indexStagedTracks(
	transaction: SqlTransaction,
	uris: readonly string[],
	addedAt: number
): Promise<void> {
	const rows = await transaction.getRows<{ uri: string; trackJson: string }>(
		`SELECT uri, track_json AS trackJson FROM json_each(?) CROSS JOIN locker_tracks ON uri = value`,
		[JSON.stringify(uris)]
	);
	const records = rows.map(({ uri, trackJson }) =>
		createCloudTrackRecord(uri, JSON.parse(trackJson))
	);
	await upsertTracks(transaction, records, addedAt);
	await setIndexPending(transaction, uris, false);
}

export function getUnlistedUris(sql: SqlReader, listedUris: readonly string[]): Promise<string[]> {
	return getUris(sql, 'uri NOT IN (SELECT value FROM json_each(?))', JSON.stringify(listedUris));
}

export function getAvailableUris(sql: SqlReader): Promise<string[]> {
	return sql.getValues(`SELECT uri FROM tracks WHERE source = 'cloud' AND is_available = 1`);
}

/** The rows in `tracks` stay, so ratings and playlist entries return if a URI is listed again. */
export async function unlistTracks(
	transaction: SqlTransaction,
	uris: readonly string[]
): Promise<void> {
	await transaction.runStatement(
		'DELETE FROM locker_tracks WHERE uri IN (SELECT value FROM json_each(?))',
		[JSON.stringify(uris)]
	);
	await setTracksAvailable(transaction, uris, false);
}

export async function hideTracksUntilNextSync(
	transaction: SqlTransaction,
	uris: readonly string[]
): Promise<void> {
	await setIndexPending(transaction, uris, true);
	await setTracksAvailable(transaction, uris, false);
}

export async function hideOtherAccountTracks(
	transaction: SqlTransaction,
	accountId: string
): Promise<void> {
	const uris = await getUris(transaction, 'instr(uri, ?) <> 1', getLockerUri(accountId, ''));
	await unlistTracks(transaction, uris);
}

export function getPendingCovers(sql: SqlReader): Promise<PendingCover[]> {
	return sql.getRows(
		`SELECT cover_key AS coverKey, min(cover_id) AS coverId FROM locker_tracks
		WHERE is_cover_pending = 1 GROUP BY cover_key`
	);
}

/** A null `artPath` means that the server has no image, and leaves each track's art as it is. */
export async function resolvePendingCover(
	transaction: SqlTransaction,
	coverKey: string,
	artPath: string | null
): Promise<void> {
	const condition = 'cover_key = ? AND is_cover_pending = 1';
	if (artPath !== null) {
		await transaction.runStatement(
			`UPDATE tracks SET art_path = ?, art_source = 'fetched'
			WHERE uri IN (SELECT uri FROM locker_tracks WHERE ${condition})`,
			[artPath, coverKey]
		);
	}
	await transaction.runStatement(
		`UPDATE locker_tracks SET is_cover_pending = 0 WHERE ${condition}`,
		[coverKey]
	);
}

function getUris(sql: SqlReader, condition: string, ...parameters: string[]): Promise<string[]> {
	return sql.getValues(`SELECT uri FROM locker_tracks WHERE ${condition}`, parameters);
}

async function setIndexPending(
	transaction: SqlTransaction,
	uris: readonly string[],
	isPending: boolean
): Promise<void> {
	await transaction.runStatement(
		'UPDATE locker_tracks SET is_index_pending = ? WHERE uri IN (SELECT value FROM json_each(?))',
		[Number(isPending), JSON.stringify(uris)]
	);
}
