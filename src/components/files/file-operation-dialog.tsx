import type { ReactElement } from 'react';

import { FailureReportDialog } from '@/src/components/ui/failure-report-dialog';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import type { FileOperationProgress } from '@/src/domain/files/file-operation';
import { formatOperationResult, OPERATION_VERBS } from '@/src/domain/files/operation-messages';
import { formatCount, formatNumber } from '@/src/domain/format';
import type { FileOperationState } from '@/src/hooks/files/use-file-operation';

import { ConflictDialog } from './conflict-dialog';

interface FileOperationDialogProps {
	readonly state: FileOperationState;
}

export function FileOperationDialog({ state }: FileOperationDialogProps): ReactElement | null {
	switch (state.phase) {
		case 'idle':
			return null;
		case 'running': {
			const { kind, progress, cancel } = state;
			return (
				<ProgressDialog
					isVisible
					title={OPERATION_VERBS[kind].progressive}
					message={progress ? formatProgress(progress) : 'Preparing…'}
					progress={
						progress?.processedCount
							? progress.processedCount / progress.totalCount
							: undefined
					}
					onCancel={cancel}
				/>
			);
		}
		case 'cancelling':
			return (
				<ProgressDialog
					isVisible
					title="Cancelling"
					message="Finishing the current file…"
				/>
			);
		case 'conflict':
			return <ConflictDialog conflict={state.conflict} onResolve={state.resolve} />;
		case 'report':
			return (
				<FailureReportDialog
					isVisible
					title={`Couldn't ${state.kind} ${formatCount(state.result.failures.length, 'item')}`}
					message={formatOperationResult(state.kind, state.result)}
					failures={state.result.failures}
					onDismiss={state.dismiss}
				/>
			);
	}
}

function formatProgress({
	processedCount,
	totalCount,
	currentName,
}: FileOperationProgress): string {
	return `${formatNumber(processedCount + 1)} of ${formatNumber(totalCount)}\n${currentName}`;
}
