import { BAND_FREQUENCIES_HZ, MAX_BAND_GAIN_DB } from '@/src/domain/equalizer/eq-settings';

export const GAIN_STEP_DB = 0.5;
export const PLOT_HEIGHT = 208;

/** Leaves room for a thumb at either end of a band's track. */
const PLOT_INSET = 14;
const PIXELS_PER_DB = (PLOT_HEIGHT / 2 - PLOT_INSET) / MAX_BAND_GAIN_DB;

export function getBandX(bandIndex: number, plotWidth: number): number {
	return ((bandIndex + 0.5) * plotWidth) / BAND_FREQUENCIES_HZ.length;
}

export function getGainY(gainDb: number): number {
	return PLOT_HEIGHT / 2 - gainDb * PIXELS_PER_DB;
}

/** Returns the valid gain nearest to `y`. */
export function getGainAtY(y: number): number {
	const stepCount = Math.round((getGainY(-MAX_BAND_GAIN_DB) - y) / PIXELS_PER_DB / GAIN_STEP_DB);
	return Math.min(Math.max(0, stepCount) * GAIN_STEP_DB - MAX_BAND_GAIN_DB, MAX_BAND_GAIN_DB);
}

/** Returns an SVG path through every gain. Horizontal tangents keep it from overshooting them. */
export function createCurvePath(bandsDb: readonly number[], plotWidth: number): string {
	const segments = bandsDb.map((gainDb, bandIndex) => {
		const controlX = getBandX(bandIndex - 0.5, plotWidth);
		const previousY = getGainY(bandsDb[bandIndex - 1] ?? gainDb);
		const y = getGainY(gainDb);
		return `C${controlX} ${previousY} ${controlX} ${y} ${getBandX(bandIndex, plotWidth)} ${y}`;
	});
	return `M0 ${getGainY(bandsDb[0] ?? 0)}${segments.join('')}H${plotWidth}`;
}
