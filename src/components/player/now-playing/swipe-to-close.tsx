import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMING } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { projectSwipeDistance } from '@/src/components/player/swipe-distance';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

const ACTIVATION_DISTANCE = 16;
const CLOSE_DISTANCE = 160;

interface SwipeToCloseProps {
	readonly children: ReactNode;
}

export function SwipeToClose({ children }: SwipeToCloseProps): ReactElement {
	const { goBack } = useAppNavigation();
	const translationY = useSharedValue(0);

	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.activeOffsetY(ACTIVATION_DISTANCE)
				.failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
				.onUpdate((event) => translationY.set(Math.max(0, event.translationY)))
				.onEnd((event, isCompleted) => {
					const distance = projectSwipeDistance(event.translationY, event.velocityY);
					if (isCompleted && distance >= CLOSE_DISTANCE) scheduleOnRN(goBack);
					else translationY.set(withTiming(0, TIMING.medium));
				}),
		[goBack, translationY]
	);

	const dragStyle = useAnimatedStyle(() => ({
		borderRadius: Math.min(translationY.get(), RADIUS.sheet),
		transform: [{ translateY: translationY.get() }],
	}));

	return (
		<GestureDetector gesture={gesture}>
			<Animated.View style={[styles.content, dragStyle]}>{children}</Animated.View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, overflow: 'hidden' },
});
