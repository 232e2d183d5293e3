import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { Icon } from '@/src/components/ui/icon';

const COLLAPSED_WIDTH = 6;
const EXPANDED_WIDTH = 36;

export function ScrollThumb({ isExpanded }: { readonly isExpanded: boolean }): ReactElement {
	const backgroundColor = useAppTheme().colors.primary;
	const widthStyle = useAnimatedStyle(() => ({
		width: withTiming(isExpanded ? EXPANDED_WIDTH : COLLAPSED_WIDTH, TIMING.short),
	}));

	return (
		<Animated.View style={[styles.thumb, { backgroundColor }, widthStyle]}>
			{isExpanded && <Icon name="unfold-more-horizontal" color="onPrimary" />}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	thumb: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.full,
		overflow: 'hidden',
	},
});
