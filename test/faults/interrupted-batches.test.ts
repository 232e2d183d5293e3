import { describe, expect, it, vi } from 'vitest';

import { SD_CARD_ROOT } from '@/dev/volume-roots';
import { createLockerTrack } from '@/test/fakes/fake-locker-client';
import { connectLocker } from '@/test/support/locker-fixture';
import { CARD_MUSIC_PATH } from '@/test/support/scan-fixture';
import { stubAudioFiles } from '@/test/support/stub-audio-files';
import { createSyntheticTracks } from '@/test/support/synthetic-tracks';
import { scanDirectories, startTestApp, type TestApp } from '@/test/support/test-app';

/** Two transactions: 500 tracks, then 100. */
const TRACK_COUNT = 600;

/** Fails every update of `columnName` after the 550th, until the connection is closed. */
function failSecondBatch({ device }: TestApp, columnName: 'is_available' | 'uri') {
	return device.adapters.database.executeScript(
		`CREATE TEMP TABLE updates (id TEXT);
		CREATE TEMP TRIGGER fail_update BEFORE UPDATE OF ${columnName} ON tracks BEGIN
			INSERT INTO updates VALUES (OLD.id);
			SELECT RAISE(ABORT, 'disk I/O error') WHERE (SELECT count(*) FROM updates) > 550;
		END`
	);
}

function countVisibleTracks({ services }: TestApp) {
	return services.catalog.countTracks({ kind: 'library' });
}

function restartOffline({ device }: TestApp) {
	device.adapters.networkMonitor.setConnectionType('offline');
	return startTestApp(device);
}

describe('a locker write that is interrupted after its first batch', () => {
	async function startConnectedApp() {
		const app = await startTestApp();
		const { server } = app.device.adapters.lockerClient;
		server.tracks = Array.from({ length: TRACK_COUNT }, (_, index) =>
			createLockerTrack(`Track ${index}`)
		);
		await connectLocker(app);
		await failSecondBatch(app, 'is_available');
		return { app, server };
	}

	async function interruptRejection() {
		const { app, server } = await startConnectedApp();
		server.fault = 'rejected';
		await app.services.locker.syncTracks();
		server.fault = null;
		return app;
	}

	async function interruptDisconnect() {
		const { app } = await startConnectedApp();
		await expect(app.services.locker.disconnect()).rejects.toThrow('disk I/O error');
		return app;
	}

	describe.each([
		['a rejection', interruptRejection, 'failed'],
		['a disconnect', interruptDisconnect, 'disconnected'],
	])('in %s', (_description, interruptWrite, expectedStatus) => {
		it('hides every cloud track at the next launch', async () => {
			const app = await restartOffline(await interruptWrite());

			expect(await countVisibleTracks(app)).toBe(0);
		});

		it(`has status ${expectedStatus} at the next launch`, async () => {
			const { services } = await restartOffline(await interruptWrite());

			expect(services.locker.store.getState().status).toBe(expectedStatus);
		});

		it('shows every cloud track after the next sign-in', async () => {
			const app = await startTestApp((await interruptWrite()).device);

			await connectLocker(app);

			expect(await countVisibleTracks(app)).toBe(600);
		});
	});

	it('publishes the tracks that a sync has already unlisted', async () => {
		const { app, server } = await startConnectedApp();
		server.tracks = [];
		const listener = vi.fn();
		app.services.changes.subscribe(listener);

		await app.services.locker.syncTracks();

		expect(listener).toHaveBeenCalledWith(['trackVisibility']);
	});

	it('publishes the tracks that a disconnect has already hidden', async () => {
		const { app } = await startConnectedApp();
		const listener = vi.fn();
		app.services.changes.subscribe(listener);

		await expect(app.services.locker.disconnect()).rejects.toThrow('disk I/O error');

		expect(listener).toHaveBeenCalledWith(['trackVisibility']);
	});
});

describe('a scan that is interrupted after its first batch', () => {
	function stubDirectory({ device }: TestApp, directoryName: string) {
		const tracks = createSyntheticTracks(TRACK_COUNT).map((track, index) => ({
			...track,
			uri: `${CARD_MUSIC_PATH}/${directoryName}/${index}.mp3`,
		}));
		stubAudioFiles(device.adapters, tracks);
	}

	async function startScannedApp() {
		const app = await startTestApp();
		stubDirectory(app, 'Old');
		await scanDirectories(app, [CARD_MUSIC_PATH]);
		return app;
	}

	async function interruptAndRescan(app: TestApp, columnName: 'is_available' | 'uri') {
		await failSecondBatch(app, columnName);
		await app.services.scan.scanLibrary();
		const restartedApp = await startTestApp(app.device);
		const interruptedTrackCount = await countVisibleTracks(restartedApp);
		await restartedApp.services.scan.scanLibrary();
		return { restartedApp, interruptedTrackCount };
	}

	it('hides the remaining tracks of an ejected card in the next scan', async () => {
		const app = await startScannedApp();
		app.device.adapters.storage.unmountVolume(SD_CARD_ROOT);

		const { restartedApp, interruptedTrackCount } = await interruptAndRescan(
			app,
			'is_available'
		);

		expect([interruptedTrackCount, await countVisibleTracks(restartedApp)]).toEqual([100, 0]);
	});

	it('keeps the id of every moved track in the next scan', async () => {
		const app = await startScannedApp();
		const trackIds = await app.services.catalog.getTrackIds({ kind: 'library' });
		stubDirectory(app, 'New');

		const { restartedApp, interruptedTrackCount } = await interruptAndRescan(app, 'uri');

		expect(interruptedTrackCount).toBe(700);
		expect(await restartedApp.services.catalog.getTrackIds({ kind: 'library' })).toEqual(
			trackIds
		);
	});
});
