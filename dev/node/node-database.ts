import BetterSqlite3 from 'better-sqlite3';

import type { Database } from '@/src/database/database';

export interface NodeDatabase extends Database {
	close(): void;
}

export function createNodeDatabase(filePath: string): NodeDatabase {
	let connection: BetterSqlite3.Database | undefined;
	const getConnection = (): BetterSqlite3.Database => (connection ??= openConnection(filePath));
	const statements = new Map<string, BetterSqlite3.Statement>();

	return {
		async executeScript(sql) {
			getConnection().exec(sql);
		},
		async runStatement(sql, parameters = []) {
			// The phone's adapter reuses these statements too.
			const statement = statements.get(sql) ?? getConnection().prepare(sql);
			statements.set(sql, statement);
			return statement.run(...parameters).changes;
		},
		async getRows<Row>(sql: string, parameters: readonly unknown[] = []) {
			return getConnection()
				.prepare<unknown[], Row>(sql)
				.all(...parameters);
		},
		close: () => connection?.close(),
	};
}

function openConnection(filePath: string): BetterSqlite3.Database {
	const connection = new BetterSqlite3(filePath);
	// expo-sqlite is compiled with this default.
	connection.pragma('temp_store = MEMORY');
	return connection;
}
