import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic } from '@/src/application/change-notifier';
import type { BlacklistEntry } from '@/src/domain/blacklist';
import type { CollectionRef } from '@/src/domain/collection';
import { usePagedList, type PagedItems } from '@/src/hooks/browse/use-paged-list';
import { useServices } from '@/src/hooks/use-services';

const BLACKLIST_TOPICS: readonly ChangeTopic[] = ['tracks', 'trackVisibility'];

export function useBlacklistEntries(): PagedItems<BlacklistEntry> {
	const { blacklist } = useServices();
	return usePagedList({
		queryKey: ['blacklist', 'entries'],
		topics: BLACKLIST_TOPICS,
		countItems: blacklist.countEntries,
		getPage: blacklist.getEntryPage,
	});
}

export function useBlacklistEntryCount(): UseQueryResult<number> {
	const { blacklist } = useServices();
	return useQuery({
		queryKey: ['blacklist', 'entryCount'],
		queryFn: blacklist.countEntries,
		meta: { topics: BLACKLIST_TOPICS },
	});
}

export function useTrackCountToHide(collection: CollectionRef): UseQueryResult<number> {
	const { blacklist } = useServices();
	return useQuery({
		queryKey: ['blacklist', 'trackCountToHide', collection],
		queryFn: () => blacklist.countTracksToHide(collection),
		meta: { topics: BLACKLIST_TOPICS },
		gcTime: 0,
	});
}
