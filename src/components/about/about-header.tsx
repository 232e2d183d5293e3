import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { RecordDisc } from '@/src/components/ui/record-disc';

import { getVersionLabel } from './app-version';

export function AboutHeader(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View style={styles.header}>
			<RecordDisc size={112} color={colors.primary} labelColor={colors.primaryContainer} />
			<AppText variant="displaySmall" style={styles.name}>
				Spindle
			</AppText>
			<AppText color="onSurfaceVariant">{getVersionLabel()}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { alignItems: 'center', padding: SPACING.lg },
	name: { marginTop: SPACING.md },
});
