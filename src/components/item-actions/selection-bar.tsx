import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui/icon-button';
import { SelectionHeader } from '@/src/components/ui/selection-header';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { toSelectedCollection, type Selection } from '@/src/hooks/browse/use-selection';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';

interface SelectionBarProps {
	readonly selection: Selection;
}

export function SelectionBar({ selection }: SelectionBarProps): ReactElement {
	const { clearSelection, selectAllKeys } = selection;
	const { openItemActions } = useItemActions();
	const { playCollection } = usePlayActions();

	const handlePlay = (): void => {
		playCollection(toSelectedCollection(selection), { isShuffled: false });
		clearSelection();
	};
	const handleOpenActions = (): void =>
		openItemActions(toSelectedCollection(selection), { onActionRun: clearSelection });

	return (
		<SelectionHeader
			selectedCount={selection.selectedKeys.size}
			onClose={clearSelection}
			actions={
				<>
					<IconButton
						icon="play"
						accessibilityLabel="Play selection"
						onPress={handlePlay}
					/>
					<IconButton
						icon="select-all"
						accessibilityLabel="Select all"
						onPress={() => void selectAllKeys()}
					/>
					<IconButton
						icon="dots-vertical"
						accessibilityLabel="More options for selection"
						onPress={handleOpenActions}
					/>
				</>
			}
		/>
	);
}
