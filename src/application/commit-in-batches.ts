import { runBatchedTransactions, type BatchWriter } from '@/src/database/run-batched-transactions';
import type { SqlClient } from '@/src/database/sql-client';

import type { ChangeTopic } from './change-notifier';
import type { ThrottledPublisher } from './throttled-publisher';

interface CommitDependencies {
	readonly sql: SqlClient;
	readonly reporter: Pick<ThrottledPublisher, 'reportChange'>;
}

/** Reports `topics` after a rejection too, since earlier batches stay committed. */
export async function commitInBatches<Item>(
	{ sql, reporter }: CommitDependencies,
	items: readonly Item[],
	topics: readonly ChangeTopic[],
	writeBatch: BatchWriter<Item>
): Promise<void> {
	if (items.length === 0) return;
	try {
		await runBatchedTransactions(sql, items, writeBatch);
	} finally {
		await reporter.reportChange(...topics);
	}
}
