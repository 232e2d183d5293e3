import { argbFromHex, Hct, hexFromArgb, SchemeTonalSpot } from '@material/material-color-utilities';

const COLOR_ROLES = [
	'primary',
	'onPrimary',
	'primaryContainer',
	'onPrimaryContainer',
	'inversePrimary',
	'secondary',
	'onSecondary',
	'secondaryContainer',
	'onSecondaryContainer',
	'tertiary',
	'onTertiary',
	'tertiaryContainer',
	'onTertiaryContainer',
	'error',
	'onError',
	'errorContainer',
	'onErrorContainer',
	'background',
	'onBackground',
	'surface',
	'onSurface',
	'surfaceVariant',
	'onSurfaceVariant',
	'surfaceDim',
	'surfaceBright',
	'surfaceContainerLowest',
	'surfaceContainerLow',
	'surfaceContainer',
	'surfaceContainerHigh',
	'surfaceContainerHighest',
	'inverseSurface',
	'inverseOnSurface',
	'outline',
	'outlineVariant',
	'shadow',
	'scrim',
] as const;

export type ColorRole = (typeof COLOR_ROLES)[number];

/** A `#rrggbb` value for each Material 3 role. */
export type ColorScheme = Readonly<Record<ColorRole, `#${string}`>>;

export const TRANSPARENT = 'transparent';
export const DISABLED_OPACITY = 0.38;
export const RIPPLE_OPACITY = 0.12;

const schemeCache = new Map<string, ColorScheme>();

function createColorScheme(seed: Hct, isDark: boolean): ColorScheme {
	const scheme = new SchemeTonalSpot(seed, isDark, 0);
	const entries = COLOR_ROLES.map((role) => [role, hexFromArgb(scheme[role])]);
	return Object.fromEntries(entries) as ColorScheme;
}

/** A scheme depends only on the hue of `seedColor`, which bounds the cache at two per degree. */
export function getColorScheme(seedColor: string, isDark: boolean): ColorScheme {
	const seed = Hct.fromInt(argbFromHex(seedColor));
	const cacheKey = `${Math.round(seed.hue)}:${isDark}`;
	const scheme = schemeCache.get(cacheKey) ?? createColorScheme(seed, isDark);
	schemeCache.set(cacheKey, scheme);
	return scheme;
}

/** Appends `alpha` (0 to 1) to a `#rrggbb` color. */
export function withAlpha(hexColor: string, alpha: number): string {
	const alphaByte = Math.round(alpha * 255);
	return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}
