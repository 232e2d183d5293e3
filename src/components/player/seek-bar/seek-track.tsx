import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { SLIDER_TRACK_INSET } from '@/src/components/player/invisible-slider';

import { AbMarkers } from './ab-markers';
import { ProgressWave, TRACK_THICKNESS, WAVE_HEIGHT } from './progress-wave';

const THUMB_SIZE = 18;
const DRAGGED_THUMB_SCALE = 1.35;
const REMAINING_TRACK_OPACITY = 0.22;

interface SeekTrackProps {
	readonly fraction: number;
	readonly isDragging: boolean;
}

export function SeekTrack({ fraction, isDragging }: SeekTrackProps): ReactElement {
	const { colors } = useAppTheme();
	const [trackWidth, setTrackWidth] = useState(0);
	const thumbX = trackWidth * fraction;
	const remainingColor = withAlpha(colors.onSurface, REMAINING_TRACK_OPACITY);

	return (
		<View
			aria-hidden
			onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
			style={styles.track}
		>
			<AbMarkers trackWidth={trackWidth} />
			<View style={[styles.remaining, { left: thumbX, backgroundColor: remainingColor }]} />
			<View style={[styles.elapsed, { width: thumbX }]}>
				<ProgressWave trackWidth={trackWidth} />
			</View>
			<View
				style={[
					styles.thumb,
					isDragging && styles.draggedThumb,
					{ left: thumbX - THUMB_SIZE / 2, backgroundColor: colors.primary },
				]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	track: {
		position: 'absolute',
		right: SLIDER_TRACK_INSET,
		left: SLIDER_TRACK_INSET,
		height: WAVE_HEIGHT,
		justifyContent: 'center',
		pointerEvents: 'none',
	},
	remaining: {
		position: 'absolute',
		right: 0,
		height: TRACK_THICKNESS,
		borderRadius: RADIUS.full,
	},
	elapsed: { overflow: 'hidden' },
	thumb: {
		position: 'absolute',
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: RADIUS.full,
	},
	draggedThumb: { transform: [{ scale: DRAGGED_THUMB_SCALE }] },
});
