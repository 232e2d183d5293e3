import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { UNKNOWN_ARTIST } from '@/src/domain/track';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';

import { RatingStars } from './rating-stars';

interface TrackHeadingProps {
	readonly track: PlayerTrack;
	readonly isCompact: boolean;
}

export function TrackHeading({ track, isCompact }: TrackHeadingProps): ReactElement {
	const { setRating } = usePlayerControls();

	return (
		<View>
			<AppText
				accessibilityRole="header"
				variant="emphasisMedium"
				numberOfLines={isCompact ? 1 : 2}
			>
				{track.title}
			</AppText>
			<View style={styles.details}>
				<AppText
					variant="bodyLarge"
					color="onSurfaceVariant"
					numberOfLines={1}
					style={styles.artist}
				>
					{track.artist ?? UNKNOWN_ARTIST}
				</AppText>
				{track.id !== null && (
					<RatingStars
						rating={track.rating}
						onChange={(rating) => setRating(track.id, rating)}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	details: {
		minHeight: TOUCH_TARGET_SIZE,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.sm,
		marginTop: -SPACING.md,
	},
	artist: { flex: 1 },
});
