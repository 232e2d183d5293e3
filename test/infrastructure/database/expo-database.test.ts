import { openDatabaseAsync } from 'expo-sqlite';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createExpoDatabase } from '@/src/infrastructure/database/expo-database';

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));

const connection = {
	execAsync: vi.fn(),
	runAsync: vi.fn(async () => ({ changes: 3, lastInsertRowId: 9 })),
	getAllAsync: vi.fn(async () => [{ title: 'Rain' }]),
};

beforeEach(() => {
	vi.mocked(openDatabaseAsync).mockReset().mockResolvedValue(connection);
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

	it('returns the number of changed rows', async () => {
		expect(await createExpoDatabase().runStatement('DELETE FROM tracks')).toBe(3);
	});
});
