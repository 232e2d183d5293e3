import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { RADIUS } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';

interface ProgressBarProps {
	/** From 0 to 1. The bar is indeterminate without it. */
	readonly progress?: number;
	readonly accessibilityLabel?: string;
}

export function ProgressBar({
	progress,
	accessibilityLabel = 'Progress',
}: ProgressBarProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View style={styles.bar}>
			<PaperProgressBar
				accessibilityLabel={accessibilityLabel}
				indeterminate={progress === undefined}
				progress={progress}
				style={[styles.bar, { backgroundColor: colors.secondaryContainer }]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { alignSelf: 'stretch', height: 6, borderRadius: RADIUS.full },
});
