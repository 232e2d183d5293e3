import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/src/database/database';

const DATABASE_NAME = 'spindle.db';

export function createExpoDatabase(): Database {
	let connection: Promise<SQLiteDatabase> | undefined;

	/** A failed open is not cached, so Retry on the startup error screen opens the file again. */
	function getConnection(): Promise<SQLiteDatabase> {
		connection ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
			connection = undefined;
			throw error;
		});
		return connection;
	}

	return {
		executeScript: async (sql) => (await getConnection()).execAsync(sql),
		async runStatement(sql, parameters = []) {
			const { changes } = await (await getConnection()).runAsync(sql, [...parameters]);
			return changes;
		},
		getRows: async (sql, parameters = []) =>
			(await getConnection()).getAllAsync(sql, [...parameters]),
	};
}
