import type { SqlReader, SqlTransaction } from '@/src/database/sql-client';
import type { AddedBy, Queue, QueueBatch } from '@/src/domain/queue/queue';

interface BatchRow {
	readonly firstItemId: number;
	readonly addedBy: AddedBy;
	readonly context: string | null;
	readonly trackIds: string;
}

interface OrderRow {
	readonly kind: 'play' | 'unshuffled';
	readonly currentIndex: number | null;
	readonly itemIds: string;
}

const REPLACE_ORDER_SQL =
	'INSERT OR REPLACE INTO queue_orders (kind, current_index, item_ids) VALUES (?, ?, ?)';

export async function getStoredQueue(sql: SqlReader): Promise<Queue> {
	const batchRows = await sql.getRows<BatchRow>(
		`SELECT first_item_id AS firstItemId, added_by AS addedBy, context, track_ids AS trackIds
		FROM queue_batches ORDER BY first_item_id`
	);
	const orderRows = await sql.getRows<OrderRow>(
		'SELECT kind, current_index AS currentIndex, item_ids AS itemIds FROM queue_orders'
	);
	const playOrder = orderRows.find((row) => row.kind === 'play');
	const unshuffledOrder = orderRows.find((row) => row.kind === 'unshuffled');
	return {
		batches: batchRows.map((row) => ({
			...row,
			context: row.context === null ? null : JSON.parse(row.context),
			trackIds: row.trackIds.split(','),
		})),
		itemIds: playOrder ? JSON.parse(playOrder.itemIds) : [],
		unshuffledItemIds: unshuffledOrder ? JSON.parse(unshuffledOrder.itemIds) : null,
		currentIndex: playOrder?.currentIndex ?? 0,
	};
}

/** Writes the parts of `queue` that are not identical to those of `storedQueue`. */
export async function updateStoredQueue(
	transaction: SqlTransaction,
	storedQueue: Queue,
	queue: Queue
): Promise<void> {
	const { batches, itemIds, unshuffledItemIds, currentIndex } = queue;
	if (batches !== storedQueue.batches) {
		await updateBatches(transaction, storedQueue.batches, batches);
	}
	await transaction.runStatement(REPLACE_ORDER_SQL, [
		'play',
		currentIndex,
		JSON.stringify(itemIds),
	]);
	if (unshuffledItemIds === null) {
		await transaction.runStatement("DELETE FROM queue_orders WHERE kind = 'unshuffled'");
	} else if (unshuffledItemIds !== storedQueue.unshuffledItemIds) {
		await transaction.runStatement(REPLACE_ORDER_SQL, [
			'unshuffled',
			null,
			JSON.stringify(unshuffledItemIds),
		]);
	}
}

async function updateBatches(
	transaction: SqlTransaction,
	storedBatches: readonly QueueBatch[],
	batches: readonly QueueBatch[]
): Promise<void> {
	const keptBatches = batches.filter((batch, index) => batch === storedBatches[index]);
	await transaction.runStatement(
		'DELETE FROM queue_batches WHERE first_item_id NOT IN (SELECT value FROM json_each(?))',
		[JSON.stringify(keptBatches.map((batch) => batch.firstItemId))]
	);
	for (const { firstItemId, addedBy, context, trackIds } of batches.slice(keptBatches.length)) {
		await transaction.runStatement(
			'INSERT INTO queue_batches (first_item_id, added_by, context, track_ids) VALUES (?, ?, ?, ?)',
			[firstItemId, addedBy, context && JSON.stringify(context), trackIds.join(',')]
		);
	}
}
