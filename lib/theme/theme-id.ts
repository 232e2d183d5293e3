export interface ThemeSeed {
	readonly name: string;
	readonly color: string;
}

/** In hue order, 18 degrees apart. `themeId` is persisted, so the order must not change. */
export const THEME_SEEDS: readonly ThemeSeed[] = [
	{ name: 'Ember', color: '#d5612e' },
	{ name: 'Tangerine', color: '#c76c00' },
	{ name: 'Amber', color: '#b27800' },
	{ name: 'Gold', color: '#9e8100' },
	{ name: 'Olive', color: '#878900' },
	{ name: 'Moss', color: '#639115' },
	{ name: 'Fern', color: '#2c9741' },
	{ name: 'Jade', color: '#00966a' },
	{ name: 'Teal', color: '#009484' },
	{ name: 'Lagoon', color: '#009299' },
	{ name: 'Ocean', color: '#0090ac' },
	{ name: 'Sky', color: '#008dc3' },
	{ name: 'Azure', color: '#0b86e5' },
	{ name: 'Cobalt', color: '#5b7dec' },
	{ name: 'Iris', color: '#8373e9' },
	{ name: 'Violet', color: '#a169db' },
	{ name: 'Orchid', color: '#b961c4' },
	{ name: 'Berry', color: '#cb5ca4' },
	{ name: 'Rose', color: '#d5597f' },
	{ name: 'Coral', color: '#d95b57' },
];

const MODE_COUNT = 2;

export function toThemeId(colorIndex: number, isDark: boolean): number {
	return colorIndex * MODE_COUNT + (isDark ? 1 : 0);
}

export function getColorIndex(themeId: number): number {
	return Math.floor(themeId / MODE_COUNT);
}

export function isDarkThemeId(themeId: number): boolean {
	return themeId % MODE_COUNT === 1;
}

export function getThemeSeed(themeId: number): ThemeSeed {
	const seed = THEME_SEEDS[getColorIndex(themeId)];
	if (!seed) {
		throw new RangeError(
			`themeId ${themeId} is out of range for seedCount ${THEME_SEEDS.length}`
		);
	}
	return seed;
}
