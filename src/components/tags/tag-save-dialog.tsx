import type { ReactElement } from 'react';

import { BatchProgressDialog } from '@/src/components/files/batch-progress-dialog';
import { WriteAccessDialog } from '@/src/components/files/write-access-dialog';
import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { FailureReportDialog } from '@/src/components/ui/failure-report-dialog';
import { formatReportMessage, formatReportTitle } from '@/src/domain/tags/tag-messages';
import type { TagSaveState } from '@/src/hooks/tags/use-tag-save';

interface TagSaveDialogProps {
	readonly state: TagSaveState;
	readonly trackCount: number;
}

export function TagSaveDialog({ state, trackCount }: TagSaveDialogProps): ReactElement | null {
	const { overwritePrompt, writeAccessPrompt, runningBatch, reportPrompt } = state;

	if (overwritePrompt) {
		return (
			<ConfirmDialog
				isVisible
				title="Replace mixed values?"
				message={overwritePrompt.content}
				confirmLabel="Replace"
				isDestructive
				onConfirm={() => overwritePrompt.respond(true)}
				onDismiss={() => overwritePrompt.respond(false)}
			/>
		);
	}
	if (writeAccessPrompt) return <WriteAccessDialog prompt={writeAccessPrompt} />;
	if (runningBatch) return <BatchProgressDialog title="Saving tags" batch={runningBatch} />;
	if (!reportPrompt) return null;

	const result = reportPrompt.content;
	return (
		<FailureReportDialog
			isVisible
			title={formatReportTitle(result)}
			message={formatReportMessage(result, trackCount)}
			failures={result.failures}
			onDismiss={reportPrompt.respond}
		/>
	);
}
