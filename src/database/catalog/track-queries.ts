import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import {
	MOSAIC_ART_COUNT,
	type CollectionSummary,
	type DiscBoundary,
} from '@/src/domain/catalog/collection-summary';
import type { PageRange } from '@/src/domain/catalog/library-list';
import type { Track, TrackSummary } from '@/src/domain/track';

import { buildPageQuery, UNLIMITED_RANGE, type RowSelection } from './query-helpers';

/** Selects a `TrackSummary` from `tracks` or from a view over it. */
export const TRACK_SUMMARY_COLUMNS = `
	id, source, title, artist, album, track_number AS trackNumber, disc_number AS discNumber,
	duration_ms AS durationMs, art_path AS artPath
`;

type TrackTotals = Pick<CollectionSummary, 'trackCount' | 'albumCount' | 'durationMs'>;

export function getTrack(sql: SqlReader, trackId: string): Promise<Track | null> {
	return sql.getRow<Track>(
		`SELECT ${TRACK_SUMMARY_COLUMNS}, uri, album_artist AS albumArtist, album_key AS albumKey,
			genre, year, format, size_bytes AS sizeBytes, embedded_lyrics AS embeddedLyrics,
			art_source AS artSource, track_gain_db AS trackGainDb, track_peak AS trackPeak,
			album_gain_db AS albumGainDb, album_peak AS albumPeak, rating, play_count AS playCount,
			last_played_at AS lastPlayedAt, added_at AS addedAt, file_modified_at AS fileModifiedAt
		FROM tracks LEFT JOIN track_lyrics ON track_id = id
		WHERE id = ?`,
		[trackId]
	);
}

export function getTrackSummaries(
	sql: SqlReader,
	trackIds: readonly string[]
): Promise<TrackSummary[]> {
	return sql.getRows<TrackSummary>(
		`SELECT ${TRACK_SUMMARY_COLUMNS}
		FROM (SELECT key AS position, value AS track_id FROM json_each(?))
		CROSS JOIN tracks ON id = track_id
		ORDER BY position`,
		[JSON.stringify(trackIds)]
	);
}

export function getTrackIds(
	sql: SqlReader,
	tracks: RowSelection,
	range: PageRange = UNLIMITED_RANGE
): Promise<string[]> {
	return sql.getValues(...buildPageQuery('item.id', tracks, range));
}

/** Reads the ids first, so that the rows which OFFSET skips are never fetched from the table. */
export async function getTrackPage(
	sql: SqlReader,
	tracks: RowSelection,
	range: PageRange
): Promise<TrackSummary[]> {
	return getTrackSummaries(sql, await getTrackIds(sql, tracks, range));
}

export async function getTrackTotals(sql: SqlReader, tracks: RowSelection): Promise<TrackTotals> {
	const totals = await sql.getRow<TrackTotals>(
		`SELECT count(*) AS trackCount, count(DISTINCT item.album_key) AS albumCount,
			total(item.duration_ms) AS durationMs
		FROM ${tracks.source}`,
		tracks.parameters
	);
	return totals ?? { trackCount: 0, albumCount: 0, durationMs: 0 };
}

/**
 * Keeps the first occurrence of each image. In a single SELECT, DISTINCT would run before the sort;
 * `LIMIT -1` stops SQLite from merging the two.
 */
export function buildDistinctArtQuery(source: string, orderBy: string, limit: number): string {
	return `SELECT DISTINCT art_path FROM (
		SELECT item.art_path FROM ${source} AND item.art_path IS NOT NULL ORDER BY ${orderBy} LIMIT -1
	) LIMIT ${limit}`;
}

export function getMosaicArtPaths(sql: SqlReader, tracks: RowSelection): Promise<string[]> {
	return sql.getValues(
		buildDistinctArtQuery(tracks.source, tracks.orderBy, MOSAIC_ART_COUNT),
		tracks.parameters
	);
}

export function getDiscBoundaries(
	sql: SqlReader,
	albumTracks: RowSelection
): Promise<DiscBoundary[]> {
	return sql.getRows<DiscBoundary>(
		`SELECT coalesce(disc_number, 1) AS discNumber,
			sum(count(*)) OVER (ORDER BY coalesce(disc_number, 1)) - count(*) AS startIndex
		FROM tracks WHERE id IN (SELECT item.id FROM ${albumTracks.source})
		GROUP BY discNumber ORDER BY discNumber`,
		albumTracks.parameters
	);
}

export async function updateRating(
	transaction: SqlTransaction,
	trackId: string,
	rating: number
): Promise<void> {
	await transaction.runStatement('UPDATE tracks SET rating = ? WHERE id = ?', [rating, trackId]);
}
