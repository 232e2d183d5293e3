import type { ReactElement } from 'react';

import { FailureReportDialog } from '@/src/components/ui/failure-report-dialog';
import { getFailureReason } from '@/src/domain/files/failure-reason';

interface BackupFailureDialogProps {
	readonly title: string;
	readonly error: Error | null;
	readonly onDismiss: () => void;
}

export function BackupFailureDialog({
	error,
	...dialogProps
}: BackupFailureDialogProps): ReactElement {
	return (
		<FailureReportDialog
			{...dialogProps}
			isVisible={error !== null}
			message={`${getFailureReason(error)} Nothing was changed.`}
			failures={[]}
		/>
	);
}
