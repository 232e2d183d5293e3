import {
	FlashList,
	type FlashListProps,
	type FlashListRef,
	type ViewToken,
} from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';

import { PAGE_SIZE } from '@/src/domain/browse/page-window';
import type { PagedItems } from '@/src/hooks/browse/use-paged-list';

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/** Cells are keyed by index, so FlashList has no item identity to anchor the position to. */
const POSITION_ANCHORING = { disabled: true };

export interface PagedCellProps<Item> {
	readonly list: PagedItems<Item>;
	readonly renderItem: (item: Item, index: number) => ReactElement;
}

interface PagedFlashListProps<Item>
	extends PagedCellProps<Item>, Omit<FlashListProps<number>, 'data' | 'renderItem'> {
	/** Fills a cell whose page is loading. It must have the size of a loaded cell. */
	readonly placeholder: ReactElement;
	readonly ref?: Ref<FlashListRef<number>>;
}

/** A FlashList over the indexes of `list`, which reports the visible range back to it. */
export function PagedFlashList<Item>({
	list,
	renderItem,
	placeholder,
	...flashListProps
}: PagedFlashListProps<Item>): ReactElement {
	const { itemCount = 0, getItem, setVisibleRange } = list;

	// FlashList lays out every index, and assumes 200 dp until it has measured a cell. Starting with
	// one page keeps the first frame independent of itemCount and makes the content size exact.
	const [hasMeasuredCells, setHasMeasuredCells] = useState(false);
	const cellCount = hasMeasuredCells ? itemCount : Math.min(itemCount, PAGE_SIZE);
	const indexes = useMemo(
		() => Array.from({ length: cellCount }, (_, index) => index),
		[cellCount]
	);

	const handleViewableItemsChanged = useCallback(
		({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
			const visibleIndexes = viewableItems.flatMap(({ index }) => index ?? []);
			if (visibleIndexes.length === 0) return;
			setVisibleRange(Math.min(...visibleIndexes), Math.max(...visibleIndexes));
		},
		[setVisibleRange]
	);

	const renderCell = ({ index }: { index: number }): ReactElement => {
		const item = getItem(index);
		return item === undefined ? placeholder : renderItem(item, index);
	};

	return (
		<FlashList
			{...flashListProps}
			data={indexes}
			renderItem={renderCell}
			maintainVisibleContentPosition={POSITION_ANCHORING}
			viewabilityConfig={VIEWABILITY_CONFIG}
			onViewableItemsChanged={handleViewableItemsChanged}
			onLoad={() => setHasMeasuredCells(true)}
		/>
	);
}
