import type { ChangeTopic } from '@/src/application/change-notifier';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import type { GroupList } from '@/src/domain/catalog/library-list';
import type { CollectionRef } from '@/src/domain/collection';
import type { SortOrder } from '@/src/domain/settings';
import type { TrackSummary } from '@/src/domain/track';
import { TRACK_TOPICS } from '@/src/hooks/query-client';
import { useServices } from '@/src/hooks/use-services';

import { usePagedList, type PagedItems } from './use-paged-list';

/** The topics of a query over a collection of any kind. */
export const COLLECTION_TOPICS: readonly ChangeTopic[] = [...TRACK_TOPICS, 'playlists'];

export function useTrackList(
	collection: CollectionRef,
	sortOrder?: SortOrder
): PagedItems<TrackSummary> {
	const { catalog } = useServices();

	return usePagedList({
		queryKey: ['trackList', collection, sortOrder],
		topics: COLLECTION_TOPICS,
		countItems: () => catalog.countTracks(collection),
		getPage: (range) => catalog.getTrackPage(collection, range, sortOrder),
	});
}

export function useGroupList(list: GroupList, sortOrder: SortOrder): PagedItems<CollectionSummary> {
	const { catalog } = useServices();

	return usePagedList({
		queryKey: ['groupList', list, sortOrder],
		topics: TRACK_TOPICS,
		countItems: () => catalog.countGroups(list),
		getPage: (range) => catalog.getGroupPage(list, range, sortOrder),
	});
}

export function useCollectionAlbumList({
	collection,
	albumCount,
}: CollectionSummary): PagedItems<CollectionSummary> {
	const { catalog } = useServices();

	return usePagedList({
		queryKey: ['collectionAlbumList', collection, albumCount],
		topics: TRACK_TOPICS,
		countItems: () => Promise.resolve(albumCount),
		getPage: (range) => catalog.getCollectionAlbums(collection, range),
	});
}
