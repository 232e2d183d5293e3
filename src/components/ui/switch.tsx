import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/lib/theme/colors';
import { TIMING } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;
const THUMB_OFF_SCALE = 2 / 3;

interface SwitchIndicatorProps {
	readonly isOn: boolean;
}

/** The Material 3 switch graphic, for rows that are the control. Paper's switch is Material 2. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
	const { colors } = useAppTheme();
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING.short) },
			{ scale: withTiming(isOn ? 1 : THUMB_OFF_SCALE, TIMING.short) },
		],
	}));
	const trackColors = isOn
		? { backgroundColor: colors.primary, borderColor: colors.primary }
		: { backgroundColor: colors.surfaceContainerHighest, borderColor: colors.outline };
	const thumbColor = isOn ? colors.onPrimary : colors.outline;

	return (
		<View style={[styles.track, trackColors]}>
			<Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
		</View>
	);
}

interface SwitchProps extends SwitchIndicatorProps {
	readonly onChange: (isOn: boolean) => void;
	readonly accessibilityLabel: string;
	readonly isDisabled?: boolean;
}

export function Switch({
	isOn,
	onChange,
	accessibilityLabel,
	isDisabled,
}: SwitchProps): ReactElement {
	return (
		<Touchable
			accessibilityRole="switch"
			accessibilityLabel={accessibilityLabel}
			aria-checked={isOn}
			disabled={isDisabled}
			onPress={() => onChange(!isOn)}
			style={[styles.touchTarget, isDisabled && styles.disabled]}
		>
			<SwitchIndicator isOn={isOn} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	touchTarget: { padding: SPACING.sm, borderRadius: RADIUS.full },
	track: {
		width: 52,
		height: 32,
		justifyContent: 'center',
		paddingHorizontal: SPACING.xxs,
		borderWidth: 2,
		borderRadius: RADIUS.full,
	},
	thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
	disabled: { opacity: DISABLED_OPACITY },
});
