import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { triggerLongPressHaptic } from './haptics';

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
			{...viewProps}
			borderless
			disabled={disabled}
			onPress={onPress && (() => onPress())}
			onLongPress={onLongPress && handleLongPress}
		>
			<>{children}</>
		</TouchableRipple>
	);
}
