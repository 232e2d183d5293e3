import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, type ReactElement } from 'react';
import Animated, {
	cancelAnimation,
	Easing,
	useAnimatedProps,
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { TIMING } from '@/lib/theme/motion';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useIsPlaying } from '@/src/hooks/player/use-player-state';

export const WAVE_HEIGHT = 24;
export const TRACK_THICKNESS = 4;

const WAVELENGTH = 28;
const AMPLITUDE = 3.5;
const PERIOD_MS = 1400;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Each `t` segment mirrors the previous half wave. */
function createWavePath(width: number, amplitude: number): string {
	'worklet';
	const halfWavelength = WAVELENGTH / 2;
	const firstSegment = `q${halfWavelength / 2} ${(-2 * amplitude).toFixed(2)} ${halfWavelength} 0`;
	const otherSegments = `t${halfWavelength} 0`.repeat(Math.ceil(width / halfWavelength));
	return `M0 ${WAVE_HEIGHT / 2}${firstSegment}${otherSegments}`;
}

interface ProgressWaveProps {
	readonly trackWidth: number;
}

/** A wave that travels during playback and flattens on pause. Its parent clips it to the position. */
export const ProgressWave = memo(function ProgressWave({
	trackWidth,
}: ProgressWaveProps): ReactElement {
	const { colors } = useAppTheme();
	const isPlaying = useIsPlaying();
	const isFocused = useIsFocused();
	const amplitude = useSharedValue(isPlaying ? AMPLITUDE : 0);
	const phase = useSharedValue(0);
	const width = trackWidth + WAVELENGTH;

	useEffect(() => {
		amplitude.set(withTiming(isPlaying ? AMPLITUDE : 0, TIMING.long));
	}, [amplitude, isPlaying]);

	useEffect(() => {
		if (!isPlaying || !isFocused) return undefined;
		phase.set(
			withRepeat(
				withTiming(phase.get() + 1, { duration: PERIOD_MS, easing: Easing.linear }),
				-1
			)
		);
		return () => cancelAnimation(phase);
	}, [phase, isPlaying, isFocused]);

	const pathProps = useAnimatedProps(() => ({ d: createWavePath(width, amplitude.get()) }));
	const phaseStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: -WAVELENGTH * (phase.get() % 1) }],
	}));

	return (
		<Animated.View style={[{ width }, phaseStyle]}>
			<Svg width={width} height={WAVE_HEIGHT}>
				<AnimatedPath
					animatedProps={pathProps}
					fill="none"
					stroke={colors.primary}
					strokeWidth={TRACK_THICKNESS}
				/>
			</Svg>
		</Animated.View>
	);
});
