import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING } from '@/lib/theme/motion';
import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { TrackArtwork } from '@/src/components/player/track-artwork';
import { useSkipGesture } from '@/src/components/player/use-skip-gesture';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { useIsPlaying } from '@/src/hooks/player/use-player-state';

const MIN_SIZE = 96;
const MAX_SIZE = 560;
const PAUSED_SCALE = 0.94;

interface CoverArtProps {
	readonly track: PlayerTrack;
	/** Drawn over the bottom of the cover. */
	readonly children?: ReactNode;
}

/** The largest square cover that fits the space left by its siblings. Swiping it skips. */
export function CoverArt({ track, children }: CoverArtProps): ReactElement {
	const isPlaying = useIsPlaying();
	const { gesture, contentStyle } = useSkipGesture();
	const [size, setSize] = useState(0);
	const scaleStyle = useAnimatedStyle(() => ({
		transform: [{ scale: withTiming(isPlaying ? 1 : PAUSED_SCALE, TIMING.long) }],
	}));

	const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
		setSize(Math.min(layout.width, layout.height, MAX_SIZE));

	return (
		<GestureDetector gesture={gesture}>
			<View testID="cover-art" onLayout={handleLayout} style={styles.area}>
				<Animated.View style={[styles.cover, scaleStyle]}>
					<Animated.View style={[styles.shadow, contentStyle]}>
						<TrackArtwork track={track} size={size} radius={RADIUS.sheet} />
					</Animated.View>
					<View style={styles.overlay}>{children}</View>
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1, minHeight: MIN_SIZE, alignItems: 'center', justifyContent: 'center' },
	cover: { position: 'absolute' },
	shadow: { borderRadius: RADIUS.sheet, boxShadow: SHADOW.artwork },
	overlay: { position: 'absolute', right: 0, bottom: SPACING.xs, left: 0 },
});
