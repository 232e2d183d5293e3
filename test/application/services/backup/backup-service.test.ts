import { describe, expect, it, vi } from 'vitest';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';
import { parseBackup } from '@/src/domain/backup/parse-backup';
import { CancellationError } from '@/src/domain/cancellation-error';
import { abortOnStatement } from '@/test/support/abort-on-statement';
import { BACKUP_V1_TEXT, restoreAndScan, startRestoreTarget } from '@/test/support/backup-fixture';
import {
	createPlaylistFixture,
	getFirstPlaylistTitles,
	getPlaylistContents,
	getSavedText,
} from '@/test/support/playlist-fixture';
import { seedTracks } from '@/test/support/seed-tracks';
import { scanDirectories, startTestApp, type TestApp } from '@/test/support/test-app';

const BACKUP = parseBackup(BACKUP_V1_TEXT);
const LOCAL_TITLES = ['Afterglow', 'Café Été', 'Vacancy', 'Afterglow'];
const SWAPPED_VOLUMES = {
	musicDirectory: `${SD_CARD_ROOT}/Music`,
	flacDirectory: `${INTERNAL_ROOT}/FLAC`,
};

async function saveBackup(app: TestApp) {
	await app.services.backup.saveBackup();
	return { ...parseBackup(getSavedText(app)), createdAt: BACKUP.createdAt };
}

async function getTrackByTitle({ services: { catalog } }: TestApp, title: string) {
	const [trackId = ''] = await catalog.searchTrackIds(title);
	return catalog.getTrack(trackId);
}

describe('saveBackup', () => {
	it('keeps the hidden entries of a playlist', async () => {
		const app = await createPlaylistFixture();
		await app.hideTrack('B');

		const { playlists } = await saveBackup(app);

		expect(playlists).toMatchObject([{ name: 'Night drive', trackIndexes: [0, 1, 2, 3] }]);
	});

	it('writes back everything restored from a version 1 backup', async () => {
		const app = await startRestoreTarget();
		await seedTracks(app.sql, [{ uri: 'locker:42', title: 'Far Shore' }]);
		await restoreAndScan(app, BACKUP);

		const saved = await saveBackup(app);

		const expected = parseBackup(BACKUP_V1_TEXT.replaceAll('/storage/9F00-11AA', SD_CARD_ROOT));
		const tracks = expected.tracks.map((track) => ({
			...track,
			durationMs: expect.any(Number),
		}));
		expect(saved).toEqual({ ...expected, tracks });
	});
});

describe('pickBackup', () => {
	it('refuses a file over 50 MB without reading it', async () => {
		const { services, device } = await startTestApp();
		const readBytes = vi.fn();
		device.adapters.filePicker.setPickedFile(new Uint8Array(), {
			sizeBytes: 50_000_001,
			readBytes,
		});

		await expect(services.backup.pickBackup()).rejects.toThrow('larger than the 50 MB limit');
		expect(readBytes).not.toHaveBeenCalled();
	});
});

describe('previewRestore', () => {
	it('writes nothing', async () => {
		const app = await startRestoreTarget();
		const initialState = await saveBackup(app);

		await app.services.backup.previewRestore(BACKUP);

		expect(await saveBackup(app)).toEqual(initialState);
	});

	it('rejects with a CancellationError when signal is aborted', async () => {
		const app = await startRestoreTarget();
		const signal = abortOnStatement(app, 'FROM tracks');

		await expect(app.services.backup.previewRestore(BACKUP, signal)).rejects.toThrow(
			CancellationError
		);
	});

	it('reports the tracks and directories that this device lacks', async () => {
		const app = await startRestoreTarget();
		app.device.adapters.storage.unmountVolume(SD_CARD_ROOT);

		const plan = await app.services.backup.previewRestore(BACKUP);

		expect(plan).toMatchObject({
			unmatchedTracks: [{ title: 'Café Été' }, { title: 'Far Shore' }],
			unmatchedDirectories: ['/storage/9F00-11AA/FLAC'],
		});
	});
});

