import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import { MIN_COMPILATION_ARTIST_COUNT, VARIOUS_ARTISTS } from '@/src/domain/scan/artist-credit';
import {
	getAlbumArtistFields,
	getSearchFields,
	type SearchedFields,
	type TrackRecord,
} from '@/src/domain/scan/track-record';

import { updateTrackFields } from './track-columns';

/** The tracks that share a directory and an album title. */
export type AlbumGroup = Pick<TrackRecord, 'directoryPath' | 'albumTitleKey'>;

/** `albumArtist` is the value that the track should have. */
interface OutdatedTrack extends SearchedFields {
	readonly id: string;
}

// CROSS JOIN fixes the join order, so each statement reads only the tracks of the given groups.
const SELECT_OUTDATED_TRACKS = `
	WITH album_groups AS MATERIALIZED (
		SELECT DISTINCT value ->> 0 AS group_path, value ->> 1 AS group_key FROM json_each(?)
	),
	counted_groups AS MATERIALIZED (
		SELECT group_path, group_key, (
			SELECT count(DISTINCT artist_key)
			FROM tracks CROSS JOIN track_artists ON track_id = tracks.id AND position = 0
			WHERE directory_path = group_path AND album_title_key = group_key AND artist_key <> ''
		) AS artist_count
		FROM album_groups WHERE group_key <> ''
	)
	SELECT tracks.id, title, artist, album, iif(artist_count >= ?, ?, track_artists.name) AS albumArtist
	FROM counted_groups
	CROSS JOIN tracks ON directory_path = group_path AND album_title_key = group_key
	CROSS JOIN track_artists ON track_id = tracks.id AND position = 0
	WHERE is_album_artist_inferred = 1 AND album_artist IS NOT albumArtist`;

export function getAlbumGroups(sql: SqlReader, uris: readonly string[]): Promise<AlbumGroup[]> {
	return sql.getRows(
		`SELECT directory_path AS directoryPath, album_title_key AS albumTitleKey
		FROM tracks WHERE uri IN (SELECT value FROM json_each(?))`,
		[JSON.stringify(uris)]
	);
}

/** Applies the compilation rule to `groups`. Pass each group that gained or lost a track. */
export async function updateInferredAlbumArtists(
	transaction: SqlTransaction,
	groups: readonly AlbumGroup[]
): Promise<void> {
	const outdatedTracks = await transaction.getRows<OutdatedTrack>(SELECT_OUTDATED_TRACKS, [
		JSON.stringify(groups.map((group) => [group.directoryPath, group.albumTitleKey])),
		MIN_COMPILATION_ARTIST_COUNT,
		VARIOUS_ARTISTS,
	]);
	await updateTrackFields(
		transaction,
		[
			'albumArtist',
			'albumArtistKey',
			'albumArtistSortKey',
			'albumKey',
			'searchText',
			'searchMask',
		],
		outdatedTracks.map((track) => ({
			id: track.id,
			...getSearchFields(track),
			...getAlbumArtistFields(track.albumArtist, track.album),
		}))
	);
}
