import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';
import { Scallop } from '@/src/components/ui/scallop';

import type { SummaryRow } from './restore-summary';

export function BackupHero({ icon, title, subtitle }: SummaryRow): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View accessibilityLiveRegion="polite" style={styles.hero}>
			<Scallop size={96} color={colors.primaryContainer}>
				<Icon name={icon} size={40} color="onPrimaryContainer" />
			</Scallop>
			<AppText accessibilityRole="header" variant="headlineMedium" isCentered>
				{title}
			</AppText>
			<AppText color="onSurfaceVariant" isCentered>
				{subtitle}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	hero: {
		alignItems: 'center',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xxl,
		paddingTop: SPACING.sm,
		paddingBottom: SPACING.lg,
	},
});
