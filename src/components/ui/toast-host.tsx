import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
	MAX_SHEET_WIDTH,
	MINI_PLAYER_HEIGHT,
	MINI_PLAYER_MARGIN,
	TOUCH_TARGET_SIZE,
} from '@/lib/theme/layout';
import { DURATION_MS } from '@/lib/theme/motion';
import { RADIUS, SHADOW } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useToast, useToastState } from '@/src/hooks/use-toast';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

/** Clears the mini player, and the action bar of screens that have one instead. */
const BASE_BOTTOM_OFFSET = MINI_PLAYER_HEIGHT + MINI_PLAYER_MARGIN + SPACING.lg;

export function ToastHost(): ReactElement {
	const { colors } = useAppTheme();
	const { toast, bottomOffset } = useToastState();
	const { dismissToast } = useToast();
	const keyboard = useKeyboardState();
	const insets = useSafeAreaInsets();
	const bottom = keyboard.isVisible
		? keyboard.height + SPACING.sm
		: insets.bottom + BASE_BOTTOM_OFFSET + bottomOffset;

	useEffect(() => {
		if (!toast) return undefined;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(
			dismissToast,
			toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS
		);
		return () => clearTimeout(timer);
	}, [toast, dismissToast]);

	// The process outlives the activity during playback; a toast must not reappear with the next one.
	useEffect(() => dismissToast, [dismissToast]);

	const handleActionPress = (): void => {
		dismissToast();
		toast?.action?.onPress();
	};

	return (
		<View style={[styles.host, { bottom }]}>
			{toast && (
				<Animated.View
					accessibilityRole="alert"
					entering={FadeInDown.duration(DURATION_MS.short)}
					exiting={FadeOut.duration(DURATION_MS.short)}
					style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
				>
					<AppText color="inverseOnSurface" numberOfLines={4} style={styles.message}>
						{toast.message}
					</AppText>
					{toast.action && (
						<Touchable onPress={handleActionPress} style={styles.action}>
							<AppText variant="labelLarge" color="inversePrimary">
								{toast.action.label}
							</AppText>
						</Touchable>
					)}
				</Animated.View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	host: {
		position: 'absolute',
		left: SPACING.md,
		right: SPACING.md,
		alignItems: 'center',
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
	action: {
		minHeight: TOUCH_TARGET_SIZE,
		justifyContent: 'center',
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.thumbnail,
	},
});
