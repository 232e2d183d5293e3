import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { BlacklistEntry, BlacklistKeys } from '@/src/domain/blacklist';
import type { PageRange } from '@/src/domain/catalog/library-list';
import { createId } from '@/src/domain/id';
import { UNKNOWN_ALBUM, UNKNOWN_ARTIST } from '@/src/domain/track';

const MATCHING_TRACKS = `track_blacklist_keys AS track_key
	WHERE track_key.type = entry.type AND track_key.key = entry.key`;

const JOIN_FIRST_TRACK = `
	LEFT JOIN tracks ON tracks.id = (SELECT track_id FROM ${MATCHING_TRACKS} LIMIT 1)
	LEFT JOIN track_artists AS credit ON credit.track_id = tracks.id AND credit.artist_key = entry.key
`;

const CURRENT_NAME = `CASE entry.type
	WHEN 'track' THEN tracks.title
	WHEN 'album' THEN tracks.album
	ELSE coalesce(credit.name, tracks.album_artist)
END`;

type EntryRow = Omit<BlacklistEntry, 'name'> & { readonly name: string | null };

/**
 * Resolves with the ids of the new entries; a key that is already listed gets none. Each entry
 * stores its name, so that it can still be identified once no track matches it.
 */
export async function insertBlacklistEntries(
	transaction: SqlTransaction,
	{ type, keys }: BlacklistKeys
): Promise<string[]> {
	const rows = await transaction.getRows<{ id: string }>(
		`INSERT INTO blacklist_entries (id, type, key, name, created_at)
		SELECT entry.id, entry.type, entry.key, ${CURRENT_NAME}, ?
		FROM (SELECT value ->> 0 AS id, ? AS type, value ->> 1 AS key FROM json_each(?)) AS entry
		${JOIN_FIRST_TRACK}
		WHERE entry.type <> 'track' OR tracks.id IS NOT NULL
		ON CONFLICT (type, key) DO NOTHING
		RETURNING id`,
		[Date.now(), type, JSON.stringify(keys.map((key) => [createId(), key]))]
	);
	return rows.map(({ id }) => id);
}

export async function deleteBlacklistEntries(
	transaction: SqlTransaction,
	entryIds: readonly string[]
): Promise<void> {
	await transaction.runStatement(
		'DELETE FROM blacklist_entries WHERE id IN (SELECT value FROM json_each(?))',
		[JSON.stringify(entryIds)]
	);
}

export async function deleteAllBlacklistEntries(transaction: SqlTransaction): Promise<void> {
	await transaction.runStatement('DELETE FROM blacklist_entries');
}

export async function countBlacklistEntries(sql: SqlReader): Promise<number> {
	const row = await sql.getRow<{ entryCount: number }>(
		'SELECT count(*) AS entryCount FROM blacklist_entries'
	);
	return row?.entryCount ?? 0;
}

/** Lists entries newest first. */
export async function getBlacklistPage(
	sql: SqlReader,
	{ offset, limit }: PageRange
): Promise<BlacklistEntry[]> {
	const rows = await sql.getRows<EntryRow>(
		`SELECT entry.id, entry.type, entry.key, coalesce(${CURRENT_NAME}, entry.name) AS name,
			CASE entry.type WHEN 'track' THEN tracks.artist WHEN 'album' THEN tracks.album_artist END
				AS artist,
			(
				SELECT art_path FROM tracks, ${MATCHING_TRACKS} AND tracks.id = track_id
					AND art_path IS NOT NULL LIMIT 1
			) AS artPath,
			(SELECT count(*) FROM tracks WHERE id IN (SELECT track_id FROM ${MATCHING_TRACKS}))
				AS trackCount
		FROM (
			SELECT rowid AS position, * FROM blacklist_entries
			ORDER BY created_at DESC, position LIMIT ? OFFSET ?
		) AS entry
		${JOIN_FIRST_TRACK}
		ORDER BY entry.created_at DESC, entry.position`,
		[limit, offset]
	);
	return rows.map((row) => ({
		...row,
		name: row.name ?? (row.type === 'album' ? UNKNOWN_ALBUM : UNKNOWN_ARTIST),
	}));
}
