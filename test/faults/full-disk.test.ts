import { describe, expect, it, vi } from 'vitest';

import {
	getTrackId,
	listDiskEntries,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { COVER_BYTES } from '@/test/support/locker-fixture';
import { getVisibleTitles } from '@/test/support/scan-fixture';
import { startTestApp, type TestApp } from '@/test/support/test-app';

const LIBRARY = { collection: { kind: 'library' }, name: 'All songs' } as const;

/** Fails every commit for as long as `isDiskFull` returns true. */
function simulateFullDisk({ device }: TestApp, isDiskFull = () => true) {
	const { database } = device.adapters;
	const { executeScript } = database;
	return vi.spyOn(database, 'executeScript').mockImplementation(async (script) => {
		if (script === 'COMMIT' && isDiskFull()) throw new Error('database or disk is full');
		return executeScript(script);
	});
}

describe('a full disk', () => {
	it('lets the user delete a file to free space', async () => {
		const app = await startAppWithFiles({ 'a.mp3': 'A', 'b.mp3': 'B' });
		const plan = await app.services.files.planEntryDelete([toMusicPath('a.mp3')]);
		simulateFullDisk(app, () => listDiskEntries(app).includes('a.mp3'));

		const { failures } = await app.services.files.deleteFiles(plan);

		expect(failures).toEqual([]);
		expect(await getVisibleTitles(app)).toEqual(['B']);
	});

	it('refuses a rename that it cannot journal', async () => {
		const app = await startAppWithFiles({ 'a.mp3': 'A' });
		simulateFullDisk(app);

		const rename = app.services.files.renameEntry(toMusicPath('a.mp3'), 'b.mp3');

		await expect(rename).rejects.toThrow('disk is full');
		expect(listDiskEntries(app)).toEqual(['a.mp3']);
	});

	it('does not stop playback', async () => {
		const app = await startAppWithFiles({ 'a.mp3': 'A', 'b.mp3': 'B' });
		simulateFullDisk(app);
		await app.services.playback.playCollection(LIBRARY);

		await app.device.adapters.audioEngine.advanceTime(3000);

		expect(app.services.playback.store.getState()).toMatchObject({
			status: 'playing',
			currentTrack: { title: 'B' },
		});
	});

	it('defers a play count until there is space', async () => {
		const app = await startAppWithFiles({ 'a.mp3': 'A' });
		await app.services.playback.playCollection(LIBRARY);
		const fullDisk = simulateFullDisk(app);
		await app.device.adapters.audioEngine.advanceTime(1500);
		fullDisk.mockRestore();

		await app.services.playback.pause();

		const restartedApp = await startTestApp(app.device);
		const trackId = await getTrackId(restartedApp, 'a.mp3');
		expect(await restartedApp.services.catalog.getTrack(trackId)).toMatchObject({
			playCount: 1,
		});
	});

	it('does not cache a cover that could not be stored as a failed lookup', async () => {
		const app = await startAppWithFiles({});
		await app.device.addTaggedFile(toMusicPath('a.ogg'), {
			album: 'A',
			artist: 'B',
			picture: null,
		});
		await app.services.scan.scanLibrary();
		const { artSource, imageProcessor } = app.device.adapters;
		vi.spyOn(artSource, 'findCover').mockResolvedValue(COVER_BYTES);
		vi.spyOn(imageProcessor, 'saveThumbnail').mockRejectedValueOnce(new Error('ENOSPC'));
		app.services.settingsStore.setState({ artFetch: 'always' });
		await app.services.artFetch.fetchMissingArt();

		await app.services.artFetch.fetchMissingArt();

		const track = await app.services.catalog.getTrack(await getTrackId(app, 'a.ogg'));
		expect(track?.artSource).toBe('fetched');
	});
});
