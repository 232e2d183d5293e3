import type { NamedCollection } from '@/src/domain/collection';

export type AddedBy = 'play' | 'next' | 'enqueue';

/** The items that one action added. `trackIds[n]` belongs to the item `firstItemId + n`. */
export interface QueueBatch {
	readonly firstItemId: number;
	readonly trackIds: readonly string[];
	readonly addedBy: AddedBy;
	readonly context: NamedCollection | null;
}

/**
 * The order is a list of integer ids rather than of objects, so that a queue of 50,000 items is
 * copied and saved within a frame. An operation keeps the identity of each array it does not change.
 */
export interface Queue {
	/** Append-only, with consecutive item ids. A removed item stays here, which permits Undo. */
	readonly batches: readonly QueueBatch[];
	/** The play order. */
	readonly itemIds: readonly number[];
	/** The order to restore when shuffle is turned off; null while it is off. */
	readonly unshuffledItemIds: readonly number[] | null;
	/** Index into `itemIds`; 0 for an empty queue. */
	readonly currentIndex: number;
}

export interface QueueItem extends Pick<QueueBatch, 'addedBy' | 'context'> {
	readonly id: number;
	readonly trackId: string;
}

export const EMPTY_QUEUE: Queue = {
	batches: [],
	itemIds: [],
	unshuffledItemIds: null,
	currentIndex: 0,
};

export function getItem(queue: Queue, index: number): QueueItem {
	const id = queue.itemIds[index] ?? -1;
	const batch = queue.batches.findLast(({ firstItemId }) => firstItemId <= id);
	const trackId = batch?.trackIds[id - batch.firstItemId];
	if (!batch || trackId === undefined) {
		throw new RangeError(
			`index ${index} is out of range for itemCount ${queue.itemIds.length}`
		);
	}
	return { id, trackId, addedBy: batch.addedBy, context: batch.context };
}

export function getCurrentItem(queue: Queue): QueueItem | null {
	return queue.itemIds.length > 0 ? getItem(queue, queue.currentIndex) : null;
}

export function isQueueShuffled(queue: Queue): boolean {
	return queue.unshuffledItemIds !== null;
}

export function getFirstItemId(queue: Queue): number {
	return queue.batches[0]?.firstItemId ?? 1;
}

export function getUnusedItemId(queue: Queue): number {
	const lastBatch = queue.batches.at(-1);
	return lastBatch ? lastBatch.firstItemId + lastBatch.trackIds.length : getFirstItemId(queue);
}

export function getOrderedTrackIds(queue: Queue): string[] {
	return queue.itemIds.map((_itemId, index) => getItem(queue, index).trackId);
}

/** Returns true when the queue holds an item from Play next or Add to queue. */
export function hasUserAddedItems(queue: Queue): boolean {
	const firstBatch = queue.batches.find((batch) => batch.addedBy !== 'play');
	return firstBatch !== undefined && queue.itemIds.some((id) => id >= firstBatch.firstItemId);
}

/** Makes `itemId` current. An id that is not in the queue changes nothing. */
export function selectItem(queue: Queue, itemId: number | undefined): Queue {
	const currentIndex = itemId === undefined ? -1 : queue.itemIds.indexOf(itemId);
	return currentIndex < 0 ? queue : { ...queue, currentIndex };
}

/** Replaces the play order and keeps the current item. */
export function reorderQueue(queue: Queue, itemIds: readonly number[]): Queue {
	return selectItem({ ...queue, itemIds }, queue.itemIds[queue.currentIndex]);
}
