import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH, TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { DURATION_MS } from '@/lib/theme/motion';
import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useToast, useToastState, type Toast } from '@/src/hooks/use-toast';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const MESSAGE_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 8000;

function ToastView({ message, onUndo }: Toast): ReactElement {
	const { colors } = useAppTheme();
	const { dismissToast } = useToast();
	const bottomOffset = useToastState((state) => state.bottomOffset);
	const keyboard = useKeyboardState();
	const insets = useSafeAreaInsets();
	const bottom = keyboard.isVisible ? keyboard.height : insets.bottom + bottomOffset;

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);
		const timeoutId = setTimeout(dismissToast, onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
		return () => clearTimeout(timeoutId);
	}, [message, onUndo, dismissToast]);

	const handleUndoPress = (): void => {
		dismissToast();
		onUndo?.();
	};

	return (
		<View style={[styles.container, { bottom }]}>
			<Animated.View
				accessibilityRole="alert"
				entering={FadeInDown.duration(DURATION_MS.short)}
				exiting={FadeOut.duration(DURATION_MS.short)}
				style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
			>
				<AppText color="inverseOnSurface" numberOfLines={4} style={styles.message}>
					{message}
				</AppText>
				{onUndo && (
					<Touchable onPress={handleUndoPress} style={styles.undoButton}>
						<AppText variant="labelLarge" color="inversePrimary">
							Undo
						</AppText>
					</Touchable>
				)}
			</Animated.View>
		</View>
	);
}

/** Each toast has its own portal, so it is above the open overlays and under those opened later. */
export function ToastHost(): ReactElement | null {
	const toast = useToastState((state) => state.toast);
	const { dismissToast } = useToast();

	// The process outlives the activity during playback; a toast must not reappear with the next one.
	useEffect(() => dismissToast, [dismissToast]);

	if (!toast) return null;
	return (
		<Portal key={toast.id}>
			<ToastView {...toast} />
		</Portal>
	);
}

const styles = StyleSheet.create({
	container: {
		position: 'absolute',
		left: SPACING.md,
		right: SPACING.md,
		alignItems: 'center',
		paddingBottom: SPACING.sm,
		pointerEvents: 'box-none',
	},
	toast: {
		width: '100%',
		maxWidth: MAX_SHEET_WIDTH,
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.field,
		boxShadow: SHADOW.floating,
	},
	message: { flex: 1, margin: SPACING.md },
	undoButton: {
		minHeight: TOUCH_TARGET_SIZE,
		justifyContent: 'center',
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.thumbnail,
	},
});
