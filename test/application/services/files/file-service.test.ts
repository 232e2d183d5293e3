import { describe, expect, it } from 'vitest';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';
import {
	getTrackId,
	getTitlesByPath,
	listDiskEntries,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { MUSIC_PATH } from '@/test/support/scan-fixture';
import { scanDirectories, startTestApp } from '@/test/support/test-app';

describe('listing', () => {
	it('sorts directories first, compares numbers by value and omits dot files', async () => {
		const { services } = await startAppWithFiles({
			'10.mp3': 'Ten',
			'2.mp3': 'Two',
			'Z/1.txt': '',
			'.sync': '',
		});

		const { entries } = await services.files.listDirectory(MUSIC_PATH);

		expect(entries.map(({ name }) => name)).toEqual(['Z', '2.mp3', '10.mp3']);
	});

	it('lists a root on an ejected card last, without a volume', async () => {
		const app = await startTestApp();
		await scanDirectories(app, [SD_CARD_ROOT, INTERNAL_ROOT]);
		app.device.adapters.storage.unmountVolume(SD_CARD_ROOT);

		const roots = await app.services.files.listRoots();

		expect(roots).toMatchObject([
			{ volume: { name: 'Internal storage' } },
			{ path: SD_CARD_ROOT, volume: null },
		]);
	});
});

describe('createDirectory', () => {
	it.each(['..', '../Outside'])('refuses the name %s', async (name) => {
		const { services } = await startAppWithFiles({ 'A/1.txt': '' });

		await expect(services.files.createDirectory(toMusicPath('A'), name)).rejects.toMatchObject({
			name: 'FileValidationError',
		});
	});
});

describe('renameEntry', () => {
	it.each([
		['A/rain.mp3', 'Storm.mp3', 'A/Storm.mp3'],
		['A/rain.mp3', 'Rain.mp3', 'A/Rain.mp3'],
		['A/rain.mp3', 'Vol. 2', 'A/Vol. 2.mp3'],
		['A', '100% #1', '100% #1/rain.mp3'],
		['A', 'a', 'a/rain.mp3'],
	])('keeps the track id when %s becomes %s', async (path, newName, expectedPath) => {
		const app = await startAppWithFiles({ 'A/rain.mp3': 'Rain' });
		const trackId = await getTrackId(app, 'A/rain.mp3');

		await app.services.files.renameEntry(toMusicPath(path), newName);

		expect(listDiskEntries(app)).toContain(expectedPath);
		expect(await getTrackId(app, expectedPath)).toBe(trackId);
	});

	it('does not change a sibling directory with the same prefix', async () => {
		const app = await startAppWithFiles({
			'A/1.mp3': 'One',
			'A0/2.mp3': 'Two',
			'A b/3.mp3': 'Three',
		});

		await app.services.files.renameEntry(toMusicPath('A'), 'B');

		expect(await getTitlesByPath(app)).toEqual({
			'B/1.mp3': 'One',
			'A0/2.mp3': 'Two',
			'A b/3.mp3': 'Three',
		});
	});

	it('refuses a name that another file has in a different case', async () => {
		const app = await startAppWithFiles({ 'a.mp3': 'A', 'b.mp3': 'B' });

		const rename = app.services.files.renameEntry(toMusicPath('a.mp3'), 'B.mp3');

		await expect(rename).rejects.toMatchObject({ code: 'alreadyExists' });
		expect(await getTitlesByPath(app)).toEqual({ 'a.mp3': 'A', 'b.mp3': 'B' });
	});

	it('updates a library that includes the directory', async () => {
		const app = await startAppWithFiles({ 'A/Books/1.mp3': 'One' });
		await scanDirectories(app, [toMusicPath('A/Books')]);

		await app.services.files.renameEntry(toMusicPath('A'), 'B');

		expect(app.services.libraries.getActiveLibrary().directories).toEqual([
			toMusicPath('B/Books'),
		]);
		expect(await app.services.catalog.countTracks({ kind: 'library' })).toBe(1);
	});
});

describe('deleteFiles', () => {
	it('deletes a directory with its dot files and tracks', async () => {
		const app = await startAppWithFiles({
			'A/Sub/1.mp3': 'One',
			'A/.sync': '',
			'2.mp3': 'Two',
		});
		const { files } = app.services;

		await files.deleteFiles(await files.planEntryDelete([toMusicPath('A')]));

		expect(listDiskEntries(app)).toEqual(['2.mp3']);
		expect(await getTitlesByPath(app)).toEqual({ '2.mp3': 'Two' });
	});

	it('keeps a file that was added after the confirmation', async () => {
		const app = await startAppWithFiles({ 'A/1.txt': '' });
		const plan = await app.services.files.planEntryDelete([toMusicPath('A')]);
		app.device.addFile(toMusicPath('A/2.txt'), '');

		await app.services.files.deleteFiles(plan);

		expect(listDiskEntries(app)).toEqual(['A', 'A/2.txt']);
	});

	it('skips to the next track when the playing one is deleted', async () => {
		const app = await startAppWithFiles({ '1.mp3': 'First', '2.mp3': 'Second' });
		const { files, playback } = app.services;
		await playback.playCollection({ collection: { kind: 'library' }, name: 'Songs' });

		await files.deleteFiles(await files.planEntryDelete([toMusicPath('1.mp3')]));
		await app.device.adapters.audioEngine.waitUntilIdle();

		expect(playback.store.getState()).toMatchObject({
			status: 'playing',
			itemCount: 1,
			currentTrack: { title: 'Second' },
		});
	});
});

describe('planTrackDelete', () => {
	it('omits cloud and blacklisted tracks', async () => {
		const app = await startAppWithFiles({
			'local.mp3': 'Local',
			'cloud.mp3': 'Cloud',
			'hidden.mp3': 'Hidden',
		});
		const localId = await getTrackId(app, 'local.mp3');
		const cloudId = await getTrackId(app, 'cloud.mp3');
		const hiddenId = await getTrackId(app, 'hidden.mp3');
		await app.sql.runTransaction(async ({ runStatement }) => {
			await runStatement(
				"UPDATE tracks SET source = 'cloud', uri = 'locker:1' WHERE id = ?",
				[cloudId]
			);
		});
		await app.services.blacklist.addEntries({ type: 'track', keys: [hiddenId] });

		const plan = await app.services.files.planTrackDelete({
			kind: 'tracks',
			trackIds: [localId, cloudId, hiddenId],
		});

		expect(plan).toMatchObject({ filePaths: [toMusicPath('local.mp3')], cloudTrackCount: 1 });
	});

	it('lists a repeated track once', async () => {
		const app = await startAppWithFiles({ '1.mp3': 'One' });
		const trackId = await getTrackId(app, '1.mp3');

		const plan = await app.services.files.planTrackDelete({
			kind: 'tracks',
			trackIds: [trackId, trackId],
		});

		expect(plan.filePaths).toEqual([toMusicPath('1.mp3')]);
	});

	it('omits the non-audio files of a directory', async () => {
		const { services } = await startAppWithFiles({ 'A/1.mp3': 'One', 'A/rip.log': '' });

		const plan = await services.files.planTrackDelete({
			kind: 'directory',
			path: toMusicPath('A'),
		});

		expect(plan).toMatchObject({ filePaths: [toMusicPath('A/1.mp3')], directoryPaths: [] });
	});
});

describe('findUngrantedDirectory', () => {
	it('returns the library directory that contains the path', async () => {
		const { device, services } = await startAppWithFiles({ 'A/B/1.txt': '' });
		device.adapters.permissions.state.writeAccess = 'absent';

		expect(await services.files.findUngrantedDirectory([toMusicPath('A/B')])).toBe(MUSIC_PATH);
	});

	it('descends below a restricted library directory', async () => {
		const app = await startTestApp();
		await scanDirectories(app, [INTERNAL_ROOT]);
		app.device.adapters.permissions.getWriteAccess = async (path) =>
			path === INTERNAL_ROOT ? 'restricted' : 'absent';

		expect(await app.services.files.findUngrantedDirectory([toMusicPath('A/B')])).toBe(
			MUSIC_PATH
		);
	});
});
