import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { InvisibleSlider } from '@/src/components/player/invisible-slider';
import { triggerTickHaptic } from '@/src/components/ui/haptics';
import { MAX_BAND_GAIN_DB } from '@/src/domain/equalizer/eq-settings';

import { GAIN_STEP_DB, getGainAtY, getGainY, PLOT_HEIGHT } from './band-geometry';
import { formatGain } from './equalizer-labels';

const THUMB_TOUCH_RADIUS = 32;
const MAX_TAP_DISTANCE = 8;

interface BandSliderProps {
	readonly frequencyHz: number;
	readonly gainDb: number;
	readonly isDisabled: boolean;
	readonly onChange: (gainDb: number) => void;
}

/**
 * Android's ScrollView intercepts a vertical drag before a rotated slider can claim it. A pan that
 * activates on contact therefore drags the thumb, and the slider serves TalkBack and the keyboard.
 * Away from the thumb, a tap sets the gain and a drag scrolls the screen.
 */
export function BandSlider({
	frequencyHz,
	gainDb,
	isDisabled,
	onChange,
}: BandSliderProps): ReactElement {
	const handleTouch = ({ y }: { y: number }): void => {
		const touchedGainDb = getGainAtY(y);
		if (touchedGainDb === gainDb) return;
		if (touchedGainDb === 0) triggerTickHaptic();
		onChange(touchedGainDb);
	};

	const thumbY = getGainY(gainDb);
	const dragGesture = Gesture.Pan()
		.enabled(!isDisabled)
		.hitSlop({
			top: Math.min(0, THUMB_TOUCH_RADIUS - thumbY),
			bottom: Math.min(0, thumbY + THUMB_TOUCH_RADIUS - PLOT_HEIGHT),
		})
		.minDistance(0)
		.runOnJS(true)
		.onUpdate(handleTouch);
	const tapGesture = Gesture.Tap()
		.enabled(!isDisabled)
		.maxDistance(MAX_TAP_DISTANCE)
		.runOnJS(true)
		.onStart(handleTouch);

	return (
		<View style={styles.band}>
			<InvisibleSlider
				accessibilityLabel={`${frequencyHz} Hz`}
				accessibilityValue={{ text: `${formatGain(gainDb)} dB` }}
				disabled={isDisabled}
				value={gainDb}
				minimumValue={-MAX_BAND_GAIN_DB}
				maximumValue={MAX_BAND_GAIN_DB}
				step={GAIN_STEP_DB}
				onValueChange={onChange}
				style={styles.slider}
			/>
			<GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
				<View testID={`band-${frequencyHz}`} style={StyleSheet.absoluteFill} />
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	band: { flex: 1, height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
	slider: { position: 'absolute', width: PLOT_HEIGHT, transform: [{ rotate: '-90deg' }] },
});
