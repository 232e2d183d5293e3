import { describe, expect, it } from 'vitest';

import { getPageWindow, listPageIndexes } from '@/src/domain/browse/page-window';

describe('listPageIndexes', () => {
	it('returns one page when the visible range is in its middle', () => {
		expect(listPageIndexes(getPageWindow(25_045, 25_055), 50_000)).toEqual([250]);
	});

	it('includes the next page before it scrolls into view', () => {
		expect(listPageIndexes(getPageWindow(50, 60), 50_000)).toEqual([0, 1]);
	});

	it('includes the previous page before it scrolls into view', () => {
		expect(listPageIndexes(getPageWindow(230, 240), 50_000)).toEqual([1, 2]);
	});

	it('stops at the last page', () => {
		expect(listPageIndexes(getPageWindow(190, 199), 200)).toEqual([1]);
	});

	it('returns no page when the list has shrunk below the window', () => {
		expect(listPageIndexes(getPageWindow(500, 510), 20)).toEqual([]);
	});

	it('returns no page for an empty list', () => {
		expect(listPageIndexes(getPageWindow(0, 0), 0)).toEqual([]);
	});
});
