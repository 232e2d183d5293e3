import type { SqlReader } from '@/src/database/sql-client';
import type { M3uTrack } from '@/src/domain/playlists/m3u';

/** Includes hidden and unavailable tracks. */
export function getM3uTracks(sql: SqlReader, playlistId: string): Promise<M3uTrack[]> {
	return sql.getRows(
		`SELECT uri, title, artist, duration_ms AS durationMs
		FROM playlist_entries CROSS JOIN tracks ON tracks.id = track_id
		WHERE playlist_id = ? ORDER BY position`,
		[playlistId]
	);
}
