import type { Database } from '@/src/database/database';
import { CONNECTION_PRAGMAS } from '@/src/database/pragmas';
import { createSqlClient } from '@/src/database/sql-client';

import { ARTWORK_SCHEMA } from './version-1/artwork';
import { CATALOG_SCHEMA } from './version-1/catalog';
import { FILE_JOURNAL_SCHEMA } from './version-1/file-journal';
import { NETWORK_SCHEMA } from './version-1/network';
import { PLAYBACK_SCHEMA } from './version-1/playback';
import { PLAYLISTS_SCHEMA } from './version-1/playlists';
import { TRACKS_SCHEMA } from './version-1/tracks';
import { VISIBILITY_SCHEMA } from './version-1/visibility';

/** Element N holds the scripts that upgrade `user_version` N to N + 1. Released ones never change. */
const MIGRATIONS: readonly (readonly string[])[] = [
	[
		TRACKS_SCHEMA,
		VISIBILITY_SCHEMA,
		ARTWORK_SCHEMA,
		PLAYLISTS_SCHEMA,
		PLAYBACK_SCHEMA,
		FILE_JOURNAL_SCHEMA,
		NETWORK_SCHEMA,
		CATALOG_SCHEMA,
	],
];

/** Configures the connection and applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
	await database.executeScript(CONNECTION_PRAGMAS);
	const sql = createSqlClient(database);
	const versionRow = await sql.getRow<{ user_version: number }>('PRAGMA user_version');
	const storedVersion = versionRow?.user_version ?? 0;
	if (storedVersion > MIGRATIONS.length) {
		throw new Error(
			`Database version ${storedVersion} is newer than supported version ${MIGRATIONS.length}`
		);
	}

	for (const [version, scripts] of MIGRATIONS.entries()) {
		if (version < storedVersion) continue;
		await sql.runTransaction((transaction) =>
			transaction.executeScript(`${scripts.join('\n')} PRAGMA user_version = ${version + 1};`)
		);
	}
}
