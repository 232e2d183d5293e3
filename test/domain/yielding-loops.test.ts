import { describe, expect, it, vi } from 'vitest';

import { CancellationError } from '@/src/domain/cancellation-error';
import { filterYielding, forEachYielding, mapYielding } from '@/src/domain/yielding-loops';
import { skipYield } from '@/test/support/skip-yield';

const ITEMS = Array.from({ length: 1200 }, (_, index) => index);

describe('forEachYielding', () => {
	it('yields before every 500 items', async () => {
		const visitItem = vi.fn();
		const visitCounts: number[] = [];

		await forEachYielding(
			ITEMS,
			async () => void visitCounts.push(visitItem.mock.calls.length),
			visitItem
		);

		expect(visitCounts).toEqual([0, 500, 1000]);
	});

	it('continues the index across batches', async () => {
		const visitItem = vi.fn();

		await forEachYielding(ITEMS, skipYield, visitItem);

		expect(visitItem).toHaveBeenLastCalledWith(1199, 1199);
	});

	it('visits no item after yieldControl rejects', async () => {
		const visitItem = vi.fn();
		const yieldControl = vi
			.fn()
			.mockResolvedValueOnce(undefined)
			.mockRejectedValue(new CancellationError());

		await expect(forEachYielding(ITEMS, yieldControl, visitItem)).rejects.toThrow(
			CancellationError
		);

		expect(visitItem).toHaveBeenCalledTimes(500);
	});
});

describe('mapYielding', () => {
	it('keeps the order of items', async () => {
		expect(await mapYielding([3, 1, 2], skipYield, String)).toEqual(['3', '1', '2']);
	});
});

describe('filterYielding', () => {
	it('collects the included items of every batch', async () => {
		expect(await filterYielding(ITEMS, skipYield, (item) => item % 550 === 0)).toEqual([
			0, 550, 1100,
		]);
	});
});
