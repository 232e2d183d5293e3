import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { Icon } from '@/src/components/ui/icon';
import { Scallop } from '@/src/components/ui/scallop';
import { Touchable } from '@/src/components/ui/touchable';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useIsPlaying } from '@/src/hooks/player/use-player-state';

const ICON_SIZE_RATIO = 0.46;
const PLAYING_ROTATION = '54deg';

interface PlayButtonProps {
	readonly size: number;
}

export function PlayButton({ size }: PlayButtonProps): ReactElement {
	const { colors } = useAppTheme();
	const isPlaying = useIsPlaying();
	const { togglePlayback } = usePlayerControls();
	const rotationStyle = useAnimatedStyle(() => ({
		transform: [{ rotate: withTiming(isPlaying ? PLAYING_ROTATION : '0deg', TIMING.long) }],
	}));

	return (
		<Touchable
			accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
			onPress={togglePlayback}
			style={styles.button}
		>
			<Animated.View style={rotationStyle}>
				<Scallop size={size} color={colors.primary} />
			</Animated.View>
			<View style={[StyleSheet.absoluteFill, styles.icon]}>
				<Icon
					name={isPlaying ? 'pause' : 'play'}
					size={Math.round(size * ICON_SIZE_RATIO)}
					color="onPrimary"
				/>
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { borderRadius: RADIUS.full },
	icon: { alignItems: 'center', justifyContent: 'center' },
});
