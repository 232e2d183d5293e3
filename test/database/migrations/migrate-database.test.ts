import { describe, expect, it } from 'vitest';

import { createNodeDatabase } from '@/dev/node/node-database';
import { migrateDatabase } from '@/src/database/migrations/migrate-database';

describe('migrateDatabase', () => {
	it('upgrades an empty database to version 1', async () => {
		const database = createNodeDatabase(':memory:');

		await migrateDatabase(database);

		expect(await database.getRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
	});

	it('refuses a database of a newer version', async () => {
		const database = createNodeDatabase(':memory:');
		await database.executeScript('PRAGMA user_version = 99');

		await expect(migrateDatabase(database)).rejects.toThrow('Database version 99 is newer');
	});

	it('leaves no table behind when a migration fails', async () => {
		const database = createNodeDatabase(':memory:');
		await database.executeScript('CREATE TABLE playlists (id)');

		await expect(migrateDatabase(database)).rejects.toThrow('already exists');

		expect(await database.getRows('SELECT name FROM sqlite_schema')).toEqual([
			{ name: 'playlists' },
		]);
	});
});
