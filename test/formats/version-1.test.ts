import fs from 'node:fs';

import { describe, expect, it } from 'vitest';

import { getDatabasePath } from '@/dev/node/node-adapters';
import { SD_CARD_ROOT } from '@/dev/volume-roots';
import type { Database } from '@/src/database/database';
import { migrateDatabase } from '@/src/database/migrations/migrate-database';
import { getEntryTrackIds } from '@/src/database/playlists/entry-repository';
import { CREDENTIAL } from '@/test/support/locker-fixture';
import { CARD_MUSIC_PATH, getTrackByPath, MUSIC_PATH } from '@/test/support/scan-fixture';
import { startTestApp, type TestApp } from '@/test/support/test-app';
import { createTestDevice } from '@/test/support/test-device';

const ALL_ROWS = { offset: 0, limit: 100 };

function readFormatFixture(fileName: string) {
	return fs.readFileSync(`test/fixtures/formats/${fileName}`);
}

/** Creates an offline device as the first release left it, midway through a tag save on the card. */
async function createVersion1Device() {
	const device = createTestDevice();
	const { credentialStore, lockerClient, networkMonitor, stateStorage } = device.adapters;
	fs.writeFileSync(getDatabasePath(device.rootDirectory), readFormatFixture('database-v1.db'));
	for (const key of ['settings', 'player']) {
		stateStorage.values.set(key, readFormatFixture(`${key}-v1.json`).toString());
	}
	device.addFixture('formats/tone.flac', `${CARD_MUSIC_PATH}/.spindle-pending.original`);
	await credentialStore.saveSession(await lockerClient.connect(CREDENTIAL));
	networkMonitor.setConnectionType('offline');
	return device;
}

/** The card is ejected, so startup leaves the journal entry pending. */
async function startVersion1App() {
	const device = await createVersion1Device();
	device.adapters.storage.unmountVolume(SD_CARD_ROOT);
	return startTestApp(device);
}

async function getMigratedSchema(database: Database) {
	await migrateDatabase(database);
	const rows = await database.getRows<{ sql: string }>(
		"SELECT sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%' ORDER BY name"
	);
	return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

async function getTitles({ services }: TestApp, trackIds: readonly string[]) {
	return (await services.catalog.getTrackSummaries(trackIds)).map(({ title }) => title);
}

describe('the version 1 database fixture', () => {
	it('has a row in every table', async () => {
		const { database } = (await createVersion1Device()).adapters;

		const tables = await database.getRows<{ name: string }>(
			"SELECT name FROM sqlite_schema WHERE type = 'table'"
		);

		expect(tables).not.toEqual([]);
		for (const { name } of tables) {
			expect(await database.getRows(`SELECT 1 FROM ${name} LIMIT 1`), name).toHaveLength(1);
		}
	});

	it('migrates to the schema of a fresh database', async () => {
		const { database } = (await createVersion1Device()).adapters;

		const schema = await getMigratedSchema(database);

		expect(schema).toEqual(await getMigratedSchema(createTestDevice().adapters.database));
	});
});

describe('an app started on version 1 data', () => {
	it('has its libraries', async () => {
		const { services } = await startVersion1App();

		expect(services.libraries.store.getState().libraries).toMatchObject([
			{
				name: 'Phone',
				isActive: true,
				directories: [MUSIC_PATH, CARD_MUSIC_PATH],
				excludedDirectories: [`${MUSIC_PATH}/Podcasts`],
			},
			{ name: 'Card', isActive: false, directories: [CARD_MUSIC_PATH] },
		]);
	});

	it('has the tags, art, rating and play count of a track', async () => {
		const app = await startVersion1App();

		expect(await getTrackByPath(app, `${MUSIC_PATH}/Low Sun/Afterglow.ogg`)).toMatchObject({
			artist: 'Marlow Drive',
			embeddedLyrics: 'The road runs west',
			artSource: 'fetched',
			rating: 5,
			playCount: 1,
		});
	});

	it('lists its local and cloud albums without the blacklisted tracks', async () => {
		const { services } = await startVersion1App();

		expect(await services.catalog.getGroupPage('albums', ALL_ROWS)).toMatchObject([
			{ name: 'Café Azul', trackCount: 1 },
			{ name: 'Far Shore', trackCount: 1 },
			{ name: 'Low Sun', trackCount: 2 },
		]);
	});

	it('finds a track by its stored search text', async () => {
		const app = await startVersion1App();

		const trackIds = await app.services.catalog.searchTrackIds('RÍO ete');

		expect(await getTitles(app, trackIds)).toEqual(['Café Été']);
	});

	it('has every playlist entry in order', async () => {
		const app = await startVersion1App();

		const playlists = await app.services.playlists.getPlaylists();

		expect(playlists.map(({ name }) => name)).toEqual(['Night drive', 'Empty']);
		expect(await getTitles(app, await getEntryTrackIds(app.sql, playlists[0]!.id))).toEqual([
			'Café Été',
			'Afterglow',
			'Outro',
			'Lighthouse',
			'Afterglow',
		]);
	});

	it('has its blacklist', async () => {
		const { services } = await startVersion1App();

		const entries = await services.blacklist.getEntryPage(ALL_ROWS);

		expect(entries.map(({ name }) => name).sort()).toEqual(['Outro', 'Radio']);
	});

	it('has its equalizer profiles', async () => {
		const { services } = await startVersion1App();

		expect(services.equalizer.store.getState()).toMatchObject({
			globalSettings: { bandsDb: [0, 0, 0, 0, 0, 0, 0], bassBoost: 300 },
			trackSettings: { bandsDb: [6, 0, 0, 0, 0, 0, -3] },
		});
	});

	it('has its player state', async () => {
		const { playback } = (await startVersion1App()).services;

		expect(playback.progressStore.getState().positionMs).toBe(1200);
		expect(playback.store.getState()).toMatchObject({
			status: 'paused',
			currentTrack: { title: 'Afterglow' },
			context: { name: 'Night drive' },
			isShuffled: true,
			repeatMode: 'all',
			abRange: { startMs: 500, endMs: 1800 },
		});
	});

	it('has the unshuffled order of its queue', async () => {
		const app = await startVersion1App();

		await app.services.playback.toggleShuffle();

		expect(await getTitles(app, app.services.playback.getQueueTrackIds())).toEqual([
			'Café Été',
			'Afterglow',
			'Lighthouse',
			'Afterglow',
			'Vacancy',
		]);
	});

	it('has every setting', async () => {
		const { services } = await startVersion1App();

		const { state } = JSON.parse(readFormatFixture('settings-v1.json').toString());

		expect(services.settingsStore.getState()).toMatchObject(state);
	});

	it('recovers the file of its pending journal entry', async () => {
		const { device } = await startTestApp(await createVersion1Device());

		expect(fs.readdirSync(device.getHostPath(CARD_MUSIC_PATH))).toEqual(['Café Été.flac']);
	});
});
