import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { Icon, type IconName } from './icon';

const TONES = {
	primary: { container: 'primary', content: 'onPrimary' },
	secondary: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
	error: { container: 'errorContainer', content: 'onErrorContainer' },
} as const;

const ICON_SIZE_RATIO = 0.52;

interface IconBadgeProps {
	readonly icon: IconName;
	readonly size?: number;
	readonly shape?: 'circle' | 'square';
	readonly tone?: keyof typeof TONES;
}

export function IconBadge({
	icon,
	size = 40,
	shape = 'circle',
	tone = 'secondary',
}: IconBadgeProps): ReactElement {
	const { colors } = useAppTheme();
	const { container, content } = TONES[tone];
	const badgeStyle = {
		width: size,
		height: size,
		borderRadius: shape === 'circle' ? RADIUS.full : RADIUS.field,
		backgroundColor: colors[container],
	};

	return (
		<View style={[styles.badge, badgeStyle]}>
			<Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={content} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { alignItems: 'center', justifyContent: 'center' },
});
