import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { CoverArt } from '@/src/components/player/now-playing/cover-art';
import { SeekBar } from '@/src/components/player/seek-bar/seek-bar';
import { TrackLabel } from '@/src/components/player/track-label';
import { TransportButtons } from '@/src/components/player/transport-buttons';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ToastAnchor } from '@/src/components/ui/toast-anchor';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { LyricsContent } from './lyrics-content';

interface LyricsViewProps {
	readonly track: PlayerTrack;
}

export function LyricsView({ track }: LyricsViewProps): ReactElement {
	const { isLandscape, isCompactHeight } = useWindowClass();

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
	const controls = (
		<View style={styles.controls}>
			<SeekBar />
			<View style={styles.transport}>
				<TransportButtons isCompact />
			</View>
		</View>
	);

	if (!isLandscape) {
		return (
			<>
				{header}
				{content}
				<ToastAnchor>{controls}</ToastAnchor>
			</>
		);
	}

	return (
		<View style={styles.columns}>
			<View style={styles.playerColumn}>
				{header}
				<View style={styles.cover}>{!isCompactHeight && <CoverArt track={track} />}</View>
				{controls}
			</View>
			{content}
		</View>
	);
}

const styles = StyleSheet.create({
	columns: { flex: 1, flexDirection: 'row' },
	playerColumn: { width: '40%' },
	cover: { flex: 1, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
	content: { flex: 1, paddingTop: SPACING.sm },
	controls: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
	transport: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xl,
	},
});
