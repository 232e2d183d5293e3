import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';

interface ChipRowProps {
	readonly children: ReactNode;
}

export function ChipRow({ children }: ChipRowProps): ReactElement {
	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.row}
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	row: { flexGrow: 0, flexShrink: 0 },
	content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
