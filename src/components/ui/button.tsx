import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, type ColorRole } from '@/lib/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';

interface ButtonColors {
	readonly container?: ColorRole;
	readonly content: ColorRole;
}

const DEFAULT_COLORS: Record<ButtonVariant, ButtonColors> = {
	filled: { container: 'primary', content: 'onPrimary' },
	tonal: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
	outlined: { content: 'primary' },
	text: { content: 'primary' },
};

const DESTRUCTIVE_COLORS: Record<ButtonVariant, ButtonColors> = {
	filled: { container: 'error', content: 'onError' },
	tonal: { container: 'errorContainer', content: 'onErrorContainer' },
	outlined: { content: 'error' },
	text: { content: 'error' },
};

const DISABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
	filled: { container: 'outlineVariant', content: 'onSurface' },
	tonal: { container: 'outlineVariant', content: 'onSurface' },
	outlined: { content: 'onSurface' },
	text: { content: 'onSurface' },
};

const ICON_SIZE = 20;

export interface ButtonAction {
	readonly label: string;
	readonly icon?: IconName;
	readonly accessibilityLabel?: string;
	readonly onPress: () => void;
}

interface ButtonProps extends ButtonAction {
	readonly variant?: ButtonVariant;
	readonly isDestructive?: boolean;
	readonly isDisabled?: boolean;
	readonly isLoading?: boolean;
	readonly style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	icon,
	accessibilityLabel = label,
	onPress,
	variant = 'filled',
	isDestructive = false,
	isDisabled = false,
	isLoading = false,
	style,
}: ButtonProps): ReactElement {
	const { colors } = useAppTheme();
	const enabledColors = isDestructive ? DESTRUCTIVE_COLORS : DEFAULT_COLORS;
	const { container, content } = (isDisabled ? DISABLED_COLORS : enabledColors)[variant];
	const buttonStyle = [
		styles.button,
		container && { backgroundColor: colors[container] },
		variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
		variant === 'text' && styles.textButton,
		isDisabled && styles.disabled,
		style,
	];

	return (
		<Touchable
			accessibilityLabel={accessibilityLabel}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			onPress={onPress}
			style={buttonStyle}
		>
			{isLoading && <ActivityIndicator size={ICON_SIZE} color={colors[content]} />}
			{icon && !isLoading && <Icon name={icon} size={ICON_SIZE} color={content} />}
			<AppText variant="labelLarge" color={content} isCentered style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: TOUCH_TARGET_SIZE,
		minWidth: TOUCH_TARGET_SIZE,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.full,
	},
	textButton: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
	disabled: { opacity: DISABLED_OPACITY },
	label: { flexShrink: 1, fontSize: 15 },
});
