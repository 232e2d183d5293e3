import fs from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import { SD_CARD_ROOT } from '@/dev/volume-roots';
import { StorageError } from '@/src/domain/storage';
import { createFaultyStorage } from '@/test/fakes/faulty-storage';
import {
	addUntaggedFiles,
	CARD_MUSIC_PATH,
	createRatedTrackFixture,
	getPlaylistTrackIds,
	getTrackByPath,
	getVisibleTitles,
	moveHostFile,
	MUSIC_PATH,
} from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp, type TestApp } from '@/test/support/test-app';

/** Makes the next listing run `applyFault` and return no files. */
function failDuringListing(app: TestApp, applyFault: () => void) {
	vi.spyOn(app.device.adapters.storage, 'listMediaFiles').mockImplementationOnce(async () => {
		applyFault();
		return [];
	});
}

describe('interrupted scan', () => {
	it('resumes after a process exit without reading the committed files again', async () => {
		const app = await startTestApp();
		addUntaggedFiles(app.device, MUSIC_PATH, 130);
		const faulty = createFaultyStorage(app.device.adapters.storage);
		const exitingApp = await startTestApp(app.device, { storage: faulty.storage });
		faulty.injectFault('exitBefore', 120);
		await faulty.runUntilExit(scanDirectories(exitingApp, [MUSIC_PATH]));
		const restartedApp = await startTestApp(app.device);
		const openFile = vi.spyOn(app.device.adapters.storage, 'openFile');

		await restartedApp.services.scan.scanLibrary();

		expect(openFile).toHaveBeenCalledTimes(30);
		expect(await getVisibleTitles(restartedApp)).toHaveLength(130);
	});

	it.each(['exitBefore', 'ioFailure', 'grantRevoked'] as const)(
		'keeps the rating of a moved file after %s at any storage call',
		async (faultKind) => {
			for (let callIndex = 0, hasFaulted = true; hasFaulted; callIndex += 1) {
				const { app, trackId, trackPath } = await createRatedTrackFixture();
				moveHostFile(app.device, trackPath, `${MUSIC_PATH}/moved.mp3`);
				const faulty = createFaultyStorage(app.device.adapters.storage);
				const faultyApp = await startTestApp(app.device, { storage: faulty.storage });
				faulty.injectFault(faultKind, callIndex);

				await faulty.runUntilExit(faultyApp.services.scan.scanLibrary());
				const restartedApp = await startTestApp(app.device);
				await restartedApp.services.scan.scanLibrary();

				const track = await getTrackByPath(restartedApp, `${MUSIC_PATH}/moved.mp3`);
				expect(track, `callIndex ${callIndex}`).toMatchObject({ id: trackId, rating: 5 });
				hasFaulted = faulty.hasFaulted();
			}
		}
	);

	it('removes no missing track when it is cancelled', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		fs.rmSync(app.device.getHostPath(trackPath));

		const pendingResult = app.services.scan.scanLibrary();
		app.services.scan.cancelScan();

		expect(await pendingResult).toMatchObject({ outcome: 'cancelled', removedCount: 0 });
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});
});

describe('ejected card', () => {
	it('hides its tracks and keeps their playlist entries', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		app.device.adapters.storage.unmountVolume(SD_CARD_ROOT);

		await app.services.scan.scanLibrary();

		expect(await getVisibleTitles(app)).toEqual([]);
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});

	it('shows its tracks again when it returns', async () => {
		const { app } = await createRatedTrackFixture();
		app.device.adapters.storage.unmountVolume(SD_CARD_ROOT);
		await app.services.scan.scanLibrary();
		app.device.adapters.storage.mountVolume(SD_CARD_ROOT);

		await app.services.scan.scanLibrary();

		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});

	it('loses nothing when the ejection happens during the scan', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		const { storage } = app.device.adapters;
		const mountedVolumes = await storage.getVolumes();
		vi.spyOn(storage, 'getVolumes').mockResolvedValue(mountedVolumes);
		failDuringListing(app, () => storage.unmountVolume(SD_CARD_ROOT));

		await app.services.scan.scanLibrary();

		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});
});

describe('revoked permission', () => {
	it('hides the tracks and keeps their playlist entries', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		app.device.adapters.permissions.state.readStatus = 'denied';

		const { outcome } = await app.services.scan.scanLibrary();

		expect(outcome).toBe('accessDenied');
		expect(await getVisibleTitles(app)).toEqual([]);
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});

	it('loses nothing when files appear absent from the middle of the scan', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		const { storage, permissions } = app.device.adapters;
		vi.spyOn(storage, 'getFileInfo').mockResolvedValue(null);
		failDuringListing(app, () => (permissions.state.readStatus = 'denied'));

		const { outcome } = await app.services.scan.scanLibrary();

		expect(outcome).toBe('accessDenied');
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});
});

describe('failed listing', () => {
	it('ends the scan and keeps playlist entries', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		vi.spyOn(app.device.adapters.storage, 'listMediaFiles').mockRejectedValue(
			new StorageError('ioFailure', '')
		);

		const { outcome } = await app.services.scan.scanLibrary();

		expect(outcome).toBe('failed');
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});
});

describe('full disk', () => {
	it('ends the scan when the database cannot grow, and keeps the library', async () => {
		const { app } = await createRatedTrackFixture();
		addUntaggedFiles(app.device, MUSIC_PATH, 100);
		await app.sql.getRows('PRAGMA max_page_count = 1');

		const { outcome } = await app.services.scan.scanLibrary();

		expect(outcome).toBe('diskFull');
		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});

	it('leaves a file whose thumbnail could not be saved for the next scan', async () => {
		const app = await startTestApp();
		app.device.addFixture('formats/tone.mp3', `${MUSIC_PATH}/rain.mp3`);
		vi.spyOn(app.device.adapters.imageProcessor, 'saveThumbnail').mockRejectedValueOnce(
			new Error('write failed: ENOSPC (No space left on device)')
		);

		const { outcome } = await scanDirectories(app, [MUSIC_PATH]);
		await app.services.scan.scanLibrary();

		expect(outcome).toBe('diskFull');
		expect(await getTrackByPath(app, `${MUSIC_PATH}/rain.mp3`)).toMatchObject({
			artSource: 'embedded',
		});
	});
});

describe('concurrent scans', () => {
	it('read each file once and share one result', async () => {
		const { app } = await createRatedTrackFixture();
		addUntaggedFiles(app.device, MUSIC_PATH, 3);
		const openFile = vi.spyOn(app.device.adapters.storage, 'openFile');

		const results = await Promise.all([
			app.services.scan.scanLibrary(),
			app.services.scan.scanLibrary(),
		]);

		expect(openFile).toHaveBeenCalledTimes(3);
		expect(results.map((result) => result.addedCount)).toEqual([3, 3]);
	});

	it('end with the directories that were chosen last', async () => {
		const app = await startTestApp();
		app.device.addFixture('formats/tone.mp3', `${MUSIC_PATH}/1.mp3`);
		app.device.addFixture('formats/tone.flac', `${CARD_MUSIC_PATH}/2.flac`);
		await app.services.libraries.setDirectories(app.services.libraries.getActiveLibrary().id, [
			MUSIC_PATH,
		]);

		await Promise.all([
			app.services.scan.scanLibrary(),
			scanDirectories(app, [CARD_MUSIC_PATH]),
		]);

		expect(await getVisibleTitles(app)).toEqual(['Tone 2']);
	});
});
