import { Semaphore } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '@/src/database/database';

const DATABASE_NAME = 'spindle.db';
const READ_WEIGHT = 1;
/** Equals the capacity of the semaphore, so a write runs alone. */
const WRITE_WEIGHT = 16;
const RETURNING_CLAUSE = /\bRETURNING\b/;

/**
 * expo-sqlite runs one query as several native calls on a thread pool. A write between two of them
 * can make the query skip or repeat rows, and a concurrent call can replace a write's error message.
 * Therefore reads overlap only with other reads.
 */
export function createExpoDatabase(): Database {
	const semaphore = new Semaphore(WRITE_WEIGHT);
	// Compiling a write includes its triggers, which often costs more than running it.
	const statements = new Map<string, SQLiteStatement>();
	let connection: Promise<SQLiteDatabase> | undefined;

	/** A failed open is not cached, so Retry on the startup error screen opens the file again. */
	function getConnection(): Promise<SQLiteDatabase> {
		connection ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
			connection = undefined;
			throw error;
		});
		return connection;
	}

	function runOperation<Result>(
		weight: number,
		operation: (database: SQLiteDatabase) => Promise<Result>
	): Promise<Result> {
		return semaphore.runExclusive(() => getConnection().then(operation), weight);
	}

	return {
		executeScript: (sql) => runOperation(WRITE_WEIGHT, (database) => database.execAsync(sql)),
		runStatement: (sql, parameters = []) =>
			runOperation(WRITE_WEIGHT, async (database) => {
				const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
				statements.set(sql, statement);
				const { changes } = await statement.executeAsync([...parameters]);
				return changes;
			}),
		getRows: (sql, parameters = []) =>
			runOperation(RETURNING_CLAUSE.test(sql) ? WRITE_WEIGHT : READ_WEIGHT, (database) =>
				database.getAllAsync(sql, [...parameters])
			),
	};
}
