export interface PlaceholderColors {
	readonly gradient: readonly [string, string];
	readonly icon: string;
}

const HUE_COUNT = 360;
const GRADIENT_HUE_SHIFT = 36;

function hashToHue(text: string): number {
	let hash = 0;
	for (let index = 0; index < text.length; index += 1) {
		hash = (hash * 31 + text.charCodeAt(index)) >>> 0;
	}
	return hash % HUE_COUNT;
}

/** Uses HSL because it runs for each list row, where generating a Material scheme is too slow. */
export function getPlaceholderColors(name: string): PlaceholderColors {
	const startHue = hashToHue(name);
	const endHue = (startHue + GRADIENT_HUE_SHIFT) % HUE_COUNT;
	return {
		gradient: [`hsl(${startHue}, 42%, 56%)`, `hsl(${endHue}, 46%, 30%)`],
		icon: `hsla(${startHue}, 80%, 95%, 0.9)`,
	};
}
