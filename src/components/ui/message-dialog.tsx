import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';

interface MessageDialogProps {
	readonly title: string;
	readonly message: string;
	readonly onDismiss: () => void;
}

/** A dialog that offers no choice. It is visible while it is mounted. */
export function MessageDialog(dialogProps: MessageDialogProps): ReactElement {
	return (
		<Dialog
			{...dialogProps}
			isVisible
			actions={<Button variant="text" label="OK" onPress={dialogProps.onDismiss} />}
		/>
	);
}
