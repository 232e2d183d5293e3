import { Mutex } from 'async-mutex';

import { SpindleAudio, type EffectCapabilities } from '@/modules/spindle-audio/spindle-audio';
import type { AudioEffects } from '@/src/application/ports/audio-effects';
import type { EqSettings } from '@/src/domain/equalizer/eq-settings';
import { logError } from '@/src/domain/log-error';

import { createEffectConfig } from './effect-config';
import type { PlayerConnection } from './player-connection';

export function createDeviceAudioEffects(connection: PlayerConnection): AudioEffects {
	const mutex = new Mutex();
	let cachedCapabilities: EffectCapabilities | null = null;

	async function getCapabilities(): Promise<EffectCapabilities> {
		cachedCapabilities ??= await SpindleAudio.getEffectCapabilities();
		return cachedCapabilities;
	}

	async function applyEffects(settings: EqSettings): Promise<void> {
		const capabilities = await getCapabilities();
		try {
			await SpindleAudio.applyEffects(createEffectConfig(settings, capabilities));
		} catch (error) {
			// Some devices create DynamicsProcessing but reject its parameters.
			if (!capabilities.hasDynamicsProcessing || !capabilities.equalizer) throw error;
			logError('applyEffects failed with DynamicsProcessing; retrying with Equalizer', error);
			const fallbackCapabilities = { ...capabilities, hasDynamicsProcessing: false };
			await SpindleAudio.applyEffects(createEffectConfig(settings, fallbackCapabilities));
			cachedCapabilities = fallbackCapabilities;
		}
	}

	function updateEffects(command: () => Promise<void>): Promise<void> {
		return connection.applySetting('effects', () => mutex.runExclusive(command));
	}

	return {
		async getSupport() {
			const { hasDynamicsProcessing, equalizer, ...support } = await getCapabilities();
			return { ...support, hasEqualizer: hasDynamicsProcessing || equalizer !== null };
		},
		applySettings: (settings) => updateEffects(() => applyEffects(settings)),
		releaseEffects: () => updateEffects(() => SpindleAudio.releaseEffects()),
	};
}
