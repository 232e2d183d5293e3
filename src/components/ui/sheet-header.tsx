import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';

import { AppText } from './app-text';

interface SheetHeaderProps {
	readonly title: string;
	readonly subtitle?: string | null;
	readonly leading?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading }: SheetHeaderProps): ReactElement {
	return (
		<View style={styles.header}>
			{leading}
			<View style={styles.text}>
				<AppText accessibilityRole="header" variant="titleMedium" numberOfLines={3}>
					{title}
				</AppText>
				{Boolean(subtitle) && (
					<AppText color="onSurfaceVariant" numberOfLines={2}>
						{subtitle}
					</AppText>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		padding: SPACING.lg,
		paddingTop: SPACING.sm,
	},
	text: { flex: 1 },
});
