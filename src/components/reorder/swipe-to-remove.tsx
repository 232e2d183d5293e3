import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMING } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { projectSwipeDistance } from '@/src/components/player/swipe-distance';
import { Icon } from '@/src/components/ui/icon';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 128;

interface SwipeToRemoveProps {
	readonly backgroundColor: string;
	readonly onRemove: () => void;
	readonly children: ReactNode;
}

export function SwipeToRemove({
	backgroundColor,
	onRemove,
	children,
}: SwipeToRemoveProps): ReactElement {
	const { colors } = useAppTheme();
	const { width } = useWindowDimensions();
	const translationX = useSharedValue(0);

	const gesture = Gesture.Pan()
		.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onUpdate((event) => translationX.set(event.translationX))
		.onEnd((event, isCompleted) => {
			const direction = Math.sign(event.translationX);
			const distance = direction * projectSwipeDistance(event.translationX, event.velocityX);
			if (!isCompleted || distance < REMOVAL_DISTANCE) {
				translationX.set(withTiming(0, TIMING.short));
				return;
			}
			translationX.set(
				withTiming(direction * width, TIMING.short, (isFinished) => {
					if (isFinished) scheduleOnRN(onRemove);
				})
			);
		});

	const underlayStyle = useAnimatedStyle(() => ({ opacity: translationX.get() === 0 ? 0 : 1 }));
	const contentStyle = useAnimatedStyle(() => ({
		borderRadius: Math.min(Math.abs(translationX.get()), RADIUS.card),
		transform: [{ translateX: translationX.get() }],
	}));

	return (
		<GestureDetector gesture={gesture}>
			<View style={styles.container}>
				<Animated.View
					style={[
						StyleSheet.absoluteFill,
						styles.underlay,
						{ backgroundColor: colors.errorContainer },
						underlayStyle,
					]}
				>
					<Icon name="playlist-remove" color="onErrorContainer" />
					<Icon name="playlist-remove" color="onErrorContainer" />
				</Animated.View>
				<Animated.View style={[{ backgroundColor }, contentStyle]}>
					{children}
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	container: { overflow: 'hidden' },
	underlay: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingHorizontal: SPACING.xxl,
	},
});
