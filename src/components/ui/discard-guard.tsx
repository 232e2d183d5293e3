import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './confirm-dialog';

interface DiscardGuardProps {
	readonly isEnabled: boolean;
	readonly title: string;
	readonly message: string;
}

/** Asks for confirmation before any navigation removes the screen that renders it. */
export function DiscardGuard({
	isEnabled,
	title,
	message,
}: DiscardGuardProps): ReactElement | null {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	usePreventRemove(isEnabled, ({ data }) => {
		Keyboard.dismiss();
		setBlockedAction(data.action);
	});
	if (!blockedAction) return null;

	const handleConfirm = (): void => {
		setBlockedAction(null);
		navigation.dispatch(blockedAction);
	};

	return (
		<ConfirmDialog
			isVisible
			title={title}
			message={message}
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			isDestructive
			onConfirm={handleConfirm}
			onDismiss={() => setBlockedAction(null)}
		/>
	);
}
