import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the style of a background that fills its parent and the safe area insets beside it. */
export function useEdgeToEdgeStyle(): ViewStyle {
	const { left, right } = useSafeAreaInsets();
	return {
		position: 'absolute',
		top: 0,
		bottom: 0,
		left: -left,
		right: -right,
		pointerEvents: 'none',
	};
}
