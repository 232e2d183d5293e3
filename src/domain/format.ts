import { millisecondsInSecond, minutesInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Decimal units, as in Android's own storage screens. */
const BYTES_PER_KILOBYTE = 1000;

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;

const numberFormat = new Intl.NumberFormat('en-GB');

function padTwoDigits(value: number): string {
	return String(value).padStart(2, '0');
}

/** Formats a position or track length: "4:12", "1:02:03". */
export function formatDuration(durationMs: number): string {
	const totalSeconds = Math.max(0, Math.floor(durationMs / millisecondsInSecond));
	const totalMinutes = Math.floor(totalSeconds / secondsInMinute);
	const hours = Math.floor(totalMinutes / minutesInHour);
	const minutes = totalMinutes % minutesInHour;
	const seconds = padTwoDigits(totalSeconds % secondsInMinute);
	return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats the length of a collection: "45 s", "38 min", "1 h 32 min". */
export function formatTotalDuration(durationMs: number): string {
	const totalSeconds = Math.max(0, Math.round(durationMs / millisecondsInSecond));
	if (totalSeconds > 0 && totalSeconds < secondsInMinute) return `${totalSeconds} s`;

	const totalMinutes = Math.round(totalSeconds / secondsInMinute);
	if (totalMinutes < minutesInHour) return `${totalMinutes} min`;

	const hours = formatNumber(Math.floor(totalMinutes / minutesInHour));
	const minutes = totalMinutes % minutesInHour;
	return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatNumber(value: number): string {
	return numberFormat.format(value);
}

/** Formats a count with its noun: "1 song", "4,224 songs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(sizeBytes: number): string {
	if (sizeBytes < BYTES_PER_KILOBYTE) return `${sizeBytes} B`;

	const kilobytes = Math.round(sizeBytes / BYTES_PER_KILOBYTE);
	if (kilobytes < BYTES_PER_KILOBYTE) return `${kilobytes} kB`;

	const megabytes = sizeBytes / BYTES_PER_KILOBYTE ** 2;
	if (Math.round(megabytes) < BYTES_PER_KILOBYTE) return `${megabytes.toFixed(1)} MB`;

	return `${(sizeBytes / BYTES_PER_KILOBYTE ** 3).toFixed(1)} GB`;
}

/** Formats "3 Jan" within the year of `nowMs`, and "3 Jan 2024" otherwise. */
export function formatShortDate(timestampMs: number, nowMs = Date.now()): string {
	return format(timestampMs, isSameYear(timestampMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats a time for the middle of a sentence: "today, 9:12", "3 Jan, 18:40". */
export function formatRelativeDateTime(timestampMs: number, nowMs = Date.now()): string {
	const time = format(timestampMs, 'H:mm');
	const elapsedDays = differenceInCalendarDays(nowMs, timestampMs);
	if (elapsedDays === 0) return `today, ${time}`;
	if (elapsedDays === 1) return `yesterday, ${time}`;
	return `${formatShortDate(timestampMs, nowMs)}, ${time}`;
}

/** Joins the parts that are present: "Marlow Drive · 2024". */
export function joinDetails(
	parts: readonly (string | number | false | null | undefined)[]
): string {
	return parts.filter(Boolean).map(String).map(isolateRightToLeftText).join(' · ');
}

/** Unicode isolates keep right-to-left `text` from reordering the numbers and parts beside it. */
function isolateRightToLeftText(text: string): string {
	return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
