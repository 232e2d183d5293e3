import fs from 'node:fs';

import { describe, expect, it } from 'vitest';

import { indexFile } from '@/src/application/services/scan/index-file';
import { addUntaggedFiles, moveHostFile, MUSIC_PATH } from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp, type TestApp } from '@/test/support/test-app';

function addMixTrack(app: TestApp, relativePath: string, artist: string) {
	return app.device.addTaggedFile(`${MUSIC_PATH}/${relativePath}`, {
		artist,
		artists: null,
		albumArtist: null,
		album: 'Mix',
	});
}

async function createScannedMix(artistsByPath: Record<string, string>) {
	const app = await startTestApp();
	for (const [relativePath, artist] of Object.entries(artistsByPath))
		await addMixTrack(app, relativePath, artist);
	await scanDirectories(app, [MUSIC_PATH]);
	return app;
}

async function getMixAlbumArtists({ services }: TestApp) {
	const albums = await services.catalog.getGroupPage('albums', { offset: 0, limit: 10 });
	return albums
		.filter(({ name }) => name === 'Mix')
		.map(({ artist }) => artist)
		.sort();
}

const THREE_ARTISTS = { 'a.mp3': 'Halden', 'b.mp3': 'Mara', 'c.mp3': 'Moss' };

describe('tracks that share an album title and have no album artist', () => {
	it('are a compilation with three first artists in one directory', async () => {
		const app = await createScannedMix(THREE_ARTISTS);

		expect(await getMixAlbumArtists(app)).toEqual(['Various Artists']);
	});

	it('are separate albums when the third artist is only featured', async () => {
		const app = await createScannedMix({ ...THREE_ARTISTS, 'c.mp3': 'Mara feat. Moss' });

		expect(await getMixAlbumArtists(app)).toEqual(['Halden', 'Mara']);
	});

	it('are a compilation when they fall into different batches', async () => {
		const app = await startTestApp();
		await addMixTrack(app, '!.mp3', 'Halden');
		addUntaggedFiles(app.device, MUSIC_PATH, 100);
		await addMixTrack(app, 'y.mp3', 'Mara');
		await addMixTrack(app, 'z.mp3', 'Moss');

		await scanDirectories(app, [MUSIC_PATH]);

		expect(await getMixAlbumArtists(app)).toEqual(['Various Artists']);
	});

	it('become a compilation when a later scan adds the third artist', async () => {
		const app = await createScannedMix({ 'a.mp3': 'Halden', 'b.mp3': 'Mara' });
		await addMixTrack(app, 'c.mp3', 'Moss');

		await app.services.scan.scanLibrary();

		expect(await getMixAlbumArtists(app)).toEqual(['Various Artists']);
	});

	it('separate when the third artist is deleted', async () => {
		const app = await createScannedMix(THREE_ARTISTS);
		fs.rmSync(app.device.getHostPath(`${MUSIC_PATH}/c.mp3`));

		await app.services.scan.scanLibrary();

		expect(await getMixAlbumArtists(app)).toEqual(['Halden', 'Mara']);
	});

	it('separate when the third artist moves to another directory', async () => {
		const app = await createScannedMix(THREE_ARTISTS);
		moveHostFile(app.device, `${MUSIC_PATH}/c.mp3`, `${MUSIC_PATH}/Other/c.mp3`);

		await app.services.scan.scanLibrary();

		expect(await getMixAlbumArtists(app)).toEqual(['Halden', 'Mara', 'Moss']);
	});

	it('separate when a tag edit removes the third artist', async () => {
		const app = await createScannedMix(THREE_ARTISTS);
		await addMixTrack(app, 'c.mp3', 'Mara');

		await indexFile(
			{ ...app.device.adapters, ...app.services, sql: app.sql },
			`${MUSIC_PATH}/c.mp3`
		);

		expect(await getMixAlbumArtists(app)).toEqual(['Halden', 'Mara']);
	});
});
