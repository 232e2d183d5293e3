import { useStore } from 'zustand';

import type { LockerState } from '@/src/domain/locker/locker-state';
import { useFailureToast } from '@/src/hooks/player/use-failure-toast';
import { useServices } from '@/src/hooks/use-services';

interface LockerActions {
	readonly syncTracks: () => void;
	readonly disconnect: () => void;
}

export function useLockerState(): LockerState {
	return useStore(useServices().locker.store);
}

export function useLockerActions(): LockerActions {
	const { locker } = useServices();
	const reportFailure = useFailureToast();

	return {
		syncTracks: () => void locker.syncTracks(),
		disconnect: () =>
			void reportFailure(locker.disconnect(), "Couldn't disconnect. Try again."),
	};
}
