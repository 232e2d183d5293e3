import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import type { SectionSource } from '@/src/hooks/browse/use-section-label';

import { ScrollThumb } from './scroll-thumb';
import { SectionBubble } from './section-bubble';
import { useScrollActivity } from './use-scroll-activity';
import { HANDLE_HEIGHT, useThumbDrag } from './use-thumb-drag';

const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface FastScrollerProps {
	readonly isEnabled: boolean;
	readonly itemCount: number;
	/** The list's scroll position, from 0 to 1. */
	readonly scrollProgress: SharedValue<number>;
	readonly sectionSource?: SectionSource;
	readonly onDrag: (progress: number) => void;
	readonly topInset: number;
	readonly bottomInset: number;
	/** The list. */
	readonly children: ReactNode;
}

export function FastScroller({
	isEnabled,
	itemCount,
	scrollProgress,
	sectionSource,
	onDrag,
	topInset,
	bottomInset,
	children,
}: FastScrollerProps): ReactElement {
	const [height, setHeight] = useState(0);
	const travelDistance = Math.max(height - topInset - bottomInset - HANDLE_HEIGHT, 1);
	const { gesture, isDragging, dragProgress, sampledProgress } = useThumbDrag({
		isEnabled,
		scrollProgress,
		topInset,
		travelDistance,
		onDrag,
	});

	const isExpanded = useScrollActivity(scrollProgress) || isDragging;

	const positionStyle = useAnimatedStyle(() => {
		const progress = isDragging ? dragProgress.get() : scrollProgress.get();
		return { transform: [{ translateY: topInset + clamp(progress, 0, 1) * travelDistance }] };
	});

	const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
		const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
		onDrag(clamp(scrollProgress.get() + direction * ACCESSIBILITY_STEP, 0, 1));
	};

	return (
		<GestureDetector gesture={gesture}>
			<View
				onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
				style={styles.container}
			>
				{children}
				{isEnabled && (
					<Animated.View testID="fast-scroller" style={[styles.thumbRow, positionStyle]}>
						{sectionSource && sampledProgress !== null && (
							<SectionBubble
								source={sectionSource}
								index={Math.round(sampledProgress * (itemCount - 1))}
							/>
						)}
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
					</Animated.View>
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	thumbRow: {
		position: 'absolute',
		top: 0,
		right: 0,
		flexDirection: 'row',
		alignItems: 'center',
	},
	handle: {
		height: HANDLE_HEIGHT,
		alignItems: 'flex-end',
		paddingVertical: SPACING.sm,
		paddingRight: SPACING.xxs,
	},
	// Covers the list, which claims every touch that reaches it during a fling.
	expandedHandle: { width: TOUCH_TARGET_SIZE },
});