describe('restoreBackup on another storage root', () => {
	it.each([
		['before any scan', []],
		['after a scan', [INTERNAL_ROOT, SD_CARD_ROOT]],
	])(
		'gives the same playlists, ratings, counts and profiles %s',
		async (_description, scannedPaths) => {
			const source = await startRestoreTarget();
			await restoreAndScan(source, BACKUP);
			const target = await startRestoreTarget(SWAPPED_VOLUMES);
			await scanDirectories(target, scannedPaths);

			await restoreAndScan(target, await saveBackup(source));

			expect(await getPlaylistContents(target)).toEqual([
				{ name: 'Night drive', titles: LOCAL_TITLES },
				{ name: 'Ideas', titles: [] },
			]);
			expect((await saveBackup(target)).tracks).toMatchObject([
				{
					title: 'Afterglow',
					rating: 5,
					playCount: 12,
					eqProfile: { bandsDb: [6, 0, 0, -1.5, 0, 0, 0] },
				},
				{ title: 'Vacancy', rating: 0, playCount: 1, isBlacklisted: true },
				{ title: 'Café Été', rating: 4, playCount: 0, eqProfile: null },
			]);
		}
	);

	it('maps library directories and exclusions to the volumes that hold the music', async () => {
		const app = await startRestoreTarget(SWAPPED_VOLUMES);
		app.device.addFixture('formats/tone.mp3', `${INTERNAL_ROOT}/Music/Preinstalled.mp3`);

		await restoreAndScan(app, BACKUP);

		expect(app.services.libraries.store.getState().libraries).toMatchObject([
			{
				name: 'Phone',
				directories: [`${SD_CARD_ROOT}/Music`],
				excludedDirectories: [`${SD_CARD_ROOT}/Music/Demos`],
			},
			{ name: 'Card', directories: [`${INTERNAL_ROOT}/FLAC`] },
		]);
	});

	it('starts a scan that reads the tags of files it has added', async () => {
		const app = await startRestoreTarget(SWAPPED_VOLUMES);

		await restoreAndScan(app, BACKUP);

		expect(await getTrackByTitle(app, 'Afterglow')).toMatchObject({
			album: 'Low Sun',
			rating: 5,
		});
	});

	it('keeps the data of files outside every library until their directory is added', async () => {
		const app = await startRestoreTarget({ musicDirectory: `${INTERNAL_ROOT}/Old phone` });
		await restoreAndScan(app, BACKUP);

		await scanDirectories(app, [`${INTERNAL_ROOT}/Old phone`]);

		expect(await getTrackByTitle(app, 'Afterglow')).toMatchObject({
			album: 'Low Sun',
			rating: 5,
		});
	});
});

describe('restoreBackup', () => {
	it('finds nothing to change a second time', async () => {
		const app = await startRestoreTarget(SWAPPED_VOLUMES);
		await restoreAndScan(app, BACKUP);

		const plan = await restoreAndScan(app, BACKUP);

		expect(plan.changedSettings).toEqual({});
		expect(plan).toMatchObject({
			libraryChanges: [],
			playlistChanges: [],
			trackChanges: { ratings: [], playHistories: [], eqProfiles: [], blacklistEntries: [] },
			newBlacklistEntries: [],
			globalEqProfile: null,
			unindexedTracks: [],
		});
	});

	it('completes a playlist in order once its missing files are present', async () => {
		const app = await startRestoreTarget();
		app.device.adapters.storage.unmountVolume(SD_CARD_ROOT);
		await restoreAndScan(app, BACKUP);
		app.device.adapters.storage.mountVolume(SD_CARD_ROOT);

		await restoreAndScan(app, BACKUP);

		expect(await getFirstPlaylistTitles(app)).toEqual(LOCAL_TITLES);
	});

	it("takes the backup's rating and keeps a greater play count", async () => {
		const app = await startRestoreTarget();
		await scanDirectories(app, [INTERNAL_ROOT]);
		await app.device.adapters.database.runStatement(
			'UPDATE tracks SET rating = 2, play_count = 40'
		);

		await restoreAndScan(app, BACKUP);

		expect(await getTrackByTitle(app, 'Afterglow')).toMatchObject({ rating: 5, playCount: 40 });
	});

	it('excludes no directory that a library already includes', async () => {
		const app = await startRestoreTarget();
		await scanDirectories(app, [INTERNAL_ROOT]);

		await restoreAndScan(app, BACKUP);

		expect(app.services.libraries.getActiveLibrary()).toMatchObject({
			directories: [INTERNAL_ROOT],
			excludedDirectories: [],
		});
	});

	it.each([
		[[], 'Card'],
		[[INTERNAL_ROOT], 'Phone'],
	])('with the active directories %j, leaves %s active', async (directories, expectedName) => {
		const app = await startRestoreTarget();
		await scanDirectories(app, directories);
		const libraries = BACKUP.libraries.map((library) => ({
			...library,
			isActive: library.name === 'Card',
		}));

		await restoreAndScan(app, { ...BACKUP, libraries });

		expect(app.services.libraries.getActiveLibrary().name).toBe(expectedName);
	});

	it.each([
		['matching', 'FROM tracks'],
		['the first write', 'INSERT INTO libraries'],
		['the last write', 'INTO library_tracks'],
	])('changes no data and no setting when cancelled during %s', async (_phase, sqlFragment) => {
		const app = await startRestoreTarget();
		const initialState = await saveBackup(app);
		const signal = abortOnStatement(app, sqlFragment);

		await expect(app.services.backup.restoreBackup(BACKUP, signal)).rejects.toThrow(
			CancellationError
		);

		expect(await saveBackup(app)).toEqual(initialState);
	});

	it('changes no data and no setting when a late write fails', async () => {
		const app = await startRestoreTarget();
		const initialState = await saveBackup(app);
		await app.device.adapters.database.executeScript(
			`CREATE TRIGGER fail_entry_insert BEFORE INSERT ON playlist_entries
			BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`
		);

		await expect(app.services.backup.restoreBackup(BACKUP)).rejects.toThrow('disk is full');

		expect(await saveBackup(app)).toEqual(initialState);
	});
});
