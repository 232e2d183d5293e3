import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';

interface SectionHeadingProps {
	readonly title: string;
	readonly variant?: 'display' | 'label';
	readonly action?: ButtonAction;
}

export function SectionHeading({
	title,
	variant = 'display',
	action,
}: SectionHeadingProps): ReactElement {
	const isLabel = variant === 'label';

	return (
		<View style={[styles.heading, !isLabel && styles.displayHeading]}>
			<AppText
				accessibilityRole="header"
				variant={isLabel ? 'labelLarge' : 'headlineSmall'}
				color={isLabel ? 'primary' : 'onSurface'}
				style={[styles.title, !isLabel && styles.displayTitle]}
			>
				{title}
			</AppText>
			{action && <Button {...action} variant="text" />}
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		minHeight: SPACING.xxl,
		flexDirection: 'row',
		alignItems: 'center',
		marginTop: SPACING.sm,
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.xs,
	},
	displayHeading: { minHeight: TOUCH_TARGET_SIZE },
	title: { flex: 1 },
	displayTitle: { paddingVertical: SPACING.sm },
});
