import { useEffect } from 'react';

import type { PlaybackNotice } from '@/src/domain/playback/player-state';
import { useServices } from '@/src/hooks/use-services';

/** Calls `onNotice` for each notice raised while mounted. An earlier notice is not replayed. */
export function usePlaybackNotice(onNotice: (notice: PlaybackNotice) => void): void {
	const { store } = useServices().playback;

	useEffect(
		() =>
			store.subscribe(({ notice }, previousState) => {
				if (notice && notice !== previousState.notice) onNotice(notice);
			}),
		[store, onNotice]
	);
}
