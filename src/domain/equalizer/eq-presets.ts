import type { EqSettings } from './eq-settings';

export interface EqPreset {
	readonly name: string;
	readonly bandsDb: readonly number[];
}

export const FLAT_EQ_SETTINGS: EqSettings = {
	bandsDb: [0, 0, 0, 0, 0, 0, 0],
	bassBoost: 0,
	virtualizer: 0,
	reverbPreset: 'none',
};

export const EQ_PRESETS: readonly EqPreset[] = [
	{ name: 'Flat', bandsDb: FLAT_EQ_SETTINGS.bandsDb },
	{ name: 'Rock', bandsDb: [5, 3, -1, -2, 1, 3, 5] },
	{ name: 'Jazz', bandsDb: [3, 2, 0, -1, 1, 2, 3] },
	{ name: 'Vocal', bandsDb: [-3, -2, 1, 4, 4, 1, -1] },
	{ name: 'Pop', bandsDb: [-1, 1, 3, 4, 2, 0, -1] },
	{ name: 'Classical', bandsDb: [4, 3, 0, -1, 0, 2, 3] },
	{ name: 'Electronic', bandsDb: [6, 4, 0, -2, 1, 3, 5] },
	{ name: 'Hip-hop', bandsDb: [6, 5, 1, -1, 1, 1, 3] },
	{ name: 'Acoustic', bandsDb: [3, 3, 1, 1, 2, 3, 2] },
	{ name: 'Bass', bandsDb: [7, 5, 2, 0, 0, 0, 0] },
	{ name: 'Treble', bandsDb: [0, 0, 0, 0, 2, 5, 7] },
];

/** Returns the preset with exactly these gains, or null for custom gains. */
export function findEqPreset(bandsDb: readonly number[]): EqPreset | null {
	const hasSameGains = (preset: EqPreset): boolean =>
		preset.bandsDb.every((gainDb, bandIndex) => gainDb === bandsDb[bandIndex]);
	return EQ_PRESETS.find(hasSameGains) ?? null;
}
