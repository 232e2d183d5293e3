import { expect, it } from 'vitest';

import { validateAbRange } from '@/src/domain/playback/ab-range';

it.each([
	[0, 1000, null],
	[59_000, 60_000, null],
	[5000, null, null],
	[0, 999, 'tooShort'],
	[5000, 5000, 'endNotAfterStart'],
	[5000, 2000, 'endNotAfterStart'],
	[5000, 60_001, 'outsideTrack'],
	[-1, 5000, 'outsideTrack'],
	[NaN, 5000, 'outsideTrack'],
])('validates A %d and B %s of a 60 s track as %s', (startMs, endMs, expected) => {
	expect(validateAbRange({ startMs, endMs }, 60_000)).toBe(expected);
});
