import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getWindowPosition, WINDOW_SIZE } from '@/src/domain/list-window';

describe('getWindowPosition', () => {
	it('holds the whole of a short list', () => {
		expect(getWindowPosition(200, 300)).toEqual({ offset: 0, anchorIndex: 200 });
	});

	it('starts shortly before the index in a long list', () => {
		expect(getWindowPosition(25_000, 50_000).offset).toBe(24_950);
	});

	it('ends shortly after the index when going backward', () => {
		expect(getWindowPosition(25_000, 50_000, 'backward').offset).toBe(24_750);
	});

	it('opens at the last item for an index past the end', () => {
		expect(getWindowPosition(60_000, 50_000)).toEqual({ offset: 49_700, anchorIndex: 49_999 });
	});

	it('contains the requested index for any list', () => {
		const directions = fc.constantFrom('forward' as const, 'backward' as const);
		fc.assert(
			fc.property(
				fc.nat(50_000),
				fc.nat(1000),
				directions,
				(index, laterCount, direction) => {
					const { offset } = getWindowPosition(index, index + 1 + laterCount, direction);
					expect(offset >= 0 && offset <= index && index < offset + WINDOW_SIZE).toBe(
						true
					);
				}
			),
			{ seed: 300 }
		);
	});
});
