import type { ReactElement, ReactNode } from 'react';
import { useIsActive } from 'react-native-reorderable-list';

import { useAppTheme } from '@/lib/theme/use-app-theme';
import { SectionHeading } from '@/src/components/ui/section-heading';

import { DragHandle } from './drag-handle';
import { getMoveActions, getRowActionProps, type RowActionProps } from './row-actions';
import { SwipeToRemove } from './swipe-to-remove';

/** Props to spread onto a `ListRow`. */
export interface ReorderRowControls extends RowActionProps {
	readonly action: ReactNode;
	readonly onPress?: () => void;
	readonly onLongPress?: () => void;
}

interface ReorderRowProps {
	/** Index in the whole list. */
	readonly index: number;
	readonly itemCount: number;
	readonly headingAfter?: string | null;
	readonly onMove: (toIndex: number) => void;
	readonly onRemove: () => void;
	readonly onPress?: () => void;
	readonly onLongPress?: () => void;
	readonly renderContent: (controls: ReorderRowControls) => ReactNode;
}

export function ReorderRow({
	index,
	itemCount,
	headingAfter,
	onMove,
	onRemove,
	onPress,
	onLongPress,
	renderContent,
}: ReorderRowProps): ReactElement {
	const { colors } = useAppTheme();
	const isDragged = useIsActive();
	const actions = [
		...getMoveActions(index, itemCount, onMove),
		{ name: 'remove', label: 'Remove', onSelect: onRemove },
	];
	if (onLongPress)
		actions.push({ name: 'longpress', label: 'More options', onSelect: onLongPress });

	return (
		<>
			<SwipeToRemove
				backgroundColor={isDragged ? colors.surfaceContainerHigh : colors.background}
				onRemove={onRemove}
			>
				{renderContent({
					action: <DragHandle />,
					onPress,
					onLongPress,
					...getRowActionProps(actions),
				})}
			</SwipeToRemove>
			{headingAfter && !isDragged ? (
				<SectionHeading title={headingAfter} variant="label" />
			) : null}
		</>
	);
}
