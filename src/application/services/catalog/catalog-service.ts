import type { ServiceContext } from '@/src/application/service-context';
import { countRows } from '@/src/database/catalog/query-helpers';
import {
	getTrack,
	getTrackIds,
	getTrackPage,
	getTrackSummaries,
	updateRating,
} from '@/src/database/catalog/track-queries';
import { selectTracks } from '@/src/database/catalog/track-selections';
import type {
	CollectionDetails,
	CollectionSummary,
	RelatedCollections,
} from '@/src/domain/catalog/collection-summary';
import type { HomeSections } from '@/src/domain/catalog/home-sections';
import type { GroupList, LibraryList, PageRange } from '@/src/domain/catalog/library-list';
import type {
	CollectionSearchCategory,
	SearchCategory,
	SearchResults,
} from '@/src/domain/catalog/search-results';
import type { CollectionRef } from '@/src/domain/collection';
import type { SortOrder } from '@/src/domain/settings';
import { MAX_RATING, type Track, type TrackSummary } from '@/src/domain/track';

import {
	getCollectionAlbums,
	getCollectionDetails,
	getRelatedCollections,
} from './collection-details';
import { getHomeSections } from './home-sections';
import { countGroups, getGroupPage, getSectionLabel } from './library-lists';
import {
	countSearchResults,
	searchCollections,
	searchLibrary,
	searchTrackIds,
	searchTracks,
} from './search';

/**
 * Reads the library. A `playlist` or `tracks` collection holds playable tracks of any library;
 * every other kind holds those of the active library. Methods that return or count collections
 * may open a transaction, so they must not be called inside one.
 */
export interface CatalogService {
	/** Resolves with the track even when it is hidden, and with null when it does not exist. */
	getTrack(trackId: string): Promise<Track | null>;
	/** Keeps the order and duplicates of `trackIds`. Omits deleted tracks but not hidden ones. */
	getTrackSummaries(trackIds: readonly string[]): Promise<TrackSummary[]>;
	countTracks(collection: CollectionRef): Promise<number>;
	/** Without `sortOrder`, uses the default order of the collection's kind. */
	getTrackPage(
		collection: CollectionRef,
		range: PageRange,
		sortOrder?: SortOrder
	): Promise<TrackSummary[]>;
	/** Uses the same order as `getTrackPage`. */
	getTrackIds(collection: CollectionRef, sortOrder?: SortOrder): Promise<string[]>;
	countGroups(list: GroupList): Promise<number>;
	getGroupPage(
		list: GroupList,
		range: PageRange,
		sortOrder?: SortOrder
	): Promise<CollectionSummary[]>;
	/** Resolves with the fast scroller's label, or with null when `index` is out of range. */
	getSectionLabel(list: LibraryList, index: number, sortOrder: SortOrder): Promise<string | null>;
	/** Resolves with null for a deleted playlist and for a group with no visible track. */
	getCollectionDetails(collection: CollectionRef): Promise<CollectionDetails | null>;
	/** Resolves with the albums that hold tracks of `collection`, newest first. */
	getCollectionAlbums(collection: CollectionRef, range: PageRange): Promise<CollectionSummary[]>;
	/** For one track, its album and artists; for an album, its album artist; else nothing. */
	getRelatedCollections(collection: CollectionRef): Promise<RelatedCollections>;
	getHomeSections(): Promise<HomeSections>;
	/** Resolves with at most `limit` matches in each category. A blank `query` matches nothing. */
	searchLibrary(query: string, limit: number): Promise<SearchResults>;
	countSearchResults(category: SearchCategory, query: string): Promise<number>;
	searchTracks(query: string, range: PageRange): Promise<TrackSummary[]>;
	/** Uses the same order as `searchTracks`. */
	searchTrackIds(query: string): Promise<string[]>;
	searchCollections(
		category: CollectionSearchCategory,
		query: string,
		range: PageRange
	): Promise<CollectionSummary[]>;
	/** Rejects with a RangeError unless `rating` is an integer from 0 to `MAX_RATING`. */
	setRating(trackId: string, rating: number): Promise<void>;
}

export function createCatalogService({
	sql,
	changes,
}: Pick<ServiceContext, 'sql' | 'changes'>): CatalogService {
	return {
		getTrack: (trackId) => getTrack(sql, trackId),
		getTrackSummaries: (trackIds) => getTrackSummaries(sql, trackIds),
		countTracks: (collection) => countRows(sql, selectTracks(collection)),
		getTrackPage: (collection, range, sortOrder) =>
			getTrackPage(sql, selectTracks(collection, sortOrder), range),
		getTrackIds: (collection, sortOrder) =>
			getTrackIds(sql, selectTracks(collection, sortOrder)),
		countGroups: (list) => countGroups(sql, list),
		getGroupPage: (list, range, sortOrder) => getGroupPage(sql, list, range, sortOrder),
		getSectionLabel: (list, index, sortOrder) => getSectionLabel(sql, list, index, sortOrder),
		getCollectionDetails: (collection) => getCollectionDetails(sql, collection),
		getCollectionAlbums: (collection, range) => getCollectionAlbums(sql, collection, range),
		getRelatedCollections: (collection) => getRelatedCollections(sql, collection),
		getHomeSections: () => getHomeSections(sql),
		searchLibrary: (query, limit) => searchLibrary(sql, query, limit),
		countSearchResults: (category, query) => countSearchResults(sql, category, query),
		searchTracks: (query, range) => searchTracks(sql, query, range),
		searchTrackIds: (query) => searchTrackIds(sql, query),
		searchCollections: (category, query, range) =>
			searchCollections(sql, category, query, range),
		async setRating(trackId, rating) {
			if (!Number.isInteger(rating) || rating < 0 || rating > MAX_RATING) {
				throw new RangeError(`rating ${rating} is not an integer from 0 to ${MAX_RATING}`);
			}
			await sql.runTransaction((transaction) => updateRating(transaction, trackId, rating));
			await changes.publish('trackStatistics');
		},
	};
}
