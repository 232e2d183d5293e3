import type { GroupKind } from '@/src/domain/catalog/group';

export const ALBUM_ORDER = 'item.album_order_key, item.id';

interface GroupDefinition {
	/** A FROM clause that yields `keyColumn` and the group's `catalog_tracks` rows as `item`. */
	readonly tables: string;
	readonly keyColumn: string;
	readonly trackOrder: string;
	/** A column of the group's first `track`, or of the artist's `credit` on that track. */
	readonly nameColumn: string;
	readonly sortKeyColumn: string;
}

// With no ANALYZE statistics, the planner takes a library for ten rows and may scan all of it.
// INDEXED BY and CROSS JOIN fix the plan.
export const GROUP_DEFINITIONS: Readonly<Record<GroupKind, GroupDefinition>> = {
	album: {
		tables: 'catalog_tracks AS item INDEXED BY catalog_tracks_by_album',
		keyColumn: 'item.album_key',
		trackOrder: ALBUM_ORDER,
		nameColumn: 'track.album',
		sortKeyColumn: 'track.album_sort_key',
	},
	artist: {
		tables: `track_artists INDEXED BY track_artists_by_artist
			CROSS JOIN catalog_tracks AS item ON item.id = track_artists.track_id`,
		keyColumn: 'track_artists.artist_key',
		// The artist's own albums precede guest appearances.
		trackOrder: `item.album_artist_key <> track_artists.artist_key, ${ALBUM_ORDER}`,
		nameColumn: 'credit.name',
		sortKeyColumn: 'credit.sort_key',
	},
	albumArtist: {
		tables: 'catalog_tracks AS item INDEXED BY catalog_tracks_by_album_artist',
		keyColumn: 'item.album_artist_key',
		trackOrder: ALBUM_ORDER,
		nameColumn: 'track.album_artist',
		sortKeyColumn: 'track.album_artist_sort_key',
	},
	genre: {
		tables: 'catalog_tracks AS item INDEXED BY catalog_tracks_by_genre',
		keyColumn: 'item.genre_key',
		trackOrder: ALBUM_ORDER,
		nameColumn: 'track.genre',
		sortKeyColumn: 'track.genre_sort_key',
	},
	directory: {
		tables: 'catalog_tracks AS item INDEXED BY catalog_tracks_by_directory',
		keyColumn: 'item.directory_path',
		trackOrder: 'item.file_sort_key, item.id',
		nameColumn: 'track.directory_path',
		sortKeyColumn: 'track.directory_sort_key',
	},
};
