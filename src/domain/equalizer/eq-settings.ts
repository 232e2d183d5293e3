export const BAND_FREQUENCIES_HZ = [63, 160, 400, 1000, 2500, 6300, 16000] as const;
export const MAX_BAND_GAIN_DB = 15;
export const MAX_EFFECT_STRENGTH = 1000;

/** In the order of Android's `PresetReverb` constants. */
export const REVERB_PRESETS = [
	'none',
	'smallRoom',
	'mediumRoom',
	'largeRoom',
	'mediumHall',
	'largeHall',
	'plate',
] as const;

export type ReverbPreset = (typeof REVERB_PRESETS)[number];

export interface EqSettings {
	/** One gain for each element of `BAND_FREQUENCIES_HZ`. */
	readonly bandsDb: readonly number[];
	readonly bassBoost: number;
	readonly virtualizer: number;
	readonly reverbPreset: ReverbPreset;
}

export interface EffectSupport {
	readonly hasEqualizer: boolean;
	readonly hasBassBoost: boolean;
	readonly hasVirtualizer: boolean;
	readonly hasReverb: boolean;
}
