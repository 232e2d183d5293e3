import { createFakeNetworkMonitor } from '@/dev/fakes/fake-network-monitor';
import { createMemoryStateStorage } from '@/dev/fakes/memory-state-storage';
import { createNodeDatabase } from '@/dev/node/node-database';
import { createChangeNotifier, type ChangeTopic } from '@/src/application/change-notifier';
import { createCatalogService } from '@/src/application/services/catalog/catalog-service';
import { createPlaybackService } from '@/src/application/services/playback/playback-service';
import { createSettingsStore } from '@/src/application/state/settings-store';
import { migrateDatabase } from '@/src/database/migrations/migrate-database';
import { createSqlClient, type SqlClient } from '@/src/database/sql-client';
import type { NamedCollection } from '@/src/domain/collection';
import type { Settings } from '@/src/domain/settings';
import { createFakeAudioEngine } from '@/test/fakes/fake-audio-engine';

import { addCleanupTask } from './cleanup';
import { seedTracks, type TrackSeed } from './seed-tracks';

export type PlaybackFixture = Awaited<ReturnType<typeof createPlaybackFixture>>;

const TRACK_SEEDS: readonly TrackSeed[] = [
	...['A', 'B', 'C', 'D', 'E'].map((title) => ({
		title,
		uri: `/music/${title}.mp3`,
		durationMs: 60_000,
	})),
	{ title: 'Short', uri: '/card/Short.mp3', durationMs: 10_000 },
	{ title: 'Cloud', uri: 'locker:1', durationMs: 60_000 },
];

/** The library has "A" to "E" and "Cloud" of 60 s, and "Short" of 10 s on the SD card. */
export async function createPlaybackFixture(settings: Partial<Settings> = {}) {
	const database = createNodeDatabase(':memory:');
	addCleanupTask(() => database.close());
	await migrateDatabase(database);
	await database.executeScript(
		"INSERT INTO libraries (id, name, is_active, created_at) VALUES ('main', 'Main', 1, 0)"
	);
	const sql = createSqlClient(database);
	const trackIds = await seedTracks(sql, TRACK_SEEDS);
	const fixture = await startPlaybackProcess({
		sql,
		trackIds,
		stateStorage: createMemoryStateStorage(),
	});
	await fixture.updateSettings(settings);
	return fixture;
}

export async function createPlayingFixture(
	titles: readonly string[],
	settings: Partial<Settings> = {}
) {
	const fixture = await createPlaybackFixture(settings);
	await fixture.playback.playCollection(fixture.selectTracks(...titles));
	return fixture;
}

/** Starts new services on stored data. Given a fixture, it simulates a restart of the app. */
export async function startPlaybackProcess({
	sql,
	stateStorage,
	trackIds,
}: {
	readonly sql: SqlClient;
	readonly stateStorage: ReturnType<typeof createMemoryStateStorage>;
	readonly trackIds: readonly string[];
}) {
	const changes = createChangeNotifier();
	const engine = createFakeAudioEngine();
	const sdCard = createVolume('/card');
	const dependencies = {
		sql,
		changes,
		stateStorage,
		settingsStore: createSettingsStore(stateStorage),
		catalog: createCatalogService({ sql, changes }),
		networkMonitor: createFakeNetworkMonitor(),
		storage: {
			getFileUri: (path: string) => `file://${path}`,
			getVolumes: async () => [createVolume('/music'), sdCard],
		},
		locker: { getStreamUrl: async (uri: string) => `https://locker.test/${uri}` },
	};
	const playback = createPlaybackService({ ...dependencies, audioEngine: engine });
	await dependencies.settingsStore.loadState();
	await playback.start();

	const getTrackId = (title: string) =>
		trackIds[TRACK_SEEDS.findIndex((seed) => seed.title === title)]!;

	async function changeTrack(title: string, statement: string, topic: ChangeTopic) {
		await sql.runTransaction((transaction) =>
			transaction.runStatement(`${statement} WHERE id = ?`, [getTrackId(title)])
		);
		await changes.publish(topic);
	}

	return {
		...dependencies,
		trackIds,
		playback,
		engine,
		sdCard,
		getTrackId,
		selectTracks: (...titles: string[]): NamedCollection => ({
			collection: { kind: 'tracks', trackIds: titles.map(getTrackId) },
			name: titles.join(', '),
		}),
		getQueueTitles: () =>
			playback.getQueueTrackIds().map((id) => TRACK_SEEDS[trackIds.indexOf(id)]?.title),
		getItemId: async (index: number) =>
			(await playback.getQueueRows({ offset: index, limit: 1 }))[0]!.itemId,
		/** Returns text such as "A playing at 1000". */
		describePlayer() {
			const { currentTrack, status } = playback.store.getState();
			const { positionMs } = playback.progressStore.getState();
			return currentTrack ? `${currentTrack.title} ${status} at ${positionMs}` : status;
		},
		async updateSettings(settings: Partial<Settings>) {
			dependencies.settingsStore.setState(settings);
			await flushPromises();
		},
		updateTrack: (title: string, assignments: string, topic: ChangeTopic = 'tracks') =>
			changeTrack(title, `UPDATE tracks SET ${assignments}`, topic),
		deleteTrack: (title: string) => changeTrack(title, 'DELETE FROM tracks', 'trackVisibility'),
	};
}

function createVolume(rootPath: string) {
	return { rootPath, name: rootPath, isRemovable: true, isMounted: true };
}

/** Waits for the work that a store subscription has started. */
export function flushPromises() {
	return new Promise((resolve) => setImmediate(resolve));
}
