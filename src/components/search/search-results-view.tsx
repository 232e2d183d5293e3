import { useState, type ReactElement } from 'react';

import type { SearchCategory } from '@/src/domain/catalog/search-results';
import { useBackHandler } from '@/src/hooks/use-back-handler';

import { CategoryResults } from './category-results';
import { GroupedResults } from './grouped-results';
import { SearchFilterChips } from './search-filter-chips';

interface SearchResultsViewProps {
	readonly query: string;
	readonly onClearQuery: () => void;
	readonly onNewSearch: () => void;
}

export function SearchResultsView({
	query,
	onClearQuery,
	onNewSearch,
}: SearchResultsViewProps): ReactElement {
	const [category, setCategory] = useState<SearchCategory | null>(null);
	const handleClearCategory = (): void => setCategory(null);

	useBackHandler(true, category === null ? onClearQuery : handleClearCategory);

	return (
		<>
			<SearchFilterChips selectedCategory={category} onSelect={setCategory} />
			{category === null ? (
				<GroupedResults
					query={query}
					onSelectCategory={setCategory}
					onNewSearch={onNewSearch}
				/>
			) : (
				<CategoryResults
					key={category}
					category={category}
					query={query}
					onClearCategory={handleClearCategory}
				/>
			)}
		</>
	);
}
