import { argbFromHex, Hct, hexFromArgb } from '@material/material-color-utilities';

export interface SwatchColors {
	readonly container: string;
	readonly primary: string;
	readonly secondary: string;
	readonly tertiary: string;
}

// The chromas and the hue rotation of Material's tonal spot scheme.
const CHROMA = { neutralVariant: 8, primary: 36, tertiary: 24 };
const TERTIARY_HUE_ROTATION = 60;

const LIGHT_TONES = { container: 93, primary: 40, accent: 80 };
const DARK_TONES = { container: 17, primary: 80, accent: 35 };

/** Computes only the colors of a swatch; 20 whole schemes take about 200 ms on Hermes. */
export function getSwatchColors(seedColor: string, isDark: boolean): SwatchColors {
	const seedHue = Hct.fromInt(argbFromHex(seedColor)).hue;
	const tones = isDark ? DARK_TONES : LIGHT_TONES;
	const toHex = (hue: number, chroma: number, tone: number): string =>
		hexFromArgb(Hct.from(hue, chroma, tone).toInt());

	return {
		container: toHex(seedHue, CHROMA.neutralVariant, tones.container),
		primary: toHex(seedHue, CHROMA.primary, tones.primary),
		secondary: toHex(seedHue, CHROMA.primary, tones.accent),
		tertiary: toHex(seedHue + TERTIARY_HUE_ROTATION, CHROMA.tertiary, tones.accent),
	};
}
