import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSingleTrackId } from '@/src/domain/browse/collection-identity';
import type {
	CollectionDetails,
	RelatedCollections,
} from '@/src/domain/catalog/collection-summary';
import type { CollectionRef } from '@/src/domain/collection';
import type { TrackSummary } from '@/src/domain/track';
import { useServices } from '@/src/hooks/use-services';

export interface ItemOverview {
	readonly details: CollectionDetails | null;
	readonly related: RelatedCollections;
	/** Null unless the item is a single track. */
	readonly track: TrackSummary | null;
}

/** Reads a snapshot for the long-press sheet, so that its actions do not move while it is open. */
export function useItemOverview(collection: CollectionRef): UseQueryResult<ItemOverview> {
	const { catalog } = useServices();

	return useQuery({
		queryKey: ['itemOverview', collection],
		queryFn: async () => {
			const trackId = getSingleTrackId(collection);
			const [details, related, track] = await Promise.all([
				catalog.getCollectionDetails(collection),
				catalog.getRelatedCollections(collection),
				trackId === null ? null : catalog.getTrack(trackId),
			]);
			return { details, related, track };
		},
		gcTime: 0,
	});
}
