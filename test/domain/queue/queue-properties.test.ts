import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
	EMPTY_QUEUE,
	getCurrentItem,
	getItem,
	getOrderedTrackIds,
	selectItem,
	type Queue,
} from '@/src/domain/queue/queue';
import { addTracks, moveItem, removeItems } from '@/src/domain/queue/queue-edits';
import { restoreItems } from '@/src/domain/queue/queue-restore';
import { shuffleQueue, unshuffleQueue } from '@/src/domain/queue/queue-shuffle';

const PARAMETERS = { seed: 7, numRuns: 200 };

const stepArbitrary = fc.record({
	kind: fc.constantFrom('next', 'enqueue', 'move', 'remove', 'select', 'shuffle', 'unshuffle'),
	trackIds: fc.array(fc.constantFrom('a', 'b', 'c'), { maxLength: 4 }),
	index: fc.nat(20),
	toIndex: fc.integer({ min: -2, max: 20 }),
	randomValue: fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
const queueArbitrary = stepsArbitrary.map((steps) => steps.reduce(applyStep, EMPTY_QUEUE));

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getTargetId({ itemIds }: Queue, { index }: Step) {
	return itemIds[index % itemIds.length] ?? 0;
}

function applyStep(queue: Queue, step: Step): Queue {
	switch (step.kind) {
		case 'next':
		case 'enqueue':
			return addTracks(queue, step.trackIds, step.kind);
		case 'move':
			return moveItem(queue, getTargetId(queue, step), step.toIndex);
		case 'remove':
			return removeItems(queue, new Set([getTargetId(queue, step)]));
		case 'select':
			return selectItem(queue, getTargetId(queue, step));
		case 'shuffle':
			return shuffleQueue(queue, () => step.randomValue);
		case 'unshuffle':
			return unshuffleQueue(queue);
	}
}

function assertEachStep(assertStep: (before: Queue, step: Step, after: Queue) => void) {
	fc.assert(
		fc.property(stepsArbitrary, (steps) => {
			let queue = EMPTY_QUEUE;
			for (const step of steps) {
				const nextQueue = applyStep(queue, step);
				assertStep(queue, step, nextQueue);
				queue = nextQueue;
			}
		}),
		PARAMETERS
	);
}

describe('any sequence of queue operations', () => {
	it('holds exactly the tracks that were added and not removed', () => {
		assertEachStep((before, step, after) => {
			const expected = getOrderedTrackIds(before);
			if (step.kind === 'remove') expected.splice(step.index % expected.length, 1);
			if (step.kind === 'next' || step.kind === 'enqueue') expected.push(...step.trackIds);

			expect(getOrderedTrackIds(after).sort()).toEqual(expected.sort());
		});
	});

	it('has each item once in both orders', () => {
		assertEachStep((_before, _step, { itemIds, unshuffledItemIds }) => {
			expect([...(unshuffledItemIds ?? itemIds)].sort()).toEqual(
				[...new Set(itemIds)].sort()
			);
		});
	});

	it('changes the current item only by selecting another or removing it', () => {
		assertEachStep((before, step, after) => {
			const currentItem = getCurrentItem(before);
			const isRemoved =
				step.kind === 'remove' && getTargetId(before, step) === currentItem?.id;
			if (!currentItem || isRemoved || step.kind === 'select') return;

			expect(getCurrentItem(after)).toEqual(currentItem);
		});
	});
});

describe('any queue', () => {
	it('puts a Play next item directly after the current one', () => {
		const nonEmptyQueueArbitrary = queueArbitrary.filter((queue) => queue.itemIds.length > 0);
		fc.assert(
			fc.property(nonEmptyQueueArbitrary, (queue) => {
				const editedQueue = addTracks(queue, ['new'], 'next');

				expect(getItem(editedQueue, editedQueue.currentIndex + 1).trackId).toBe('new');
			}),
			PARAMETERS
		);
	});

	it('has its earlier order after shuffle on and off', () => {
		fc.assert(
			fc.property(queueArbitrary.map(unshuffleQueue), (queue) => {
				expect(unshuffleQueue(shuffleQueue(queue, () => 0.3))).toEqual(queue);
			}),
			PARAMETERS
		);
	});

	it('has both earlier orders after a removal is undone, even twice', () => {
		fc.assert(
			fc.property(queueArbitrary, fc.array(fc.nat(30)), (previousQueue, removedIds) => {
				const removal = { previousQueue, itemIds: new Set(removedIds) };

				const queue = [removal, removal].reduce(
					restoreItems,
					removeItems(previousQueue, removal.itemIds)
				);

				expect(queue.itemIds).toEqual(previousQueue.itemIds);
				expect(queue.unshuffledItemIds).toEqual(previousQueue.unshuffledItemIds);
			}),
			PARAMETERS
		);
	});
});
