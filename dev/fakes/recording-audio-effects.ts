import type { AudioEffects } from '@/src/application/ports/audio-effects';
import type { EqSettings } from '@/src/domain/equalizer/eq-settings';

export type AudioEffectsCall =
	| { readonly method: 'applySettings'; readonly settings: EqSettings }
	| { readonly method: 'releaseEffects' };

export interface RecordingAudioEffects extends AudioEffects {
	readonly calls: readonly AudioEffectsCall[];
	/** Returns null while no effect is attached. */
	getAppliedSettings(): EqSettings | null;
}

/** Accepts every call and records it, without changing any audio. */
export function createRecordingAudioEffects({ isSupported = true } = {}): RecordingAudioEffects {
	const calls: AudioEffectsCall[] = [];

	return {
		calls,
		getAppliedSettings() {
			const lastCall = calls.at(-1);
			return lastCall?.method === 'applySettings' ? lastCall.settings : null;
		},
		getSupport: async () => ({
			hasEqualizer: isSupported,
			hasBassBoost: isSupported,
			hasVirtualizer: isSupported,
			hasReverb: isSupported,
		}),
		async applySettings(settings) {
			calls.push({ method: 'applySettings', settings });
		},
		async releaseEffects() {
			calls.push({ method: 'releaseEffects' });
		},
	};
}
