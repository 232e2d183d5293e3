import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ListRenderItem } from 'react-native';

import { getWindowPosition, WINDOW_SIZE } from '@/src/domain/list-window';
import type { ListWindow, WindowContent } from '@/src/hooks/reorder/use-list-window';

import { DragList } from './drag-list';
import { ReorderRow, type ReorderRowControls } from './reorder-row';
import { getHeadingHeight, getRowHeight, getRowOffsets } from './row-layout';
import { WINDOW_BUTTON_HEIGHT, WindowButton } from './window-controls';

const MOUNTED_VIEWPORT_COUNT = 5;

export interface ReorderListProps<Item> {
	readonly listWindow: ListWindow<Item>;
	readonly getItemKey: (item: Item) => string;
	readonly renderRow: (item: Item, controls: ReorderRowControls) => ReactNode;
	readonly onItemPress?: (item: Item) => void;
	readonly onItemLongPress?: (item: Item) => void;
	/** Returns the title of a section that starts after `item`. */
	readonly getHeadingAfter?: (item: Item) => string | null;
}

interface WindowListProps<Item> extends ReorderListProps<Item> {
	readonly content: WindowContent<Item>;
	readonly paddingBottom: number;
}

export function WindowList<Item>({
	listWindow,
	content,
	getItemKey,
	renderRow,
	onItemPress,
	onItemLongPress,
	getHeadingAfter,
	paddingBottom,
}: WindowListProps<Item>): ReactElement {
	const { itemCount, setPosition, moveItem, removeItem } = listWindow;
	const { items, offset, anchorIndex } = content;
	const { fontScale } = useWindowDimensions();

	// Without `initialScrollIndex` the first rows stay mounted, so a jump to the top is never blank.
	const [isPositioned, setIsPositioned] = useState(false);
	const handleViewableItemsChanged = useCallback(() => setIsPositioned(true), []);

	const lastIndex = offset + items.length - 1;
	const initialScrollIndex = Math.max(0, Math.min(anchorIndex, lastIndex) - offset);
	const hasEarlierItems = offset > 0;
	const hasLaterItems = offset + WINDOW_SIZE < itemCount;
	const rowHeights = items.map(
		(item) =>
			getRowHeight(fontScale) + (getHeadingAfter?.(item) ? getHeadingHeight(fontScale) : 0)
	);
	const rowOffsets = getRowOffsets(rowHeights, hasEarlierItems ? WINDOW_BUTTON_HEIGHT : 0);

	const renderItem: ListRenderItem<Item> = ({ item, index }) => (
		<View style={{ height: rowHeights[index] }}>
			<ReorderRow
				index={offset + index}
				itemCount={itemCount}
				headingAfter={getHeadingAfter?.(item)}
				onMove={(toIndex) => moveItem(item, toIndex)}
				onRemove={() => removeItem(item)}
				onPress={onItemPress && (() => onItemPress(item))}
				onLongPress={onItemLongPress && (() => onItemLongPress(item))}
				renderContent={(controls) => renderRow(item, controls)}
			/>
		</View>
	);

	const earlierButton = (
		<WindowButton
			label="Show earlier songs"
			icon="arrow-up"
			onPress={() => setPosition(getWindowPosition(offset - 1, itemCount, 'backward'))}
		/>
	);
	const laterButton = (
		<WindowButton
			label="Show later songs"
			icon="arrow-down"
			onPress={() => setPosition(getWindowPosition(lastIndex, itemCount))}
		/>
	);

	return (
		<DragList
			testID="reorder-list"
			data={items}
			keyExtractor={getItemKey}
			renderItem={renderItem}
			getItemLayout={(_, index) => ({
				index,
				length: rowHeights[index] ?? 0,
				offset: rowOffsets[index] ?? 0,
			})}
			initialScrollIndex={isPositioned ? undefined : initialScrollIndex}
			onViewableItemsChanged={handleViewableItemsChanged}
			windowSize={MOUNTED_VIEWPORT_COUNT}
			onMove={(item, toIndex) => moveItem(item, offset + toIndex)}
			ListHeaderComponent={hasEarlierItems ? earlierButton : null}
			ListFooterComponent={hasLaterItems ? laterButton : null}
			contentContainerStyle={[{ paddingBottom }, initialScrollIndex > 0 && styles.scrollable]}
		/>
	);
}

const styles = StyleSheet.create({
	// FlatList renders the rows before `initialScrollIndex` only after its first scroll event.
	scrollable: { minHeight: '101%' },
});
