import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { validateAbRange } from '@/src/domain/playback/ab-range';
import {
	createTimeEntrySchema,
	formatExactTime,
	parseTime,
} from '@/src/domain/playback/time-entry';

const PROPERTY_OPTIONS = { seed: 234, numRuns: 1000 };
const DURATION_MS = 252_000;
const timeLikeText = fc.oneof(
	fc.string({ unit: 'binary' }),
	fc.string({ unit: fc.constantFrom(...'0123569:., -'), maxLength: 8 }),
	fc.nat(300_000).map(formatExactTime)
);

describe('parseTime', () => {
	it.each([
		['2:34', 154_000],
		['154', 154_000],
		[' 02:34 ', 154_000],
		['2:34.5', 154_500],
		['2:34,05', 154_050],
		['75:00', 4_500_000],
		['1:02:03.004', 3_723_004],
	])('parses %j as %i ms', (text, expectedMs) => {
		expect(parseTime(text)).toBe(expectedMs);
	});

	it.each(['', 'abc', '-1', '2:60', '1:60:00', '2:', ':34', '1:2:3:4', '2:34.5678', '1e3'])(
		'rejects %j',
		(text) => {
			expect(parseTime(text)).toBeNull();
		}
	);

	it('returns null or a non-negative integer for any text', () => {
		fc.assert(
			fc.property(timeLikeText, (text) => {
				const timeMs = parseTime(text) ?? 0;
				expect(Number.isSafeInteger(timeMs) && timeMs >= 0).toBe(true);
			}),
			PROPERTY_OPTIONS
		);
	});

	it('inverts formatExactTime', () => {
		fc.assert(
			fc.property(fc.nat(), (timeMs) => {
				expect(parseTime(formatExactTime(timeMs))).toBe(timeMs);
			}),
			PROPERTY_OPTIONS
		);
	});
});

describe('createTimeEntrySchema', () => {
	const schema = createTimeEntrySchema(DURATION_MS);

	it('parses a position and a range', () => {
		expect(schema.parse({ position: '3:00', start: '2:34', end: '3:45' })).toEqual({
			positionMs: 180_000,
			abRange: { startMs: 154_000, endMs: 225_000 },
		});
	});

	it('parses blank A and B as no range', () => {
		expect(schema.parse({ position: '0', start: ' ', end: '' }).abRange).toBeNull();
	});

	it('accepts any position while the duration is unknown', () => {
		expect(
			createTimeEntrySchema(0).parse({ position: '9:00', start: '', end: '' }).positionMs
		).toBe(540_000);
	});

	it.each([
		[{ position: '' }, 'position', 'Enter a position'],
		[{ position: '4:13' }, 'position', 'The song ends at 4:12'],
		[{ start: 'intro' }, 'start', 'Enter a time like 2:34'],
		[{ end: '1:00' }, 'start', 'Enter A as well'],
		[{ start: '1:00', end: '0:30' }, 'end', 'B must be after A'],
		[{ start: '1:00', end: '1:00.9' }, 'end', 'A and B must be at least 1 second apart'],
	])('reports %j on the field %s', (fields, fieldName, message) => {
		const { error } = schema.safeParse({ position: '0:00', start: '', end: '', ...fields });

		expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
	});

	it('returns a valid range or an error on a field for any text', () => {
		fc.assert(
			fc.property(
				fc.record({ position: timeLikeText, start: timeLikeText, end: timeLikeText }),
				(fields) => {
					const { data, error } = schema.safeParse(fields);
					if (error)
						expect(['position', 'start', 'end']).toContain(error.issues[0]?.path[0]);
					else
						expect(
							data.abRange && validateAbRange(data.abRange, DURATION_MS)
						).toBeNull();
				}
			),
			PROPERTY_OPTIONS
		);
	});
});
