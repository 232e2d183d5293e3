const MIN_AB_RANGE_MS = 1000;

export interface AbRange {
	readonly startMs: number;
	/** Null while only A is marked. */
	readonly endMs: number | null;
}

export interface CompleteAbRange extends AbRange {
	readonly endMs: number;
}

export type AbRangeError = 'outsideTrack' | 'endNotAfterStart' | 'tooShort';

export function isAbRangeComplete(range: AbRange | null): range is CompleteAbRange {
	return range !== null && range.endMs !== null;
}

/** Returns null for a valid range. A `durationMs` of 0 is unknown and sets no upper bound. */
export function validateAbRange(range: AbRange, durationMs: number): AbRangeError | null {
	const { startMs, endMs } = range;
	const isWithinTrack = (timeMs: number): boolean =>
		timeMs >= 0 && (durationMs === 0 || timeMs <= durationMs);

	if (!isWithinTrack(startMs) || !isWithinTrack(endMs ?? startMs)) return 'outsideTrack';
	if (endMs === null) return null;
	if (endMs <= startMs) return 'endNotAfterStart';
	return endMs - startMs < MIN_AB_RANGE_MS ? 'tooShort' : null;
}

/** The first press marks A, the second marks B and the third clears the range. */
export function getAbRangeAfterPress(range: AbRange | null, positionMs: number): AbRange | null {
	if (range === null) return { startMs: positionMs, endMs: null };
	return range.endMs === null ? { startMs: range.startMs, endMs: positionMs } : null;
}

export function isWithinAbRange(range: AbRange, positionMs: number): boolean {
	return positionMs >= range.startMs && positionMs <= (range.endMs ?? Infinity);
}
