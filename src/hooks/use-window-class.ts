import { useWindowDimensions } from 'react-native';

import {
	MAX_CONTENT_WIDTH,
	RAIL_MIN_WIDTH,
	REGULAR_MIN_HEIGHT,
	TALL_MIN_HEIGHT,
	TWO_PANE_MIN_WIDTH,
} from '@/lib/theme/layout';
import { LARGE_TEXT_MIN_FONT_SCALE } from '@/lib/theme/typography';

export interface WindowClass {
	readonly width: number;
	readonly height: number;
	readonly isTwoPane: boolean;
	/** False when the rail of a small phone in landscape leaves room for one pane only. */
	readonly hasDetailPane: boolean;
	/** True when each of the two panes is narrower than a phone. */
	readonly hasNarrowPanes: boolean;
	readonly hasRail: boolean;
	readonly isLandscape: boolean;
	/** True for a phone in landscape or in split screen. */
	readonly isCompactHeight: boolean;
	/** False on a small phone too, where large cards would push the content below them out of view. */
	readonly isTall: boolean;
	/** True when the system font scale leaves no room for decoration or side-by-side text. */
	readonly hasLargeText: boolean;
}

export function useWindowClass(): WindowClass {
	const { width, height, fontScale } = useWindowDimensions();
	const isTwoPane = width >= TWO_PANE_MIN_WIDTH;
	const isCompactHeight = height < REGULAR_MIN_HEIGHT;
	const isNarrow = width < MAX_CONTENT_WIDTH;
	const hasDetailPane = isTwoPane && !(isNarrow && isCompactHeight);

	return {
		width,
		height,
		isTwoPane,
		hasDetailPane,
		hasNarrowPanes: hasDetailPane && isNarrow,
		// On a phone in landscape, a bottom bar would leave room for a single list row.
		hasRail: width >= RAIL_MIN_WIDTH || (isTwoPane && isCompactHeight),
		isLandscape: width > height,
		isCompactHeight,
		isTall: height >= TALL_MIN_HEIGHT,
		hasLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
	};
}
