import type { TrackSummary } from '@/src/domain/track';

import type { CollectionSummary } from './collection-summary';

export type CollectionSearchCategory = 'albums' | 'artists' | 'genres' | 'playlists';
export type SearchCategory = 'tracks' | CollectionSearchCategory;

/** The best matches of one category. */
export interface SearchSection<Item> {
	readonly items: readonly Item[];
	readonly hasMore: boolean;
}

export type SearchResults = { readonly tracks: SearchSection<TrackSummary> } & Readonly<
	Record<CollectionSearchCategory, SearchSection<CollectionSummary>>
>;
