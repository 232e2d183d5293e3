import type { ReactElement } from 'react';

import { MessageDialog } from '@/src/components/ui/message-dialog';
import { getFailureReason } from '@/src/domain/files/failure-reason';

interface BackupFailureDialogProps {
	readonly title: string;
	readonly error: Error | null;
	readonly onDismiss: () => void;
}

export function BackupFailureDialog({
	error,
	...dialogProps
}: BackupFailureDialogProps): ReactElement | null {
	if (!error) return null;

	return (
		<MessageDialog
			{...dialogProps}

			message={`${getFailureReason(error)} Nothing was changed.`}
		/>
	);
}
