import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RIPPLE_OPACITY, withAlpha } from '@/lib/theme/colors';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { triggerLongPressHaptic } from './haptics';

/** Pressable does not expose `onLongPress` to TalkBack or Switch Access. */
const LONG_PRESS_ACTIONS = [{ name: 'longpress' }];

interface TouchableProps extends ViewProps {
	readonly onPress?: () => void;
	readonly onLongPress?: () => void;
	readonly disabled?: boolean;
}

/** A pressable whose ripple is clipped to its border radius. Without handlers it is a plain view. */
export function Touchable({
	onPress,
	onLongPress,
	disabled,
	children,
	...viewProps
}: TouchableProps): ReactElement {
	// Without explicit colors, Paper parses and converts them on each render of each list row.
	const rippleColor = withAlpha(useAppTheme().colors.onSurface, RIPPLE_OPACITY);

	if (!onPress && !onLongPress) {
		return (
			<View accessible {...viewProps}>
				{children}
			</View>
		);
	}

	const handleLongPress = (): void => {
		triggerLongPressHaptic();
		onLongPress?.();
	};

	return (
		<TouchableRipple
			accessibilityRole="button"
			accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
			onAccessibilityAction={onLongPress && handleLongPress}
			{...viewProps}
			borderless
			rippleColor={rippleColor}
			underlayColor={rippleColor}
			disabled={disabled}
			onPress={onPress && (() => onPress())}
			onLongPress={onLongPress && handleLongPress}
		>
			<>{children}</>
		</TouchableRipple>
	);
}
