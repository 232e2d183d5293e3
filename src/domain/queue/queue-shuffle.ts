import { reorderQueue, type Queue } from './queue';

/** Puts the current item first and the others in random order. `getRandom` returns [0, 1). */
export function shuffleQueue(queue: Queue, getRandom: () => number): Queue {
	const itemIds = queue.itemIds.slice();
	swapElements(itemIds, 0, queue.currentIndex);
	for (let index = itemIds.length - 1; index > 1; index -= 1) {
		swapElements(itemIds, index, 1 + Math.floor(getRandom() * index));
	}
	const unshuffledItemIds = queue.unshuffledItemIds ?? queue.itemIds;
	return { ...queue, itemIds, unshuffledItemIds, currentIndex: 0 };
}

export function unshuffleQueue(queue: Queue): Queue {
	const itemIds = queue.unshuffledItemIds ?? queue.itemIds;
	return { ...reorderQueue(queue, itemIds), unshuffledItemIds: null };
}

function swapElements(itemIds: number[], firstIndex: number, secondIndex: number): void {
	const firstId = itemIds[firstIndex];
	const secondId = itemIds[secondIndex];
	if (firstId === undefined || secondId === undefined) return;
	itemIds[firstIndex] = secondId;
	itemIds[secondIndex] = firstId;
}
