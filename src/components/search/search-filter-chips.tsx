import type { ReactElement } from 'react';

import { Chip } from '@/src/components/ui/chip';
import { ChipRow } from '@/src/components/ui/chip-row';
import type { SearchCategory } from '@/src/domain/catalog/search-results';

import { SEARCH_CATEGORIES, SEARCH_CATEGORY_LABELS } from './search-categories';

interface SearchFilterChipsProps {
	/** Null selects every category. */
	readonly selectedCategory: SearchCategory | null;
	readonly onSelect: (category: SearchCategory | null) => void;
}

export function SearchFilterChips({
	selectedCategory,
	onSelect,
}: SearchFilterChipsProps): ReactElement {
	return (
		<ChipRow>
			<Chip
				label="All"
				isSelected={selectedCategory === null}
				onPress={() => onSelect(null)}
			/>
			{SEARCH_CATEGORIES.map((category) => (
				<Chip
					key={category}
					label={SEARCH_CATEGORY_LABELS[category]}
					isSelected={category === selectedCategory}
					onPress={() => onSelect(category === selectedCategory ? null : category)}
				/>
			))}
		</ChipRow>
	);
}
