const MOMENTUM_DURATION_SEC = 0.1;

/** Returns where a released swipe would stop, so that a short, fast one counts like a long one. */
export function projectSwipeDistance(translation: number, velocity: number): number {
	'worklet';
	return translation + velocity * MOMENTUM_DURATION_SEC;
}
