import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { formatNumber } from '@/src/domain/format';

import { AppText } from './app-text';
import { Button } from './button';
import { Dialog } from './dialog';
import { Icon } from './icon';

/** The list is not virtualized, and a batch can fail for thousands of items. */
const MAX_LISTED_FAILURES = 200;

export interface FailureReportItem {
	readonly name: string;
	readonly reason?: string;
}

interface FailureReportDialogProps {
	readonly isVisible: boolean;
	readonly title: string;
	readonly message?: string;
	readonly failures: readonly FailureReportItem[];
	readonly onDismiss: () => void;
}

export function FailureReportDialog({
	failures,
	...dialogProps
}: FailureReportDialogProps): ReactElement {
	const unlistedCount = failures.length - MAX_LISTED_FAILURES;

	return (
		<Dialog
			{...dialogProps}
			actions={<Button variant="text" label="OK" onPress={dialogProps.onDismiss} />}
		>
			{failures.slice(0, MAX_LISTED_FAILURES).map(({ name, reason }, index) => (
				<View key={index} accessible style={styles.failure}>
					<Icon name="alert-circle-outline" size={20} color="error" />
					<View style={styles.text}>
						<AppText variant="titleSmall">{name}</AppText>
						{Boolean(reason) && <AppText color="onSurfaceVariant">{reason}</AppText>}
					</View>
				</View>
			))}
			{unlistedCount > 0 && (
				<AppText color="onSurfaceVariant">{`and ${formatNumber(unlistedCount)} more`}</AppText>
			)}
		</Dialog>
	);
}

const styles = StyleSheet.create({
	failure: { flexDirection: 'row', gap: SPACING.md },
	text: { flex: 1 },
});
