import { Mutex } from 'async-mutex';

import { logError } from '@/src/domain/log-error';

import type { Database, SqlValue } from './database';
import { BULK_WRITE_PRAGMAS, INTERACTIVE_PRAGMAS } from './pragmas';

export interface SqlReader extends Pick<Database, 'getRows'> {
	/** Resolves with the first row, or null. */
	getRow<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
	/** Resolves with the values of a SELECT that has one column, in its order. */
	getValues<Value extends SqlValue>(
		sql: string,
		parameters?: readonly SqlValue[]
	): Promise<Value[]>;
}

/** Repository functions that write take this type, so no write bypasses the transaction mutex. */
export type SqlTransaction = SqlReader & Database;

export interface SqlClient extends SqlReader {
	/** Runs `work` atomically, after all earlier transactions. Transactions do not nest. */
	runTransaction<Result>(work: (transaction: SqlTransaction) => Promise<Result>): Promise<Result>;
	/** Runs `work`, which opens its own transactions, with the connection tuned for large writes. */
	runBulkWrite<Result>(work: () => Promise<Result>): Promise<Result>;
}

export function createSqlClient(database: Database): SqlClient {
	const transactionMutex = new Mutex();
	const reader = createSqlReader(database);
	let bulkWriteCount = 0;

	/** The checkpoint spares the next small write that cost. It cannot run inside a transaction. */
	function finishBulkWrite(): Promise<void> {
		bulkWriteCount -= 1;
		return transactionMutex
			.runExclusive(async () => {
				if (bulkWriteCount > 0) return;
				await database.executeScript(`${INTERACTIVE_PRAGMAS} PRAGMA wal_checkpoint;`);
			})
			.catch((error: unknown) => logError('The checkpoint after a bulk write failed', error));
	}

	return {
		...reader,
		async runBulkWrite(work) {
			bulkWriteCount += 1;
			try {
				await database.executeScript(BULK_WRITE_PRAGMAS);
				return await work();
			} finally {
				await finishBulkWrite();
			}
		},
		runTransaction: (work) =>
			transactionMutex.runExclusive(async () => {
				await database.executeScript('BEGIN IMMEDIATE');
				try {
					const result = await work({ ...database, ...reader });
					await database.executeScript('COMMIT');
					return result;
				} catch (error) {
					await rollBackTransaction(database);
					throw error;
				}
			}),
	};
}

function createSqlReader(database: Database): SqlReader {
	async function getRow<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null> {
		const [firstRow] = await database.getRows<Row>(sql, parameters);
		return firstRow ?? null;
	}

	return {
		getRow,
		getRows: (sql, parameters) => database.getRows(sql, parameters),
		async getValues(sql, parameters) {
			// One JSON text is much cheaper to pass from native code than a row for each value.
			const row = await getRow<{ json: string }>(
				`WITH result (value) AS (${sql}) SELECT json_group_array(value) AS json FROM result`,
				parameters
			);
			return row ? JSON.parse(row.json) : [];
		},
	};
}

/** SQLite rolls back by itself on a full disk; `ROLLBACK` then fails and must not hide the cause. */
async function rollBackTransaction(database: Database): Promise<void> {
	try {
		await database.executeScript('ROLLBACK');
	} catch (error) {
		logError('ROLLBACK failed', error);
	}
}
