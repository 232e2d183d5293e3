import fs from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import { INTERNAL_ROOT } from '@/dev/volume-roots';
import { StorageError } from '@/src/domain/storage';
import {
	addUntaggedFiles,
	advanceModifiedTime,
	CARD_MUSIC_PATH,
	createRatedTrackFixture,
	getPlaylistTrackIds,
	getTrackByPath,
	getVisibleTitles,
	MUSIC_PATH,
	UNTAGGED_FIXTURE,
} from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';
import { readFixture } from '@/test/support/test-device';

describe('first scan', () => {
	it.each([
		['an unsupported extension', `${MUSIC_PATH}/other.wma`],
		['a dot file', `${MUSIC_PATH}/.other.mp3`],
		['a dot directory', `${MUSIC_PATH}/.trash/other.mp3`],
		['a directory below a .nomedia file', `${MUSIC_PATH}/Tones/Bells/other.mp3`],
		['a directory that only shares a name prefix', `${INTERNAL_ROOT}/Musicals/other.mp3`],
	])('skips %s', async (_description, skippedPath) => {
		const app = await startTestApp();
		app.device.addFile(`${MUSIC_PATH}/Tones/.nomedia`, '');
		app.device.addFixture(UNTAGGED_FIXTURE, `${MUSIC_PATH}/Rain.MP3`);
		app.device.addFixture(UNTAGGED_FIXTURE, skippedPath);

		await scanDirectories(app, [MUSIC_PATH]);

		expect(await getVisibleTitles(app)).toEqual(['Rain']);
	});

	it.each([
		['empty', 'mp3', ''],
		['damaged', 'mp3', 'This is not audio.'],
		['damaged', 'm4a', readFixture('formats/tone.m4a').subarray(0, 3000)],
		['damaged', 'ogg', readFixture('formats/tone.ogg').subarray(0, 100)],
	])('lists and reports a file that is %s (%s)', async (reason, format, contents) => {
		const app = await startTestApp();
		const path = `${MUSIC_PATH}/Broken.${format}`;
		app.device.addFile(path, contents);
		app.device.addFixture('formats/tone.mp3', `${MUSIC_PATH}/good.mp3`);

		const result = await scanDirectories(app, [MUSIC_PATH]);

		expect(result).toMatchObject({ outcome: 'completed', problems: [{ path, reason }] });
		expect(await getVisibleTitles(app)).toEqual(['Broken', 'Tone 1']);
	});

	it('reports an unreadable file and reads it on the next scan', async () => {
		const app = await startTestApp();
		const path = `${MUSIC_PATH}/locked.mp3`;
		app.device.addFixture('formats/tone.mp3', path);
		vi.spyOn(app.device.adapters.storage, 'openFile').mockRejectedValueOnce(
			new StorageError('ioFailure', path)
		);

		const { problems } = await scanDirectories(app, [MUSIC_PATH]);
		await app.services.scan.scanLibrary();

		expect(problems).toEqual([{ path, reason: 'unreadable' }]);
		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});

	it('commits in batches of 100 files', async () => {
		const app = await startTestApp();
		addUntaggedFiles(app.device, MUSIC_PATH, 130);
		const committedCounts = new Set<number | undefined>();
		app.services.scan.store.subscribe(({ progress }) =>
			committedCounts.add(progress?.committedFileCount)
		);

		await scanDirectories(app, [MUSIC_PATH]);

		expect([...committedCounts]).toEqual([0, 100, 130, undefined]);
	});
});

describe('rescan', () => {
	it('opens no file and publishes nothing when nothing changed', async () => {
		const { app } = await createRatedTrackFixture();
		const openFile = vi.spyOn(app.device.adapters.storage, 'openFile');
		const listener = vi.fn();
		app.services.changes.subscribe(listener);

		await app.services.scan.scanLibrary();

		expect(openFile).not.toHaveBeenCalled();
		expect(listener).not.toHaveBeenCalled();
	});

	it('writes only the scan time when nothing changed', async () => {
		const { app } = await createRatedTrackFixture();
		const countChanges = async () =>
			(await app.sql.getRow<{ count: number }>('SELECT total_changes() AS count'))!.count;
		const initialChangeCount = await countChanges();

		await app.services.scan.scanLibrary();

		expect((await countChanges()) - initialChangeCount).toBe(1);
	});

	it('reads a modified file again and keeps its id and rating', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		await app.device.addTaggedFile(trackPath, { title: 'Rain' });
		advanceModifiedTime(app.device, trackPath);

		const { updatedCount } = await app.services.scan.scanLibrary();

		expect(updatedCount).toBe(1);
		expect(await getTrackByPath(app, trackPath)).toMatchObject({
			id: trackId,
			title: 'Rain',
			rating: 5,
		});
	});

	it('keeps the tags of a modified file that has become unreadable', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		advanceModifiedTime(app.device, trackPath);
		vi.spyOn(app.device.adapters.storage, 'openFile').mockRejectedValue(
			new StorageError('ioFailure', trackPath)
		);

		await app.services.scan.scanLibrary();

		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});

	it('removes a deleted file from the library and from playlists', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		fs.rmSync(app.device.getHostPath(trackPath));

		const { removedCount } = await app.services.scan.scanLibrary();

		expect(removedCount).toBe(1);
		expect(await getTrackByPath(app, trackPath)).toBeNull();
		expect(await getPlaylistTrackIds(app)).toEqual([]);
	});

	it('keeps showing a file that exists but is absent from the media index', async () => {
		const { app } = await createRatedTrackFixture();
		vi.spyOn(app.device.adapters.storage, 'listMediaFiles').mockResolvedValue([]);

		await app.services.scan.scanLibrary();

		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});

	it('hides, but keeps, a track once a .nomedia file removes it from the media index', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		app.device.addFile(`${CARD_MUSIC_PATH}/.nomedia`, '');
		vi.spyOn(app.device.adapters.storage, 'listMediaFiles').mockResolvedValue([]);

		await app.services.scan.scanLibrary();

		expect(await getVisibleTitles(app)).toEqual([]);
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});
});
