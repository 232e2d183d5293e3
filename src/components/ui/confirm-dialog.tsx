import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
	readonly isVisible: boolean;
	readonly title: string;
	readonly message: string;
	readonly confirmLabel: string;
	readonly cancelLabel?: string;
	readonly isDestructive?: boolean;
	readonly onConfirm: () => void;
	readonly onDismiss: () => void;
}

export function ConfirmDialog({
	confirmLabel,
	cancelLabel = 'Cancel',
	isDestructive,
	onConfirm,
	...dialogProps
}: ConfirmDialogProps): ReactElement {
	const actions = (
		<>
			<Button variant="text" label={cancelLabel} onPress={dialogProps.onDismiss} />
			<Button label={confirmLabel} isDestructive={isDestructive} onPress={onConfirm} />
		</>
	);

	return <Dialog {...dialogProps} actions={actions} />;
}
