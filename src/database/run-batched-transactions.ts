import { splitIntoBatches } from '@/src/domain/split-into-batches';

import type { SqlClient, SqlTransaction } from './sql-client';

export const TRACKS_PER_TRANSACTION = 500;

export type BatchWriter<Item> = (
	transaction: SqlTransaction,
	batch: readonly Item[]
) => Promise<unknown>;

/**
 * Runs `writeBatch` in one transaction for each batch of `items`, so that playback and lists can use
 * the connection in between. A rejection leaves the earlier batches committed.
 */
export async function runBatchedTransactions<Item>(
	sql: SqlClient,
	items: readonly Item[],
	writeBatch: BatchWriter<Item>
): Promise<void> {
	for (const batch of splitIntoBatches(items, TRACKS_PER_TRANSACTION)) {
		await sql.runTransaction((transaction) => writeBatch(transaction, batch));
	}
}
