import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { createNodeDatabase } from '@/dev/node/node-database';
import { getGroupPage } from '@/src/application/services/catalog/library-lists';
import { refreshGroups } from '@/src/application/services/catalog/refresh-groups';
import { countRows, UNLIMITED_RANGE } from '@/src/database/catalog/query-helpers';
import { getTrackIds } from '@/src/database/catalog/track-queries';
import { selectTracks } from '@/src/database/catalog/track-selections';
import { migrateDatabase } from '@/src/database/migrations/migrate-database';
import { createSqlClient, type SqlClient } from '@/src/database/sql-client';
import { GROUP_KIND_BY_LIST } from '@/src/domain/catalog/group';
import type { GroupList } from '@/src/domain/catalog/library-list';
import { seedTracks, type TrackSeed } from '@/test/support/seed-tracks';

import {
	computeGroupTotals,
	computePlayableTracks,
	computeVisibleTracks,
} from './expected-catalog';

// Shrinking a failure takes minutes; remove `endOnFailure` to get a minimal counterexample.
const PROPERTY_OPTIONS = { seed: 50_000, numRuns: 40, endOnFailure: true };

/** A track to insert or re-index, or an SQL script. */
type Write = TrackSeed | string;

const uriArbitrary = fc.constantFrom('/a/1.mp3', '/a/2.mp3', '/a/3.mp3', '/b/1.mp3', 'locker:1');

const seedArbitrary = fc.record({
	uri: uriArbitrary,
	title: fc.constantFrom('One', 'Two'),
	artist: fc.constantFrom(null, 'Mara', 'MARA', 'Moss', 'Moss feat. Mara', 'Zed'),
	albumArtist: fc.constantFrom(null, 'Mara'),
	album: fc.constantFrom(null, 'Dreams', 'DREAMS'),
	genre: fc.constantFrom(null, 'Folk', 'folk'),
	year: fc.constantFrom(null, 1999, 2005),
	trackNumber: fc.constantFrom(null, 1, 2),
	artPath: fc.constantFrom(null, 'a.jpg', 'b.jpg'),
	durationMs: fc.constantFrom(1000, 2000),
});

const scriptArbitrary = fc
	.tuple(uriArbitrary, fc.constantFrom('first', 'second'), fc.constantFrom('mara', 'moss', ''))
	.chain(([uri, libraryId, artistKey]) => {
		const where = `WHERE uri = '${uri}'`;
		const trackId = `(SELECT id FROM tracks ${where})`;
		const insertEntry = 'INSERT OR IGNORE INTO blacklist_entries (id, type, key, created_at)';
		return fc.constantFrom(
			`DELETE FROM tracks ${where}`,
			`UPDATE tracks SET is_available = NOT is_available ${where}`,
			`UPDATE tracks SET rating = (rating + 2) % 6 ${where}`,
			`UPDATE tracks SET play_count = play_count + 1, last_played_at = play_count ${where}`,
			`UPDATE tracks SET art_path = 'fetched.jpg', art_source = 'fetched' ${where}`,
			`UPDATE tracks SET directory_path = '/moved' ${where} AND source = 'local'`,
			`UPDATE OR IGNORE track_artists SET artist_key = '${artistKey}' WHERE track_id = ${trackId}`,
			`${insertEntry} SELECT id, 'track', id, 0 FROM tracks ${where}`,
			`${insertEntry} SELECT album_key, 'album', album_key, 0 FROM tracks ${where}`,
			`${insertEntry} VALUES ('${artistKey}', 'artist', '${artistKey}', 0)`,
			`UPDATE OR IGNORE blacklist_entries SET key = '${artistKey}' WHERE type = 'artist'`,
			`DELETE FROM blacklist_entries WHERE type = 'artist'`,
			`DELETE FROM blacklist_entries WHERE type <> 'artist'`,
			`INSERT INTO playlist_entries (id, playlist_id, track_id, position)
			SELECT hex(randomblob(8)), 'mix', id, 0 FROM tracks`,
			`UPDATE playlist_entries SET track_id = coalesce(${trackId}, track_id) WHERE rowid % 2`,
			`INSERT OR IGNORE INTO libraries (id, name, created_at) VALUES ('${libraryId}', 'Name', 0)`,
			'DELETE FROM libraries WHERE NOT is_active',
			`UPDATE libraries SET is_active = 0; UPDATE libraries SET is_active = 1
			WHERE id = (SELECT id FROM libraries ORDER BY id <> '${libraryId}')`,
			`INSERT OR REPLACE INTO library_tracks SELECT tracks.id, libraries.row_id
			FROM tracks, libraries ${where}`,
			`UPDATE OR IGNORE library_tracks SET library_row_id = (SELECT max(row_id) FROM libraries)
			WHERE track_id = ${trackId}`,
			`DELETE FROM library_tracks WHERE track_id = ${trackId}
			AND library_row_id = (SELECT row_id FROM libraries WHERE id = '${libraryId}')`
		);
	});

