import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import type { SearchCategory, SearchResults } from '@/src/domain/catalog/search-results';
import type { TrackSummary } from '@/src/domain/track';
import { COLLECTION_TOPICS } from '@/src/hooks/browse/use-catalog-lists';
import { usePagedList, type PagedItems } from '@/src/hooks/browse/use-paged-list';
import { useServices } from '@/src/hooks/use-services';

const RESULTS_PER_GROUP = 4;

/** The previous results stay on screen while typing, so they carry the query that produced them. */
export type GroupedSearchResults = SearchResults & { readonly query: string };

export function useGroupedSearch(query: string): UseQueryResult<GroupedSearchResults> {
	const { catalog } = useServices();

	return useQuery({
		queryKey: ['search', 'grouped', query],
		queryFn: async () => ({
			...(await catalog.searchLibrary(query, RESULTS_PER_GROUP)),
			query,
		}),
		meta: { topics: COLLECTION_TOPICS },
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
}

export function useCategorySearch(
	category: SearchCategory,
	query: string
): PagedItems<TrackSummary | CollectionSummary> {
	const { catalog } = useServices();

	return usePagedList<TrackSummary | CollectionSummary>({
		queryKey: ['search', category, query],
		topics: COLLECTION_TOPICS,
		countItems: () => catalog.countSearchResults(category, query),
		getPage: (range) =>
			category === 'tracks'
				? catalog.searchTracks(query, range)
				: catalog.searchCollections(category, query, range),
	});
}
