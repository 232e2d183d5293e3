import { millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';

import { formatDuration } from '@/src/domain/format';

import { validateAbRange, type AbRange, type AbRangeError } from './ab-range';

const SEXAGESIMAL_BASE = 60;
const FRACTION_DIGIT_COUNT = 3;

/** Every field after the first is below 60. A comma is the decimal separator on many keyboards. */
const TIME_PATTERN = /^(\d{1,6}(?::[0-5]?\d){0,2})(?:[.,](\d{1,3}))?$/;

export const AB_RANGE_ERROR_MESSAGES: Record<AbRangeError, string> = {
	outsideTrack: 'A and B must be within the song',
	endNotAfterStart: 'B must be after A',
	tooShort: 'A and B must be at least 1 second apart',
};

export interface TimeEntryFields {
	readonly position: string;
	readonly start: string;
	readonly end: string;
}

export interface TimeEntry {
	readonly positionMs: number;
	readonly abRange: AbRange | null;
}

/** Returns the milliseconds of "154", "2:34", "2:34.5" or "1:02:34", and null for other text. */
export function parseTime(text: string): number | null {
	const match = TIME_PATTERN.exec(text.trim());
	if (!match) return null;

	const [, fields = '', fraction = ''] = match;
	const seconds = fields
		.split(':')
		.reduce((total, field) => total * SEXAGESIMAL_BASE + Number(field), 0);
	return seconds * millisecondsInSecond + Number(fraction.padEnd(FRACTION_DIGIT_COUNT, '0'));
}

/** The inverse of `parseTime`: "2:34", or "2:34.25" when `timeMs` is not a whole second. */
export function formatExactTime(timeMs: number): string {
	const fraction = String(Math.floor(timeMs) % millisecondsInSecond)
		.padStart(FRACTION_DIGIT_COUNT, '0')
		.replace(/0+$/, '');
	return fraction === '' ? formatDuration(timeMs) : `${formatDuration(timeMs)}.${fraction}`;
}

/** Parses blank text to null. A `durationMs` of 0 is unknown and sets no upper bound. */
function createTimeSchema(durationMs: number): z.ZodType<number | null, string> {
	return z
		.string()
		.trim()
		.refine((text) => text === '' || parseTime(text) !== null, 'Enter a time like 2:34')
		.transform(parseTime)
		.refine(
			(timeMs) => timeMs === null || durationMs === 0 || timeMs <= durationMs,
			`The song ends at ${formatDuration(durationMs)}`
		);
}

export function createTimeEntrySchema(durationMs: number): z.ZodType<TimeEntry, TimeEntryFields> {
	const timeSchema = createTimeSchema(durationMs);

	return z
		.object({ position: timeSchema, start: timeSchema, end: timeSchema })
		.transform(({ position, start, end }, context) => {
			function rejectField(fieldName: keyof TimeEntryFields, message: string): never {
				context.addIssue({ code: 'custom', path: [fieldName], message });
				return z.NEVER;
			}

			if (position === null) return rejectField('position', 'Enter a position');
			if (start === null && end !== null) return rejectField('start', 'Enter A as well');

			const abRange = start === null ? null : { startMs: start, endMs: end };
			const rangeError = abRange && validateAbRange(abRange, durationMs);
			if (rangeError) return rejectField('end', AB_RANGE_ERROR_MESSAGES[rangeError]);
			return { positionMs: position, abRange };
		});
}
