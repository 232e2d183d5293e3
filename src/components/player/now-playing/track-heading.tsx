import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { CloudBadge } from '@/src/components/player/cloud-badge';
import { AppText } from '@/src/components/ui/app-text';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { UNKNOWN_ARTIST } from '@/src/domain/track';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { ArtistLink } from './artist-link';
import { RatingStars } from './rating-stars';

interface TrackHeadingProps {
	readonly track: PlayerTrack;
	readonly isCompact: boolean;
}

export function TrackHeading({ track, isCompact }: TrackHeadingProps): ReactElement {
	const { setRating } = usePlayerControls();
	const { isCompactHeight } = useWindowClass();
	const artist = (
		<>
			<CloudBadge track={track} />
			<AppText
				variant="bodyLarge"
				color="onSurfaceVariant"
				numberOfLines={1}
				style={styles.artist}
			>
				{track.artist ?? UNKNOWN_ARTIST}
			</AppText>
		</>
	);

	return (
		<View>
			<AppText
				accessibilityRole="header"
				variant="emphasisMedium"
				numberOfLines={isCompact ? 1 : 2}
			>
				{track.title}
			</AppText>
			<View style={[styles.details, !isCompactHeight && styles.wrappingDetails]}>
				{track.id === null ? (
					<View style={styles.artistRow}>{artist}</View>
				) : (
					<>
						<ArtistLink key={track.id} trackId={track.id} style={styles.artistRow}>
							{artist}
						</ArtistLink>
						<RatingStars
							rating={track.rating}
							onChange={(rating) => setRating(track.id, rating)}
						/>
					</>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	details: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: SPACING.sm,
		marginTop: -SPACING.md,
	},
	wrappingDetails: { flexWrap: 'wrap' },
	artistRow: {
		minHeight: TOUCH_TARGET_SIZE,
		flexShrink: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs,
		borderRadius: RADIUS.thumbnail,
	},
	artist: { flexShrink: 1 },
});
