import { describe, expect, it } from 'vitest';

import { EMPTY_QUEUE, getOrderedTrackIds } from '@/src/domain/queue/queue';
import { moveItem, replaceQueue } from '@/src/domain/queue/queue-edits';
import { restoreItems } from '@/src/domain/queue/queue-restore';
import { shuffleQueue } from '@/src/domain/queue/queue-shuffle';

const QUEUE = replaceQueue(EMPTY_QUEUE, { trackIds: [...'abcd'], startIndex: 1, context: null });

describe('moveItem', () => {
	it.each([
		[1, 2, 'bcad'],
		[4, 0, 'dabc'],
		[1, 99, 'bcda'],
		[99, 0, 'abcd'],
	])('moves item %i to index %i', (itemId, toIndex, expected) => {
		expect(getOrderedTrackIds(moveItem(QUEUE, itemId, toIndex)).join('')).toBe(expected);
	});
});

describe('shuffleQueue', () => {
	it('reaches each order that starts with the current item by one random sequence', () => {
		const randomSequences = [0, 0.4, 0.8].flatMap((first) =>
			[0, 0.5].map((second) => [first, second])
		);

		const orders = randomSequences.map((values) =>
			getOrderedTrackIds(shuffleQueue(QUEUE, () => values.shift()!)).join('')
		);

		expect(orders.sort()).toEqual(['bacd', 'badc', 'bcad', 'bcda', 'bdac', 'bdca']);
	});
});

describe('restoreItems', () => {
	it('adds nothing to a queue that replaced the earlier one', () => {
		const queue = replaceQueue(QUEUE, { trackIds: ['x'], startIndex: 0, context: null });

		const restoredQueue = restoreItems(queue, { previousQueue: QUEUE, itemIds: new Set([1]) });

		expect(getOrderedTrackIds(restoredQueue)).toEqual(['x']);
	});
});
