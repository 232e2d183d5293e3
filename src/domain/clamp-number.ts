/** Returns `min` when `max` is less than `min`, as for the last index of an empty list. */
export function clampNumber(value: number, min: number, max: number): number {
	return Math.max(min, Math.min(value, max));
}
