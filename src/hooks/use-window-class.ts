import { useWindowDimensions } from 'react-native';

import { RAIL_MIN_WIDTH, REGULAR_MIN_HEIGHT, TWO_PANE_MIN_WIDTH } from '@/lib/theme/layout';

export interface WindowClass {
	readonly width: number;
	readonly height: number;
	readonly isTwoPane: boolean;
	readonly hasRail: boolean;
	readonly isLandscape: boolean;
	/** True for a phone in landscape or in split screen. */
	readonly isCompactHeight: boolean;
}

export function useWindowClass(): WindowClass {
	const { width, height } = useWindowDimensions();
	return {
		width,
		height,
		isTwoPane: width >= TWO_PANE_MIN_WIDTH,
		hasRail: width >= RAIL_MIN_WIDTH,
		isLandscape: width > height,
		isCompactHeight: height < REGULAR_MIN_HEIGHT,
	};
}
