import { getGroupSummaries } from '@/src/database/catalog/group-queries';
import { getPlaylistRows } from '@/src/database/catalog/playlist-queries';
import { countRows, type RowSelection } from '@/src/database/catalog/query-helpers';
import { selectMatches, selectPrefixMatches } from '@/src/database/catalog/search-selections';
import { getTrackIds, getTrackPage, getTrackSummaries } from '@/src/database/catalog/track-queries';
import type { SqlClient } from '@/src/database/sql-client';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import type { GroupKind } from '@/src/domain/catalog/group';
import type { PageRange } from '@/src/domain/catalog/library-list';
import type {
	CollectionSearchCategory,
	SearchCategory,
	SearchResults,
	SearchSection,
} from '@/src/domain/catalog/search-results';
import { getSearchWords } from '@/src/domain/catalog/search-words';
import type { TrackSummary } from '@/src/domain/track';

import { computeSummary } from './collection-details';
import { refreshGroups } from './refresh-groups';

const GROUP_KINDS_BY_CATEGORY: Readonly<Record<SearchCategory, readonly GroupKind[]>> = {
	tracks: [],
	albums: ['album'],
	artists: ['artist', 'albumArtist'],
	genres: ['genre'],
	playlists: [],
};

export async function searchLibrary(
	sql: SqlClient,
	query: string,
	limit: number
): Promise<SearchResults> {
	// One extra item tells whether there are more, without counting every match.
	const range: PageRange = { offset: 0, limit: limit + 1 };
	const toSection = <Item>(items: Item[]): SearchSection<Item> => ({
		items: items.slice(0, limit),
		hasMore: items.length > limit,
	});

	return {
		tracks: toSection(await searchTracks(sql, query, range)),
		albums: toSection(await searchCollections(sql, 'albums', query, range)),
		artists: toSection(await searchCollections(sql, 'artists', query, range)),
		genres: toSection(await searchCollections(sql, 'genres', query, range)),
		playlists: toSection(await searchCollections(sql, 'playlists', query, range)),
	};
}

export async function countSearchResults(
	sql: SqlClient,
	category: SearchCategory,
	query: string
): Promise<number> {
	return countRows(sql, await selectCurrentMatches(sql, category, query));
}

/** A short query matches most tracks. When its best rank fills the page, the rest is not ranked. */
export async function searchTracks(
	sql: SqlClient,
	query: string,
	range: PageRange
): Promise<TrackSummary[]> {
	const words = getSearchWords(query);
	const prefixMatchIds = await getTrackIds(sql, selectPrefixMatches('tracks', words), range);
	return prefixMatchIds.length === range.limit
		? getTrackSummaries(sql, prefixMatchIds)
		: getTrackPage(sql, selectMatches('tracks', words), range);
}

export function searchTrackIds(sql: SqlClient, query: string): Promise<string[]> {
	return getTrackIds(sql, selectMatches('tracks', getSearchWords(query)));
}

export async function searchCollections(
	sql: SqlClient,
	category: CollectionSearchCategory,
	query: string,
	range: PageRange
): Promise<CollectionSummary[]> {
	const matches = await selectCurrentMatches(sql, category, query);
	if (category !== 'playlists') return getGroupSummaries(sql, matches, range);

	const playlists = await getPlaylistRows(sql, matches, range);
	return Promise.all(
		playlists.map(({ id, name }) =>
			computeSummary(sql, { collection: { kind: 'playlist', playlistId: id }, name, key: id })
		)
	);
}

async function selectCurrentMatches(
	sql: SqlClient,
	category: SearchCategory,
	query: string
): Promise<RowSelection> {
	await refreshGroups(sql, ...GROUP_KINDS_BY_CATEGORY[category]);
	return selectMatches(category, getSearchWords(query));
}
