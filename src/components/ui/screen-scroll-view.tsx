import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/spacing';

/** Keeps the error text under the focused field above the keyboard too. */
const KEYBOARD_OFFSET = 64;

interface ScreenScrollViewProps {
	readonly children: ReactNode;
	readonly contentContainerStyle?: StyleProp<ViewStyle>;
}

export function ScreenScrollView({
	children,
	contentContainerStyle,
}: ScreenScrollViewProps): ReactElement {
	const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;

	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_OFFSET}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}
