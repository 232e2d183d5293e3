import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { CoverArt } from '@/src/components/player/now-playing/cover-art';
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

	const header = (
		<ScreenHeader navigationIcon="down">
			<TrackLabel track={track} />
		</ScreenHeader>
	);
	const content = (
		<View style={styles.content}>
			<LyricsContent key={track.uri} track={track} />
		</View>
	);
	const transport = (
		<View style={styles.transport}>
			<TransportButtons isCompact />
		</View>
	);

	if (!isLandscape) {
		return (
			<>
				{header}
				{content}
				{transport}
			</>
		);
	}

	return (
		<View style={styles.columns}>
			<View style={styles.playerColumn}>
				{header}
				<View style={styles.cover}>
					<CoverArt track={track} />
				</View>
				{transport}
			</View>
			{content}
		</View>
	);
}

const styles = StyleSheet.create({
	columns: { flex: 1, flexDirection: 'row' },
	playerColumn: { width: '40%' },
	cover: { flex: 1, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.sm },
	content: { flex: 1, paddingTop: SPACING.sm },
	transport: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xl,
		paddingTop: SPACING.lg,
		paddingBottom: SPACING.xl,
	},
});
