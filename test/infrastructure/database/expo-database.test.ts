import { setImmediate } from 'node:timers/promises';
import { openDatabaseAsync } from 'expo-sqlite';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createExpoDatabase } from '@/src/infrastructure/database/expo-database';

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));

const statement = { executeAsync: vi.fn(async () => ({ changes: 3 })) };
const connection = {
	execAsync: vi.fn(),
	prepareAsync: vi.fn(async () => statement),
	getAllAsync: vi.fn(async () => [{ title: 'Rain' }]),
};

function recordConcurrency() {
	const concurrency = { count: 0, maxCount: 0 };
	async function runCall<Result>(result: Result) {
		concurrency.count += 1;
		concurrency.maxCount = Math.max(concurrency.maxCount, concurrency.count);
		await setImmediate();
		concurrency.count -= 1;
		return result;
	}
	connection.execAsync.mockImplementation(() => runCall(undefined));
	statement.executeAsync.mockImplementation(() => runCall({ changes: 0 }));
	connection.getAllAsync.mockImplementation(() => runCall([]));
	return concurrency;
}

beforeEach(() => {
	vi.resetAllMocks();
	vi.mocked(openDatabaseAsync).mockResolvedValue(connection);
});

describe('createExpoDatabase', () => {
	it('opens one connection for concurrent calls', async () => {
		const database = createExpoDatabase();

		await Promise.all([database.executeScript('VACUUM'), database.getRows('SELECT 1')]);

		expect(openDatabaseAsync).toHaveBeenCalledExactlyOnceWith('spindle.db');
	});

	it('opens again after a failed open', async () => {
		vi.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));
		const database = createExpoDatabase();
		await expect(database.getRows('SELECT title')).rejects.toThrow('disk I/O error');

		expect(await database.getRows('SELECT title')).toEqual([{ title: 'Rain' }]);
	});

	it('binds parameters as one array', async () => {
		await createExpoDatabase().getRows('SELECT ?, ?', ["it's", null]);

		expect(connection.getAllAsync).toHaveBeenLastCalledWith('SELECT ?, ?', ["it's", null]);
	});

	it.each([
		['SELECT title FROM tracks', 2],
		['DELETE FROM tracks RETURNING id', 1],
	])('runs a query and "%s" with at most %i in flight', async (sql, expectedCount) => {
		const concurrency = recordConcurrency();
		const database = createExpoDatabase();

		await Promise.all([database.getRows('SELECT 1'), database.getRows(sql)]);

		expect(concurrency.maxCount).toBe(expectedCount);
	});

	it('overlaps neither a statement nor a script with a query', async () => {
		const concurrency = recordConcurrency();
		const database = createExpoDatabase();

		await Promise.all([
			database.getRows('SELECT 1'),
			database.runStatement('DELETE FROM tracks'),
			database.getRows('SELECT 2'),
			database.executeScript('COMMIT'),
		]);

		expect(concurrency.maxCount).toBe(1);
	});

	it('compiles a repeated statement once', async () => {
		const database = createExpoDatabase();

		await database.runStatement('DELETE FROM tracks WHERE id = ?', ['first']);
		await database.runStatement('DELETE FROM tracks WHERE id = ?', ['second']);

		expect(connection.prepareAsync).toHaveBeenCalledOnce();
		expect(statement.executeAsync.mock.calls).toEqual([[['first']], [['second']]]);
	});

	it('returns the number of changed rows', async () => {
		expect(await createExpoDatabase().runStatement('DELETE FROM tracks')).toBe(3);
	});
});
