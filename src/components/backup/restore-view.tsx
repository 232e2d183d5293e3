import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScanStatusBanner } from '@/src/components/scan/scan-status-banner';
import { BottomActionBar } from '@/src/components/ui/bottom-action-bar';
import { Button } from '@/src/components/ui/button';
import { ErrorState } from '@/src/components/ui/error-state';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import type { BackupFile } from '@/src/domain/backup/backup-format';
import { useRestoreBackup, useRestorePreview } from '@/src/hooks/backup/use-backup';
import { useBackHandler } from '@/src/hooks/use-back-handler';

import { BackupFailureDialog } from './backup-failure-dialog';
import { RestoreReport } from './restore-report';
import { summarizeChanges } from './restore-summary';

interface RestoreViewProps {
	readonly file: BackupFile;
	readonly onClose: () => void;
}

/** Shows what restoring `file` will change and, once confirmed, what it changed. */
export function RestoreView({ file, onClose }: RestoreViewProps): ReactElement {
	const preview = useRestorePreview(file);
	const restore = useRestoreBackup();
	useBackHandler(true, onClose);

	const plan = restore.data ?? preview.data;
	if (preview.error)
		return (
			<ErrorState
				title="Couldn't check the backup"
				error={preview.error}
				onRetry={preview.refetch}
			/>
		);
	if (!plan) {
		return (
			<>
				<ListSkeleton />
				<ProgressDialog isVisible title="Checking backup" onCancel={onClose} />
			</>
		);
	}

	if (restore.data || summarizeChanges(plan).length === 0) {
		const status = restore.data ? 'restored' : 'unchanged';
		return (
			<>
				<ScanStatusBanner />
				<RestoreReport file={file} plan={plan} status={status} />
				<BottomActionBar>
					<Button label="Done" onPress={onClose} style={styles.button} />
				</BottomActionBar>
			</>
		);
	}

	return (
		<>
			<RestoreReport file={file} plan={plan} status="previewed" />
			<BottomActionBar>
				<Button
					variant="outlined"
					label="Cancel"
					isDisabled={restore.isPending}
					onPress={onClose}
					style={styles.button}
				/>
				<Button
					label="Restore"
					onPress={() => restore.mutate(file.backup)}
					style={styles.button}
				/>
			</BottomActionBar>
			<ProgressDialog
				isVisible={restore.isPending}
				title="Restoring backup"
				onCancel={restore.cancelMutation}
			/>
			<BackupFailureDialog
				title="Couldn't restore the backup"
				error={restore.error}
				onDismiss={restore.reset}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	button: { flex: 1 },
});
