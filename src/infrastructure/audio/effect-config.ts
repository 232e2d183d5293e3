import type {
	EffectCapabilities,
	EffectConfig,
	EqualizerLayout,
} from '@/modules/spindle-audio/spindle-audio';
import { clampNumber } from '@/src/domain/clamp-number';
import {
	BAND_FREQUENCIES_HZ,
	REVERB_PRESETS,
	type EqSettings,
} from '@/src/domain/equalizer/eq-settings';

const MILLIBEL_PER_DB = 100;
const MAX_FREQUENCY_HZ = 20_000;

/** A band ends at the geometric mean of its center frequency and the next one. */
const BAND_CUTOFFS_HZ = BAND_FREQUENCIES_HZ.map((frequencyHz, index) => {
	const nextFrequencyHz = BAND_FREQUENCIES_HZ[index + 1];
	return nextFrequencyHz
		? Math.round(Math.sqrt(frequencyHz * nextFrequencyHz))
		: MAX_FREQUENCY_HZ;
});

/** Converts `settings` to the parameters of the effects that the device has. */
export function createEffectConfig(
	settings: EqSettings,
	capabilities: EffectCapabilities
): EffectConfig {
	const { hasDynamicsProcessing, equalizer } = capabilities;
	const isFallback = !hasDynamicsProcessing && equalizer !== null;
	return {
		dynamicsCutoffsHz: hasDynamicsProcessing ? BAND_CUTOFFS_HZ : [],
		dynamicsGainsDb: hasDynamicsProcessing ? settings.bandsDb : [],
		equalizerLevelsMillibel: isFallback ? getEqualizerLevels(settings.bandsDb, equalizer) : [],
		bassBoost: capabilities.hasBassBoost ? settings.bassBoost : 0,
		virtualizer: capabilities.hasVirtualizer ? settings.virtualizer : 0,
		reverbPreset: capabilities.hasReverb ? REVERB_PRESETS.indexOf(settings.reverbPreset) : 0,
	};
}

function getEqualizerLevels(bandsDb: readonly number[], layout: EqualizerLayout): number[] {
	return layout.centerFrequenciesHz.map((frequencyHz) => {
		const level = Math.round(interpolateGainDb(bandsDb, frequencyHz) * MILLIBEL_PER_DB);
		return clampNumber(level, layout.minLevelMillibel, layout.maxLevelMillibel);
	});
}

/** Linear on a logarithmic frequency axis, and constant beyond the first and last bands. */
function interpolateGainDb(bandsDb: readonly number[], frequencyHz: number): number {
	const bands = BAND_FREQUENCIES_HZ.map((centerHz, index) => ({
		centerHz,
		gainDb: bandsDb[index] ?? 0,
	}));
	const lower = bands.filter((band) => band.centerHz <= frequencyHz).pop();
	const upper = bands.find((band) => band.centerHz > frequencyHz);
	if (!lower || !upper) return (lower ?? upper)?.gainDb ?? 0;
	const fraction =
		Math.log(frequencyHz / lower.centerHz) / Math.log(upper.centerHz / lower.centerHz);
	return lower.gainDb + fraction * (upper.gainDb - lower.gainDb);
}
