import fs from 'node:fs';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { listJournalEntries } from '@/src/database/files/file-journal-repository';
import { applyTagEdits } from '@/src/infrastructure/tags/apply-tag-edits';
import { createFaultyStorage, FAULT_KINDS } from '@/test/fakes/faulty-storage';
import {
	getTitlesByPath,
	listDiskEntries,
	readDiskFile,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { seedTracks } from '@/test/support/seed-tracks';
import { saveFileTags, startAppWithTags } from '@/test/support/tag-fixture';
import { startTestApp } from '@/test/support/test-app';
import { readFixture } from '@/test/support/test-device';

const EDITS = { title: 'Rain' };

beforeEach(() => {
	vi.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('a refused save', () => {
	it('rejects invalid edits', async () => {
		const app = await startAppWithTags({ 'a.mp3': {} });

		await expect(saveFileTags(app, 'a.mp3', { year: 202 })).rejects.toThrow('Use 1000 to 2100');
	});

	it('reports each unmodifiable file of a batch and writes the others', async () => {
		const { device, services, sql } = await startAppWithTags({
			'damaged.flac': Uint8Array.of(1, 2, 3),
			'read-only.mp3': {},
			'scale.mid': readFixture('formats/scale.mid'),
			'writable.mp3': {},
		});
		fs.chmodSync(device.getHostPath(toMusicPath('read-only.mp3')), 0o444);
		const localIds = await services.catalog.getTrackIds({ kind: 'library' });
		const cloudIds = await seedTracks(sql, [{ title: 'Far Shore', uri: 'locker:1' }]);

		const result = await services.tags.saveTags([...localIds, ...cloudIds], EDITS);

		expect(result.completedCount).toBe(1);
		expect(result.failures).toEqual([
			{ name: 'damaged.flac', reason: 'The file is damaged or incomplete.' },
			{ name: 'read-only.mp3', reason: 'The file is read-only.' },
			{ name: 'scale.mid', reason: "MIDI files can't hold tags." },
			{ name: 'Far Shore', reason: 'Songs in your online locker are read-only.' },
		]);
	});

	it('does not read a file over 256 MB', async () => {
		const app = await startAppWithTags({ 'a.mp3': {} });
		fs.truncateSync(app.device.getHostPath(toMusicPath('a.mp3')), 256 * 1024 * 1024 + 1);
		const readFile = vi.spyOn(app.device.adapters.storage, 'readFile');

		const { failures } = await saveFileTags(app, 'a.mp3', EDITS);

		expect(failures[0]?.reason).toBe("Tags can't be edited in files over 256 MB.");
		expect(readFile).not.toHaveBeenCalled();
	});

	it.each<[string, typeof applyTagEdits]>([
		['ignores the edit', async (bytes) => bytes],
		[
			'drops another tag',
			(bytes, format) => applyTagEdits(bytes, format, { ...EDITS, album: null }),
		],
		[
			'truncates the audio',
			async (...input) => (await applyTagEdits(...input)).slice(0, -2000),
		],
		['returns no bytes', async () => new Uint8Array()],
	])('keeps the file when the writer %s', async (_name, applyFaultyEdits) => {
		const app = await startAppWithTags({ 'a.aac': { album: 'Pines' } });
		const originalBytes = readDiskFile(app, 'a.aac');
		vi.spyOn(app.device.adapters.tagStore, 'applyTagEdits').mockImplementation(
			applyFaultyEdits
		);

		const { failures } = await saveFileTags(app, 'a.aac', EDITS);

		expect(failures[0]?.reason).toMatch(/can't safely write/);
		expect(readDiskFile(app, 'a.aac').equals(originalBytes)).toBe(true);
	});
});

describe('an interrupted save', () => {
	it.each(FAULT_KINDS)(
		'leaves a whole file that matches the database after %s at any call',
		async (kind) => {
			const oldBytes = await applyTagEdits(readFixture('formats/tone.mp3'), 'mp3', {
				title: 'Untitled',
			});
			const newBytes = await applyTagEdits(oldBytes, 'mp3', EDITS);
			const titles = new Set<string | undefined>();

			for (let callIndex = 0, hasFaulted = true; hasFaulted; callIndex += 1) {
				const { device } = await startAppWithTags({ 'a.mp3': oldBytes });
				const faulty = createFaultyStorage(device.adapters.storage);
				const faultyApp = await startTestApp(device, { storage: faulty.storage });
				faulty.injectFault(kind, callIndex);

				await faulty.runUntilExit(saveFileTags(faultyApp, 'a.mp3', EDITS));
				const app = await startTestApp(device);

				const title = (await getTitlesByPath(app))['a.mp3'];
				expect(
					{
						isWhole: readDiskFile(app, 'a.mp3').equals(
							title === 'Rain' ? newBytes : oldBytes
						),
						diskEntries: listDiskEntries(app),
						journalEntries: await listJournalEntries(app.sql),
					},
					`callIndex ${callIndex}`
				).toEqual({ isWhole: true, diskEntries: ['a.mp3'], journalEntries: [] });
				titles.add(title);
				hasFaulted = faulty.hasFaulted();
			}

			expect([...titles]).toEqual(['Untitled', 'Rain']);
		}
	);
});
