/** Each weight is its own family. Setting `fontWeight` makes Android use the system font. */
export const FONT_FAMILY = {
	regular: 'GoogleSansFlex_400Regular',
	medium: 'GoogleSansFlex_500Medium',
	bold: 'GoogleSansFlex_700Bold',
	display: 'Oswald_600SemiBold',
} as const;

export const TYPOGRAPHY = {
	displayLarge: { fontFamily: FONT_FAMILY.display, fontSize: 48, lineHeight: 62 },
	displayMedium: { fontFamily: FONT_FAMILY.display, fontSize: 38, lineHeight: 48 },
	displaySmall: { fontFamily: FONT_FAMILY.display, fontSize: 32, lineHeight: 42 },
	headlineLarge: { fontFamily: FONT_FAMILY.display, fontSize: 28, lineHeight: 40 },
	headlineMedium: { fontFamily: FONT_FAMILY.display, fontSize: 26, lineHeight: 36 },
	headlineSmall: { fontFamily: FONT_FAMILY.display, fontSize: 20, lineHeight: 28 },
	emphasisLarge: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 34 },
	emphasisMedium: { fontFamily: FONT_FAMILY.bold, fontSize: 24, lineHeight: 32 },
	titleLarge: { fontFamily: FONT_FAMILY.medium, fontSize: 20, lineHeight: 28 },
	titleMedium: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
	titleSmall: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
	bodyLarge: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
	bodyMedium: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
	bodySmall: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
	labelLarge: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
	labelMedium: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
	labelSmall: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits font scaling in headers and navigation bars, whose text cannot wrap. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

export const NO_BREAK_SPACE = '\u00a0';
