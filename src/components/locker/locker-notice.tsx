import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Icon } from '@/src/components/ui/icon';
import { useWindowClass } from '@/src/hooks/use-window-class';

const TONES = {
	warning: { icon: 'alert-outline', container: 'surfaceContainer', content: 'onSurfaceVariant' },
	error: {
		icon: 'alert-circle-outline',
		container: 'errorContainer',
		content: 'onErrorContainer',
	},
} as const;

interface LockerNoticeProps {
	readonly tone: keyof typeof TONES;
	readonly message: string;
}

export function LockerNotice({ tone, message }: LockerNoticeProps): ReactElement {
	const { colors } = useAppTheme();
	const { hasLargeText } = useWindowClass();
	const { icon, container, content } = TONES[tone];

	return (
		<View
			accessibilityLiveRegion={tone === 'error' ? 'assertive' : 'none'}
			style={[styles.notice, { backgroundColor: colors[container] }]}
		>
			{!hasLargeText && <Icon name={icon} color={content} />}
			<AppText color={content} style={styles.message}>
				{message}
			</AppText>
		</View>
	);
}

export function UnofficialWarning(): ReactElement {
	return (
		<LockerNotice
			tone="warning"
			message="This connection is unofficial. Access may stop without notice if the service changes. Subscription songs aren't included."
		/>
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
