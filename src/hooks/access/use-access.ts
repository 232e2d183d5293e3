import { useStore } from 'zustand';

import type { PermissionStatus } from '@/src/domain/storage';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

interface AccessActions {
	/** Resolves with true when access is granted. Opens the system settings if only they can grant it. */
	readonly requestAccess: () => Promise<boolean>;
	readonly openSystemSettings: () => Promise<void>;
}

export function useReadStatus(): PermissionStatus {
	return useStore(useServices().access.store, (state) => state.readStatus);
}

export function useAccessActions(): AccessActions {
	const { access } = useServices();
	const previousStatus = useReadStatus();
	const { reportFailure } = useActionToasts();

	const openSystemSettings = (): Promise<void> =>
		reportFailure(access.openSystemSettings(), "Couldn't open system settings");

	const requestAccess = async (): Promise<boolean> => {
		const readStatus = await reportFailure(
			access.requestReadAccess(),
			"Couldn't ask for access"
		);
		if (previousStatus === 'blocked' && readStatus === 'blocked') await openSystemSettings();
		return readStatus === 'granted';
	};

	return { requestAccess, openSystemSettings };
}
