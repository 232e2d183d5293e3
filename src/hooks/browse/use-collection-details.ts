import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
	CollectionDetails,
	RelatedCollections,
} from '@/src/domain/catalog/collection-summary';
import type { CollectionRef } from '@/src/domain/collection';
import { TRACK_TOPICS } from '@/src/hooks/query-client';
import { useServices } from '@/src/hooks/use-services';

import { COLLECTION_TOPICS } from './use-catalog-lists';

/** The data is null when the collection no longer exists. */
export function useCollectionDetails(
	collection: CollectionRef
): UseQueryResult<CollectionDetails | null> {
	const { catalog } = useServices();

	return useQuery({
		queryKey: ['collectionDetails', collection],
		queryFn: () => catalog.getCollectionDetails(collection),
		meta: { topics: COLLECTION_TOPICS },
		// A cached null would report a restored collection as missing.
		gcTime: 0,
	});
}

export function useRelatedCollections(collection: CollectionRef): RelatedCollections | undefined {
	const { catalog } = useServices();

	return useQuery({
		queryKey: ['relatedCollections', collection],
		queryFn: () => catalog.getRelatedCollections(collection),
		meta: { topics: TRACK_TOPICS },
	}).data;
}
