import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/lib/theme/colors';
import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { TrackArtwork } from '@/src/components/player/track-artwork';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';
import type { TrackSummary } from '@/src/domain/track';

const SCRIM_OPACITY = 0.55;

interface TrackLeadingProps {
	readonly track: TrackSummary;
	readonly isCurrent: boolean;
}

export function TrackThumbnail({ track, isCurrent }: TrackLeadingProps): ReactElement {
	const { dark, colors } = useAppTheme();
	const backgroundColor = withAlpha(colors.scrim, SCRIM_OPACITY);

	return (
		<View>
			<TrackArtwork track={track} size={THUMBNAIL_SIZE} />
			{isCurrent && (
				<View style={[styles.scrim, { backgroundColor }]}>
					<Icon name="poll" color={dark ? 'onSurface' : 'inverseOnSurface'} />
				</View>
			)}
		</View>
	);
}

export function TrackNumber({ track, isCurrent }: TrackLeadingProps): ReactElement {
	return (
		<View style={styles.number}>
			{isCurrent ? (
				<Icon name="poll" size={18} color="primary" />
			) : (
				<AppText
					color="onSurfaceVariant"
					isTabular
					maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
				>
					{track.trackNumber ?? '–'}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	scrim: {
		position: 'absolute',
		inset: 0,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.thumbnail,
	},
	number: { minWidth: SPACING.xl, alignItems: 'center' },
});
