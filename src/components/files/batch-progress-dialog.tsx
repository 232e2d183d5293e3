import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { Dialog } from '@/src/components/ui/dialog';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { formatNumber } from '@/src/domain/format';
import type { RunningBatch } from '@/src/hooks/files/use-file-batch';

interface BatchProgressDialogProps {
	readonly title: string;
	readonly batch: RunningBatch;
}

export function BatchProgressDialog({ title, batch }: BatchProgressDialogProps): ReactElement {
	const { isCancelling, cancelBatch } = batch;

	return (
		<Dialog
			isVisible
			title={isCancelling ? 'Stopping after this file' : title}
			actions={
				<Button
					variant="text"
					label="Cancel"
					isDisabled={isCancelling}
					onPress={cancelBatch}
				/>
			}
		>
			<BatchProgress title={title} batch={batch} />
		</Dialog>
	);
}

/** The name keeps to one line, so that Cancel does not move from one file to the next. */
function BatchProgress({ title, batch }: BatchProgressDialogProps): ReactElement {
	const progress = useStore(batch.progressStore);
	const { processedCount = 0, totalCount = 0, currentName = 'Preparing…' } = progress ?? {};

	return (
		<View style={styles.progress}>
			<ProgressBar
				progress={processedCount > 0 ? processedCount / totalCount : undefined}
				accessibilityLabel={title}
			/>
			<View style={styles.labels}>
				<AppText
					color="onSurfaceVariant"
					numberOfLines={1}
					ellipsizeMode="middle"
					style={styles.name}
				>
					{currentName}
				</AppText>
				{totalCount > 1 && (
					<AppText variant="labelLarge" isTabular>
						{`${formatNumber(processedCount + 1)} of ${formatNumber(totalCount)}`}
					</AppText>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	progress: { gap: SPACING.md, paddingTop: SPACING.sm },
	labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	name: { flex: 1 },
});
