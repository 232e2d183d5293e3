export const RADIUS = {
	thumbnail: 8,
	field: 12,
	card: 16,
	group: 20,
	sheet: 28,
	full: 999,
} as const;

/** Values for the `boxShadow` style. */
export const SHADOW = {
	floating: '0 2px 10px rgba(0, 0, 0, 0.2)',
	artwork: '0 10px 28px rgba(0, 0, 0, 0.3)',
} as const;
