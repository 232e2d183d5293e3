import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_BOTTOM_PADDING } from '@/lib/theme/layout';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton, RowPlaceholder } from '@/src/components/ui/skeleton';
import type { SectionSource } from '@/src/hooks/browse/use-section-label';

import { FastScroller } from './fast-scroller';
import { PagedFlashList, type PagedCellProps } from './paged-flash-list';

const MIN_FAST_SCROLL_ROW_COUNT = 30;

export interface PagedListProps<Item> extends PagedCellProps<Item> {
	/** Replaces the list, including its `header`, when it has no items. */
	readonly emptyState: ReactElement;
	readonly loadingState?: ReactElement;
	readonly placeholder?: ReactElement;
	readonly header?: ReactElement;
	readonly columnCount?: number;
	readonly contentStyle?: ViewStyle;
	/** Keeps the fast scroller below the controls at the top of the list. */
	readonly topInset?: number;
	/** Gives the fast scroller its label. */
	readonly sectionSource?: SectionSource;
	readonly onScroll?: (scrollOffset: number) => void;
	readonly testID?: string;
}

/** A vertical list with loading, empty and error states, and a fast scroller when it is long. */
export function PagedList<Item>({
	list,
	renderItem,
	emptyState,
	loadingState = <ListSkeleton />,
	placeholder = <RowPlaceholder />,
	header,
	columnCount = 1,
	contentStyle,
	topInset = 0,
	sectionSource,
	onScroll,
	testID,
}: PagedListProps<Item>): ReactElement {
	const listRef = useRef<FlashListRef<number>>(null);
	const scrollProgress = useSharedValue(0);
	const paddingBottom = LIST_BOTTOM_PADDING + useSafeAreaInsets().bottom;
	useScrollToTop(listRef);

	useEffect(() => {
		listRef.current?.scrollToTop({ animated: false });
		scrollProgress.set(0);
	}, [list.sourceKey, scrollProgress]);

	// After a change of columnCount, the same offset would show other items.
	const restoreScrollPosition = useEffectEvent(() => {
		const index = Math.round(scrollProgress.get() * ((list.itemCount ?? 0) - 1));
		if (index > 0)
			void listRef.current?.scrollToIndex({ index, viewPosition: scrollProgress.get() });
	});
	useEffect(() => restoreScrollPosition(), [columnCount]);

	const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
		const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
		const maxOffset = Math.max(contentSize.height - layoutMeasurement.height, 1);
		scrollProgress.set(contentOffset.y / maxOffset);
		onScroll?.(contentOffset.y);
	};

	const scrollToProgress = useCallback(
		(progress: number) => {
			const flashList = listRef.current;
			if (!flashList) return;
			const cellsHeight = flashList.getChildContainerDimensions().height;
			const contentHeight = flashList.getFirstItemOffset() + cellsHeight + paddingBottom;
			const maxOffset = contentHeight - flashList.getWindowSize().height;
			flashList.scrollToOffset({ offset: progress * maxOffset, animated: false });
		},
		[paddingBottom]
	);

	if (list.error) {
		return (
			<ErrorState
				title="Couldn't load this list"
				error={list.error}
				onRetry={list.reloadItems}
			/>
		);
	}
	if (list.itemCount === undefined) return loadingState;
	if (list.itemCount === 0) return emptyState;
	const hasFastScroller = list.itemCount / columnCount >= MIN_FAST_SCROLL_ROW_COUNT;

	return (
		<FastScroller
			isEnabled={hasFastScroller}
			itemCount={list.itemCount}
			scrollProgress={scrollProgress}
			sectionSource={sectionSource}
			onDrag={scrollToProgress}
			topInset={topInset}
			bottomInset={paddingBottom}
		>
			<PagedFlashList
				ref={listRef}
				testID={testID}
				list={list}
				renderItem={renderItem}
				placeholder={placeholder}
				numColumns={columnCount}
				ListHeaderComponent={header}
				contentContainerStyle={{ ...contentStyle, paddingBottom }}
				showsVerticalScrollIndicator={!hasFastScroller}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				onScroll={handleScroll}
			/>
		</FastScroller>
	);
}
