import { splitIntoBatches } from './split-into-batches';

/** A batch takes a few milliseconds of the JavaScript thread. */
export const ITEMS_PER_YIELD = 500;

/** Yields to the event loop. Rejects with a `CancellationError` once its task is cancelled. */
export type YieldControl = () => Promise<void>;

export async function forEachYielding<Item>(
	items: readonly Item[],
	yieldControl: YieldControl,
	visitItem: (item: Item, index: number) => void
): Promise<void> {
	let index = 0;
	for (const batch of splitIntoBatches(items, ITEMS_PER_YIELD)) {
		await yieldControl();
		for (const item of batch) {
			visitItem(item, index);
			index += 1;
		}
	}
}

export async function mapYielding<Item, Result>(
	items: readonly Item[],
	yieldControl: YieldControl,
	mapItem: (item: Item) => Result
): Promise<Result[]> {
	const results: Result[] = [];
	await forEachYielding(items, yieldControl, (item) => results.push(mapItem(item)));
	return results;
}

export async function filterYielding<Item>(
	items: readonly Item[],
	yieldControl: YieldControl,
	isIncluded: (item: Item) => boolean
): Promise<Item[]> {
	const includedItems: Item[] = [];
	await forEachYielding(items, yieldControl, (item) => {
		if (isIncluded(item)) includedItems.push(item);
	});
	return includedItems;
}
