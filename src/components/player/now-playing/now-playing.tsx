import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { SeekBar } from '@/src/components/player/seek-bar/seek-bar';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { CoverArt } from './cover-art';
import { FeatureBar } from './feature-bar';
import { NowPlayingHeader } from './now-playing-header';
import { LandscapeLayout, PortraitLayout } from './now-playing-layout';
import { PlayerOverlays, type PlayerOverlayName } from './player-overlays';
import { StatusPills } from './status-pills';
import { TrackHeading } from './track-heading';
import { TransportRow } from './transport-row';

interface NowPlayingProps {
	readonly track: PlayerTrack;
}

export function NowPlaying({ track }: NowPlayingProps): ReactElement {
	const { isTall, isLandscape, isCompactHeight } = useWindowClass();
	const [openOverlay, setOpenOverlay] = useState<PlayerOverlayName | null>(null);
	const handleSeekBarLongPress = useCallback(() => setOpenOverlay('timeEntry'), []);
	const isCompact = !isTall;
	const Layout = isLandscape ? LandscapeLayout : PortraitLayout;

	const controls = (
		<View
			style={[
				styles.controls,
				isCompact && styles.compactControls,
				isCompactHeight && styles.denseControls,
			]}
		>
			<View style={!isCompact && styles.progress}>
				<TrackHeading track={track} isCompact={isCompact} />
				<SeekBar onLongPress={handleSeekBarLongPress} />
			</View>
			<TransportRow isCompact={isCompact} />
			<View style={!isCompact && styles.featureBar}>
				<FeatureBar />
			</View>
		</View>
	);

	return (
		<>
			<Layout
				isCompact={isCompact}
				header={
					<NowPlayingHeader
						track={track}
						onOptionsPress={() => setOpenOverlay('options')}
					/>
				}
				cover={
					<CoverArt track={track}>
						<StatusPills onOpenOverlay={setOpenOverlay} />
					</CoverArt>
				}
				controls={controls}
			/>
			<PlayerOverlays track={track} openOverlay={openOverlay} onChange={setOpenOverlay} />
		</>
	);
}

const styles = StyleSheet.create({
	controls: { gap: SPACING.xl },
	compactControls: { gap: SPACING.sm },
	denseControls: { gap: SPACING.xs },
	progress: { gap: SPACING.xs },
	featureBar: { marginTop: SPACING.md },
});
