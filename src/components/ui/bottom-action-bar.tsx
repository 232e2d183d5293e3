import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { ToastAnchor } from './toast-anchor';

interface BottomActionBarProps {
	readonly children: ReactNode;
}

export function BottomActionBar({ children }: BottomActionBarProps): ReactElement {
	const { colors } = useAppTheme();
	const { isTwoPane, isCompactHeight } = useWindowClass();
	const paddingVertical = isCompactHeight ? SPACING.sm : SPACING.lg;
	const paddingBottom = useSafeAreaInsets().bottom;

	return (
		<View
			style={[
				isTwoPane && styles.roundedBar,
				{ paddingBottom, backgroundColor: colors.surfaceContainerHigh },
			]}
		>
			<ToastAnchor style={[styles.actions, { paddingVertical }]}>{children}</ToastAnchor>
		</View>
	);
}

const styles = StyleSheet.create({
	actions: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.lg,
	},
	roundedBar: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
});
