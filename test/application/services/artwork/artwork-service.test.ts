import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import {
	advanceModifiedTime,
	createRatedTrackFixture,
	getTrackByPath,
	MUSIC_PATH,
	UNTAGGED_FIXTURE,
} from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';
import { readFixture } from '@/test/support/test-device';

const IMAGE_FIXTURE = 'directory-art/Folder.JPG';
const TRACK_PATH = `${MUSIC_PATH}/rain.mp3`;
const IMAGE_PATH = `${MUSIC_PATH}/folder.jpg`;

async function scanWithDirectoryArt() {
	const app = await startTestApp();
	app.device.addFixture(UNTAGGED_FIXTURE, TRACK_PATH);
	app.device.addFixture(IMAGE_FIXTURE, IMAGE_PATH);
	await scanDirectories(app, [MUSIC_PATH]);
	return app;
}

describe('art found by a scan', () => {
	it('prefers the embedded cover to directory art', async () => {
		const app = await startTestApp();
		app.device.addFixture('formats/tone.mp3', TRACK_PATH);
		app.device.addFixture(IMAGE_FIXTURE, `${MUSIC_PATH}/folder.jpg`);

		await scanDirectories(app, [MUSIC_PATH]);

		expect(await getTrackByPath(app, TRACK_PATH)).toMatchObject({ artSource: 'embedded' });
	});

	it.each([
		['Cover.PNG', 'directory'],
		['folder.jpeg', 'directory'],
		['back.jpg', 'none'],
	])('gives artSource for a later %s as %s on a rescan', async (fileName, artSource) => {
		const app = await startTestApp();
		app.device.addFixture(UNTAGGED_FIXTURE, TRACK_PATH);
		await scanDirectories(app, [MUSIC_PATH]);
		app.device.addFixture(IMAGE_FIXTURE, `${MUSIC_PATH}/${fileName}`);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, TRACK_PATH)).toMatchObject({ artSource });
	});

	it('follows a replaced directory image on a manual rescan', async () => {
		const app = await scanWithDirectoryArt();
		const { artPath: oldArtPath } = (await getTrackByPath(app, TRACK_PATH))!;
		app.device.addFile(
			IMAGE_PATH,
			await sharp(Buffer.from(readFixture(IMAGE_FIXTURE)))
				.resize(7)
				.toBuffer()
		);

		await app.services.scan.scanLibrary();

		const { artPath } = (await getTrackByPath(app, TRACK_PATH))!;
		expect(await sharp(fileURLToPath(artPath!)).metadata()).toMatchObject({ width: 7 });
		expect(fs.existsSync(fileURLToPath(oldArtPath!))).toBe(false);
	});

	it('does not read an unchanged directory image again', async () => {
		const app = await scanWithDirectoryArt();
		const readFile = vi.spyOn(app.device.adapters.storage, 'readFile');

		await app.services.scan.scanLibrary();

		expect(readFile).not.toHaveBeenCalled();
	});

	it('gives identical images in two directories one artPath', async () => {
		const app = await startTestApp();
		for (const name of ['CD1', 'CD2']) {
			app.device.addFixture(UNTAGGED_FIXTURE, `${MUSIC_PATH}/${name}/rain.mp3`);
			app.device.addFixture(IMAGE_FIXTURE, `${MUSIC_PATH}/${name}/folder.jpg`);
		}

		await scanDirectories(app, [MUSIC_PATH]);

		const [artist] = await app.services.catalog.getGroupPage('artists', {
			offset: 0,
			limit: 1,
		});
		expect(artist?.artPaths).toHaveLength(1);
	});

	it('skips an undecodable image for the next candidate', async () => {
		const app = await startTestApp();
		app.device.addFixture(UNTAGGED_FIXTURE, TRACK_PATH);
		app.device.addFile(`${MUSIC_PATH}/folder.jpg`, 'This is not an image.');
		app.device.addFixture(IMAGE_FIXTURE, `${MUSIC_PATH}/cover.jpg`);

		await scanDirectories(app, [MUSIC_PATH]);

		expect(await getTrackByPath(app, TRACK_PATH)).toMatchObject({ artSource: 'directory' });
	});

	it('stores a cover that nine files share once', async () => {
		const app = await startTestApp();
		app.device.addFixture('formats', MUSIC_PATH);
		const saveThumbnail = vi.spyOn(app.device.adapters.imageProcessor, 'saveThumbnail');

		await scanDirectories(app, [MUSIC_PATH]);

		expect(saveThumbnail).toHaveBeenCalledTimes(1);
	});

	it.each([
		['keeps fetched art when the album is unchanged', UNTAGGED_FIXTURE, 'file:///fetched.jpg'],
		['drops fetched art when the album has changed', 'symbols/0.mp3', null],
	])('%s in a modified file', async (_description, fixturePath, expectedArtPath) => {
		const app = await startTestApp();
		app.device.addFixture(UNTAGGED_FIXTURE, TRACK_PATH);
		await scanDirectories(app, [MUSIC_PATH]);
		await app.sql.runTransaction((transaction) =>
			transaction.runStatement(
				`UPDATE tracks SET art_path = 'file:///fetched.jpg', art_source = 'fetched'`
			)
		);
		app.device.addFixture(fixturePath, TRACK_PATH);
		advanceModifiedTime(app.device, TRACK_PATH);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, TRACK_PATH)).toMatchObject({ artPath: expectedArtPath });
	});
});

describe('stored images', () => {
	it('are deleted with the last track that references them', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		const { artPath } = (await getTrackByPath(app, trackPath))!;
		fs.rmSync(app.device.getHostPath(trackPath));

		await app.services.scan.scanLibrary();

		expect(fs.existsSync(fileURLToPath(artPath!))).toBe(false);
	});

	it('survive a cleanup that runs before their first reference is written', async () => {
		const { artwork } = (await startTestApp()).services;
		const artPath = await artwork.storeImage(readFixture(IMAGE_FIXTURE));

		await artwork.deleteUnreferencedImages();

		expect(fs.existsSync(fileURLToPath(artPath))).toBe(true);
	});

	it('are deleted in a later process when their transaction never committed', async () => {
		const { services, device } = await startTestApp();
		const { artPath } = await services.artwork.saveThumbnail(readFixture(IMAGE_FIXTURE));
		await services.artwork.deleteUnreferencedImages();
		const { artwork } = (await startTestApp(device)).services;

		await artwork.deleteUnreferencedImages();

		expect(fs.existsSync(fileURLToPath(artPath))).toBe(false);
	});

	it('have their seed colour extracted once', async () => {
		const { services, device } = await startTestApp();
		const artPath = await services.artwork.storeImage(readFixture(IMAGE_FIXTURE));
		vi.spyOn(device.adapters.imageProcessor, 'extractSeedColor').mockResolvedValueOnce(
			'#112233'
		);
		await services.artwork.getSeedColor(artPath);

		expect(await services.artwork.getSeedColor(artPath)).toBe('#112233');
	});
});
