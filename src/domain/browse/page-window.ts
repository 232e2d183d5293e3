export const PAGE_SIZE = 100;

/** Items this close to the visible range are loaded before they scroll into view. */
const PREFETCH_ITEM_COUNT = 40;

/** An inclusive range of pages. */
export interface PageWindow {
	readonly firstPageIndex: number;
	readonly lastPageIndex: number;
}

export function getPageIndex(itemIndex: number): number {
	return Math.floor(itemIndex / PAGE_SIZE);
}

export function getPageWindow(firstVisibleIndex: number, lastVisibleIndex: number): PageWindow {
	return {
		firstPageIndex: getPageIndex(Math.max(firstVisibleIndex - PREFETCH_ITEM_COUNT, 0)),
		lastPageIndex: getPageIndex(lastVisibleIndex + PREFETCH_ITEM_COUNT),
	};
}

/** Returns the indexes in `pageWindow` that exist in a list of `itemCount` items. */
export function listPageIndexes(pageWindow: PageWindow, itemCount: number): number[] {
	const lastPageIndex = Math.min(pageWindow.lastPageIndex, getPageIndex(itemCount - 1));
	const pageCount = Math.max(lastPageIndex - pageWindow.firstPageIndex + 1, 0);
	return Array.from({ length: pageCount }, (_, index) => pageWindow.firstPageIndex + index);
}
