import { splitIntoBatches } from '@/src/domain/split-into-batches';

import type { SqlClient, SqlTransaction } from './sql-client';

const TRACKS_PER_BATCH = 500;
/** Each commit rewrites most index pages, so the total cost is linear only with a bounded count. */
const MAX_TRANSACTION_COUNT = 12;

export type BatchWriter<Item> = (
	transaction: SqlTransaction,
	batch: readonly Item[]
) => Promise<unknown>;

/**
 * Runs `writeBatch` for each batch of `items`. Other reads run between batches, and other writes
 * between transactions. A rejection leaves the earlier transactions committed.
 */
export async function runBatchedTransactions<Item>(
	sql: SqlClient,
	items: readonly Item[],
	writeBatch: BatchWriter<Item>,
	onCommit?: () => Promise<void>
): Promise<void> {
	if (items.length === 0) return;
	const batches = splitIntoBatches(items, TRACKS_PER_BATCH);
	const batchesPerTransaction = Math.max(1, Math.ceil(batches.length / MAX_TRANSACTION_COUNT));

	await sql.runBulkWrite(async () => {
		for (const transactionBatches of splitIntoBatches(batches, batchesPerTransaction)) {
			await sql.runTransaction(async (transaction) => {
				for (const batch of transactionBatches) await writeBatch(transaction, batch);
			});
			await onCommit?.();
		}
	});
}
