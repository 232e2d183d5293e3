import { expect, it } from 'vitest';

import { getPlayedStepMs, hasReachedPlayThreshold } from '@/src/domain/playback/play-count';

it.each([
	[239_999, 3_600_000, false],
	[240_000, 3_600_000, true],
	[1000, 0, false],
])(
	'gives, for playedMs %i of durationMs %i, a reached threshold of %s',
	(playedMs, durationMs, expected) => {
		expect(hasReachedPlayThreshold(playedMs, durationMs)).toBe(expected);
	}
);

it.each([
	[10_250, 250],
	[9000, 0],
	[40_000, 0],
])('counts a step from 10000 to %i as %i ms', (positionMs, expected) => {
	expect(getPlayedStepMs(10_000, positionMs)).toBe(expected);
});
