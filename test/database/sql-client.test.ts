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

	it('returns the values of a column in the order of the query', async () => {
		const { sql, insertItem } = await createClient();
		for (const name of ['007', '"Été"', '[1]']) await insertItem(name);

		const names = await sql.getValues('SELECT name FROM items ORDER BY name DESC');

		expect(names).toEqual(['[1]', '007', '"Été"']);
	});

	it('restores the checkpoint interval after a failed bulk write', async () => {
		const { sql, insertItem } = await createClient();

		const bulkWrite = sql.runBulkWrite(() => insertItem('first', new Error('write failed')));

		await expect(bulkWrite).rejects.toThrow('write failed');
		expect(await sql.getRow('PRAGMA wal_autocheckpoint')).toEqual({ wal_autocheckpoint: 1000 });
	});

	it('keeps the bulk checkpoint interval while an overlapping bulk write runs', async () => {
		const { sql, insertItem } = await createClient();

		const pragmaRow = await sql.runBulkWrite(async () => {
			await sql.runBulkWrite(() => insertItem('first'));
			return sql.getRow('PRAGMA wal_autocheckpoint');
		});

		expect(pragmaRow).toEqual({ wal_autocheckpoint: 16000 });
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
