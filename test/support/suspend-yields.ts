import { Semaphore } from 'async-mutex';

import type { SqlValue } from '@/src/database/database';

import type { TestApp } from './test-app';

/** Suspends every task at its next `YieldControl` call. Returns a function that resumes them. */
export function suspendYields({ device }: Pick<TestApp, 'device'>) {
	const { database } = device.adapters;
	const { getRows } = database;
	const semaphore = new Semaphore(0);

	database.getRows = async <Row>(sql: string, parameters?: readonly SqlValue[]) => {
		if (sql === 'SELECT 1') await semaphore.waitForUnlock();
		return getRows<Row>(sql, parameters);
	};
	return async () => semaphore.release();
}
