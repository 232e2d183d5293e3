import type { SqlValue } from '@/src/database/database';

import type { TestApp } from './test-app';

/** Returns a signal that aborts when the app runs a statement that contains `sqlFragment`. */
export function abortOnStatement({ device }: Pick<TestApp, 'device'>, sqlFragment: string) {
	const { database } = device.adapters;
	const { getRows, runStatement } = database;
	const controller = new AbortController();

	database.getRows = <Row>(sql: string, parameters?: readonly SqlValue[]) => {
		if (sql.includes(sqlFragment)) controller.abort();
		return getRows<Row>(sql, parameters);
	};
	database.runStatement = (sql, parameters) => {
		if (sql.includes(sqlFragment)) controller.abort();
		return runStatement(sql, parameters);
	};
	return controller.signal;
}
