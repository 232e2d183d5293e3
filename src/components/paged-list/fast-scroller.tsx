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
import { SPACING } from '@/lib/theme/spacing';
import type { SectionSource } from '@/src/hooks/browse/use-section-label';

import { ScrollThumb } from './scroll-thumb';
import { SectionBubble } from './section-bubble';
import { useScrollActivity } from './use-scroll-activity';
import { useThumbDrag } from './use-thumb-drag';

const HANDLE_HEIGHT = 64;
/** Leaves the overflow button of the adjacent row pressable while the list is at rest. */
const IDLE_HANDLE_WIDTH = 24;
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
	const [height, setHeight] = useState(0);
	const travelDistance = Math.max(height - HANDLE_HEIGHT, 1);
	const { gesture, isDragging, dragProgress, sampledProgress } = useThumbDrag({
		scrollProgress,
		travelDistance,
		onDrag,
	});

	const isExpanded = useScrollActivity(scrollProgress) || isDragging;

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
						style={[styles.handle, isExpanded && styles.expandedHandle]}
					>
						<ScrollThumb isExpanded={isExpanded} />
					</View>
				</GestureDetector>
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
	thumbRow: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end' },
	handle: {
		width: IDLE_HANDLE_WIDTH,
		height: HANDLE_HEIGHT,
		alignItems: 'flex-end',
		paddingVertical: SPACING.sm,
		paddingRight: SPACING.xxs,
	},
	expandedHandle: { width: TOUCH_TARGET_SIZE },
});
