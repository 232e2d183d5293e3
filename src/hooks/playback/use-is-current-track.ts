import { useStore } from 'zustand';

import { useServices } from '@/src/hooks/use-services';

export function useIsCurrentTrack(trackId: string): boolean {
	return useStore(useServices().playback.store, (state) => state.currentTrack?.id === trackId);
}
