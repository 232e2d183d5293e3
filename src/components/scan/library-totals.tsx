import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { formatNumber } from '@/src/domain/format';
import type { LibraryOverview } from '@/src/hooks/scan/use-library-overview';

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
					<AppText variant="headlineMedium" color="primary">
						{formatNumber(count)}
					</AppText>
					<AppText color="onSurfaceVariant">{count === 1 ? noun : `${noun}s`}</AppText>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
	tile: {
		flexGrow: 1,
		minWidth: '30%',
		alignItems: 'center',
		padding: SPACING.sm,
		borderRadius: RADIUS.card,
	},
});
