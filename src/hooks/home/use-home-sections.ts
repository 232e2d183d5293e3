import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HomeSections } from '@/src/domain/catalog/home-sections';
import { TRACK_TOPICS } from '@/src/hooks/query-client';
import { useServices } from '@/src/hooks/use-services';

export function useHomeSections(): UseQueryResult<HomeSections> {
	const { catalog } = useServices();
	const isFocused = useIsFocused();

	return useQuery({
		queryKey: ['homeSections'],
		queryFn: () => catalog.getHomeSections(),
		meta: { topics: TRACK_TOPICS },
		// Tabs stay mounted; a hidden one must not query after each scan batch.
		enabled: isFocused,
		// Refetches on focus, because the suggestions change with the date.
		staleTime: 0,
	});
}
