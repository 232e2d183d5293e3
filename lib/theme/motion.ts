import { Easing } from 'react-native-reanimated';

export const DURATION_MS = { short: 200, medium: 300, long: 400 } as const;

const EMPHASIZED_EASING = Easing.bezier(0.2, 0, 0, 1);

/** Configurations for `withTiming`, which skips the animation under reduced motion. */
export const TIMING = {
	short: { duration: DURATION_MS.short, easing: EMPHASIZED_EASING },
	medium: { duration: DURATION_MS.medium, easing: EMPHASIZED_EASING },
	long: { duration: DURATION_MS.long, easing: EMPHASIZED_EASING },
} as const;