const writesArbitrary = fc.tuple(
	fc.array(seedArbitrary, { minLength: 5 }),
	fc.array<Write>(fc.oneof(seedArbitrary, scriptArbitrary, scriptArbitrary), { minLength: 15 })
);

function applyWrite(sql: SqlClient, write: Write): Promise<unknown> {
	return typeof write === 'string'
		? sql.runTransaction((transaction) => transaction.executeScript(write))
		: seedTracks(sql, [write]);
}

function assertAfterEachWrite(assertInvariant: (sql: SqlClient) => Promise<void>) {
	const property = fc.asyncProperty(writesArbitrary, async ([initialSeeds, writes]) => {
		const database = createNodeDatabase(':memory:');
		const sql = createSqlClient(database);
		await migrateDatabase(database);
		await database.executeScript(`
			INSERT INTO libraries (id, name, is_active, created_at)
			VALUES ('first', 'First', 1, 0), ('second', 'Second', 0, 0);
			INSERT INTO playlists (id, name, position, search_text, created_at)
			VALUES ('mix', 'Mix', 0, 'mix', 0);
		`);
		await seedTracks(sql, initialSeeds);
		for (const write of writes) {
			await applyWrite(sql, write);
			await assertInvariant(sql);
		}
		database.close();
	});
	return fc.assert(property, PROPERTY_OPTIONS);
}

async function getDerivedRows(sql: SqlClient) {
	await refreshGroups(sql, ...Object.values(GROUP_KIND_BY_LIST));
	return {
		tracks: await sql.getRows('SELECT * FROM catalog_tracks ORDER BY id, library_row_id'),
		groups: await sql.getRows(
			'SELECT * FROM group_summaries ORDER BY key, kind, library_row_id'
		),
	};
}

function getIds(rows: { id: string }[]) {
	return rows.map(({ id }) => id).sort();
}

it('shows exactly the tracks that the visibility rule admits', () =>
	assertAfterEachWrite(async (sql) => {
		const playableIds = getIds(await computePlayableTracks(sql));
		const visibleIds = getIds(await computeVisibleTracks(sql));
		const library = selectTracks({ kind: 'library' });

		expect(getIds(await sql.getRows('SELECT id FROM playable_tracks'))).toEqual(playableIds);
		expect((await getTrackIds(sql, library)).sort()).toEqual(visibleIds);
		expect(await countRows(sql, library)).toBe(visibleIds.length);
	}));

it('hides exactly the playlist entries of unplayable tracks', () =>
	assertAfterEachWrite(async (sql) => {
		const playableIds = getIds(await computePlayableTracks(sql));

		const entries = await sql.getRows<{ track_id: string; is_hidden: number }>(
			'SELECT track_id, is_hidden FROM playlist_entries'
		);

		expect(entries.filter((entry) => entry.is_hidden === 0)).toEqual(
			entries.filter((entry) => playableIds.includes(entry.track_id))
		);
	}));

it('keeps group totals equal to a plain recomputation', () =>
	assertAfterEachWrite(async (sql) => {
		const visibleTracks = await computeVisibleTracks(sql);

		for (const list of Object.keys(GROUP_KIND_BY_LIST) as GroupList[]) {
			const groups = await getGroupPage(sql, list, UNLIMITED_RANGE);
			groups.sort((first, second) => (first.key < second.key ? -1 : 1));
			expect(groups).toMatchObject(computeGroupTotals(visibleTracks, list));
		}
	}));

it('keeps every derived column equal to a full rebuild', () =>
	assertAfterEachWrite(async (sql) => {
		const incrementalRows = await getDerivedRows(sql);

		await applyWrite(
			sql,
			`DELETE FROM catalog_tracks; DELETE FROM group_summaries;
			UPDATE tracks SET is_available = NOT is_available;
			UPDATE tracks SET is_available = NOT is_available;`
		);

		expect(incrementalRows).toEqual(await getDerivedRows(sql));
	}));
