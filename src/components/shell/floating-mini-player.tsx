import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorRole } from '@/lib/theme/colors';
import { MAX_CONTENT_WIDTH, MINI_PLAYER_MARGIN } from '@/lib/theme/layout';
import { MiniPlayer } from '@/src/components/player/mini-player';
import { BottomFade } from '@/src/components/ui/bottom-fade';
import { useCurrentTrack } from '@/src/hooks/player/use-player-state';

interface FloatingMiniPlayerProps {
	/** The color of the parent, into which the content under the player fades. */
	readonly surface?: ColorRole;
}

/** Positions the mini player over the bottom of its parent. */
export function FloatingMiniPlayer({ surface }: FloatingMiniPlayerProps): ReactElement | null {
	const { left, right, bottom } = useSafeAreaInsets();
	const track = useCurrentTrack();
	if (!track) return null;

	return (
		<View style={[styles.anchor, { left, right }]}>
			<BottomFade height="100%" surface={surface} />
			<View style={[styles.player, { marginBottom: bottom }]}>
				<MiniPlayer track={track} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	anchor: { position: 'absolute', bottom: 0, alignItems: 'center', pointerEvents: 'box-none' },
	player: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: MINI_PLAYER_MARGIN },
});
