import type { SqlReader } from '@/src/database/sql-client';
import type { PageRange } from '@/src/domain/catalog/library-list';

import { buildPageQuery, type RowSelection } from './query-helpers';

interface PlaylistRow {
	readonly id: string;
	readonly name: string;
}

export function getPlaylistRow(sql: SqlReader, playlistId: string): Promise<PlaylistRow | null> {
	return sql.getRow('SELECT id, name FROM playlists WHERE id = ?', [playlistId]);
}

export function getPlaylistRows(
	sql: SqlReader,
	playlists: RowSelection,
	range: PageRange
): Promise<PlaylistRow[]> {
	return sql.getRows(...buildPageQuery('item.id, item.name', playlists, range));
}
