import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TRANSPARENT } from '@/lib/theme/colors';

/** The distance from each end of Android's slider to its track. */
export const SLIDER_TRACK_INSET = 16;

/** A slider that takes input for a control drawn behind it. */
export function InvisibleSlider({ style, ...sliderProps }: Omit<SliderProps, 'ref'>): ReactElement {
	return (
		<Slider
			{...sliderProps}
			thumbTintColor={TRANSPARENT}
			minimumTrackTintColor={TRANSPARENT}
			maximumTrackTintColor={TRANSPARENT}
			style={[styles.slider, style]}
		/>
	);
}

const styles = StyleSheet.create({
	// Hides the thumb's ripple, which has no tint prop. TalkBack skips a view whose opacity is 0.
	slider: { opacity: 0.01 },
});
