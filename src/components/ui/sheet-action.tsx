import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/spacing';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface SheetActionProps extends AccessibilityProps {
	readonly icon: IconName;
	readonly iconColor?: ColorRole;
	readonly label: string;
	readonly description?: string;
	readonly isDestructive?: boolean;
	readonly onPress: () => void;
}

export function SheetAction({
	icon,
	iconColor,
	label,
	description,
	isDestructive,
	...touchableProps
}: SheetActionProps): ReactElement {
	return (
		<Touchable {...touchableProps} style={styles.row}>
			<Icon name={icon} color={isDestructive ? 'error' : iconColor} />
			<View style={styles.text}>
				<AppText variant="titleMedium" color={isDestructive ? 'error' : 'onSurface'}>
					{label}
				</AppText>
				{Boolean(description) && <AppText color="onSurfaceVariant">{description}</AppText>}
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
});
