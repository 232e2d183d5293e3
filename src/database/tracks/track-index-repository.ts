import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import { createId } from '@/src/domain/id';
import {
	getLocationFields,
	getTrackSearchText,
	type SearchedFields,
	type TrackRecord,
} from '@/src/domain/scan/track-record';

import {
	getAlbumGroups,
	updateInferredAlbumArtists,
	type AlbumGroup,
} from './compilation-repository';
import { getColumnName, updateTrackFields, WITH_RECORDS, type TrackField } from './track-columns';

const LOCATION_FIELDS = [
	'directoryPath',
	'directorySortKey',
	'fileSortKey',
	'title',
	'titleSortKey',
	'isTitleInferred',
	'searchText',
] as const satisfies readonly TrackField[];

const OVERWRITTEN_FIELDS: readonly TrackField[] = [
	...LOCATION_FIELDS,
	'artist',
	'artistSortKey',
	'albumArtist',
	'albumArtistKey',
	'albumArtistSortKey',
	'isAlbumArtistInferred',
	'album',
	'albumKey',
	'albumTitleKey',
	'albumSortKey',
	'genre',
	'genreKey',
	'genreSortKey',
	'year',
	'trackNumber',
	'discNumber',
	'durationMs',
	'format',
	'sizeBytes',
	'fileModifiedAt',
	'trackGainDb',
	'trackPeak',
	'albumGainDb',
	'albumPeak',
];

const INSERTED_FIELDS: readonly TrackField[] = [
	...OVERWRITTEN_FIELDS,
	'uri',
	'source',
	'artPath',
	'artSource',
];

const IS_FETCHED_ART_KEPT = `art_source = 'fetched' AND excluded.art_source = 'none'`;

// "WHERE true" is SQLite's documented way to separate a SELECT from ON CONFLICT.
const UPSERT_TRACKS = `${WITH_RECORDS}
	INSERT INTO tracks (id, added_at, ${INSERTED_FIELDS.map(getColumnName).join(', ')})
	SELECT value ->> 'id', ?, ${INSERTED_FIELDS.map((field) => `value ->> '${field}'`).join(', ')}
	FROM records WHERE true
	ON CONFLICT (uri) DO UPDATE SET
		${OVERWRITTEN_FIELDS.map(getOverwriteAssignment).join(', ')},
		art_path = iif(${IS_FETCHED_ART_KEPT}, art_path, excluded.art_path),
		art_source = iif(${IS_FETCHED_ART_KEPT}, art_source, excluded.art_source),
		is_available = 1`;

interface RelocatedTrack extends AlbumGroup, Omit<SearchedFields, 'title'> {
	readonly id: string;
	readonly taggedTitle: string | null;
}

/**
 * Inserts or updates one track for each record, matched by `uri`, and marks it available. An
 * existing track keeps its id, rating, play statistics and `addedAt`, and keeps fetched art when the
 * record has no art. Library membership is left to `syncLibraryMembership`.
 */
export async function upsertTracks(
	transaction: SqlTransaction,
	records: readonly TrackRecord[],
	addedAt = Date.now()
): Promise<void> {
	const distinctRecords = [...new Map(records.map((record) => [record.uri, record])).values()];
	const uris = distinctRecords.map((record) => record.uri);
	const previousGroups = await getAlbumGroups(transaction, uris);

	await transaction.runStatement(UPSERT_TRACKS, [
		JSON.stringify(distinctRecords.map((record) => ({ id: createId(), ...record }))),
		addedAt,
	]);
	await deleteArtistsAndLyrics(transaction, uris);
	await insertArtists(transaction, distinctRecords);
	await insertLyrics(transaction, distinctRecords);
	await updateInferredAlbumArtists(transaction, [...previousGroups, ...distinctRecords]);
}

/** Gives the track at `oldPath` a new path, replacing any track at `newPath`. */
export async function relocateTrack(
	transaction: SqlTransaction,
	oldPath: string,
	newPath: string
): Promise<void> {
	const track = await transaction.getRow<RelocatedTrack>(
		`SELECT id, iif(is_title_inferred, NULL, title) AS taggedTitle, artist, album,
			album_artist AS albumArtist, directory_path AS directoryPath, album_title_key AS albumTitleKey
		FROM tracks WHERE uri = ?`,
		[oldPath]
	);
	if (!track || oldPath === newPath) return;

	const location = getLocationFields({ uri: newPath, source: 'local' }, track.taggedTitle);
	const searchText = getTrackSearchText({ ...track, title: location.title });
	const relocatedTrack = { ...track, ...location, searchText };
	await deleteTracks(transaction, [newPath]);
	await updateTrackFields(transaction, ['uri', ...LOCATION_FIELDS], [relocatedTrack]);
	await setTracksAvailable(transaction, [newPath], true);
	await syncLibraryMembership(transaction, [newPath]);
	await updateInferredAlbumArtists(transaction, [track, relocatedTrack]);
}

/** Deletes the tracks at `uris` with their playlist entries and equalizer profiles. */
export async function deleteTracks(
	transaction: SqlTransaction,
	uris: readonly string[]
): Promise<void> {
	const groups = await getAlbumGroups(transaction, uris);
	if (groups.length === 0) return;
	await transaction.runStatement(
		'DELETE FROM tracks WHERE uri IN (SELECT value FROM json_each(?))',
		[JSON.stringify(uris)]
	);
	await updateInferredAlbumArtists(transaction, groups);
}

/** Resolves with the number of tracks whose availability changed. */
export function setTracksAvailable(
	transaction: SqlTransaction,
	uris: readonly string[],
	isAvailable: boolean
): Promise<number> {
	return transaction.runStatement(
		`UPDATE tracks SET is_available = NOT is_available
		WHERE is_available <> ? AND uri IN (SELECT value FROM json_each(?))`,
		[Number(isAvailable), JSON.stringify(uris)]
	);
}

function getOverwriteAssignment(field: TrackField): string {
	return `${getColumnName(field)} = excluded.${getColumnName(field)}`;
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
