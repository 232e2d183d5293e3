import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';

import { Button } from './button';
import { Dialog } from './dialog';
import { ProgressBar } from './progress-bar';

interface ProgressDialogProps {
	readonly isVisible: boolean;
	readonly title: string;
	readonly message?: string;
	/** From 0 to 1. The bar is indeterminate without it. */
	readonly progress?: number;
	readonly onCancel?: () => void;
}

export function ProgressDialog({
	progress,
	onCancel,
	...dialogProps
}: ProgressDialogProps): ReactElement {
	return (
		<Dialog
			{...dialogProps}
			actions={onCancel && <Button variant="text" label="Cancel" onPress={onCancel} />}
		>
			<View style={styles.progress}>
				<ProgressBar progress={progress} accessibilityLabel={dialogProps.title} />
			</View>
		</Dialog>
	);
}

const styles = StyleSheet.create({
	progress: { paddingVertical: SPACING.sm },
});
