import { clampNumber } from './clamp-number';

/** The most items that a reorderable list holds at once. */
export const WINDOW_SIZE = 300;

/** Items shared by adjacent windows, so that an item can be dragged across their boundary. */
const WINDOW_OVERLAP = 50;

export interface WindowPosition {
	/** Index of the window's first item in the whole list. */
	readonly offset: number;
	/** Index, in the whole list, of the item that the window opens at. */
	readonly anchorIndex: number;
}

/** Returns a window that contains `index` and extends mostly in `direction` from it. */
export function getWindowPosition(
	index: number,
	itemCount: number,
	direction: 'forward' | 'backward' = 'forward'
): WindowPosition {
	const anchorIndex = clampNumber(index, 0, itemCount - 1);
	const leadingCount = direction === 'forward' ? WINDOW_OVERLAP : WINDOW_SIZE - WINDOW_OVERLAP;
	return {
		anchorIndex,
		offset: clampNumber(anchorIndex - leadingCount, 0, itemCount - WINDOW_SIZE),
	};
}
