import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { AppText } from '@/src/components/ui/app-text';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { UNKNOWN_ARTIST } from '@/src/domain/track';

import { CloudBadge } from './cloud-badge';
import { TrackArtwork } from './track-artwork';

const DEFAULT_ARTWORK_SIZE = 44;

interface TrackLabelProps {
	readonly track: PlayerTrack;
	/** Defaults to the artist. */
	readonly subtitle?: string;
	readonly artworkSize?: number;
}

export function TrackLabel({
	track,
	subtitle = track.artist ?? UNKNOWN_ARTIST,
	artworkSize = DEFAULT_ARTWORK_SIZE,
}: TrackLabelProps): ReactElement {
	return (
		<View style={styles.label}>
			<TrackArtwork track={track} size={artworkSize} />
			<View style={styles.text}>
				<AppText
					variant="titleMedium"
					numberOfLines={1}
					maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
				>
					{track.title}
				</AppText>
				<View style={styles.subtitleRow}>
					<CloudBadge track={track} />
					<AppText
						color="onSurfaceVariant"
						numberOfLines={1}
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
						style={styles.text}
					>
						{subtitle}
					</AppText>
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
	subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
	text: { flex: 1 },
});
