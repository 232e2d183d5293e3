import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';

export const HANDLE_HEIGHT = 64;
/** Less than the 8 dp after which Android's scroll view claims the touch. */
const ACTIVATION_DISTANCE = 4;
/** Each jump loads a page, so the list follows the thumb at this interval, not on every frame. */
const SAMPLE_INTERVAL_MS = 60;

interface ThumbDragOptions {
	readonly isEnabled: boolean;
	readonly scrollProgress: SharedValue<number>;
	/** The position of the handle at progress 0. */
	readonly topInset: number;
	/** The distance in dp between the thumb's positions at progress 0 and 1. */
	readonly travelDistance: number;
	readonly onDrag: (progress: number) => void;
}

interface ThumbDrag {
	/** Belongs on the parent of the list, so that a tap beside the thumb still reaches its row. */
	readonly gesture: PanGesture;
	readonly isDragging: boolean;
	/** Follows the pointer on the UI thread. */
	readonly dragProgress: SharedValue<number>;
	/** The progress last passed to `onDrag`; null between drags. */
	readonly sampledProgress: number | null;
}

export function useThumbDrag({
	isEnabled,
	scrollProgress,
	topInset,
	travelDistance,
	onDrag,
}: ThumbDragOptions): ThumbDrag {
	const [sampledProgress, setSampledProgress] = useState<number | null>(null);
	const startProgress = useSharedValue(0);
	const dragProgress = useSharedValue(0);
	const isDragging = sampledProgress !== null;

	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.enabled(isEnabled)
				.hitSlop({ right: 0, width: TOUCH_TARGET_SIZE })
				.activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
				.onTouchesDown(({ allTouches }, stateManager) => {
					const top = topInset + scrollProgress.get() * travelDistance;
					const isOnHandle = allTouches.some(
						({ y }) => y >= top && y <= top + HANDLE_HEIGHT
					);
					if (!isOnHandle) stateManager.fail();
				})
				.onStart(() => {
					startProgress.set(scrollProgress.get());
					dragProgress.set(scrollProgress.get());
					scheduleOnRN(setSampledProgress, scrollProgress.get());
				})
				.onUpdate(({ translationY }) => {
					dragProgress.set(
						clamp(startProgress.get() + translationY / travelDistance, 0, 1)
					);
				})
				.onEnd(() => {
					scrollProgress.set(dragProgress.get());
					scheduleOnRN(onDrag, dragProgress.get());
					scheduleOnRN(setSampledProgress, null);
				}),
		[isEnabled, startProgress, dragProgress, scrollProgress, topInset, travelDistance, onDrag]
	);

	useEffect(() => {
		if (!isDragging) return undefined;
		const intervalId = setInterval(() => {
			const progress = dragProgress.get();
			onDrag(progress);
			// A tick can run between the end of the gesture and the cleanup of this effect.
			setSampledProgress((current) => (current === null ? null : progress));
		}, SAMPLE_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [isDragging, dragProgress, onDrag]);

	return { gesture, isDragging, dragProgress, sampledProgress };
}
