import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/src/database/database';
import { createExpoDatabase } from '@/src/infrastructure/database/expo-database';

import { trackPendingCall } from './pending-calls';
import { getDatabaseState, previewOptions } from './preview-options';

const DATABASE_NAME = 'spindle.db';

export function createBrowserDatabase(): Database {
	const { databaseSnapshotUrl } = previewOptions;
	const database = createExpoDatabase();
	const snapshotImport = databaseSnapshotUrl && importSnapshot(databaseSnapshotUrl);

	return {
		runStatement: (sql, parameters) => trackPendingCall(database.runStatement(sql, parameters)),
		// The first call of every startup is a script.
		async executeScript(sql) {
			await snapshotImport;
			return trackPendingCall(database.executeScript(sql));
		},
		async getRows(sql, parameters) {
			while (getDatabaseState() === 'stalled') await waitForHashChange();
			if (getDatabaseState() === 'failing') throw new Error('disk I/O error');
			return trackPendingCall(database.getRows(sql, parameters));
		},
	};
}

async function importSnapshot(snapshotUrl: string): Promise<void> {
	const response = await fetch(snapshotUrl);
	const bytes = new Uint8Array(await response.arrayBuffer());
	const sourceDatabase = await deserializeDatabaseAsync(bytes);
	const destDatabase = await openDatabaseAsync(DATABASE_NAME);
	await backupDatabaseAsync({ sourceDatabase, destDatabase });
	await sourceDatabase.closeAsync();
	await destDatabase.closeAsync();
}

function waitForHashChange(): Promise<unknown> {
	return new Promise((resolve) => window.addEventListener('hashchange', resolve, { once: true }));
}
