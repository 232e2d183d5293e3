import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';

import { SectionHeading } from './section-heading';

interface SettingsGroupProps {
	readonly title?: string;
	readonly children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
	return (
		<View style={styles.group}>
			{title !== undefined && <SectionHeading title={title} variant="label" />}
			<View style={styles.rows}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	group: { paddingHorizontal: SPACING.md },
	rows: { gap: SPACING.xxs, borderRadius: RADIUS.group, overflow: 'hidden' },
});
