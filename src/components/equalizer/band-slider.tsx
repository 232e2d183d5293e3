import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { InvisibleSlider } from '@/src/components/player/invisible-slider';
import { triggerTickHaptic } from '@/src/components/ui/haptics';
import { MAX_BAND_GAIN_DB } from '@/src/domain/equalizer/eq-settings';

import { GAIN_STEP_DB, getGainAtY, PLOT_HEIGHT } from './band-geometry';
import { formatGain } from './equalizer-labels';

interface BandSliderProps {
	readonly frequencyHz: number;
	readonly gainDb: number;
	readonly isDisabled: boolean;
	readonly onChange: (gainDb: number) => void;
}

/**
 * Android's ScrollView intercepts a vertical drag before a rotated slider can claim it. A pan that
 * activates on contact therefore takes touches, and the slider serves TalkBack and the keyboard.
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

	const gesture = Gesture.Pan()
		.enabled(!isDisabled)
		.minDistance(0)
		.runOnJS(true)
		.onBegin(handleTouch)
		.onUpdate(handleTouch);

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
			<GestureDetector gesture={gesture}>
				<View testID={`band-${frequencyHz}`} style={StyleSheet.absoluteFill} />
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	band: { flex: 1, height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
	slider: { position: 'absolute', width: PLOT_HEIGHT, transform: [{ rotate: '-90deg' }] },
});
