/** Returns `timeMs` as a fraction of `durationMs` from 0 to 1, or 0 while the duration is unknown. */
export function getProgressFraction(timeMs: number, durationMs: number): number {
	return durationMs > 0 ? Math.min(timeMs / durationMs, 1) : 0;
}
