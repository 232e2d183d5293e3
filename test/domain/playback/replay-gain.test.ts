import { expect, it } from 'vitest';

import { getReplayGainVolume } from '@/src/domain/playback/replay-gain';

const TAGS = { trackGainDb: -6, trackPeak: 1, albumGainDb: -20, albumPeak: 1 };

it.each([
	['off', {}, 1],
	['track', {}, 0.5],
	['album', {}, 0.1],
	['album', { albumGainDb: null }, 0.5],
	['track', { trackGainDb: null, albumGainDb: null }, 1],
	['track', { trackGainDb: 6, trackPeak: 0.2 }, 1],
	['track', { trackGainDb: 0, trackPeak: 1.25 }, 0.8],
] as const)('gives, in mode %s with the tags %j, volume %d', (mode, overrides, expected) => {
	expect(getReplayGainVolume({ ...TAGS, ...overrides }, mode)).toBeCloseTo(expected);
});
