import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MINI_PLAYER_HEIGHT, MINI_PLAYER_MARGIN, THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { IconButton } from '@/src/components/ui/icon-button';
import { Touchable } from '@/src/components/ui/touchable';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { UNKNOWN_ARTIST } from '@/src/domain/track';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useIsPlaying, useProgress } from '@/src/hooks/player/use-player-state';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';
import { useToastOffset } from '@/src/hooks/use-toast';

import { getProgressFraction } from './progress-fraction';
import { TrackLabel } from './track-label';
import { useSkipGesture } from './use-skip-gesture';

const PROGRESS_LINE_HEIGHT = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'skipToPrevious', label: 'Previous' }];

function ProgressLine(): ReactElement {
	const { colors } = useAppTheme();
	const fraction = useProgress(({ positionMs, durationMs }) =>
		getProgressFraction(positionMs, durationMs)
	);

	return (
		<View
			testID="progress-line"
			style={[
				styles.progressLine,
				{ backgroundColor: colors.primary, width: `${fraction * 100}%` },
			]}
		/>
	);
}

interface MiniPlayerProps {
	readonly track: PlayerTrack;
}

export function MiniPlayer({ track }: MiniPlayerProps): ReactElement {
	const { colors } = useAppTheme();
	const navigation = useAppNavigation();
	const isPlaying = useIsPlaying();
	const { togglePlayback, skipToNext, skipToPrevious } = usePlayerControls();
	const { gesture, contentStyle } = useSkipGesture();
	useToastOffset(MINI_PLAYER_HEIGHT + MINI_PLAYER_MARGIN);

	const handlePress = (): void => navigation.navigate('NowPlaying', undefined, { pop: true });

	return (
		<View
			testID="mini-player"
			style={[styles.player, { backgroundColor: colors.surfaceContainerHighest }]}
		>
			<GestureDetector gesture={gesture}>
				<View style={styles.swipeArea}>
					<Touchable
						accessibilityLabel={`Now playing: ${track.title}, ${track.artist ?? UNKNOWN_ARTIST}`}
						accessibilityActions={ACCESSIBILITY_ACTIONS}
						onAccessibilityAction={skipToPrevious}
						onPress={handlePress}
						style={styles.track}
					>
						<Animated.View style={contentStyle}>
							<TrackLabel track={track} artworkSize={THUMBNAIL_SIZE} />
						</Animated.View>
					</Touchable>
				</View>
			</GestureDetector>
			<IconButton
				icon={isPlaying ? 'pause' : 'play'}
				accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
				color="onSurface"
				iconSize={28}
				onPress={togglePlayback}
			/>
			<IconButton
				icon="skip-next"
				accessibilityLabel="Next"
				color="onSurface"
				iconSize={28}
				onPress={skipToNext}
			/>
			<View style={styles.progressTrack}>
				<ProgressLine />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	player: {
		height: MINI_PLAYER_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		paddingRight: SPACING.xs,
		borderRadius: RADIUS.card,
		boxShadow: SHADOW.floating,
		overflow: 'hidden',
	},
	swipeArea: { flex: 1 },
	track: { height: MINI_PLAYER_HEIGHT, justifyContent: 'center', paddingLeft: SPACING.sm },
	progressTrack: {
		position: 'absolute',
		right: SPACING.md,
		bottom: 0,
		left: SPACING.md,
		pointerEvents: 'none',
	},
	progressLine: { height: PROGRESS_LINE_HEIGHT, borderRadius: RADIUS.full },
});
