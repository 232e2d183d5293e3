import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { InvisibleSlider, SLIDER_TRACK_INSET } from '@/src/components/player/invisible-slider';
import { getProgressFraction } from '@/src/components/player/progress-fraction';
import { formatDuration } from '@/src/domain/format';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useGetProgress, useProgress } from '@/src/hooks/player/use-player-state';

import { SeekTrack } from './seek-track';
import { TimeLabels } from './time-labels';
import { useSeekInput } from './use-seek-input';

/** Without a step, Android's slider has only 128 positions. */
const SLIDER_STEP = 0.001;

interface SeekBarProps {
	/** Must be stable. */
	readonly onLongPress?: () => void;
}

/**
 * With `onLongPress`, it belongs inside a ScrollView. There Android's slider waits for movement
 * before it claims a touch, which leaves a still touch to the long press.
 */
export function SeekBar({ onLongPress }: SeekBarProps): ReactElement {
	const { positionMs, durationMs } = useProgress((progress) => progress);
	const getProgress = useGetProgress();
	const { seekTo } = usePlayerControls();
	const onSeek = useCallback(
		(fraction: number) => seekTo(Math.round(fraction * getProgress().durationMs)),
		[seekTo, getProgress]
	);
	const { dragFraction, longPressGesture, sliderHandlers } = useSeekInput({
		onSeek,
		onLongPress,
	});
	const fraction = dragFraction ?? getProgressFraction(positionMs, durationMs);
	const isDragging = dragFraction !== null;

	return (
		<View testID="seek-bar">
			<GestureDetector gesture={longPressGesture}>
				<View style={styles.touchArea}>
					<SeekTrack fraction={fraction} isDragging={isDragging} />
					<InvisibleSlider
						{...sliderHandlers}
						accessibilityLabel="Position"
						accessibilityValue={{
							text: `${formatDuration(positionMs)} of ${formatDuration(durationMs)}`,
						}}
						disabled={durationMs === 0}
						value={fraction}
						step={SLIDER_STEP}
						style={styles.slider}
					/>
				</View>
			</GestureDetector>
			<TimeLabels
				positionMs={isDragging ? fraction * durationMs : positionMs}
				durationMs={durationMs}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	touchArea: {
		height: TOUCH_TARGET_SIZE,
		justifyContent: 'center',
		marginHorizontal: -SLIDER_TRACK_INSET,
	},
	// `style` reaches only the slider's wrapper. As a row, it stretches the native view to its height.
	slider: { height: TOUCH_TARGET_SIZE, flexDirection: 'row' },
});
