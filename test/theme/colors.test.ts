import { describe, expect, it } from 'vitest';

import { getColorScheme, withAlpha, type ColorRole } from '@/lib/theme/colors';
import { getThemeSeed, isDarkThemeId } from '@/lib/theme/theme-id';
import { THEME_COUNT } from '@/src/domain/settings';

const WCAG_AA_TEXT_CONTRAST = 4.5;

const SURFACE_ROLES: ColorRole[] = [
	'background',
	'surface',
	'surfaceContainerLowest',
	'surfaceContainerLow',
	'surfaceContainer',
	'surfaceContainerHigh',
	'surfaceContainerHighest',
	'primaryContainer',
];
const SURFACE_TEXT_ROLES: ColorRole[] = [
	'onSurface',
	'onSurfaceVariant',
	'primary',
	'secondary',
	'tertiary',
	'error',
];

const TEXT_PAIRS: (readonly [text: ColorRole, background: ColorRole])[] = [
	...SURFACE_TEXT_ROLES.flatMap((text) =>
		SURFACE_ROLES.map((surface) => [text, surface] as const)
	),
	['onPrimary', 'primary'],
	['onSecondary', 'secondary'],
	['onTertiary', 'tertiary'],
	['onError', 'error'],
	['onPrimaryContainer', 'primaryContainer'],
	['onSecondaryContainer', 'secondaryContainer'],
	['onTertiaryContainer', 'tertiaryContainer'],
	['onErrorContainer', 'errorContainer'],
	['inverseOnSurface', 'inverseSurface'],
	['inversePrimary', 'inverseSurface'],
];

const THEME_IDS = Array.from({ length: THEME_COUNT }, (_, themeId) => themeId);

function getThemeColors(themeId: number) {
	return getColorScheme(getThemeSeed(themeId).color, isDarkThemeId(themeId));
}

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getRelativeLuminance(hexColor: string): number {
	const readChannel = (offset: number) => {
		const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
		return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
	};
	return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
	const luminances = [firstColor, secondColor].map(getRelativeLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('getColorScheme', () => {
	it.each(THEME_IDS)('meets WCAG AA for every text role of themeId %i', (themeId) => {
		const colors = getThemeColors(themeId);

		const failingPairs = TEXT_PAIRS.filter(
			([text, background]) =>
				!(getContrastRatio(colors[text], colors[background]) >= WCAG_AA_TEXT_CONTRAST)
		);

		expect(failingPairs).toEqual([]);
	});

	it('gives each theme its own primary color', () => {
		const primaryColors = THEME_IDS.map((themeId) => getThemeColors(themeId).primary);

		expect(new Set(primaryColors).size).toBe(40);
	});

	it('returns the cached scheme for a repeated seed', () => {
		expect(getColorScheme('#5b7dec', true)).toBe(getColorScheme('#5b7dec', true));
	});
});

describe('withAlpha', () => {
	it('pads the alpha byte to two digits', () => {
		expect(withAlpha('#4d5c92', 0.04)).toBe('#4d5c920a');
	});
});
