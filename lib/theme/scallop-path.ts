const POINTS_PER_LOBE = 24;
const LOBE_AMPLITUDE_RATIO = 0.055;

/** Returns the SVG path of a circle with a sinusoidal edge that fits a square of `size`. */
export function createScallopPath(size: number, lobeCount: number): string {
	const center = size / 2;
	const amplitude = center * LOBE_AMPLITUDE_RATIO;
	const pointCount = lobeCount * POINTS_PER_LOBE;
	const points = Array.from({ length: pointCount }, (_, index) => {
		const angle = (2 * Math.PI * index) / pointCount;
		const radius = center - amplitude + amplitude * Math.cos(lobeCount * angle);
		const x = center + radius * Math.sin(angle);
		const y = center - radius * Math.cos(angle);
		return `${x.toFixed(2)} ${y.toFixed(2)}`;
	});
	return `M${points.join('L')}Z`;
}
