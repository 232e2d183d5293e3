import type { AccessibilityProps } from 'react-native';

/** The TalkBack equivalent of a gesture on a row. */
export interface RowAction {
	readonly name: string;
	readonly label: string;
	readonly onSelect: () => void;
}

export type RowActionProps = Pick<
	AccessibilityProps,
	'accessibilityActions' | 'onAccessibilityAction'
>;

export function getMoveActions(
	index: number,
	itemCount: number,
	onMove: (toIndex: number) => void
): RowAction[] {
	return [
		{ name: 'moveUp', label: 'Move up', toIndex: index - 1 },
		{ name: 'moveDown', label: 'Move down', toIndex: index + 1 },
		{ name: 'moveToTop', label: 'Move to top', toIndex: 0 },
		{ name: 'moveToBottom', label: 'Move to bottom', toIndex: itemCount - 1 },
	]
		.filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < itemCount)
		.map(({ name, label, toIndex }) => ({ name, label, onSelect: () => onMove(toIndex) }));
}

export function getRowActionProps(actions: readonly RowAction[]): RowActionProps {
	return {
		accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
		onAccessibilityAction: ({ nativeEvent }) =>
			actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect(),
	};
}
