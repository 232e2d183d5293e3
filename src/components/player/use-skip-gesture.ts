import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMING } from '@/lib/theme/motion';
import { triggerTickHaptic } from '@/src/components/ui/haptics';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';

import { projectSwipeDistance } from './swipe-distance';

const ACTIVATION_DISTANCE = 12;
const SKIP_DISTANCE = 80;
const FADE_DISTANCE = 240;
const MIN_OPACITY = 0.2;

interface SkipGesture {
	readonly gesture: PanGesture;
	/** Moves and fades the content under the finger. */
	readonly contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** A swipe to the left skips to the next track, and a swipe to the right to the previous one. */
export function useSkipGesture(): SkipGesture {
	const { skipToNext, skipToPrevious } = usePlayerControls();
	const translationX = useSharedValue(0);

	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
				.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
				.onUpdate((event) => translationX.set(event.translationX))
				.onEnd((event, isCompleted) => {
					const distance = projectSwipeDistance(event.translationX, event.velocityX);
					if (isCompleted && Math.abs(distance) >= SKIP_DISTANCE) {
						scheduleOnRN(triggerTickHaptic);
						scheduleOnRN(distance < 0 ? skipToNext : skipToPrevious);
					}
					translationX.set(withTiming(0, TIMING.medium));
				}),
		[skipToNext, skipToPrevious, translationX]
	);

	const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
		opacity: interpolate(
			Math.abs(translationX.get()),
			[0, FADE_DISTANCE],
			[1, MIN_OPACITY],
			'clamp'
		),
		transform: [{ translateX: translationX.get() }],
	}));

	return { gesture, contentStyle };
}
