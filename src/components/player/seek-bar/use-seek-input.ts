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
	readonly onLongPress?: () => void;
}

/** The events of one tap arrive before the next render, so the touch state lives outside React. */
function createSeekHandlers(
	{ onSeek, onLongPress }: SeekCallbacks,
	setDragFraction: (fraction: number | null) => void
): SeekHandlers {
	// A gesture callback captures variables by value, so the shared state has to be an object.
	const touch = { isSliding: false, isSeekCancelled: false };

	return {
		longPressGesture: Gesture.LongPress()
			.withTestId('seek-bar-long-press')
			.enabled(onLongPress !== undefined)
			.runOnJS(true)
			.onStart(() => {
				// A slider that is already tracking this touch reports a completed slide when it ends.
				touch.isSeekCancelled = true;
				setDragFraction(null);
				triggerLongPressHaptic();
				onLongPress?.();
			}),
		sliderHandlers: {
			onSlidingStart() {
				touch.isSliding = true;
				touch.isSeekCancelled = false;
			},
			onValueChange(fraction) {
				// TalkBack and arrow keys change the value without a slide.
				if (!touch.isSliding) void onSeek(fraction);
				else if (!touch.isSeekCancelled) setDragFraction(fraction);
			},
			async onSlidingComplete(fraction) {
				touch.isSliding = false;
				if (!touch.isSeekCancelled) await onSeek(fraction);
				if (!touch.isSliding) setDragFraction(null);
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
