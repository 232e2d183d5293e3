import fs from 'node:fs';

import { describe, expect, it } from 'vitest';

import {
	CARD_MUSIC_PATH,
	createRatedTrackFixture,
	getPlaylistTrackIds,
	getTrackByPath,
	getVisibleTitles,
	MUSIC_PATH,
} from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';

describe('library service', () => {
	it('creates the library "Phone" on the first start only', async () => {
		const { device } = await startTestApp();

		const { services } = await startTestApp(device);

		expect(services.libraries.store.getState().libraries).toMatchObject([
			{ name: 'Phone', isActive: true },
		]);
	});

	it('shows only the tracks of the active library', async () => {
		const { app } = await createRatedTrackFixture();
		app.device.addFixture('formats/tone.flac', `${MUSIC_PATH}/Books/1.flac`);
		const { libraries, scan } = app.services;
		const { id } = await libraries.createLibrary('Audiobooks');
		await libraries.setDirectories(id, [`${MUSIC_PATH}/Books`]);
		await scan.scanLibrary();

		await libraries.setActiveLibrary(id);

		expect(await getVisibleTitles(app)).toEqual(['Tone 2']);
	});

	it('shares one track between libraries with the same directory', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		const { libraries, catalog } = app.services;
		const { id } = await libraries.createLibrary('Card');

		await libraries.setDirectories(id, [CARD_MUSIC_PATH]);
		await libraries.setActiveLibrary(id);

		expect(await catalog.getTrackIds({ kind: 'library' })).toEqual([trackId]);
	});

	it('omits an excluded subdirectory and keeps the files of its parent', async () => {
		const app = await startTestApp();
		app.device.addFixture('formats/tone.mp3', `${MUSIC_PATH}/1.mp3`);
		app.device.addFixture('formats/tone.flac', `${MUSIC_PATH}/Live/2.flac`);
		const { libraries, scan } = app.services;

		await libraries.setDirectories(
			libraries.getActiveLibrary().id,
			[MUSIC_PATH],
			[`${MUSIC_PATH}/Live`]
		);
		await scan.scanLibrary();

		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});

	it('hides the tracks of an unticked directory without a scan', async () => {
		const { app } = await createRatedTrackFixture();
		const { libraries } = app.services;

		await libraries.setDirectories(libraries.getActiveLibrary().id, [MUSIC_PATH]);

		expect(await getVisibleTitles(app)).toEqual([]);
	});

	it('restores a rating when its directory is ticked again', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		await scanDirectories(app, [MUSIC_PATH]);

		await scanDirectories(app, [CARD_MUSIC_PATH]);

		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
		expect(await getTrackByPath(app, trackPath)).toMatchObject({ rating: 5 });
	});

	it('keeps files and playlist entries when a library is deleted', async () => {
		const { app, trackId, trackPath } = await createRatedTrackFixture();
		const { libraries } = app.services;
		await libraries.createLibrary('Audiobooks');

		await libraries.deleteLibrary(libraries.getActiveLibrary().id);

		expect(fs.existsSync(app.device.getHostPath(trackPath))).toBe(true);
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
	});

	it('activates another library when the active one is deleted', async () => {
		const { libraries } = (await startTestApp()).services;
		await libraries.createLibrary('Audiobooks');

		await libraries.deleteLibrary(libraries.getActiveLibrary().id);

		expect(libraries.getActiveLibrary().name).toBe('Audiobooks');
	});

	it('refuses to delete the only library', async () => {
		const { libraries } = (await startTestApp()).services;

		await expect(libraries.deleteLibrary(libraries.getActiveLibrary().id)).rejects.toThrow(
			'is the only library'
		);
	});
});

describe('library names', () => {
	it('stay unique when two requests create the same one', async () => {
		const { libraries } = (await startTestApp()).services;

		await Promise.allSettled([libraries.createLibrary('Car'), libraries.createLibrary('car')]);

		expect(libraries.store.getState().libraries.map(({ name }) => name)).toEqual([
			'Phone',
			'Car',
		]);
	});

	it('cannot be changed to that of another library', async () => {
		const { libraries } = (await startTestApp()).services;
		const { id } = await libraries.createLibrary('Car');

		await expect(libraries.renameLibrary(id, 'phone')).rejects.toThrow(
			'already have a library'
		);
	});
});
