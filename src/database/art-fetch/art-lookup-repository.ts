import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { AlbumName } from '@/src/domain/art-fetch/album-name';

export interface AlbumWithoutArt extends AlbumName {
	readonly albumKey: string;
}

interface AlbumFilter {
	/** Selects the album with `albumKey`, or the first one after it. */
	readonly operator: '=' | '>';
	readonly albumKey: string;
	/** A lookup made before this time no longer excludes its album. */
	readonly expiryTime: number;
}

/** Skips hidden tracks, and cloud tracks whose locker has a cover to download. */
export function findAlbumWithoutArt(
	sql: SqlReader,
	{ operator, albumKey, expiryTime }: AlbumFilter
): Promise<AlbumWithoutArt | null> {
	return sql.getRow(
		`SELECT album_key AS albumKey, album AS title, album_artist AS artist
		FROM playable_tracks AS track
		WHERE art_path IS NULL AND album_key ${operator} ?
			AND album IS NOT NULL AND album_artist IS NOT NULL
			AND NOT EXISTS (SELECT 1 FROM locker_tracks WHERE uri = track.uri AND is_cover_pending = 1)
			AND NOT EXISTS (
				SELECT 1 FROM art_lookups
				WHERE album_key = track.album_key AND (art_path IS NOT NULL OR looked_up_at > ?)
			)
		ORDER BY album_key LIMIT 1`,
		[albumKey, expiryTime]
	);
}

export async function saveArtLookup(
	transaction: SqlTransaction,
	albumKey: string,
	artPath: string | null
): Promise<void> {
	await transaction.runStatement(
		'REPLACE INTO art_lookups (album_key, art_path, looked_up_at) VALUES (?, ?, ?)',
		[albumKey, artPath, Date.now()]
	);
}

/** Gives each track without art its album's fetched image. Resolves with the number of tracks. */
export function applyFetchedArt(transaction: SqlTransaction): Promise<number> {
	return transaction.runStatement(
		`UPDATE tracks SET art_path = art_lookups.art_path, art_source = 'fetched' FROM art_lookups
		WHERE tracks.album_key = art_lookups.album_key
			AND tracks.art_path IS NULL AND art_lookups.art_path IS NOT NULL`
	);
}
