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
