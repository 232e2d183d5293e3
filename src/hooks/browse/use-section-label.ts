import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { LibraryList } from '@/src/domain/catalog/library-list';
import type { SortOrder } from '@/src/domain/settings';
import { useServices } from '@/src/hooks/use-services';

export interface SectionSource {
	readonly list: LibraryList;
	readonly sortOrder: SortOrder;
}

/** Returns the label of the sort key at `index`, or the previous label while that one loads. */
export function useSectionLabel({ list, sortOrder }: SectionSource, index: number): string | null {
	const { catalog } = useServices();
	const { data } = useQuery({
		queryKey: ['sectionLabel', list, sortOrder, index],
		queryFn: () => catalog.getSectionLabel(list, index, sortOrder),
		placeholderData: keepPreviousData,
		gcTime: 0,
	});

	return data ?? null;
}
