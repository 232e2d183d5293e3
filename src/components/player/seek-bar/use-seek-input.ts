import { useMemo, useState } from 'react';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';

import { triggerLongPressHaptic } from '@/src/components/ui/haptics';

interface SeekHandlers {
	readonly longPressGesture: LongPressGesture;
	readonly sliderHandlers: {
		readonly onSlidingStart: () => void;
		readonly onValueChange: (fraction: number) => void;
		readonly onSlidingComplete: (fraction: number) => void;
	};
}

interface SeekCallbacks {
	readonly onSeek: (fraction: number) => Promise<void>;
	readonly onLongPress: () => void;
}

/** The events of one tap arrive before the next render, so the touch state lives outside React. */
function createSeekHandlers(
	{ onSeek, onLongPress }: SeekCallbacks,
	setDragFraction: (fraction: number | null) => void
): SeekHandlers {
	let isSliding = false;
	let isSeekCancelled = false;

	return {
		longPressGesture: Gesture.LongPress()
			.withTestId('seek-bar-long-press')
			.runOnJS(true)
			.onStart(() => {
				// A slider that is already tracking this touch reports a completed slide when it ends.
				isSeekCancelled = true;
				setDragFraction(null);
				triggerLongPressHaptic();
				onLongPress();
			}),
		sliderHandlers: {
			onSlidingStart() {
				isSliding = true;
				isSeekCancelled = false;
			},
			onValueChange(fraction) {
				// TalkBack and arrow keys change the value without a slide.
				if (!isSliding) void onSeek(fraction);
				else if (!isSeekCancelled) setDragFraction(fraction);
			},
			async onSlidingComplete(fraction) {
				isSliding = false;
				if (!isSeekCancelled) await onSeek(fraction);
				if (!isSliding) setDragFraction(null);
			},
		},
	};
}

interface SeekInput extends SeekHandlers {
	/** The fraction under the finger, until its seek has finished. */
	readonly dragFraction: number | null;
}

/** Seeks when the slider is released, unless the touch was a long press. Callbacks must be stable. */
export function useSeekInput({ onSeek, onLongPress }: SeekCallbacks): SeekInput {
	const [dragFraction, setDragFraction] = useState<number | null>(null);
	const handlers = useMemo(
		() => createSeekHandlers({ onSeek, onLongPress }, setDragFraction),
		[onSeek, onLongPress]
	);
	return { ...handlers, dragFraction };
}
