import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_BOTTOM_PADDING } from '@/lib/theme/layout';
import { ErrorState } from '@/src/components/ui/error-state';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import { getWindowPosition, WINDOW_SIZE } from '@/src/domain/list-window';

import { WindowSlider } from './window-controls';
import { WindowList, type ReorderListProps } from './window-list';

/** A list of any length whose rows are dragged to reorder and swiped to remove. */
export function ReorderList<Item>(props: ReorderListProps<Item>): ReactElement {
	const { itemCount, content, error, reloadItems, setPosition } = props.listWindow;
	const insets = useSafeAreaInsets();
	if (error)
		return <ErrorState title="Couldn't load the songs" error={error} onRetry={reloadItems} />;
	if (!content) return <ListSkeleton />;

	const hasSlider = itemCount > WINDOW_SIZE;

	// The reorderable list caches row positions by index, so each window mounts a new list.
	return (
		<>
			<WindowList
				key={`${content.offset}:${content.anchorIndex}`}
				{...props}
				content={content}
				paddingBottom={hasSlider ? 0 : insets.bottom + LIST_BOTTOM_PADDING}
			/>
			{hasSlider && (
				<WindowSlider
					index={Math.min(content.anchorIndex, itemCount - 1)}
					itemCount={itemCount}
					onJump={(index) => setPosition(getWindowPosition(index, itemCount))}
				/>
			)}
		</>
	);
}
