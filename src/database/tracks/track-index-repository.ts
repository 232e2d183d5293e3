import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import type { TrackMove } from '@/src/domain/scan/moved-tracks';
import {
	getLocationFields,
	getSearchFields,
	type SearchedFields,
	type TrackRecord,
} from '@/src/domain/scan/track-record';

import {
	getAlbumGroups,
	updateInferredAlbumArtists,
	type AlbumGroup,
} from './compilation-repository';
import { getColumnName, updateTrackFields, WITH_RECORDS, type TrackField } from './track-columns';
import { replaceArtistsAndLyrics } from './track-details-repository';

const LOCATION_FIELDS = [
	'directoryPath',
	'directorySortKey',
	'fileSortKey',
	'title',
	'titleSortKey',
	'isTitleInferred',
	'searchText',
	'searchMask',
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

// Fetched art belongs to one album. The record of an inferred compilation track has its first
// artist's `album_key` until the compilation rule runs, so its artist is compared instead.
const IS_FETCHED_ART_KEPT = `art_source = 'fetched' AND excluded.art_source = 'none' AND (
	album_key = excluded.album_key OR (
		is_album_artist_inferred AND excluded.is_album_artist_inferred
		AND album_title_key = excluded.album_title_key AND artist IS excluded.artist
	)
)`;

// "WHERE true" is SQLite's documented way to separate a SELECT from ON CONFLICT.
const UPSERT_TRACKS = `${WITH_RECORDS}
	INSERT INTO tracks (added_at, ${INSERTED_FIELDS.map(getColumnName).join(', ')})
	SELECT ?, ${INSERTED_FIELDS.map((_, index) => `value ->> ${index}`).join(', ')}
	FROM records WHERE true
	ON CONFLICT (uri) DO UPDATE SET
		${OVERWRITTEN_FIELDS.map(getOverwriteAssignment).join(', ')},
		art_path = iif(${IS_FETCHED_ART_KEPT}, art_path, excluded.art_path),
		art_source = iif(${IS_FETCHED_ART_KEPT}, art_source, excluded.art_source),
		is_available = 1`;

interface RelocatedTrack extends AlbumGroup, Omit<SearchedFields, 'title'> {
	readonly id: string;
	readonly newPath: string;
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
	const rows = distinctRecords.map((record) => INSERTED_FIELDS.map((field) => record[field]));

	await transaction.runStatement(UPSERT_TRACKS, [JSON.stringify(rows), addedAt]);
	await replaceArtistsAndLyrics(transaction, distinctRecords);
	await updateInferredAlbumArtists(transaction, [...previousGroups, ...distinctRecords]);
}

/**
 * Gives the track at each `oldPath` its `newPath`, replacing any track that is there. No move's
 * `newPath` may be another move's `oldPath`.
 */
export async function relocateTracks(
	transaction: SqlTransaction,
	moves: readonly TrackMove[]
): Promise<void> {
	const tracks = await transaction.getRows<RelocatedTrack>(
		`${WITH_RECORDS}
		SELECT id, value ->> 'newPath' AS newPath, iif(is_title_inferred, NULL, title) AS taggedTitle,
			artist, album, album_artist AS albumArtist,
			directory_path AS directoryPath, album_title_key AS albumTitleKey
		FROM records CROSS JOIN tracks ON uri = value ->> 'oldPath' WHERE uri <> newPath`,
		[JSON.stringify(moves)]
	);
	if (tracks.length === 0) return;

	const newPaths = tracks.map((track) => track.newPath);
	const relocatedTracks = tracks.map((track) => {
		const location = getLocationFields(
			{ uri: track.newPath, source: 'local' },
			track.taggedTitle
		);
		return { ...track, ...location, ...getSearchFields({ ...track, ...location }) };
	});
	await deleteTracks(transaction, newPaths);
	await updateTrackFields(transaction, ['uri', ...LOCATION_FIELDS], relocatedTracks);
	await setTracksAvailable(transaction, newPaths, true);
	await syncLibraryMembership(transaction, newPaths);
	await updateInferredAlbumArtists(transaction, [...tracks, ...relocatedTracks]);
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
