import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface NoticeProps {
	readonly icon: IconName;
	readonly message: string;
	readonly isError?: boolean;
}

export function Notice({ icon, message, isError }: NoticeProps): ReactElement {
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();
	const backgroundColor = isError ? colors.errorContainer : colors.surfaceContainer;
	const contentColor = isError ? 'onErrorContainer' : 'onSurfaceVariant';

	return (
		<View
			accessibilityLiveRegion={isError ? 'assertive' : 'none'}
			style={[styles.notice, { backgroundColor }]}
		>
			{!hasLargeText && <Icon name={icon} color={contentColor} />}
			<AppText color={contentColor} style={styles.message}>
				{message}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		marginHorizontal: SPACING.md,
		padding: SPACING.lg,
		borderRadius: RADIUS.group,
	},
	message: { flex: 1 },
});
