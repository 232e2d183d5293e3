import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { Playlist } from '@/src/domain/playlists/playlist';
import { getSearchText } from '@/src/domain/text-keys';

export function getPlaylists(sql: SqlReader): Promise<Playlist[]> {
	return sql.getRows('SELECT id, name, created_at AS createdAt FROM playlists ORDER BY position');
}

/** Inserts an empty playlist after the existing ones. */
export async function insertPlaylist(
	transaction: SqlTransaction,
	{ id, name, createdAt }: Playlist
): Promise<void> {
	await transaction.runStatement(
		`INSERT INTO playlists (id, name, search_text, created_at, position)
		SELECT ?, ?, ?, ?, coalesce(max(position) + 1, 0) FROM playlists`,
		[id, name, getSearchText(name), createdAt]
	);
}

export async function updatePlaylistName(
	transaction: SqlTransaction,
	playlistId: string,
	name: string
): Promise<void> {
	await transaction.runStatement('UPDATE playlists SET name = ?, search_text = ? WHERE id = ?', [
		name,
		getSearchText(name),
		playlistId,
	]);
}

export async function movePlaylist(
	transaction: SqlTransaction,
	playlistId: string,
	toIndex: number
): Promise<void> {
	const playlists = await getPlaylists(transaction);
	const playlistIds = playlists.map(({ id }) => id).filter((id) => id !== playlistId);
	playlistIds.splice(toIndex, 0, playlistId);
	await transaction.runStatement(
		`UPDATE playlists SET position = element.key
		FROM json_each(?) AS element WHERE playlists.id = element.value`,
		[JSON.stringify(playlistIds)]
	);
}

export async function deletePlaylist(
	transaction: SqlTransaction,
	playlistId: string
): Promise<void> {
	await transaction.runStatement('DELETE FROM playlists WHERE id = ?', [playlistId]);
}
