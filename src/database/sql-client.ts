import { Mutex } from 'async-mutex';

import { logError } from '@/src/domain/log-error';

import type { Database, SqlValue } from './database';

export interface SqlReader extends Pick<Database, 'getRows'> {
	/** Resolves with the first row, or null. */
	getRow<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
}

/** Repository functions that write take this type, so no write bypasses the transaction mutex. */
export type SqlTransaction = SqlReader & Database;

export interface SqlClient extends SqlReader {
	/** Runs `work` atomically, after all earlier transactions. Transactions do not nest. */
	runTransaction<Result>(work: (transaction: SqlTransaction) => Promise<Result>): Promise<Result>;
}

export function createSqlClient(database: Database): SqlClient {
	const transactionMutex = new Mutex();
	const reader: SqlReader = {
		getRows: (sql, parameters) => database.getRows(sql, parameters),
		async getRow<Row>(sql: string, parameters?: readonly SqlValue[]) {
			const [firstRow] = await database.getRows<Row>(sql, parameters);
			return firstRow ?? null;
		},
	};

	return {
		...reader,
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

/** SQLite rolls back by itself on a full disk; `ROLLBACK` then fails and must not hide the cause. */
async function rollBackTransaction(database: Database): Promise<void> {
	try {
		await database.executeScript('ROLLBACK');
	} catch (error) {
		logError('ROLLBACK failed', error);
	}
}
