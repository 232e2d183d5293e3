import { describe, expect, it, vi } from 'vitest';

import { parseBackup } from '@/src/domain/backup/parse-backup';
import { BACKUP_V1_TEXT } from '@/test/support/backup-fixture';
import { addCleanupTask } from '@/test/support/cleanup';
import {
	getTrackId,
	getTitlesByPath,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { getVisibleTitles } from '@/test/support/scan-fixture';
import type { TestApp } from '@/test/support/test-app';

const LIBRARY = { collection: { kind: 'library' }, name: 'All songs' } as const;

/** Starts `operation` and resolves once it waits in `methodName`, which fails when the test ends. */
function blockOperation(
	{ device }: TestApp,
	methodName: 'openFile' | 'listMediaFiles',
	operation: () => Promise<unknown>
) {
	return new Promise<void>((notifyBlocked) => {
		vi.spyOn(device.adapters.storage, methodName).mockImplementationOnce(() => {
			notifyBlocked();
			return new Promise<never>((_resolve, reject) =>
				addCleanupTask(() => reject(new Error('The test has ended')))
			);
		});
		const completion = Promise.allSettled([operation()]);
		addCleanupTask(() => completion);
	});
}

/** Starts an app with "B" and "C" whose scan holds the storage mutex until the test ends. */
async function startScanningApp() {
	const app = await startAppWithFiles({ 'b.mp3': 'B', 'c.mp3': 'C' });
	await app.device.addTaggedFile(toMusicPath('a.mp3'), { title: 'A' });
	await blockOperation(app, 'openFile', () => app.services.scan.scanLibrary());
	return app;
}

async function scanWithConcurrentRename(app: TestApp, relativePath: string, newName: string) {
	const { storage } = app.device.adapters;
	const staleListing = await storage.listMediaFiles();
	vi.spyOn(storage, 'listMediaFiles').mockImplementationOnce(async () => {
		await app.services.files.renameEntry(toMusicPath(relativePath), newName);
		return staleListing;
	});
	await app.services.scan.scanLibrary();
}

describe('during a scan', () => {
	it('the tracks and albums can be browsed', async () => {
		const app = await startScanningApp();

		expect(await getVisibleTitles(app)).toEqual(['B', 'C']);
		expect(await app.services.catalog.countGroups('albums')).toBe(1);
	});

	it('playback starts and advances', async () => {
		const { services, device } = await startScanningApp();
		await services.playback.playCollection(LIBRARY);

		await device.adapters.audioEngine.advanceTime(3000);

		expect(services.playback.store.getState()).toMatchObject({
			status: 'playing',
			currentTrack: { title: 'C' },
		});
	});

	it('a playlist can be created', async () => {
		const { playlists } = (await startScanningApp()).services;

		const { id } = await playlists.createPlaylist('Mix', LIBRARY.collection);

		expect(await playlists.countEntries(id)).toEqual({ playableCount: 2, hiddenCount: 0 });
	});
});

describe('a scan whose listing predates a rename', () => {
	it.each([
		['album/a.mp3', 'b.mp3', 'album/b.mp3'],
		['album/a.mp3', 'A.mp3', 'album/A.mp3'],
		['album', 'other', 'other/a.mp3'],
		['album', 'ALBUM', 'ALBUM/a.mp3'],
	])('does not undo that of %s to %s', async (relativePath, newName, expectedPath) => {
		const app = await startAppWithFiles({ 'album/a.mp3': 'A' });

		await scanWithConcurrentRename(app, relativePath, newName);

		expect(await getTitlesByPath(app)).toEqual({ [expectedPath]: 'A' });
	});

	it('adds a new file whose directory was renamed', async () => {
		const app = await startAppWithFiles({});
		await app.device.addTaggedFile(toMusicPath('album/a.mp3'), { title: 'A' });

		await scanWithConcurrentRename(app, 'album', 'other');

		expect(await getTitlesByPath(app)).toEqual({ 'other/a.mp3': 'A' });
	});
});

describe('after a scan has shifted the rows of a list', () => {
	it('a pressed row plays the track that it showed', async () => {
		const app = await startAppWithFiles({ 'b.mp3': 'B' });
		const startTrackId = await getTrackId(app, 'b.mp3');
		await app.device.addTaggedFile(toMusicPath('a.mp3'), { title: 'A' });
		await app.services.scan.scanLibrary();

		await app.services.playback.playCollection(LIBRARY, { startIndex: 0, startTrackId });

		expect(app.services.playback.store.getState().currentTrack?.title).toBe('B');
	});
});

describe('while a restore lists the media index', () => {
	it('a track can be rated', async () => {
		const app = await startAppWithFiles({ 'a.mp3': 'A' });
		const { backup, catalog } = app.services;
		const trackId = await getTrackId(app, 'a.mp3');
		await blockOperation(app, 'listMediaFiles', () =>
			backup.restoreBackup(parseBackup(BACKUP_V1_TEXT))
		);

		await catalog.setRating(trackId, 4);

		expect(await catalog.getTrack(trackId)).toMatchObject({ rating: 4 });
	});
});
