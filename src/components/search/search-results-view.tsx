import { useContext, useState, type ReactElement } from 'react';

import type { SearchCategory } from '@/src/domain/catalog/search-results';
import { SelectionContext } from '@/src/hooks/browse/use-selection';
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
	const selection = useContext(SelectionContext);

	const handleSelectCategory = (nextCategory: SearchCategory | null): void => {
		const hasTrackRows = nextCategory === null || nextCategory === 'tracks';
		if (!hasTrackRows) selection?.clearSelection();
		setCategory(nextCategory);
	};
	const handleClearCategory = (): void => setCategory(null);

	useBackHandler(true, category === null ? onClearQuery : handleClearCategory);

	return (
		<>
			<SearchFilterChips selectedCategory={category} onSelect={handleSelectCategory} />
			{category === null ? (
				<GroupedResults
					query={query}
					onSelectCategory={handleSelectCategory}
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
