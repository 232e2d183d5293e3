import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LIST_BOTTOM_PADDING } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Scallop } from './scallop';

const MAX_TEXT_WIDTH = 340;

interface EmptyStateProps {
	readonly icon: IconName;
	readonly title: string;
	readonly message: string;
	readonly action?: ButtonAction;
	readonly secondaryAction?: ButtonAction;
	readonly isError?: boolean;
}

export function EmptyState({
	icon,
	title,
	message,
	action,
	secondaryAction,
	isError,
}: EmptyStateProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
			<Scallop size={120} color={isError ? colors.errorContainer : colors.primaryContainer}>
				<Icon
					name={icon}
					size={48}
					color={isError ? 'onErrorContainer' : 'onPrimaryContainer'}
				/>
			</Scallop>
			<View accessibilityLiveRegion="polite" style={styles.group}>
				<AppText accessibilityRole="header" variant="headlineMedium" isCentered>
					{title}
				</AppText>
				<AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
					{message}
				</AppText>
			</View>
			<View style={styles.group}>
				{action && <Button {...action} />}
				{secondaryAction && <Button {...secondaryAction} variant="text" />}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xl,
		padding: SPACING.xl,
		paddingBottom: LIST_BOTTOM_PADDING,
	},
	group: { maxWidth: MAX_TEXT_WIDTH, gap: SPACING.sm },
});
