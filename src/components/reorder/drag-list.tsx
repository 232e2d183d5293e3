import { useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
	type ReorderableListProps,
	type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { triggerTickHaptic } from '@/src/components/ui/haptics';

/** A vertical threshold leaves horizontal movement to a row's swipe gesture or to a tab pager. */
const ACTIVATION_DISTANCE = 8;
const DRAGGED_CELL_STYLE = { opacity: 1 };

interface DragListProps<Item> extends Omit<ReorderableListProps<Item>, 'onReorder'> {
	/** `toIndex` is the item's final index in `data`. */
	readonly onMove: (item: Item, toIndex: number) => void;
}

/** A list whose rows are reordered by their `DragHandle`. */
export function DragList<Item>({ onMove, ...listProps }: DragListProps<Item>): ReactElement {
	const [panGesture] = useState(() =>
		Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
	);

	const handleReorder = ({ from, to }: ReorderableListReorderEvent): void => {
		const item = listProps.data[from];
		triggerTickHaptic();
		if (item !== undefined) onMove(item, to);
	};

	return (
		<ReorderableList
			{...listProps}
			panGesture={panGesture}
			cellAnimations={DRAGGED_CELL_STYLE}
			shouldUpdateActiveItem
			onReorder={handleReorder}
		/>
	);
}
