import type { EffectSupport, EqSettings } from '@/src/domain/equalizer/eq-settings';

/** Effects on the audio session of the current source. */
export interface AudioEffects {
	getSupport(): Promise<EffectSupport>;
	/** Attaches the effects if necessary. A source that is fading out keeps its earlier settings. */
	applySettings(settings: EqSettings): Promise<void>;
	/** Detaches every effect and announces the audio session to external processors. */
	releaseEffects(): Promise<void>;
}
