import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { SettingsRow } from '@/src/components/ui/settings-row';
import { useLockerActions } from '@/src/hooks/locker/use-locker';

export function DisconnectRow(): ReactElement {
	const { disconnect } = useLockerActions();
	const [isConfirming, setIsConfirming] = useState(false);
	const [isDisconnecting, setIsDisconnecting] = useState(false);

	const handleConfirm = async (): Promise<void> => {
		setIsConfirming(false);
		setIsDisconnecting(true);
		await disconnect();
		setIsDisconnecting(false);
	};

	return (
		<>
			<SettingsRow
				icon="logout"
				title={isDisconnecting ? 'Disconnecting…' : 'Disconnect'}
				subtitle="Erase your sign-in from this device"
				trailing={null}
				isDisabled={isDisconnecting}
				isDestructive
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmDialog
				isVisible={isConfirming}
				title="Disconnect your locker?"
				message="Your sign-in is erased from this device and your locker songs are hidden. Their ratings and playlist entries are kept, and come back when you connect with the same address and user name."
				confirmLabel="Disconnect"
				isDestructive
				onConfirm={handleConfirm}
				onDismiss={() => setIsConfirming(false)}
			/>
		</>
	);
}
