import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

const NAVIGATION_BUTTONS = {
	back: { icon: 'arrow-left', accessibilityLabel: 'Back' },
	close: { icon: 'close', accessibilityLabel: 'Close' },
	down: { icon: 'chevron-down', accessibilityLabel: 'Close' },
	clearSelection: { icon: 'close', accessibilityLabel: 'Clear selection' },
	none: null,
} as const;

interface ScreenHeaderProps {
	readonly title?: string;
	readonly navigationIcon?: keyof typeof NAVIGATION_BUTTONS;
	/** Defaults to going back. */
	readonly onNavigate?: () => void;
	/** Rendered in the title's position. */
	readonly children?: ReactNode;
	readonly actions?: ReactNode;
}

export function ScreenHeader({
	title,
	navigationIcon = 'back',
	onNavigate,
	children,
	actions,
}: ScreenHeaderProps): ReactElement {
	const navigation = useNavigation();
	const navigationButton = NAVIGATION_BUTTONS[navigationIcon];

	return (
		<View style={styles.header}>
			{navigationButton && (
				<IconButton
					{...navigationButton}
					color="onSurface"
					onPress={onNavigate ?? navigation.goBack}
				/>
			)}
			<View style={[styles.title, !navigationButton && styles.leadingTitle]}>
				{title !== undefined && (
					<AppText
						accessibilityRole="header"
						variant="headlineMedium"
						numberOfLines={1}
						maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
					>
						{title}
					</AppText>
				)}
				{children}
			</View>
			{actions}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: HEADER_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: SPACING.xs,
	},
	title: { flex: 1, marginHorizontal: SPACING.xs },
	leadingTitle: { paddingLeft: SPACING.sm },
});
