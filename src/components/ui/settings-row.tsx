import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { DISABLED_OPACITY } from '@/lib/theme/colors';
import { ROW_HEIGHT } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Touchable } from './touchable';

export interface SettingsRowProps extends AccessibilityProps {
	readonly icon?: IconName;
	readonly title: string;
	/** The current value, or what the row does. */
	readonly subtitle?: string | null;
	readonly onPress?: () => void;
	/** Non-interactive. Defaults to a chevron on a pressable row; `null` shows nothing. */
	readonly trailing?: ReactNode;
	/** Non-interactive content under the subtitle, such as a progress bar. */
	readonly children?: ReactNode;
	readonly isDestructive?: boolean;
	readonly isDisabled?: boolean;
}

export function SettingsRow({
	icon,
	title,
	subtitle,
	onPress,
	trailing = onPress && <Icon name="chevron-right" />,
	children,
	isDestructive,
	isDisabled,
	...accessibilityProps
}: SettingsRowProps): ReactElement {
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();

	return (
		<Touchable
			{...accessibilityProps}
			disabled={isDisabled}
			onPress={onPress}
			style={{ backgroundColor: colors.surfaceContainer }}
		>
			<View style={[styles.content, isDisabled && styles.disabled]}>
				{icon && !hasLargeText && (
					<IconBadge icon={icon} tone={isDestructive ? 'error' : 'secondary'} />
				)}
				<View style={styles.text}>
					<AppText variant="titleMedium" color={isDestructive ? 'error' : 'onSurface'}>
						{title}
					</AppText>
					{Boolean(subtitle) && <AppText color="onSurfaceVariant">{subtitle}</AppText>}
					{Boolean(children) && <View style={styles.detail}>{children}</View>}
				</View>
				{trailing}
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	content: {
		minHeight: ROW_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	text: { flex: 1 },
	detail: { paddingTop: SPACING.sm },
	disabled: { opacity: DISABLED_OPACITY },
});
