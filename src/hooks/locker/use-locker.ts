import { useStore } from 'zustand';

import type { LockerState } from '@/src/domain/locker/locker-state';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

interface LockerActions {
	readonly syncTracks: () => void;
	readonly cancelSync: () => void;
	readonly disconnect: () => Promise<void>;
}

export function useLockerState(): LockerState {
	return useStore(useServices().locker.store);
}

export function useLockerActions(): LockerActions {
	const { locker } = useServices();
	const { showToast, reportFailure } = useActionToasts();

	async function syncTracks(): Promise<void> {
		await locker.syncTracks();
		if (locker.store.getState().syncFailure === 'offline')
			showToast("Still offline. Spindle will sync when you're back online.");
	}

	return {
		syncTracks: () => void syncTracks(),
		cancelSync: locker.cancelSync,
		disconnect: () => reportFailure(locker.disconnect(), "Couldn't disconnect. Try again."),
	};
}
