import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { FailureReportDialog } from '@/src/components/ui/failure-report-dialog';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { formatNumber } from '@/src/domain/format';
import { formatReportMessage, formatReportTitle } from '@/src/domain/tags/tag-messages';
import type { TagSaveState } from '@/src/hooks/tags/use-tag-save';

interface TagSaveDialogProps {
	readonly state: TagSaveState;
	readonly trackCount: number;
}

export function TagSaveDialog({ state, trackCount }: TagSaveDialogProps): ReactElement | null {
	switch (state.phase) {
		case 'confirming':
			return (
				<ConfirmDialog
					isVisible
					title="Replace mixed values?"
					message={state.warning}
					confirmLabel="Replace"
					onConfirm={() => state.respond(true)}
					onDismiss={() => state.respond(false)}
				/>
			);
		case 'saving': {
			const { progress, cancel } = state;
			const message =
				progress &&
				`Song ${formatNumber(progress.processedCount + 1)} of ${formatNumber(progress.totalCount)}`;
			return (
				<ProgressDialog
					isVisible
					title="Saving tags"
					message={message}
					progress={progress && progress.processedCount / progress.totalCount}
					onCancel={cancel}
				/>
			);
		}
		case 'reporting':
			return (
				<FailureReportDialog
					isVisible
					title={formatReportTitle(state.result)}
					message={formatReportMessage(state.result, trackCount)}
					failures={state.result.failures}
					onDismiss={state.dismiss}
				/>
			);
		default:
			return null;
	}
}
