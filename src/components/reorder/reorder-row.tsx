import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { useAppTheme } from '@/lib/theme/use-app-theme';
import { SectionHeading } from '@/src/components/ui/section-heading';

import { DragHandle } from './drag-handle';
import { SwipeToRemove } from './swipe-to-remove';

const REMOVE_ACTION = { name: 'remove', label: 'Remove' };

/** Props to spread onto a `ListRow`. */
export interface ReorderRowControls extends Pick<
	AccessibilityProps,
	'accessibilityActions' | 'onAccessibilityAction'
> {
	readonly action: ReactNode;
	readonly onPress?: () => void;
}

interface MoveAction {
	readonly name: string;
	readonly label: string;
	readonly toIndex: number;
}

export function getMoveActions(index: number, itemCount: number): MoveAction[] {
	return [
		{ name: 'moveUp', label: 'Move up', toIndex: index - 1 },
		{ name: 'moveDown', label: 'Move down', toIndex: index + 1 },
		{ name: 'moveToTop', label: 'Move to top', toIndex: 0 },
		{ name: 'moveToBottom', label: 'Move to bottom', toIndex: itemCount - 1 },
	].filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < itemCount);
}

interface ReorderRowProps {
	/** Index in the whole list. */
	readonly index: number;
	readonly itemCount: number;
	readonly headingAfter?: string | null;
	readonly onMove: (toIndex: number) => void;
	readonly onRemove: () => void;
	readonly onPress?: () => void;
	readonly renderContent: (controls: ReorderRowControls) => ReactNode;
}

export function ReorderRow({
	index,
	itemCount,
	headingAfter,
	onMove,
	onRemove,
	onPress,
	renderContent,
}: ReorderRowProps): ReactElement {
	const { colors } = useAppTheme();
	const isDragged = useIsActive();
	const moveActions = getMoveActions(index, itemCount);

	const createControls = (isSwiping: () => boolean): ReorderRowControls => ({
		action: <DragHandle />,
		onPress:
			onPress &&
			(() => {
				if (!isSwiping()) onPress();
			}),
		accessibilityActions: [
			...moveActions.map(({ name, label }) => ({ name, label })),
			REMOVE_ACTION,
		],
		onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
			const moveAction = moveActions.find(({ name }) => name === actionName);
			if (moveAction) onMove(moveAction.toIndex);
			if (actionName === REMOVE_ACTION.name) onRemove();
		},
	});

	return (
		<>
			<SwipeToRemove
				backgroundColor={isDragged ? colors.surfaceContainerHigh : colors.background}
				onRemove={onRemove}
				renderContent={(isSwiping) => renderContent(createControls(isSwiping))}
			/>
			{headingAfter && !isDragged ? (
				<SectionHeading title={headingAfter} variant="label" />
			) : null}
		</>
	);
}
