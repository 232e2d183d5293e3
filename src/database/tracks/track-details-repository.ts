import type { SqlTransaction } from '@/src/database/sql-client';
import type { TrackRecord } from '@/src/domain/scan/track-record';

import { WITH_RECORDS } from './track-columns';

/** Rewrites the child rows of the tracks that `records` describe. */
export async function replaceArtistsAndLyrics(
	transaction: SqlTransaction,
	records: readonly TrackRecord[]
): Promise<void> {
	const uris = records.map((record) => record.uri);
	await deleteArtistsAndLyrics(transaction, uris);
	await insertArtists(transaction, records);
	await insertLyrics(transaction, records);
}

async function deleteArtistsAndLyrics(
	transaction: SqlTransaction,
	uris: readonly string[]
): Promise<void> {
	for (const tableName of ['track_artists', 'track_lyrics']) {
		await transaction.runStatement(
			`DELETE FROM ${tableName} WHERE track_id IN (
				SELECT id FROM tracks WHERE uri IN (SELECT value FROM json_each(?))
			)`,
			[JSON.stringify(uris)]
		);
	}
}

async function insertArtists(
	transaction: SqlTransaction,
	records: readonly TrackRecord[]
): Promise<void> {
	const rows = records.flatMap(({ uri, artists }) =>
		artists.map((artist, position) => [
			uri,
			position,
			artist.artistKey,
			artist.name,
			artist.sortKey,
		])
	);
	await transaction.runStatement(
		`${WITH_RECORDS}
		INSERT INTO track_artists (track_id, position, artist_key, name, sort_key)
		SELECT id, value ->> 1, value ->> 2, value ->> 3, value ->> 4
		FROM records CROSS JOIN tracks ON uri = value ->> 0`,
		[JSON.stringify(rows)]
	);
}

async function insertLyrics(
	transaction: SqlTransaction,
	records: readonly TrackRecord[]
): Promise<void> {
	const rows = records
		.filter((record) => record.embeddedLyrics !== null)
		.map((record) => [record.uri, record.embeddedLyrics]);
	await transaction.runStatement(
		`${WITH_RECORDS}
		INSERT INTO track_lyrics (track_id, embedded_lyrics)
		SELECT id, value ->> 1 FROM records CROSS JOIN tracks ON uri = value ->> 0`,
		[JSON.stringify(rows)]
	);
}
