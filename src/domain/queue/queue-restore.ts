import { reorderQueue, type Queue } from './queue';

export interface QueueRemoval {
	/** The queue before the removal. */
	readonly previousQueue: Queue;
	readonly itemIds: ReadonlySet<number>;
}

const START_OF_QUEUE = -1;

/** Returns false for an empty removal and for a queue that has been replaced since the removal. */
export function canRestoreItems(queue: Queue, { previousQueue, itemIds }: QueueRemoval): boolean {
	return queue.batches[0] === previousQueue.batches[0] && itemIds.size > 0;
}

/** Reinserts removed items, keeping the current item and every edit made since the removal. */
export function restoreItems(queue: Queue, removal: QueueRemoval): Queue {
	if (!canRestoreItems(queue, removal)) return queue;
	const { previousQueue, itemIds } = removal;
	const previousUnshuffledIds = previousQueue.unshuffledItemIds ?? previousQueue.itemIds;
	if (!queue.unshuffledItemIds) {
		return reorderQueue(queue, reinsertIds(queue.itemIds, previousUnshuffledIds, itemIds));
	}
	return {
		...reorderQueue(queue, reinsertIds(queue.itemIds, previousQueue.itemIds, itemIds)),
		unshuffledItemIds: reinsertIds(queue.unshuffledItemIds, previousUnshuffledIds, itemIds),
	};
}

/** Inserts each of `restoredIds` after its nearest predecessor that `order` still contains. */
function reinsertIds(
	order: readonly number[],
	previousOrder: readonly number[],
	restoredIds: ReadonlySet<number>
): number[] {
	return (
		reinsertSingleId(order, previousOrder, restoredIds) ??
		reinsertAllIds(order, previousOrder, restoredIds)
	);
}

/** Returns null unless `restoredIds` is one absent id whose direct predecessor is in `order`. */
function reinsertSingleId(
	order: readonly number[],
	previousOrder: readonly number[],
	restoredIds: ReadonlySet<number>
): number[] | null {
	const [restoredId = START_OF_QUEUE] = restoredIds;
	if (restoredIds.size !== 1 || order.includes(restoredId)) return null;
	const previousIndex = previousOrder.indexOf(restoredId);
	const index = order.indexOf(previousOrder[previousIndex - 1] ?? START_OF_QUEUE) + 1;
	if (index === 0 && previousIndex !== 0) return null;
	return order.slice(0, index).concat([restoredId], order.slice(index));
}

function reinsertAllIds(
	order: readonly number[],
	previousOrder: readonly number[],
	restoredIds: ReadonlySet<number>
): number[] {
	const presentIds = new Set(order);
	const idsByPredecessor = new Map<number, number[]>();
	let predecessorId = START_OF_QUEUE;
	for (const itemId of previousOrder) {
		if (presentIds.has(itemId)) {
			predecessorId = itemId;
		} else if (restoredIds.has(itemId)) {
			const successorIds = idsByPredecessor.get(predecessorId) ?? [];
			successorIds.push(itemId);
			idsByPredecessor.set(predecessorId, successorIds);
		}
	}

	const restoredOrder = idsByPredecessor.get(START_OF_QUEUE) ?? [];
	for (const itemId of order) {
		restoredOrder.push(itemId);
		idsByPredecessor.get(itemId)?.forEach((successorId) => restoredOrder.push(successorId));
	}
	return restoredOrder;
}
