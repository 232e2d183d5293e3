import { describe, expect, it } from 'vitest';

import { createNodeDatabase } from '@/dev/node/node-database';
import { createSqlClient } from '@/src/database/sql-client';

async function createClient() {
	const database = createNodeDatabase(':memory:');
	await database.executeScript('CREATE TABLE items (name TEXT)');
	const sql = createSqlClient(database);
	const insertItem = (name: string, error?: Error) =>
		sql.runTransaction(async (transaction) => {
			await transaction.runStatement('INSERT INTO items VALUES (?)', [name]);
			if (error) throw error;
		});
	return { sql, insertItem };
}

describe('createSqlClient', () => {
	it('returns null from getRow when no row matches', async () => {
		const { sql } = await createClient();

		expect(await sql.getRow('SELECT name FROM items')).toBeNull();
	});

	it('rejects with the error that the transaction threw', async () => {
		const { insertItem } = await createClient();

		await expect(insertItem('first', new Error('write failed'))).rejects.toThrow(
			'write failed'
		);
	});

	it('rolls back only the failed one of two concurrent transactions', async () => {
		const { sql, insertItem } = await createClient();

		await Promise.allSettled([
			insertItem('first', new Error('write failed')),
			insertItem('second'),
		]);

		expect(await sql.getRows('SELECT name FROM items')).toEqual([{ name: 'second' }]);
	});
});
