import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { useArtFetchSetting } from '@/src/hooks/use-art-fetch-setting';

import { ART_FETCH_DISCLOSURE, ART_FETCH_OPTIONS } from './art-fetch-options';

export function ArtFetchPrompt(): ReactElement | null {
	const { colors } = useAppTheme();
	const { hasAnswered, selectMode } = useArtFetchSetting();
	if (hasAnswered) return null;

	return (
		<View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
			<View style={styles.heading}>
				<Icon name="image-search-outline" color="primary" />
				<AppText accessibilityRole="header" variant="titleMedium" style={styles.title}>
					Fetch missing album art?
				</AppText>
			</View>
			<AppText color="onSurfaceVariant">{ART_FETCH_DISCLOSURE}</AppText>
			<View style={styles.options}>
				{ART_FETCH_OPTIONS.map(({ value, label }) => (
					<Button
						key={value}
						label={label}
						variant="outlined"
						onPress={() => selectMode(value)}
						style={styles.option}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
	heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
	title: { flex: 1 },
	options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
	option: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
