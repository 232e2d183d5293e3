import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import { MOSAIC_ART_COUNT } from '@/src/domain/catalog/collection-summary';
import type { GroupKind } from '@/src/domain/catalog/group';
import { getSearchText } from '@/src/domain/text-keys';

import { GROUP_DEFINITIONS } from './group-definitions';
import { buildDistinctArtQuery } from './track-queries';

/** Other reads run between batches. */
const GROUPS_PER_BATCH = 250;

const STALE_KEYS = `SELECT key FROM stale_groups WHERE kind = ?
	ORDER BY key LIMIT ${GROUPS_PER_BATCH}`;
const STALE_SUMMARIES = `group_summaries WHERE kind = ? AND key IN (${STALE_KEYS})`;

export async function hasStaleGroups(sql: SqlReader, kind: GroupKind): Promise<boolean> {
	return (await sql.getRow('SELECT 1 FROM stale_groups WHERE kind = ? LIMIT 1', [kind])) !== null;
}

/** Recomputes, in every library, the summaries of `kind` that are marked as stale. */
export async function recomputeStaleGroups(
	transaction: SqlTransaction,
	kind: GroupKind
): Promise<void> {
	while (await hasStaleGroups(transaction, kind)) await recomputeBatch(transaction, kind);
}

async function recomputeBatch(transaction: SqlTransaction, kind: GroupKind): Promise<void> {
	await transaction.runStatement(`DELETE FROM ${STALE_SUMMARIES}`, [kind, kind]);
	await insertSummaries(transaction, kind);
	await updateSearchText(transaction, kind);
	// Last, because reads share the connection: while a key is stale they wait for this transaction.
	await transaction.runStatement(
		`DELETE FROM stale_groups WHERE kind = ? AND key IN (${STALE_KEYS})`,
		[kind, kind]
	);
}

async function insertSummaries(transaction: SqlTransaction, kind: GroupKind): Promise<void> {
	const { tables, keyColumn, trackOrder, nameColumn, sortKeyColumn } = GROUP_DEFINITIONS[kind];
	const groupTracks = `${tables}
		WHERE ${keyColumn} = totals.key AND item.library_row_id = totals.library_row_id`;
	const isAlbum = kind === 'album';
	const albumColumns = isAlbum
		? `track.album_artist, iif(track.album_artist IS NULL, NULL, track.album_artist_sort_key),
			totals.year, totals.rating, track.source`
		: 'NULL, NULL, NULL, NULL, NULL';

	await transaction.runStatement(
		`WITH totals AS (
			SELECT item.library_row_id, ${keyColumn} AS key, max(item.year) AS year,
				max(item.added_at) AS added_at, coalesce(avg(nullif(item.rating, 0)), 0) AS rating,
				count(*) AS track_count, count(DISTINCT item.album_key) AS album_count,
				sum(item.duration_ms) AS duration_ms
			FROM ${tables} WHERE ${keyColumn} IN (${STALE_KEYS})
			GROUP BY ${keyColumn}, item.library_row_id
		)
		INSERT INTO group_summaries (
			library_row_id, kind, key, name, sort_key, artist, artist_sort_key, year, rating, source,
			added_at, track_count, album_count, duration_ms, art_paths
		)
		SELECT totals.library_row_id, ?, totals.key, ${nameColumn},
			iif(${nameColumn} IS NULL, NULL, ${sortKeyColumn}), ${albumColumns}, totals.added_at,
			totals.track_count, totals.album_count, totals.duration_ms,
			(SELECT json_group_array(art_path) FROM (
				${buildDistinctArtQuery(groupTracks, trackOrder, isAlbum ? 1 : MOSAIC_ART_COUNT)}
			))
		FROM totals
		CROSS JOIN tracks AS track
			ON track.id = (SELECT item.id FROM ${groupTracks} ORDER BY ${trackOrder} LIMIT 1)
		LEFT JOIN track_artists AS credit
			ON credit.track_id = track.id AND credit.artist_key = totals.key`,
		[kind, kind]
	);
}

/** SQLite cannot fold accents, so the search text is computed in JavaScript. */
async function updateSearchText(transaction: SqlTransaction, kind: GroupKind): Promise<void> {
	const rows = await transaction.getRows<{ rowId: number; name: string; artist: string | null }>(
		`SELECT rowid AS rowId, name, artist FROM ${STALE_SUMMARIES} AND name IS NOT NULL`,
		[kind, kind]
	);
	const updates = rows.map(({ rowId, name, artist }) => [rowId, getSearchText(name, artist)]);
	await transaction.runStatement(
		`UPDATE group_summaries SET search_text = element.value ->> 1
		FROM json_each(?) AS element WHERE group_summaries.rowid = element.value ->> 0`,
		[JSON.stringify(updates)]
	);
}
