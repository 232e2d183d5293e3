import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { TabScrollView } from '@/src/components/ui/tab-scroll-view';
import type { SearchCategory } from '@/src/domain/catalog/search-results';
import { useGroupedSearch } from '@/src/hooks/search/use-search';

import { SEARCH_CATEGORIES, SEARCH_CATEGORY_LABELS } from './search-categories';
import { SearchResultRow } from './search-result-row';

interface GroupedResultsProps {
	readonly query: string;
	readonly onSelectCategory: (category: SearchCategory) => void;
	readonly onNewSearch: () => void;
}

export function GroupedResults({
	query,
	onSelectCategory,
	onNewSearch,
}: GroupedResultsProps): ReactElement {
	const { data: results, error, refetch } = useGroupedSearch(query);

	if (error) return <ErrorState title="Couldn't search" error={error} onRetry={refetch} />;
	if (!results) return <ListSkeleton />;

	const categories = SEARCH_CATEGORIES.filter((category) => results[category].items.length > 0);
	if (categories.length === 0) {
		return (
			<EmptyState
				icon="magnify"
				title="No results"
				message={`Nothing in this library matches “${results.query}”.`}
				action={{ label: 'New search', onPress: onNewSearch }}
			/>
		);
	}

	const getSeeAllAction = (category: SearchCategory): ButtonAction => ({
		label: 'See all',
		accessibilityLabel: `See all: ${SEARCH_CATEGORY_LABELS[category]}`,
		onPress: () => onSelectCategory(category),
	});

	return (
		<TabScrollView scrollResetKey={results.query}>
			{categories.map((category) => (
				<View key={category}>
					<SectionHeading
						title={SEARCH_CATEGORY_LABELS[category]}
						action={results[category].hasMore ? getSeeAllAction(category) : undefined}
					/>
					{results[category].items.map((result, index) => (
						<SearchResultRow key={index} query={results.query} result={result} />
					))}
				</View>
			))}
		</TabScrollView>
	);
}
