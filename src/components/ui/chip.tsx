import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY } from '@/lib/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const ICON_SIZE = 18;

interface ChipProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly isSelected?: boolean;
	readonly icon?: IconName;
	readonly trailingIcon?: IconName;
	readonly isDisabled?: boolean;
	readonly accessibilityLabel?: string;
}

export function Chip({
	label,
	onPress,
	isSelected,
	icon,
	trailingIcon,
	isDisabled,
	accessibilityLabel = label,
}: ChipProps): ReactElement {
	const { colors } = useAppTheme();
	const leadingIcon = isSelected ? 'check' : icon;
	const contentColor = isSelected ? 'onSecondaryContainer' : 'onSurface';
	const colorStyle = isSelected
		? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondaryContainer }
		: { borderColor: colors.outlineVariant };
	const pressedStyle = { backgroundColor: colors.surfaceContainerHighest };

	return (
		<Pressable
			accessibilityRole="button"
			accessibilityLabel={accessibilityLabel}
			aria-selected={isSelected}
			disabled={isDisabled}
			onPress={() => onPress()}
			style={[styles.touchTarget, isDisabled && styles.disabled]}
		>
			{({ pressed }) => (
				<View style={[styles.chip, colorStyle, pressed && pressedStyle]}>
					{leadingIcon && (
						<Icon name={leadingIcon} size={ICON_SIZE} color={contentColor} />
					)}
					<AppText
						variant="labelLarge"
						color={contentColor}
						numberOfLines={1}
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
						style={styles.label}
					>
						{label}
					</AppText>
					{trailingIcon && (
						<Icon name={trailingIcon} size={ICON_SIZE} color={contentColor} />
					)}
				</View>
			)}
		</Pressable>
	);
}

const styles = StyleSheet.create({
	touchTarget: {
		minHeight: TOUCH_TARGET_SIZE,
		maxWidth: '100%',
		flexShrink: 1,
		justifyContent: 'center',
	},
	chip: {
		minHeight: 32,
		minWidth: TOUCH_TARGET_SIZE,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xxs,
		paddingHorizontal: SPACING.sm,
		borderWidth: 1,
		borderRadius: RADIUS.thumbnail,
	},
	label: { flexShrink: 1, paddingHorizontal: SPACING.xs },
	disabled: { opacity: DISABLED_OPACITY },
});
