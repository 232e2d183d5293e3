import type { SqlReader } from '@/src/database/sql-client';
import type { M3uTrack } from '@/src/domain/playlists/m3u';
import type { TrackLocation } from '@/src/domain/playlists/resolve-locations';

/** Includes hidden and unavailable tracks. */
export function getM3uTracks(sql: SqlReader, playlistId: string): Promise<M3uTrack[]> {
	return sql.getRows(
		`SELECT uri, title, artist, duration_ms AS durationMs
		FROM playlist_entries CROSS JOIN tracks ON tracks.id = track_id
		WHERE playlist_id = ? ORDER BY position`,
		[playlistId]
	);
}

/** Lists the tracks of every library, including hidden and unavailable ones. */
export async function getTrackLocations(sql: SqlReader): Promise<TrackLocation[]> {
	const rows = await sql.getRows<{ id: string; uri: string; isAvailable: number }>(
		'SELECT id, uri, is_available AS isAvailable FROM tracks'
	);
	return rows.map(({ id, uri, isAvailable }) => ({ id, uri, isAvailable: isAvailable === 1 }));
}
