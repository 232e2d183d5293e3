import { useState, type ReactElement } from 'react';
import {
	StyleSheet,
	View,
	type AccessibilityActionEvent,
	type StyleProp,
	type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import type { SectionSource } from '@/src/hooks/browse/use-section-label';

import { SectionBubble } from './section-bubble';
import { useThumbDrag } from './use-thumb-drag';

const HANDLE_HEIGHT = 64;
/** A wider handle would cover the icon of the overflow button in the row beside it. */
const HANDLE_WIDTH = 24;
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface FastScrollerProps {
	readonly itemCount: number;
	/** The list's scroll position, from 0 to 1. */
	readonly scrollProgress: SharedValue<number>;
	readonly sectionSource?: SectionSource;
	readonly onDrag: (progress: number) => void;
	readonly style: StyleProp<ViewStyle>;
}

export function FastScroller({
	itemCount,
	scrollProgress,
	sectionSource,
	onDrag,
	style,
}: FastScrollerProps): ReactElement {
	const { colors } = useAppTheme();
	const [height, setHeight] = useState(0);
	const travelDistance = Math.max(height - HANDLE_HEIGHT, 1);
	const { gesture, isDragging, dragProgress, sampledProgress } = useThumbDrag({
		scrollProgress,
		travelDistance,
		onDrag,
	});

	const positionStyle = useAnimatedStyle(() => {
		const progress = isDragging ? dragProgress.get() : scrollProgress.get();
		return { transform: [{ translateY: clamp(progress, 0, 1) * travelDistance }] };
	});

	const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
		const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
		onDrag(clamp(scrollProgress.get() + direction * ACCESSIBILITY_STEP, 0, 1));
	};

	return (
		<View
			testID="fast-scroller"
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
			style={[styles.container, style]}
		>
			{isDragging && (
				<View style={[styles.rail, { backgroundColor: colors.surfaceContainerHighest }]} />
			)}
			<Animated.View style={[styles.thumbRow, positionStyle]}>
				{sectionSource && sampledProgress !== null && (
					<SectionBubble
						source={sectionSource}
						index={Math.round(sampledProgress * (itemCount - 1))}
					/>
				)}
				<GestureDetector gesture={gesture}>
					<View
						accessible
						accessibilityRole="adjustable"
						accessibilityLabel="Fast scroll"
						accessibilityActions={ACCESSIBILITY_ACTIONS}
						onAccessibilityAction={handleAccessibilityAction}
						style={[styles.handle, isDragging && styles.draggedHandle]}
					>
						<View
							style={[
								styles.thumb,
								isDragging && styles.draggedThumb,
								{ backgroundColor: colors.primary },
							]}
						/>
					</View>
				</GestureDetector>
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
	rail: {
		position: 'absolute',
		top: SPACING.sm,
		bottom: SPACING.sm,
		right: SPACING.xxs,
		width: SPACING.sm,
		borderRadius: RADIUS.full,
	},
	thumbRow: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end' },
	handle: {
		width: HANDLE_WIDTH,
		height: HANDLE_HEIGHT,
		alignItems: 'flex-end',
		paddingVertical: SPACING.sm,
		paddingRight: SPACING.xxs,
	},
	draggedHandle: { width: TOUCH_TARGET_SIZE },
	thumb: { flex: 1, width: 6, borderRadius: RADIUS.full },
	draggedThumb: { width: SPACING.sm },
});
