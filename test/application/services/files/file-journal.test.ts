import { beforeEach, describe, expect, it, vi } from 'vitest';

import { INTERNAL_ROOT } from '@/dev/volume-roots';
import {
	insertJournalEntry,
	listJournalEntries,
} from '@/src/database/files/file-journal-repository';
import {
	getTitlesByPath,
	listDiskEntries,
	readDiskFile,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { MUSIC_PATH } from '@/test/support/scan-fixture';
import { startTestApp } from '@/test/support/test-app';

import { createTestJournal } from './test-journal';

const TRACK_PATH = toMusicPath('a.mp3');

/** Recreates the state between the two renames of a content replacement. */
async function startAppWithInterruptedWrite() {
	const app = await startAppWithFiles({ 'a.mp3': 'Rain' });
	await app.sql.runTransaction((transaction) =>
		insertJournalEntry(transaction, {
			id: '1',
			operation: 'write',
			sourcePath: TRACK_PATH,
			destinationPath: TRACK_PATH,
		})
	);
	app.device.addFile(toMusicPath('.spindle-1.new'), 'new contents');
	await app.device.adapters.storage.renameEntry(TRACK_PATH, '.spindle-1.original');
	return app;
}

beforeEach(() => {
	vi.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('replaceFileContents', () => {
	it('keeps the original when the storage truncates the write without an error', async () => {
		const app = await startAppWithFiles({ 'a.txt': 'original' });
		const { storage } = app.device.adapters;
		const journal = createTestJournal(app, {
			...storage,
			writeFile: (path, bytes) => storage.writeFile(path, bytes.subarray(1)),
		});

		const replacement = journal.replaceFileContents(
			toMusicPath('a.txt'),
			async () => new Uint8Array(8)
		);

		await expect(replacement).rejects.toMatchObject({ code: 'ioFailure' });
		expect(readDiskFile(app, 'a.txt').toString()).toBe('original');
	});

	it('records no entry for a restricted location', async () => {
		const app = await startAppWithFiles({ 'a.mp3': 'Rain' });
		app.device.adapters.permissions.state.writeAccess = 'restricted';

		const replacement = createTestJournal(app).replaceFileContents(
			TRACK_PATH,
			async () => new Uint8Array(8)
		);

		await expect(replacement).rejects.toMatchObject({ code: 'restrictedLocation' });
		expect(await listJournalEntries(app.sql)).toEqual([]);
	});
});

describe('recovery', () => {
	it('lets the app start and keeps the entry while the volume is unmounted', async () => {
		const { device } = await startAppWithInterruptedWrite();
		device.adapters.storage.unmountVolume(INTERNAL_ROOT);

		const app = await startTestApp(device);

		expect(await listJournalEntries(app.sql)).toHaveLength(1);
	});

	it('restores the original before a scan', async () => {
		const app = await startAppWithInterruptedWrite();

		await app.services.scan.scanLibrary();

		expect(listDiskEntries(app)).toEqual(['a.mp3']);
		expect(await getTitlesByPath(app)).toEqual({ 'a.mp3': 'Rain' });
	});

	it('keeps the track through a scan while the grant is missing', async () => {
		const app = await startAppWithInterruptedWrite();
		app.device.adapters.permissions.state.writeAccess = 'absent';

		await app.services.scan.scanLibrary();

		expect(await getTitlesByPath(app)).toEqual({ 'a.mp3': 'Rain' });
	});

	it('restores the original as soon as access is granted again', async () => {
		const app = await startAppWithInterruptedWrite();
		app.device.adapters.permissions.state.writeAccess = 'absent';

		await app.services.files.requestWriteAccess(MUSIC_PATH);

		expect(listDiskEntries(app)).toEqual(['a.mp3']);
	});

	it('keeps both files when another app has taken the name', async () => {
		const { device } = await startAppWithInterruptedWrite();
		await device.addTaggedFile(TRACK_PATH, { title: 'Synced' });

		const app = await startTestApp(device);

		expect(listDiskEntries(app)).toEqual(['Recovered a.mp3', 'a.mp3']);
	});
});
