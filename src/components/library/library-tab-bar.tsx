import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar, type TabBarProps, type TabDescriptor } from 'react-native-tab-view';

import { RIPPLE_OPACITY, TRANSPARENT, withAlpha } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';

import type { LibraryTab } from './library-tabs';

const INDICATOR_HEIGHT = 3;

/** The tab bar renders a focused and an unfocused label for each tab, and crossfades them. */
export const LIBRARY_TAB_OPTIONS: TabDescriptor<LibraryTab> = {
	label: ({ route, focused }) => {
		const color = focused ? 'primary' : 'onSurfaceVariant';
		return (
			<View aria-hidden={focused} style={styles.label}>
				<Icon name={route.icon} size={20} color={color} />
				<AppText
					variant="labelLarge"
					color={color}
					numberOfLines={1}
					maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
				>
					{route.title}
				</AppText>
			</View>
		);
	},
};

export function LibraryTabBar(props: TabBarProps<LibraryTab>): ReactElement {
	const { colors } = useAppTheme();

	return (
		<TabBar
			{...props}
			scrollEnabled
			pressColor={withAlpha(colors.primary, RIPPLE_OPACITY)}
			android_ripple={{ borderless: false }}
			tabStyle={styles.tab}
			indicatorStyle={[styles.indicator, { backgroundColor: colors.primary }]}
			style={[styles.bar, { borderBottomColor: colors.surfaceContainerHighest }]}
		/>
	);
}

const styles = StyleSheet.create({
	bar: { backgroundColor: TRANSPARENT, borderBottomWidth: 1, elevation: 0, boxShadow: 'none' },
	tab: { width: 'auto', paddingHorizontal: SPACING.md },
	label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
	indicator: { height: INDICATOR_HEIGHT },
});
