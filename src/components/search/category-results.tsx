import type { ReactElement } from 'react';

import { PagedList } from '@/src/components/paged-list/paged-list';
import { EmptyState } from '@/src/components/ui/empty-state';
import type { SearchCategory } from '@/src/domain/catalog/search-results';
import { useCategorySearch } from '@/src/hooks/search/use-search';

import { SEARCH_CATEGORY_LABELS } from './search-categories';
import { SearchResultRow } from './search-result-row';

interface CategoryResultsProps {
	readonly category: SearchCategory;
	readonly query: string;
	readonly onClearCategory: () => void;
}

export function CategoryResults({
	category,
	query,
	onClearCategory,
}: CategoryResultsProps): ReactElement {
	const list = useCategorySearch(category, query);
	const emptyState = (
		<EmptyState
			icon="magnify"
			title="No results"
			message={`No ${SEARCH_CATEGORY_LABELS[category].toLowerCase()} match “${query}”.`}
			action={{ label: 'Search everything', onPress: onClearCategory }}
		/>
	);

	return (
		<PagedList
			list={list}
			emptyState={emptyState}
			renderItem={(result) => <SearchResultRow query={query} result={result} />}
		/>
	);
}
