import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, type ColorRole } from '@/lib/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
	readonly icon: IconName;
	readonly accessibilityLabel: string;
	readonly onPress: () => void;
	readonly color?: ColorRole;
	readonly iconSize?: number;
	readonly isSelected?: boolean;
	readonly isDisabled?: boolean;
	readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
	icon,
	color,
	iconSize,
	isSelected,
	isDisabled,
	style,
	...touchableProps
}: IconButtonProps): ReactElement {
	const defaultColor = isSelected ? 'primary' : 'onSurfaceVariant';

	return (
		<Touchable
			{...touchableProps}
			aria-selected={isSelected}
			disabled={isDisabled}
			style={[styles.button, isDisabled && styles.disabled, style]}
		>
			<Icon name={icon} size={iconSize} color={color ?? defaultColor} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.full,
	},
	disabled: { opacity: DISABLED_OPACITY },
});
