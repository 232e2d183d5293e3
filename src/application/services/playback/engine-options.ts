import { isAbRangeComplete } from '@/src/domain/playback/ab-range';

import type { PlaybackSession } from './playback-session';

const PROGRESS_INTERVAL_MS = 250;
const AB_REPEAT_PROGRESS_INTERVAL_MS = 100;

/** Sends the engine each option that differs from the one it last received. */
export async function applyEngineOptions(session: PlaybackSession): Promise<void> {
	const { audioEngine, engineOptions, settingsStore, store } = session;
	const { playbackSpeed: speed, lockscreenControls: hasLockScreenControls } =
		settingsStore.getState();
	const progressIntervalMs = isAbRangeComplete(store.getState().abRange)
		? AB_REPEAT_PROGRESS_INTERVAL_MS
		: PROGRESS_INTERVAL_MS;

	if (speed !== engineOptions?.speed) await audioEngine.setSpeed(speed);
	if (progressIntervalMs !== engineOptions?.progressIntervalMs) {
		await audioEngine.setProgressInterval(progressIntervalMs);
	}
	if (hasLockScreenControls !== engineOptions?.hasLockScreenControls) {
		await audioEngine.setLockScreenControlsEnabled(hasLockScreenControls);
	}
	session.engineOptions = { speed, progressIntervalMs, hasLockScreenControls };
}
