import { clampNumber } from '@/src/domain/clamp-number';
import type { NamedCollection } from '@/src/domain/collection';

import { getUnusedItemId, reorderQueue, type AddedBy, type Queue, type QueueBatch } from './queue';

interface QueueContents {
	readonly trackIds: readonly string[];
	readonly startIndex: number;
	readonly context: NamedCollection | null;
}

/** Returns an unshuffled queue that shares no item id with `queue`. */
export function replaceQueue(
	queue: Queue,
	{ trackIds, startIndex, context }: QueueContents
): Queue {
	const batch: QueueBatch = {
		firstItemId: getUnusedItemId(queue),
		trackIds,
		addedBy: 'play',
		context,
	};
	return {
		batches: [batch],
		itemIds: listItemIds(batch),
		unshuffledItemIds: null,
		currentIndex: clampNumber(startIndex, 0, trackIds.length - 1),
	};
}

/** Adds items after the current one (`next`) or at the end (`enqueue`), in both orders. */
export function addTracks(
	queue: Queue,
	trackIds: readonly string[],
	addedBy: Exclude<AddedBy, 'play'>
): Queue {
	if (trackIds.length === 0) return queue;
	const batch: QueueBatch = {
		firstItemId: getUnusedItemId(queue),
		trackIds,
		addedBy,
		context: null,
	};
	const addedIds = listItemIds(batch);
	const currentItemId = queue.itemIds[queue.currentIndex] ?? -1;
	const insertIds = (itemIds: readonly number[]): number[] => {
		const index = addedBy === 'next' ? itemIds.indexOf(currentItemId) + 1 : itemIds.length;
		return itemIds.slice(0, index).concat(addedIds, itemIds.slice(index));
	};
	return {
		batches: [...queue.batches, batch],
		itemIds: insertIds(queue.itemIds),
		unshuffledItemIds: queue.unshuffledItemIds && insertIds(queue.unshuffledItemIds),
		currentIndex: queue.currentIndex,
	};
}

/** Changes the play order only, so a move under shuffle ends when shuffle is turned off. */
export function moveItem(queue: Queue, itemId: number, toIndex: number): Queue {
	const fromIndex = queue.itemIds.indexOf(itemId);
	if (fromIndex < 0) return queue;
	const itemIds = queue.itemIds.slice();
	itemIds.splice(fromIndex, 1);
	itemIds.splice(clampNumber(toIndex, 0, itemIds.length), 0, itemId);
	return reorderQueue(queue, itemIds);
}

/** A removed current item is succeeded by the next remaining one, or else by the first. */
export function removeItems(queue: Queue, removedIds: ReadonlySet<number>): Queue {
	const precedingIds = omitIds(queue.itemIds.slice(0, queue.currentIndex), removedIds);
	const remainingIds = omitIds(queue.itemIds.slice(queue.currentIndex), removedIds);
	if (precedingIds.length + remainingIds.length === queue.itemIds.length) return queue;
	return {
		batches: queue.batches,
		itemIds: precedingIds.concat(remainingIds),
		unshuffledItemIds: queue.unshuffledItemIds && omitIds(queue.unshuffledItemIds, removedIds),
		currentIndex: remainingIds.length > 0 ? precedingIds.length : 0,
	};
}

function omitIds(order: readonly number[], removedIds: ReadonlySet<number>): readonly number[] {
	if (removedIds.size !== 1) return order.filter((itemId) => !removedIds.has(itemId));
	// Without a JIT, `indexOf` is many times faster than a callback for each element.
	const [removedId = -1] = removedIds;
	const index = order.indexOf(removedId);
	return index < 0 ? order : order.slice(0, index).concat(order.slice(index + 1));
}

function listItemIds({ firstItemId, trackIds }: QueueBatch): number[] {
	return trackIds.map((_trackId, offset) => firstItemId + offset);
}
