import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MINI_PLAYER_MARGIN } from '@/lib/theme/layout';
import { MiniPlayer } from '@/src/components/player/mini-player';

interface FloatingMiniPlayerProps {
	/** Overrides the offsets from the parent's edges, which default to the safe area insets. */
	readonly style?: StyleProp<ViewStyle>;
}

/** Positions the mini player over the bottom of its parent. */
export function FloatingMiniPlayer({ style }: FloatingMiniPlayerProps): ReactElement {
	const { left, right, bottom } = useSafeAreaInsets();

	return (
		<View style={[styles.anchor, { left, right, bottom }, style]}>
			<View style={styles.player}>
				<MiniPlayer />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	anchor: {
		position: 'absolute',
		alignItems: 'center',
		padding: MINI_PLAYER_MARGIN,
		pointerEvents: 'box-none',
	},
	player: { width: '100%', maxWidth: MAX_CONTENT_WIDTH - 2 * MINI_PLAYER_MARGIN },
});
