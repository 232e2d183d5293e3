import { describe, expect, it, vi } from 'vitest';

import { createLockerTrack } from '@/test/fakes/fake-locker-client';
import { LIBRARY } from '@/test/support/catalog-fixture';
import { connectLocker, COVER_BYTES } from '@/test/support/locker-fixture';
import { startTestApp } from '@/test/support/test-app';

import { createConnectedFixture, createLockerFixture } from './locker-service-fixture';

function createTracks(trackCount: number, hasCovers = false) {
	return Array.from({ length: trackCount }, (_, index) =>
		createLockerTrack(`${index}`, { coverId: hasCovers ? `${index}` : null })
	);
}

describe('listing', () => {
	it('adds owned tracks and filters out subscription items', async () => {
		const { app, getTitles } = await createLockerFixture([
			createLockerTrack('Owned'),
			createLockerTrack('Rented', { isSubscription: true }),
		]);

		await connectLocker(app);

		expect(await getTitles()).toEqual(['Local', 'Owned']);
	});

	it('indexes more tracks than one page or batch holds', async () => {
		const { app, locker } = await createLockerFixture(createTracks(1201));

		await connectLocker(app);

		expect(locker.store.getState().trackCount).toBe(1201);
		expect(await app.services.catalog.countTracks(LIBRARY)).toBe(1202);
	});

	it('updates changed tags and keeps the rating', async () => {
		const { locker, server, getTrack, addUserData } = await createConnectedFixture();
		await addUserData('Rain');
		server.tracks = [createLockerTrack('Rain', { tags: { title: 'Storm' } })];

		await locker.syncTracks();

		expect((await getTrack('Storm')).rating).toBe(5);
	});

	it('hides a track that is no longer listed', async () => {
		const { locker, server, getTitles } = await createConnectedFixture();
		server.tracks = [createLockerTrack('Sun')];

		await locker.syncTracks();

		expect(await getTitles()).toEqual(['Local', 'Sun']);
	});

	it('keeps playlist entries through an empty listing', async () => {
		const { locker, server, getTitles, addUserData } = await createConnectedFixture();
		const playlist = await addUserData('Rain');
		server.tracks = [];
		await locker.syncTracks();
		server.tracks = [createLockerTrack('Rain')];

		await locker.syncTracks();

		expect(await getTitles(playlist)).toEqual(['Rain']);
	});

	it('writes only the account row and publishes nothing when nothing changed', async () => {
		const tags = { title: 'Café "Été" \\ 雨', trackGainDb: -4.5 };
		const { app, locker } = await createLockerFixture([
			createLockerTrack('a/1', { coverId: 'absent', tags }),
		]);
		await connectLocker(app);
		const countChanges = async () =>
			(await app.sql.getRow<{ rowCount: number }>('SELECT total_changes() AS rowCount'))
				?.rowCount ?? 0;
		const initialCount = await countChanges();
		const listener = vi.fn();
		app.services.changes.subscribe(listener);

		await locker.syncTracks();

		expect((await countChanges()) - initialCount).toBe(1);
		expect(listener).not.toHaveBeenCalled();
	});
});

describe('failures', () => {
	async function createInterruptedFixture() {
		const fixture = await createConnectedFixture();
		const tracks = [createLockerTrack('New'), createLockerTrack('Newer')];
		Object.assign(fixture.server, {
			tracks,
			pageSize: 1,
			fault: 'timeout',
			faultAfterRequestCount: 1,
		});
		await fixture.locker.syncTracks();
		return fixture;
	}

	it('keeps the last list when a sync times out halfway', async () => {
		const { locker, getTitles } = await createInterruptedFixture();

		expect(locker.store.getState()).toMatchObject({
			status: 'connected',
			syncFailure: 'timeout',
		});
		expect(await getTitles()).toEqual(['Local', 'Rain', 'Sun']);
	});

	it('completes an interrupted sync on retry', async () => {
		const { locker, server, getTitles } = await createInterruptedFixture();
		server.fault = null;

		await locker.syncTracks();

		expect(await getTitles()).toEqual(['Local', 'New', 'Newer']);
	});

	it('keeps the tracks that lists already show when indexing is cancelled', async () => {
		// Above 6,000 tracks, a transaction holds more than one batch.
		const { app, locker } = await createLockerFixture(createTracks(6001));
		locker.store.subscribe(({ syncProgress }) => {
			if (syncProgress?.phase === 'indexing') locker.cancelSync();
		});

		await connectLocker(app);

		expect(await app.services.catalog.countTracks(LIBRARY)).toBe(501);
		expect(locker.store.getState()).toMatchObject({ lastSyncAt: null, syncFailure: null });
	});

	it('makes no request while offline', async () => {
		const { locker, server, networkMonitor } = await createConnectedFixture();
		networkMonitor.setConnectionType('offline');

		await locker.syncTracks();

		expect(locker.store.getState().syncFailure).toBe('offline');
		expect(server.requestCount).toBe(0);
	});

	it('retries by itself on reconnecting', async () => {
		const { locker, server, networkMonitor, getTitles } = await createConnectedFixture();
		networkMonitor.setConnectionType('offline');
		await locker.syncTracks();
		server.tracks = [createLockerTrack('New')];

		networkMonitor.setConnectionType('wifi');

		await expect.poll(getTitles).toEqual(['Local', 'New']);
	});
});

describe('covers', () => {
	async function createAlbumFixture() {
		const fixture = await createLockerFixture(
			['Rain', 'Sun'].map((title) =>
				createLockerTrack(title, { albumId: 'a', coverId: title })
			)
		);
		fixture.server.covers.set('Rain', COVER_BYTES);
		return fixture;
	}

	it("stores one track's cover in a file for its whole album", async () => {
		const { app, getTrack } = await createAlbumFixture();

		await connectLocker(app);

		expect((await getTrack('Sun')).artPath).toMatch(/^file:\/\/.*\.jpg$/);
	});

	it('lists a track without art when its cover times out', async () => {
		const { app, server, getTrack } = await createAlbumFixture();
		Object.assign(server, { fault: 'timeout', faultAfterRequestCount: 2 });

		await connectLocker(app);

		expect((await getTrack('Rain')).artPath).toBeNull();
	});

	it('downloads a cover that timed out at the next sync', async () => {
		const { app, locker, server, getTrack } = await createAlbumFixture();
		Object.assign(server, { fault: 'timeout', faultAfterRequestCount: 2 });
		await connectLocker(app);
		server.fault = null;

		await locker.syncTracks();

		expect((await getTrack('Rain')).artSource).toBe('fetched');
	});
});

describe('on mobile data', () => {
	it('downloads at most 100 covers in one sync', async () => {
		const { app, networkMonitor } = await createLockerFixture(createTracks(120, true));
		const fetchCover = vi.spyOn(app.device.adapters.lockerClient, 'fetchCover');
		networkMonitor.setConnectionType('other');

		await connectLocker(app);

		expect(fetchCover).toHaveBeenCalledTimes(100);
	});

	it('skips the launch sync within a day of the last one', async () => {
		const { app, server, networkMonitor } = await createConnectedFixture();
		networkMonitor.setConnectionType('other');

		const { services } = await startTestApp(app.device);

		expect(services.locker.store.getState()).toMatchObject({
			status: 'connected',
			syncProgress: null,
		});
		expect(server.requestCount).toBe(0);
	});
});
