import TrackPlayer from 'react-native-track-player';

import type { Adapters } from '@/src/application/adapters';

import { createDeviceAudioEffects } from './device-audio-effects';
import { createPlayerConnection } from './player-connection';
import { createTrackPlayerEngine } from './track-player-engine';

/** `notificationIcon` is the asset id of a white glyph on a transparent background. */
export function createDeviceAudio(
	notificationIcon: number
): Pick<Adapters, 'audioEngine' | 'audioEffects'> {
	const connection = createPlayerConnection(notificationIcon);
	return {
		audioEngine: createTrackPlayerEngine(connection),
		audioEffects: createDeviceAudioEffects(connection),
	};
}

/**
 * Registers the headless task that the native service starts. It never completes, because React
 * Native suspends timers in the background unless a task is active.
 */
export function registerPlaybackService(): void {
	TrackPlayer.registerPlaybackService(() => () => new Promise<void>(() => undefined));
}
