import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { SegmentedButtons } from '@/src/components/ui/segmented-buttons';
import { SORT_FIELDS, type LibraryList, type SortField } from '@/src/domain/catalog/library-list';
import { useSortOrder } from '@/src/hooks/browse/use-sort-order';

interface SortDirections {
	readonly ascendingLabel: string;
	readonly descendingLabel: string;
	readonly isDescendingByDefault: boolean;
}

const TEXT_DIRECTIONS: SortDirections = {
	ascendingLabel: 'A to Z',
	descendingLabel: 'Z to A',
	isDescendingByDefault: false,
};
const DATE_DIRECTIONS: SortDirections = {
	ascendingLabel: 'Oldest first',
	descendingLabel: 'Newest first',
	isDescendingByDefault: true,
};
const NUMBER_DIRECTIONS: SortDirections = {
	ascendingLabel: 'Lowest first',
	descendingLabel: 'Highest first',
	isDescendingByDefault: true,
};

const FIELD_OPTIONS: Readonly<Record<SortField, SortDirections & { readonly label: string }>> = {
	title: { label: 'Title', ...TEXT_DIRECTIONS },
	artist: { label: 'Artist', ...TEXT_DIRECTIONS },
	year: { label: 'Year', ...DATE_DIRECTIONS },
	addedAt: { label: 'Date added', ...DATE_DIRECTIONS },
	rating: { label: 'Rating', ...NUMBER_DIRECTIONS },
	trackCount: { label: 'Number of songs', ...NUMBER_DIRECTIONS },
};

function getFieldLabel(list: LibraryList, field: SortField): string {
	const hasTitles = list === 'tracks' || list === 'albums';
	return field === 'title' && !hasTitles ? 'Name' : FIELD_OPTIONS[field].label;
}

interface SortSheetProps {
	readonly list: LibraryList;
	readonly isVisible: boolean;
	readonly onDismiss: () => void;
}

export function SortSheet({ list, ...sheetProps }: SortSheetProps): ReactElement {
	const [sortOrder, setSortOrder] = useSortOrder(list);
	const { ascendingLabel, descendingLabel } = FIELD_OPTIONS[sortOrder.field];

	const handleSelectField = (field: SortField): void => {
		if (field === sortOrder.field) return;
		setSortOrder({ field, isDescending: FIELD_OPTIONS[field].isDescendingByDefault });
	};

	return (
		<OptionSheet
			{...sheetProps}
			title="Sort by"
			options={SORT_FIELDS[list].map((field) => ({
				value: field,
				label: getFieldLabel(list, field),
			}))}
			value={sortOrder.field}
			onSelect={handleSelectField}
		>
			<View style={styles.directions}>
				<SegmentedButtons
					options={[
						{ value: false, label: ascendingLabel },
						{ value: true, label: descendingLabel },
					]}
					value={sortOrder.isDescending}
					onChange={(isDescending) => setSortOrder({ ...sortOrder, isDescending })}
				/>
			</View>
		</OptionSheet>
	);
}

const styles = StyleSheet.create({
	directions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
