import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';

interface BottomActionBarProps {
	readonly children: ReactNode;
}

export function BottomActionBar({ children }: BottomActionBarProps): ReactElement {
	const { colors } = useAppTheme();
	const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

	return (
		<View style={[styles.bar, { paddingBottom, backgroundColor: colors.surfaceContainer }]}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: SPACING.lg,
		padding: SPACING.lg,
	},
});
