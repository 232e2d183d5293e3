import { useContext } from 'react';

import type { NamedCollection } from '@/src/domain/collection';

import { useItemActions, type ItemActionsOptions } from './use-item-actions';
import { SelectionContext, type SelectionKind } from './use-selection';

interface SelectableItemOptions extends Pick<ItemActionsOptions, 'onPlay' | 'onRemove'> {
	readonly kind: SelectionKind;
	readonly key: string;
	readonly target: NamedCollection;
	readonly onPress: () => void;
}

interface SelectableItem {
	/** Undefined outside selection mode. */
	readonly isSelected: boolean | undefined;
	readonly onPress: () => void;
	readonly onLongPress: () => void;
}

/** In selection mode any press toggles the item; otherwise a long press opens its sheet. */
export function useSelectableItem({
	kind,
	key,
	target,
	onPress,
	...sheetOptions
}: SelectableItemOptions): SelectableItem {
	const selection = useContext(SelectionContext);
	const { openItemActions } = useItemActions();
	const onSelect = selection?.kind === kind ? (): void => selection.toggleKey(key) : undefined;

	if (onSelect && selection?.isActive) {
		return {
			isSelected: selection.selectedKeys.has(key),
			onPress: onSelect,
			onLongPress: onSelect,
		};
	}
	return {
		isSelected: undefined,
		onPress,
		onLongPress: () => openItemActions(target, { ...sheetOptions, onSelect }),
	};
}
