import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { formatNumber } from '@/src/domain/format';
import type { LibraryOverview } from '@/src/hooks/scan/use-library-overview';

const SINGLE_LINE_PROPS = {
	numberOfLines: 1,
	adjustsFontSizeToFit: true,
	maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
};

interface LibraryTotalsProps {
	readonly overview: LibraryOverview;
}

export function LibraryTotals({ overview }: LibraryTotalsProps): ReactElement {
	const { colors } = useAppTheme();
	const countsByNoun = {
		song: overview.trackCount,
		album: overview.albumCount,
		artist: overview.artistCount,
	};

	return (
		<View style={styles.row}>
			{Object.entries(countsByNoun).map(([noun, count]) => (
				<View
					key={noun}
					accessible
					style={[styles.tile, { backgroundColor: colors.surfaceContainer }]}
				>
					<AppText variant="headlineMedium" color="primary" {...SINGLE_LINE_PROPS}>
						{formatNumber(count)}
					</AppText>
					<AppText color="onSurfaceVariant" {...SINGLE_LINE_PROPS}>
						{count === 1 ? noun : `${noun}s`}
					</AppText>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: SPACING.sm },
	tile: { flex: 1, alignItems: 'center', padding: SPACING.sm, borderRadius: RADIUS.card },
});
