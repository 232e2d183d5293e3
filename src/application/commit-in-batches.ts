import { runBatchedTransactions, type BatchWriter } from '@/src/database/run-batched-transactions';
import type { SqlClient } from '@/src/database/sql-client';

import type { ChangeTopic } from './change-notifier';
import type { ThrottledPublisher } from './throttled-publisher';

interface CommitDependencies {
	readonly sql: SqlClient;
	readonly reporter: Pick<ThrottledPublisher, 'reportChange'>;
}

/** Reports `topics` after each commit. */
export function commitInBatches<Item>(
	{ sql, reporter }: CommitDependencies,
	items: readonly Item[],
	topics: readonly ChangeTopic[],
	writeBatch: BatchWriter<Item>
): Promise<void> {
	return runBatchedTransactions(sql, items, writeBatch, () => reporter.reportChange(...topics));
}
