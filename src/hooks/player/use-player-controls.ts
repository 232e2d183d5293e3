import { useMemo } from 'react';

import type { AbRange, AbRangeError } from '@/src/domain/playback/ab-range';
import type { SleepTimer } from '@/src/domain/playback/sleep-timer';
import { AB_RANGE_ERROR_MESSAGES } from '@/src/domain/playback/time-entry';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

/** Each command shows its own failure and never rejects. */
export interface PlayerControls {
	readonly togglePlayback: () => Promise<void>;
	readonly skipToNext: () => Promise<void>;
	readonly skipToPrevious: () => Promise<void>;
	readonly seekTo: (positionMs: number) => Promise<void>;
	readonly toggleShuffle: () => Promise<void>;
	readonly cycleRepeatMode: () => Promise<void>;
	readonly markAbPoint: () => Promise<void>;
	readonly setAbRange: (range: AbRange | null) => Promise<void>;
	readonly setSleepTimer: (timer: SleepTimer | null) => Promise<void>;
	readonly setRating: (trackId: string, rating: number) => Promise<void>;
}

export function usePlayerControls(): PlayerControls {
	const { playback, catalog } = useServices();
	const { showToast, reportFailure } = useActionToasts();

	return useMemo(() => {
		async function reportAbResult(operation: Promise<AbRangeError | null>): Promise<void> {
			const rangeError = await reportFailure(operation, "Couldn't change A-B repeat");
			if (rangeError) showToast(AB_RANGE_ERROR_MESSAGES[rangeError]);
		}

		return {
			togglePlayback: () =>
				reportFailure(playback.togglePlayback(), "Couldn't play or pause"),
			skipToNext: () => reportFailure(playback.skipToNext(), "Couldn't skip"),
			skipToPrevious: () => reportFailure(playback.skipToPrevious(), "Couldn't go back"),
			seekTo: (positionMs) =>
				reportFailure(playback.seekTo(positionMs), "Couldn't go to that time"),
			toggleShuffle: () => reportFailure(playback.toggleShuffle(), "Couldn't change shuffle"),
			cycleRepeatMode: () =>
				reportFailure(playback.cycleRepeatMode(), "Couldn't change repeat"),
			markAbPoint: () => reportAbResult(playback.markAbPoint()),
			setAbRange: (range) => reportAbResult(playback.setAbRange(range)),
			setSleepTimer: (timer) =>
				reportFailure(playback.setSleepTimer(timer), "Couldn't set the sleep timer"),
			setRating: (trackId, rating) =>
				reportFailure(catalog.setRating(trackId, rating), "Couldn't save the rating"),
		};
	}, [playback, catalog, reportFailure, showToast]);
}
