import { describe, expect, it } from 'vitest';

import { getGainAtY, getGainY } from '@/src/components/equalizer/band-geometry';

describe('getGainAtY', () => {
	it.each([-15, -0.5, 0, 6, 15])('inverts getGainY for %d dB', (gainDb) => {
		expect(getGainAtY(getGainY(gainDb))).toBe(gainDb);
	});

	it('rounds to half a decibel', () => {
		expect(getGainAtY(getGainY(3.4))).toBe(3.5);
	});

	it('limits a drag beyond the plot to 15 dB', () => {
		expect([getGainAtY(-500), getGainAtY(900)]).toEqual([15, -15]);
	});
});
