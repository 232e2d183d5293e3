import { describe, expect, it } from 'vitest';

import {
	formatCount,
	formatDuration,
	formatFileSize,
	formatRelativeDateTime,
	formatShortDate,
	formatTotalDuration,
	joinDetails,
} from '@/src/domain/format';

const NOW_MS = new Date(2026, 2, 10, 0, 30).getTime();

describe('formatDuration', () => {
	it.each([
		[-500, '0:00'],
		[59_999, '0:59'],
		[252_000, '4:12'],
		[3_723_000, '1:02:03'],
	])('formats %i ms as %s', (durationMs, expected) => {
		expect(formatDuration(durationMs)).toBe(expected);
	});
});

describe('formatTotalDuration', () => {
	it.each([
		[0, '0 min'],
		[45_000, '45 s'],
		[2_280_000, '38 min'],
		[3_590_000, '1 h'],
		[5_520_000, '1 h 32 min'],
		[12_000_000_000, '3,333 h 20 min'],
	])('formats %i ms as %s', (durationMs, expected) => {
		expect(formatTotalDuration(durationMs)).toBe(expected);
	});
});

describe('formatCount', () => {
	it.each([
		[0, '0 songs'],
		[1, '1 song'],
		[4224, '4,224 songs'],
	])('formats %i as %s', (count, expected) => {
		expect(formatCount(count, 'song')).toBe(expected);
	});

	it('uses an irregular plural', () => {
		expect(formatCount(2, 'library', 'libraries')).toBe('2 libraries');
	});
});

describe('formatFileSize', () => {
	it.each([
		[999, '999 B'],
		[48_200, '48 kB'],
		[999_900, '1.0 MB'],
		[24_100_000, '24.1 MB'],
		[999_990_000, '1.0 GB'],
	])('formats %i bytes as %s', (sizeBytes, expected) => {
		expect(formatFileSize(sizeBytes)).toBe(expected);
	});
});

describe('formatShortDate', () => {
	it('omits the current year', () => {
		expect(formatShortDate(new Date(2026, 0, 3).getTime(), NOW_MS)).toBe('3 Jan');
	});

	it('includes an earlier year', () => {
		expect(formatShortDate(new Date(2024, 0, 3).getTime(), NOW_MS)).toBe('3 Jan 2024');
	});
});

describe('formatRelativeDateTime', () => {
	it.each([
		['today, 0:05', new Date(2026, 2, 10, 0, 5)],
		['yesterday, 23:50', new Date(2026, 2, 9, 23, 50)],
		['8 Mar, 9:12', new Date(2026, 2, 8, 9, 12)],
	])('formats %s', (expected, date) => {
		expect(formatRelativeDateTime(date.getTime(), NOW_MS)).toBe(expected);
	});
});

describe('joinDetails', () => {
	it('skips absent parts', () => {
		expect(joinDetails(['Halden', null, '', false, 2024])).toBe('Halden · 2024');
	});

	it('isolates a right-to-left part', () => {
		expect(joinDetails(['نور', '3 songs'])).toBe('\u200e\u2068نور\u2069 · 3 songs');
	});
});
