import { expect, it } from 'vitest';

import { createNodeDatabase } from '@/dev/node/node-database';
import { getTrackIds } from '@/src/database/catalog/track-queries';
import { selectTracks } from '@/src/database/catalog/track-selections';
import { migrateDatabase } from '@/src/database/migrations/migrate-database';
import { getBlacklistPage } from '@/src/database/blacklist/blacklist-repository';
import { getAvailableUris } from '@/src/database/locker/locker-track-repository';
import { getExcludedTrackIds } from '@/src/database/playback/playback-track-repository';
import { createSqlClient, type SqlReader } from '@/src/database/sql-client';
import { SORT_FIELDS } from '@/src/domain/catalog/library-list';
import type { CollectionRef } from '@/src/domain/collection';
import type { SortOrder } from '@/src/domain/settings';

const TRACK_TABLE_SCAN = /SCAN (tracks|track_artists)\b/;

/** Collections that can hold most of a library. */
const LARGE_LISTS: [CollectionRef, SortOrder?][] = [
	...SORT_FIELDS.tracks.flatMap((field): [CollectionRef, SortOrder][] => [
		[{ kind: 'library' }, { field, isDescending: false }],
		[{ kind: 'library' }, { field, isDescending: true }],
	]),
	[{ kind: 'albumArtist', artistKey: '' }],
	[{ kind: 'genre', genreKey: '' }],
	[{ kind: 'directory', path: '/Music' }],
	[{ kind: 'smartPlaylist', smartRule: 'topRated' }],
	[{ kind: 'smartPlaylist', smartRule: 'recentAdded' }],
];

async function getQueryPlan(runQuery: (sql: SqlReader) => Promise<unknown>) {
	const database = createNodeDatabase(':memory:');
	await migrateDatabase(database);
	const steps: { detail: string }[] = [];
	await runQuery(
		createSqlClient({
			...database,
			async getRows(query, parameters) {
				steps.push(
					...(await database.getRows<{ detail: string }>(
						`EXPLAIN QUERY PLAN ${query}`,
						parameters
					))
				);
				return [];
			},
		})
	);
	database.close();
	return steps.map(({ detail }) => detail).join('\n');
}

it.each(LARGE_LISTS.map((list) => [list]))(
	'pages %j from one index without sorting',
	async (list) => {
		const plan = await getQueryPlan((sql) => getTrackIds(sql, selectTracks(...list)));

		expect(plan).toContain('SEARCH item USING COVERING INDEX');
		expect(plan).not.toContain('TEMP B-TREE');
	}
);

it.each([
	`SELECT id FROM computed_hidden_tracks WHERE id = 'id'`,
	`SELECT DISTINCT track_id FROM track_blacklist_keys WHERE type = 'artist' AND key = 'mara'`,
])('scans no track table in the trigger query %s', async (query) => {
	expect(await getQueryPlan((sql) => sql.getRows(query))).not.toMatch(TRACK_TABLE_SCAN);
});

it.each([
	['the excluded queue items', getExcludedTrackIds],
	['the available cloud tracks', getAvailableUris],
])('scans no track table at startup to find %s', async (_description, runQuery) => {
	expect(await getQueryPlan(runQuery)).not.toMatch(TRACK_TABLE_SCAN);
});

it('scans no track table to list blacklist entries', async () => {
	const plan = await getQueryPlan((sql) => getBlacklistPage(sql, { offset: 0, limit: 1 }));

	expect(plan).not.toMatch(TRACK_TABLE_SCAN);
});
