import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { getColorScheme, TRANSPARENT, withAlpha, DISABLED_OPACITY, type ColorRole } from './colors';
import { FONT_FAMILY } from './typography';

export interface AppTheme extends MD3Theme {
	readonly colors: MD3Theme['colors'] & Readonly<Record<ColorRole, string>>;
}

const PAPER_FONTS = configureFonts({
	config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function getAppTheme(seedColor: string, isDark: boolean): AppTheme {
	const scheme = getColorScheme(seedColor, isDark);
	return {
		...(isDark ? MD3DarkTheme : MD3LightTheme),
		fonts: PAPER_FONTS,
		colors: {
			...scheme,
			surfaceDisabled: withAlpha(scheme.onSurface, 0.12),
			onSurfaceDisabled: withAlpha(scheme.onSurface, DISABLED_OPACITY),
			backdrop: withAlpha(scheme.scrim, isDark ? 0.6 : 0.4),
			elevation: {
				level0: TRANSPARENT,
				level1: scheme.surfaceContainerLow,
				level2: scheme.surfaceContainer,
				level3: scheme.surfaceContainerHigh,
				level4: scheme.surfaceContainerHigh,
				level5: scheme.surfaceContainerHighest,
			},
		},
	};
}
