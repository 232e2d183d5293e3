import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';

export interface StoredArtwork {
	readonly digest: string;
	readonly artPath: string;
}

export async function getArtPath(sql: SqlReader, digest: string): Promise<string | null> {
	const row = await sql.getRow<{ artPath: string }>(
		'SELECT art_path AS artPath FROM artworks WHERE digest = ?',
		[digest]
	);
	return row?.artPath ?? null;
}

/** Skips the artworks that already have a row. */
export async function insertArtworks(
	transaction: SqlTransaction,
	artworks: readonly StoredArtwork[]
): Promise<void> {
	await transaction.runStatement(
		`INSERT INTO artworks (digest, art_path)
		SELECT value ->> 'digest', value ->> 'artPath' FROM json_each(?) WHERE true
		ON CONFLICT DO NOTHING`,
		[JSON.stringify(artworks)]
	);
}

export async function getStoredSeedColor(sql: SqlReader, artPath: string): Promise<string | null> {
	const row = await sql.getRow<{ seedColor: string | null }>(
		'SELECT seed_color AS seedColor FROM artworks WHERE art_path = ?',
		[artPath]
	);
	return row?.seedColor ?? null;
}

export async function updateSeedColor(
	transaction: SqlTransaction,
	artPath: string,
	seedColor: string
): Promise<void> {
	await transaction.runStatement('UPDATE artworks SET seed_color = ? WHERE art_path = ?', [
		seedColor,
		artPath,
	]);
}

export function getUnreferencedArtworks(sql: SqlReader): Promise<StoredArtwork[]> {
	return sql.getRows(
		`SELECT digest, art_path AS artPath FROM artworks
		WHERE art_path NOT IN (SELECT art_path FROM tracks WHERE art_path IS NOT NULL)
			AND art_path NOT IN (SELECT art_path FROM art_lookups WHERE art_path IS NOT NULL)`
	);
}

export async function deleteArtworks(
	transaction: SqlTransaction,
	artworks: readonly StoredArtwork[]
): Promise<void> {
	await transaction.runStatement(
		'DELETE FROM artworks WHERE digest IN (SELECT value FROM json_each(?))',
		[JSON.stringify(artworks.map((artwork) => artwork.digest))]
	);
}
