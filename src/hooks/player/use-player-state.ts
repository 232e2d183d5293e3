import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import {
	isPlaybackActive,
	type PlaybackProgress,
	type PlayerState,
	type PlayerTrack,
} from '@/src/domain/playback/player-state';
import type { SleepTimer } from '@/src/domain/playback/sleep-timer';
import { useIsScreenVisible } from '@/src/hooks/use-is-screen-visible';
import { useServices } from '@/src/hooks/use-services';

export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
	return useStore(useServices().playback.store, selectValue);
}

export function useCurrentTrack(): PlayerTrack | null {
	return usePlayerState((state) => state.currentTrack);
}

export function useIsPlaying(): boolean {
	return usePlayerState((state) => isPlaybackActive(state.status));
}

/** A local file loads too briefly to count as buffering. */
export function useIsBuffering(): boolean {
	return usePlayerState(
		({ status, currentTrack }) =>
			status === 'loading' && currentTrack?.id !== null && currentTrack?.source === 'cloud'
	);
}

/**
 * Progress changes four times a second: call this in a leaf component, or select a coarse value.
 * A hidden screen is not subscribed, so that playback with the display off renders nothing.
 */
export function useProgress<Value>(selectValue: (progress: PlaybackProgress) => Value): Value {
	const { progressStore } = useServices().playback;
	const isVisible = useIsScreenVisible();
	const subscribeToProgress = useCallback(
		(onChange: () => void) => (isVisible ? progressStore.subscribe(onChange) : () => {}),
		[isVisible, progressStore]
	);
	return useSyncExternalStore(subscribeToProgress, () => selectValue(progressStore.getState()));
}

/** Returns a function that reads the progress without subscribing to it. */
export function useGetProgress(): () => PlaybackProgress {
	return useServices().playback.progressStore.getState;
}

/** The timer changes with each progress update, so `selectValue` should round it. */
export function useSleepTimer<Value>(selectValue: (timer: SleepTimer | null) => Value): Value {
	return useStore(useServices().playback.sleepTimerStore, (state) =>
		selectValue(state.sleepTimer)
	);
}
