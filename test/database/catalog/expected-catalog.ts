import type { SqlReader } from '@/src/database/sql-client';
import type { GroupList } from '@/src/domain/catalog/library-list';

// An independent recomputation, in plain JavaScript, of what the catalog derives from base tables.

interface TrackRow {
	id: string;
	source: string;
	is_available: number;
	album_key: string;
	album_artist_key: string;
	genre_key: string;
	directory_path: string | null;
	duration_ms: number;
}

type CreditedTrack = TrackRow & { artistKeys: string[] };

const GROUP_KEYS: Record<GroupList, (track: CreditedTrack) => string[]> = {
	albums: (track) => [track.album_key],
	artists: (track) => track.artistKeys,
	albumArtists: (track) => [track.album_artist_key],
	genres: (track) => [track.genre_key],
	directories: (track) => (track.directory_path ? [track.directory_path] : []),
};

export async function computePlayableTracks(sql: SqlReader): Promise<CreditedTrack[]> {
	const tracks = await sql.getRows<TrackRow>('SELECT * FROM tracks ORDER BY id');
	const credits = await sql.getRows<{ track_id: string; artist_key: string }>(
		'SELECT * FROM track_artists'
	);
	const entries = await sql.getRows<{ type: string; key: string }>(
		'SELECT * FROM blacklist_entries'
	);
	const isListed = (type: string, key: string) =>
		entries.some((entry) => entry.type === type && entry.key === key);
	const getArtistKeys = (trackId: string) =>
		credits.filter((credit) => credit.track_id === trackId).map((credit) => credit.artist_key);

	return tracks
		.map((track) => ({ ...track, artistKeys: getArtistKeys(track.id) }))
		.filter((track) => track.is_available === 1)
		.filter((track) => !isListed('track', track.id) && !isListed('album', track.album_key))
		.filter((track) => !isListed('artist', track.album_artist_key))
		.filter((track) => !track.artistKeys.some((key) => isListed('artist', key)));
}

export async function computeVisibleTracks(sql: SqlReader): Promise<CreditedTrack[]> {
	const members = await sql.getRows<{ track_id: string }>(
		'SELECT track_id FROM library_tracks JOIN libraries ON row_id = library_row_id WHERE is_active'
	);
	const tracks = await computePlayableTracks(sql);
	return tracks.filter(
		({ id, source }) => source === 'cloud' || members.some((member) => member.track_id === id)
	);
}

export function computeGroupTotals(tracks: CreditedTrack[], list: GroupList) {
	const getKeys = GROUP_KEYS[list];
	return [...new Set(tracks.flatMap(getKeys))].sort().map((key) => {
		const members = tracks.filter((track) => getKeys(track).includes(key));
		return {
			key,
			trackCount: members.length,
			albumCount: new Set(members.map((track) => track.album_key)).size,
			durationMs: members.reduce((total, track) => total + track.duration_ms, 0),
		};
	});
}
