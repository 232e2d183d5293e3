import { millisecondsInDay } from 'date-fns/constants';

import { getGroupKey, type GroupRef } from '@/src/domain/catalog/group';
import type { SortField } from '@/src/domain/catalog/library-list';
import {
	MIN_TOP_RATING,
	RECENTLY_ADDED_DAYS,
	RECENTLY_PLAYED_LIMIT,
	TOP_PLAYED_LIMIT,
} from '@/src/domain/catalog/smart-playlists';
import type { CollectionRef, SmartRule } from '@/src/domain/collection';
import type { SortOrder } from '@/src/domain/settings';

import { ALBUM_ORDER, GROUP_DEFINITIONS } from './group-definitions';
import { getOrderTerm, IN_ACTIVE_LIBRARY, type RowSelection } from './query-helpers';

const LIBRARY_TRACKS = `catalog_tracks AS item WHERE ${IN_ACTIVE_LIBRARY}`;

const TITLE_COLUMN = 'item.title_sort_key';
const TITLE_ORDER = `${TITLE_COLUMN}, item.id`;

export const TRACK_SORT_COLUMNS: Readonly<Record<SortField, string>> = {
	title: TITLE_COLUMN,
	artist: 'item.artist_sort_key',
	year: 'item.year',
	addedAt: 'item.added_at',
	rating: 'item.rating',
	trackCount: TITLE_COLUMN,
};

/** Describes the tracks of `collection` as rows with the columns of `catalog_track_fields`. */
export function selectTracks(collection: CollectionRef, sortOrder?: SortOrder): RowSelection {
	const selection = selectInDefaultOrder(collection);
	return sortOrder ? { ...selection, orderBy: getTrackOrder(sortOrder) } : selection;
}

function getTrackOrder({ field, isDescending }: SortOrder): string {
	const column = TRACK_SORT_COLUMNS[field];
	if (column !== TITLE_COLUMN) return `${getOrderTerm(column, isDescending)}, ${ALBUM_ORDER}`;
	return isDescending ? `${TITLE_COLUMN} DESC, item.id DESC` : TITLE_ORDER;
}

function selectInDefaultOrder(collection: CollectionRef): RowSelection {
	switch (collection.kind) {
		case 'library':
			return {
				source: LIBRARY_TRACKS,
				parameters: [],
				orderBy: TITLE_ORDER,
				countQuery: `SELECT track_count AS rowCount FROM catalog_track_counts AS item
					WHERE ${IN_ACTIVE_LIBRARY}`,
			};
		case 'tracks':
			return {
				source: `json_each(?) AS element CROSS JOIN catalog_track_fields AS item
					WHERE item.id = element.value`,
				parameters: [JSON.stringify(collection.trackIds)],
				orderBy: 'element.key',
			};
		case 'albums':
			return {
				source: `json_each(?) AS element CROSS JOIN ${GROUP_DEFINITIONS.album.tables}
					WHERE item.album_key = element.value AND ${IN_ACTIVE_LIBRARY}`,
				parameters: [JSON.stringify(collection.albumKeys)],
				orderBy: `element.key, ${ALBUM_ORDER}`,
			};
		case 'playlist':
			return {
				source: `playlist_entries AS entry CROSS JOIN catalog_track_fields AS item
					WHERE item.id = entry.track_id AND entry.playlist_id = ?`,
				parameters: [collection.playlistId],
				orderBy: 'entry.position',
			};
		case 'smartPlaylist':
			return selectSmartPlaylist(collection.smartRule);
		default:
			return selectGroupTracks(collection);
	}
}

function selectGroupTracks(group: GroupRef): RowSelection {
	const { tables, keyColumn, trackOrder } = GROUP_DEFINITIONS[group.kind];
	return {
		source: `${tables} WHERE ${keyColumn} = ? AND ${IN_ACTIVE_LIBRARY}`,
		parameters: [getGroupKey(group)],
		orderBy: trackOrder,
	};
}

function selectSmartPlaylist(smartRule: SmartRule): RowSelection {
	switch (smartRule) {
		case 'top25':
			return selectFirstTracks(
				'item.play_count > 0',
				'item.play_count DESC, item.last_played_at DESC, item.id',
				TOP_PLAYED_LIMIT
			);
		case 'topRated':
			return {
				// The planner uses a partial index only when the query has its condition as a literal.
				source: `${LIBRARY_TRACKS} AND item.rating >= ${MIN_TOP_RATING}`,
				parameters: [],
				orderBy: `item.rating DESC, item.play_count DESC, ${TITLE_ORDER}`,
			};
		case 'recentAdded':
			return {
				source: `${LIBRARY_TRACKS} AND item.added_at >= ?`,
				parameters: [Date.now() - RECENTLY_ADDED_DAYS * millisecondsInDay],
				orderBy: `item.added_at DESC, ${ALBUM_ORDER}`,
			};
		case 'recentPlayed':
			return selectFirstTracks(
				'item.last_played_at IS NOT NULL',
				'item.last_played_at DESC, item.id',
				RECENTLY_PLAYED_LIMIT
			);
	}
}

function selectFirstTracks(condition: string, orderBy: string, limit: number): RowSelection {
	return {
		source: `catalog_tracks AS item WHERE item.rowid IN (
			SELECT item.rowid FROM ${LIBRARY_TRACKS} AND ${condition} ORDER BY ${orderBy} LIMIT ?
		)`,
		parameters: [limit],
		orderBy,
	};
}
