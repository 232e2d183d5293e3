import type { ReactElement } from 'react';

import { FailureReportDialog } from '@/src/components/ui/failure-report-dialog';
import { formatOperationResult, OPERATION_VERBS } from '@/src/domain/files/operation-messages';
import { formatCount } from '@/src/domain/format';
import type { FileOperationState } from '@/src/hooks/files/use-file-operation';

import { BatchProgressDialog } from './batch-progress-dialog';
import { ConflictDialog } from './conflict-dialog';

interface FileOperationDialogProps {
	readonly state: FileOperationState;
}

export function FileOperationDialog({ state }: FileOperationDialogProps): ReactElement | null {
	const { kind, runningBatch, conflictPrompt, reportPrompt } = state;

	if (conflictPrompt)
		return (
			<ConflictDialog conflict={conflictPrompt.content} onResolve={conflictPrompt.respond} />
		);
	if (runningBatch)
		return (
			<BatchProgressDialog title={OPERATION_VERBS[kind].progressive} batch={runningBatch} />
		);
	if (!reportPrompt) return null;

	const result = reportPrompt.content;
	return (
		<FailureReportDialog
			isVisible
			title={`Couldn't ${kind} ${formatCount(result.failures.length, 'item')}`}
			message={formatOperationResult(kind, result)}
			failures={result.failures}
			onDismiss={reportPrompt.respond}
		/>
	);
}
