export type SleepTimer =
	/** `remainingMs` is wall-clock time, and decreases only during playback. */
	{ readonly kind: 'duration'; readonly remainingMs: number } | { readonly kind: 'endOfTrack' };

export interface SleepTimerState {
	readonly sleepTimer: SleepTimer | null;
}

/** Returns the timer after `elapsedMs` of playback, or null once it has expired. */
export function advanceSleepTimer(timer: SleepTimer, elapsedMs: number): SleepTimer | null {
	if (timer.kind === 'endOfTrack') return timer;
	const remainingMs = timer.remainingMs - elapsedMs;
	return remainingMs > 0 ? { kind: 'duration', remainingMs } : null;
}
