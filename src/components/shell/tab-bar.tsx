import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BOTTOM_BAR_HEIGHT, COMPACT_BOTTOM_BAR_HEIGHT, HEADER_HEIGHT } from '@/lib/theme/layout';
import { TIMING } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { useWindowClass } from '@/src/hooks/use-window-class';

const RAIL_WIDTH = 88;

export interface TabBarItem {
	readonly label: string;
	readonly icon: IconName;
	readonly isSelected: boolean;
	readonly onPress: () => void;
}

function TabButton({
	label,
	icon,
	isSelected,
	onPress,
	style,
}: TabBarItem & { readonly style: StyleProp<ViewStyle> }): ReactElement {
	const { colors } = useAppTheme();
	const indicatorStyle = useAnimatedStyle(() => ({
		opacity: withTiming(isSelected ? 1 : 0, TIMING.short),
		transform: [{ scaleX: withTiming(isSelected ? 1 : 0.5, TIMING.medium) }],
	}));

	return (
		<Touchable
			accessibilityRole="tab"
			accessibilityLabel={label}
			aria-selected={isSelected}
			onPress={onPress}
			style={[styles.button, style]}
		>
			<View style={styles.icon}>
				<Animated.View
					style={[
						StyleSheet.absoluteFill,
						styles.indicator,
						{ backgroundColor: colors.secondaryContainer },
						indicatorStyle,
					]}
				/>
				<Icon name={icon} color={isSelected ? 'onSurface' : 'onSurfaceVariant'} />
			</View>
			<AppText
				variant="labelMedium"
				color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
				maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

interface TabBarProps {
	readonly items: readonly TabBarItem[];
}

export function TabBar({ items }: TabBarProps): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const { hasRail, isCompactHeight } = useWindowClass();
	const railPaddingTop = insets.top + (isCompactHeight ? 0 : HEADER_HEIGHT);
	const bottomButtonStyle = [styles.bottomBarButton, isCompactHeight && styles.compactButton];
	const barStyle = hasRail
		? [styles.rail, { paddingTop: railPaddingTop, backgroundColor: colors.background }]
		: [
				styles.bottomBar,
				{ paddingRight: insets.right, backgroundColor: colors.surfaceContainer },
			];

	return (
		<View
			accessibilityRole="tablist"
			style={[barStyle, { paddingLeft: insets.left, paddingBottom: insets.bottom }]}
		>
			{items.map((item) => (
				<TabButton
					key={item.label}
					{...item}
					style={hasRail ? styles.railButton : bottomButtonStyle}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bottomBar: { flexDirection: 'row' },
	bottomBarButton: { flex: 1, height: BOTTOM_BAR_HEIGHT },
	compactButton: { height: COMPACT_BOTTOM_BAR_HEIGHT, flexDirection: 'row' },
	rail: { gap: SPACING.xs },
	railButton: { width: RAIL_WIDTH, paddingVertical: SPACING.sm },
	button: {
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xs,
		borderRadius: RADIUS.card,
	},
	icon: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
	indicator: { borderRadius: RADIUS.full },
});
