import fs from 'node:fs';

import { describe, expect, it } from 'vitest';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';
import {
	CARD_MUSIC_PATH,
	createRatedTrackFixture,
	getPlaylistTrackIds,
	getTrackByPath,
	getVisibleTitles,
	moveHostFile,
	MUSIC_PATH,
	UNTAGGED_FIXTURE,
} from '@/test/support/scan-fixture';
import { scanDirectories } from '@/test/support/test-app';

describe('a library directory renamed by another app', () => {
	const renamedPath = `${SD_CARD_ROOT}/Albums`;

	it('has its tracks hidden', async () => {
		const { app } = await createRatedTrackFixture();
		moveHostFile(app.device, CARD_MUSIC_PATH, renamedPath);

		await app.services.scan.scanLibrary();

		expect(await getVisibleTitles(app)).toEqual([]);
	});

	it('has its ratings and playlist entries once it is chosen again', async () => {
		const { app, trackId } = await createRatedTrackFixture();
		moveHostFile(app.device, CARD_MUSIC_PATH, renamedPath);
		await app.services.scan.scanLibrary();

		await scanDirectories(app, [renamedPath]);

		expect(await getTrackByPath(app, `${renamedPath}/rain.mp3`)).toMatchObject({ rating: 5 });
		expect(await getPlaylistTrackIds(app)).toEqual([trackId]);
		expect(await getVisibleTitles(app)).toEqual(['Tone 1']);
	});
});

describe('a scan', () => {
	it("ignores an outside file that shares only a deleted track's name", async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		app.device.addFixture(UNTAGGED_FIXTURE, `${INTERNAL_ROOT}/Podcasts/rain.mp3`);
		fs.rmSync(app.device.getHostPath(trackPath));

		const result = await app.services.scan.scanLibrary();

		expect(result).toMatchObject({ addedCount: 0, movedCount: 0, removedCount: 1 });
	});

	it('recognizes a move off a card that was ejected during the previous scan', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		moveHostFile(app.device, trackPath, `${MUSIC_PATH}/rain.mp3`);
		app.device.adapters.storage.unmountVolume(SD_CARD_ROOT);
		await app.services.scan.scanLibrary();
		app.device.adapters.storage.mountVolume(SD_CARD_ROOT);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, `${MUSIC_PATH}/rain.mp3`)).toMatchObject({ rating: 5 });
	});

	it('distinguishes identical files that moved together by their path suffixes', async () => {
		const { app } = await createRatedTrackFixture();
		app.device.addFixture('formats/tone.mp3', `${CARD_MUSIC_PATH}/Car/rain.mp3`);
		await app.services.scan.scanLibrary();
		moveHostFile(app.device, CARD_MUSIC_PATH, `${MUSIC_PATH}/Card`);

		const result = await app.services.scan.scanLibrary();

		expect(result).toMatchObject({ movedCount: 2, removedCount: 0 });
		expect(await getTrackByPath(app, `${MUSIC_PATH}/Card/rain.mp3`)).toMatchObject({
			rating: 5,
		});
	});

	it('prefers the new file that has the name of the missing track', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		app.device.addFixture('formats/tone.mp3', `${MUSIC_PATH}/copy.mp3`);
		moveHostFile(app.device, trackPath, `${MUSIC_PATH}/rain.mp3`);

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, `${MUSIC_PATH}/rain.mp3`)).toMatchObject({ rating: 5 });
	});
});

describe('a file that another app moved since the last scan', () => {
	it('keeps its rating when the user then renames it', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		moveHostFile(app.device, trackPath, `${MUSIC_PATH}/rain.mp3`);
		await app.services.files.renameEntry(`${MUSIC_PATH}/rain.mp3`, 'storm.mp3');

		await app.services.scan.scanLibrary();

		expect(await getTrackByPath(app, `${MUSIC_PATH}/storm.mp3`)).toMatchObject({ rating: 5 });
	});

	it('stays hidden when the user blacklists it before the move is recognized', async () => {
		const { app, trackPath } = await createRatedTrackFixture();
		moveHostFile(app.device, trackPath, `${MUSIC_PATH}/rain.mp3`);
		await app.services.files.renameEntry(`${MUSIC_PATH}/rain.mp3`, 'storm.mp3');
		await app.services.blacklist.hideCollection({ kind: 'directory', path: MUSIC_PATH });

		const { movedCount } = await app.services.scan.scanLibrary();

		expect(movedCount).toBe(1);
		expect(await getVisibleTitles(app)).toEqual([]);
	});
});
