import type { ChangeTopic } from '@/src/application/change-notifier';
import { runBatchedTransactions, type BatchWriter } from '@/src/database/run-batched-transactions';

import type { ScanPass } from './scan-pass';

/** Reports `topics` after a rejection too, since earlier batches stay committed. */
export async function commitInBatches<Item>(
	{ sql, reporter }: Pick<ScanPass, 'sql' | 'reporter'>,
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
