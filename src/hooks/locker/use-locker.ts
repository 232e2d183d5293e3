import { useStore } from 'zustand';

import type { LockerState } from '@/src/domain/locker/locker-state';
import { useFailureToast } from '@/src/hooks/player/use-failure-toast';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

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
	const reportFailure = useFailureToast();
	const { showToast } = useToast();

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
