import { Mutex } from 'async-mutex';

import type { AudioEffects } from '@/src/application/ports/audio-effects';
import type { EqSettings } from '@/src/domain/equalizer/eq-settings';

/**
 * Returns a function that gives the device the result of `getSettings`, where null releases the
 * effects. Values that a slider passes while a call is in flight are never sent.
 */
export function createEffectsUpdater(
	audioEffects: AudioEffects,
	getSettings: () => EqSettings | null
): () => Promise<void> {
	const mutex = new Mutex();
	let appliedSettings: EqSettings | null | undefined;

	return () =>
		mutex.runExclusive(async () => {
			const settings = getSettings();
			if (settings === appliedSettings) return;
			await (settings ? audioEffects.applySettings(settings) : audioEffects.releaseEffects());
			appliedSettings = settings;
		});
}
