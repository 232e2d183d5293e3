import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Scallop } from '@/src/components/ui/scallop';

const BADGE_SIZE = 96;
const ICON_SIZE = 44;

export interface LockerHeroProps {
	readonly icon: IconName;
	readonly title: string;
	readonly message: string;
	readonly isError?: boolean;
	readonly children?: ReactNode;
}

export function LockerHero({
	icon,
	title,
	message,
	isError,
	children,
}: LockerHeroProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View style={styles.hero}>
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
	text: { gap: SPACING.xs },
});
