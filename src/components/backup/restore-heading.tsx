import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';
import { Scallop } from '@/src/components/ui/scallop';
import { useWindowClass } from '@/src/hooks/use-window-class';

import type { SummaryRow } from './restore-summary';

/** Shorter than `ScreenHero`, so that the privacy rows below it are in view without scrolling. */
export function RestoreHeading({ icon, title, subtitle }: SummaryRow): ReactElement {
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();

	return (
		<View accessibilityLiveRegion="polite" style={styles.heading}>
			{!hasLargeText && (
				<Scallop size={64} color={colors.primaryContainer}>
					<Icon name={icon} size={28} color="onPrimaryContainer" />
				</Scallop>
			)}
			<View style={styles.text}>
				<AppText accessibilityRole="header" variant="headlineSmall">
					{title}
				</AppText>
				<AppText color="onSurfaceVariant">{subtitle}</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1, gap: SPACING.xs },
});
