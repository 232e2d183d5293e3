import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Scallop } from './scallop';

const BADGE_SIZE = 104;
const ICON_SIZE = 44;
const MAX_TEXT_WIDTH = 440;
const MIN_WINDOW_HEIGHT_FOR_BADGE = 600;

export interface ScreenHeroProps {
	readonly icon: IconName;
	readonly title: string;
	readonly message: string;
	readonly isError?: boolean;
	readonly children?: ReactNode;
}

export function ScreenHero({
	icon,
	title,
	message,
	isError,
	children,
}: ScreenHeroProps): ReactElement {
	const { colors } = useAppTheme();
	const { height, hasLargeText } = useWindowClass();
	const isBadgeVisible = height >= MIN_WINDOW_HEIGHT_FOR_BADGE && !hasLargeText;

	return (
		<View style={styles.hero}>
			{isBadgeVisible && (
				<Scallop
					size={BADGE_SIZE}
					color={colors[isError ? 'errorContainer' : 'primaryContainer']}
				>
					<Icon
						name={icon}
						size={ICON_SIZE}
						color={isError ? 'onErrorContainer' : 'onPrimaryContainer'}
					/>
				</Scallop>
			)}
			<View accessibilityLiveRegion="polite" style={styles.text}>
				<AppText accessibilityRole="header" variant="headlineMedium" isCentered>
					{title}
				</AppText>
				<AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
					{message}
				</AppText>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	hero: {
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.sm,
	},
	text: { maxWidth: MAX_TEXT_WIDTH, gap: SPACING.xs },
});
