import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { triggerLongPressHaptic } from '@/src/components/ui/haptics';
import { Icon } from '@/src/components/ui/icon';

/**
 * On a busy JS thread `onPressIn` can run after the finger has lifted, and the list would wait for
 * a release forever. A long press is cancelled by that release, however short its delay.
 */
const DRAG_DELAY_MS = 10;

/** Hidden from TalkBack, which moves rows through their accessibility actions. */
export function DragHandle(): ReactElement {
	const startDrag = useReorderableDrag();

	const handleLongPress = (): void => {
		triggerLongPressHaptic();
		startDrag();
	};

	return (
		<Pressable
			testID="drag-handle"
			aria-hidden
			focusable={false}
			delayLongPress={DRAG_DELAY_MS}
			onLongPress={handleLongPress}
			style={styles.handle}
		>
			<Icon name="drag-horizontal-variant" />
		</Pressable>
	);
}

const styles = StyleSheet.create({
	handle: {
		width: TOUCH_TARGET_SIZE + SPACING.sm,
		alignSelf: 'stretch',
		alignItems: 'center',
		justifyContent: 'center',
	},
});
