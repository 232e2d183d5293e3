import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CollectionRef } from '@/src/domain/collection';
import type { TagSelection } from '@/src/domain/tags/tag-selection';
import { useServices } from '@/src/hooks/use-services';

/** Loads once for each editor: a save changes the collection, and must not reset the form. */
export function useTagSelection(collection: CollectionRef): UseQueryResult<TagSelection | null> {
	const { tags } = useServices();
	return useQuery({
		queryKey: ['tagSelection', collection],
		queryFn: () => tags.loadSelection(collection),
		gcTime: 0,
	});
}
