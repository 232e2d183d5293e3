import fs from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import { SD_CARD_ROOT } from '@/dev/volume-roots';
import { listJournalEntries } from '@/src/database/files/file-journal-repository';
import {
	listDiskEntries,
	pasteEntries,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import type { TestApp } from '@/test/support/test-app';

/** Moves directory A into B, and cancels during the transfer of the `fileCount`th file. */
function moveAndCancel(app: TestApp, fileCount: number) {
	const controller = new AbortController();
	return pasteEntries(app, 'move', ['A'], 'B', {
		signal: controller.signal,
		onProgress({ processedCount }) {
			if (processedCount === fileCount - 1) controller.abort();
		},
	});
}

describe('cancelled move', () => {
	const FILES = {
		'A/X/1.mp3': 'One',
		'A/X/rip.log': '',
		'A/Y/2.mp3': 'Two',
		'A/Y/rip.log': '',
		'B/note.txt': '',
	};

	it('stops after the current file', async () => {
		const app = await startAppWithFiles(FILES);

		const result = await moveAndCancel(app, 2);

		expect(result).toMatchObject({ completedCount: 2, isCancelled: true });
	});

	it('keeps the files of each directory together', async () => {
		const app = await startAppWithFiles(FILES);

		await moveAndCancel(app, 2);

		expect(listDiskEntries(app).filter((path) => path.includes('.'))).toEqual([
			'A/Y/2.mp3',
			'A/Y/rip.log',
			'B/A/X/1.mp3',
			'B/A/X/rip.log',
			'B/note.txt',
		]);
	});

	it('leaves no empty directory at the destination', async () => {
		const app = await startAppWithFiles(FILES);

		await moveAndCancel(app, 1);

		expect(listDiskEntries(app)).not.toContain('B/A/Y');
	});
});

describe('failed transfer', () => {
	it('reports a missing source and continues with the rest', async () => {
		const app = await startAppWithFiles({
			'A/1.mp3': 'One',
			'A/2.mp3': 'Two',
			'B/note.txt': '',
		});
		fs.rmSync(app.device.getHostPath(toMusicPath('A/1.mp3')));

		const result = await pasteEntries(app, 'move', ['A/1.mp3', 'A/2.mp3'], 'B');

		expect(result).toMatchObject({
			completedCount: 1,
			failures: [{ name: '1.mp3', reason: 'It has been moved or deleted.' }],
		});
	});

	it('leaves no journal entry for the files that follow an ejection', async () => {
		const app = await startAppWithFiles({ '1.txt': '', '2.txt': '' });

		await app.services.files.pasteFiles(
			{ mode: 'copy', paths: ['1.txt', '2.txt'].map(toMusicPath) },
			SD_CARD_ROOT,
			{
				resolveConflict: vi.fn(),
				onProgress: () => app.device.adapters.storage.unmountVolume(SD_CARD_ROOT),
			}
		);

		expect(await listJournalEntries(app.sql)).toEqual([]);
	});

	it('logs the cause that the report omits', async () => {
		const app = await startAppWithFiles({ '1.txt': '', 'B/2.txt': '' });
		const error = new Error('Provider crashed');
		vi.spyOn(app.device.adapters.storage, 'copyFile').mockRejectedValue(error);
		const logWarning = vi.spyOn(console, 'warn').mockReturnValue();

		await pasteEntries(app, 'copy', ['1.txt'], 'B');

		expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('1.txt'), error);
	});
});
