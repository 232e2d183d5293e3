import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { TrackLabel } from '@/src/components/player/track-label';
import { TransportButtons } from '@/src/components/player/transport-buttons';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { LyricsContent } from './lyrics-content';

interface LyricsViewProps {
	readonly track: PlayerTrack;
}

export function LyricsView({ track }: LyricsViewProps): ReactElement {
	const { isLandscape } = useWindowClass();
	const transport = (
		<View style={[styles.transport, !isLandscape && styles.bottomTransport]}>
			<TransportButtons isCompact />
		</View>
	);

	return (
		<>
			<ScreenHeader navigationIcon="down" actions={isLandscape && transport}>
				<TrackLabel track={track} />
			</ScreenHeader>
			<View style={styles.content}>
				<LyricsContent key={track.uri} track={track} />
			</View>
			{!isLandscape && transport}
		</>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1 },
	transport: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xl,
		paddingTop: SPACING.sm,
	},
	bottomTransport: { paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
});
