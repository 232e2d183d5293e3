import fs from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';
import { insertJournalEntry } from '@/src/database/files/file-journal-repository';
import {
	addPlaylistEntry,
	createRatedTrackFixture,
	getPlaylistTrackIds,
	getTrackByPath,
	getVisibleTitles,
	moveHostFile,
	MUSIC_PATH,
	UNTAGGED_FIXTURE,
} from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp, type TestApp } from '@/test/support/test-app';

const NEW_PATH = `${MUSIC_PATH}/Moved/renamed.mp3`;

async function scanAndCancelAfterFirstBatch({ services: { scan } }: TestApp) {
	const unsubscribe = scan.store.subscribe(({ progress }) => {
		if (progress?.committedFileCount) scan.cancelScan();
	});
	await scan.scanLibrary();
	unsubscribe();
}

describe('a file moved by another app', () => {
	it('keeps its id and rating', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		moveHostFile(app.device, trackPath, NEW_PATH);

		const result = await app.services.scan.scanLibrary();

		expect(result).toMatchObject({ addedCount: 0, movedCount: 1, removedCount: 0 });
		expect(await getTrackByPath(app, NEW_PATH)).toMatchObject({ id: trackId, rating: 5 });
		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});

	it('is recognized after a restart when the scan that added it was interrupted', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		moveHostFile(app.device, trackPath, NEW_PATH);
		await scanAndCancelAfterFirstBatch(app);
		const restartedApp = await startTestApp(app.device);

		const { movedCount } = await restartedApp.services.scan.scanLibrary();

		expect(movedCount).toBe(1);
		expect(await getTrackByPath(restartedApp, NEW_PATH)).toMatchObject({
			id: trackId,
			rating: 5,
		});
	});

	it('is recognized once a pending operation on its old path has settled', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		const { storage } = app.device.adapters;
		await app.sql.runTransaction((transaction) =>
			insertJournalEntry(transaction, {
				id: 'pending',
				operation: 'copy',
				sourcePath: trackPath,
				destinationPath: `${MUSIC_PATH}/copy.mp3`,
			})
		);
		storage.unmountVolume(INTERNAL_ROOT);
		const movedPath = `${SD_CARD_ROOT}/Music/moved.mp3`;
		moveHostFile(app.device, trackPath, movedPath);
		await app.services.scan.scanLibrary();
		storage.mountVolume(INTERNAL_ROOT);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, movedPath)).toMatchObject({ id: trackId, rating: 5 });
	});

	it('keeps a playlist entry made before the move was recognized', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		moveHostFile(app.device, trackPath, NEW_PATH);
		await scanAndCancelAfterFirstBatch(app);
		await addPlaylistEntry(app, (await getTrackByPath(app, NEW_PATH))!.id);

		await app.services.scan.scanLibrary();

		expect(await getPlaylistTrackIds(app)).toEqual([trackId, trackId]);
	});

	it('is recognized while the media index still lists the old path', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		const { storage } = app.device.adapters;
		const staleFiles = await storage.listMediaFiles();
		moveHostFile(app.device, trackPath, NEW_PATH);
		const currentFiles = await storage.listMediaFiles();
		vi.spyOn(storage, 'listMediaFiles').mockResolvedValue([...staleFiles, ...currentFiles]);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, NEW_PATH)).toMatchObject({ id: trackId });
	});

	it('is recognized when only the letter case of its name changed', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		const newPath = trackPath.replace('rain', 'Rain');
		moveHostFile(app.device, trackPath, newPath);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, newPath)).toMatchObject({ id: trackId });
	});

	it('takes its new file name as the title when it has no tags', async () => {
		const app = await startTestApp();
		app.device.addFixture(UNTAGGED_FIXTURE, `${MUSIC_PATH}/old.mp3`);
		await scanDirectories(app, [MUSIC_PATH]);
		const { id } = (await getTrackByPath(app, `${MUSIC_PATH}/old.mp3`))!;
		moveHostFile(app.device, `${MUSIC_PATH}/old.mp3`, NEW_PATH);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, NEW_PATH)).toMatchObject({ id, title: 'renamed' });
	});
});

describe('a missing track', () => {
	it('is removed when another missing track matches the new file equally well', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		app.device.addFixture('formats/tone.mp3', `${MUSIC_PATH}/copy.mp3`);
		await app.services.scan.scanLibrary();
		fs.rmSync(app.device.getHostPath(`${MUSIC_PATH}/copy.mp3`));
		moveHostFile(app.device, trackPath, NEW_PATH);

		const result = await app.services.scan.scanLibrary();

		expect(result).toMatchObject({ addedCount: 1, movedCount: 0, removedCount: 2 });
	});

	it('does not take over a duplicate that an earlier complete scan added', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		app.device.addFixture('formats/tone.mp3', NEW_PATH);
		await app.services.scan.scanLibrary();
		fs.rmSync(app.device.getHostPath(trackPath));

		const result = await app.services.scan.scanLibrary();

		expect(result).toMatchObject({ movedCount: 0, removedCount: 1 });
	});

	it('does not take over a new file with different tags', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		fs.rmSync(app.device.getHostPath(trackPath));
		await app.device.addTaggedFile(NEW_PATH, { title: 'Tone 2' });

		const result = await app.services.scan.scanLibrary();

		expect(result).toMatchObject({ addedCount: 1, movedCount: 0, removedCount: 1 });
	});
});
