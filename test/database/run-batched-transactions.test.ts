import { describe, expect, it, vi } from 'vitest';

import { createNodeDatabase } from '@/dev/node/node-database';
import { runBatchedTransactions } from '@/src/database/run-batched-transactions';
import { createSqlClient } from '@/src/database/sql-client';

async function writeItems(itemCount: number) {
	const sql = createSqlClient(createNodeDatabase(':memory:'));
	const runTransaction = vi.spyOn(sql, 'runTransaction');
	const items = Array.from({ length: itemCount }, (_, index) => index);
	const batches: (readonly number[])[] = [];
	await runBatchedTransactions(sql, items, async (_transaction, batch) => batches.push(batch));
	return { items, batches, transactionCount: runTransaction.mock.calls.length };
}

describe('runBatchedTransactions', () => {
	it('writes each item once, in order', async () => {
		const { items, batches } = await writeItems(6501);

		expect(batches.flat()).toEqual(items);
	});

	it.each([
		[0, 0],
		[1001, 3],
		[50_000, 12],
	])('writes %i items in %i transactions', async (itemCount, expectedCount) => {
		const { transactionCount } = await writeItems(itemCount);

		expect(transactionCount).toBe(expectedCount);
	});
});
