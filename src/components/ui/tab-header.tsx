import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

/** In a narrow pane, the title moves off centre rather than truncate a short chip. */
const MIN_TRAILING_WIDTH = 104;

interface TabHeaderProps {
	readonly title: string;
	readonly trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
	const navigation = useAppNavigation();

	return (
		<View style={styles.header}>
			<View style={styles.side}>
				<IconButton
					icon="cog-outline"
					accessibilityLabel="Settings"
					onPress={() => navigation.navigate('Settings')}
				/>
			</View>
			<AppText
				accessibilityRole="header"
				variant="headlineLarge"
				numberOfLines={1}
				maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
			>
				{title}
			</AppText>
			<View style={[styles.side, styles.trailingSide]}>
				<View style={styles.trailing}>{trailing}</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: HEADER_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xs,
	},
	side: { flex: 1 },
	trailingSide: { minWidth: MIN_TRAILING_WIDTH },
	trailing: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'flex-end',
		paddingRight: SPACING.sm,
	},
});
