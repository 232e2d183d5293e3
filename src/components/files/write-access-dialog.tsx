import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import type { WriteAccessPrompt } from '@/src/hooks/files/use-write-access';

interface WriteAccessDialogProps {
	readonly prompt: WriteAccessPrompt | null;
}

export function WriteAccessDialog({ prompt }: WriteAccessDialogProps): ReactElement | null {
	if (!prompt) return null;
	const { directoryName, isRetry } = prompt.content;
	const message = isRetry
		? `Spindle still has no access. On the next screen, open “${directoryName}” or a folder that contains it, then tap “Use this folder”.`
		: 'Spindle needs this to edit tags, manage files and find covers in this folder. On the next screen, tap “Use this folder”.';

	return (
		<ConfirmDialog
			isVisible
			title={`Allow access to “${directoryName}”?`}
			message={message}
			confirmLabel={isRetry ? 'Try again' : 'Continue'}
			cancelLabel="Not now"
			onConfirm={() => prompt.respond(true)}
			onDismiss={() => prompt.respond(false)}
		/>
	);
}
