import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/lib/theme/colors';
import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Artwork } from '@/src/components/ui/artwork';
import { Icon } from '@/src/components/ui/icon';
import { UNKNOWN_ALBUM, type TrackSummary } from '@/src/domain/track';

const SCRIM_OPACITY = 0.8;

interface TrackLeadingProps {
	readonly track: TrackSummary;
	readonly isCurrent?: boolean;
}

interface TrackThumbnailProps extends TrackLeadingProps {
	readonly size?: number;
}

export function TrackThumbnail({
	track,
	isCurrent,
	size = THUMBNAIL_SIZE,
}: TrackThumbnailProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View>
			<Artwork artPath={track.artPath} name={track.album ?? UNKNOWN_ALBUM} size={size} />
			{isCurrent && (
				<View
					style={[
						styles.scrim,
						{ backgroundColor: withAlpha(colors.primaryContainer, SCRIM_OPACITY) },
					]}
				>
					<Icon name="poll" color="onPrimaryContainer" />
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
