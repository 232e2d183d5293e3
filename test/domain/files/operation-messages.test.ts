import { describe, expect, it } from 'vitest';

import {
	formatEntryDelete,
	formatOperationResult,
	formatTrackDelete,
} from '@/src/domain/files/operation-messages';

const EMPTY_RESULT = { completedCount: 0, skippedCount: 0, failures: [], isCancelled: false };
const EMPTY_PLAN = { filePaths: [], directoryPaths: [], sizeBytes: 0, cloudTrackCount: 0 };

describe('formatOperationResult', () => {
	it.each([
		[{ completedCount: 1 }, 'Moved 1 file'],
		[{ completedCount: 12, skippedCount: 2 }, 'Moved 12 files · 2 skipped'],
		[{ isCancelled: true }, 'Cancelled · No files moved'],
		[{}, 'Moved'],
	])('formats %j', (fields, expectedText) => {
		expect(formatOperationResult('move', { ...EMPTY_RESULT, ...fields })).toBe(expectedText);
	});
});

describe('delete confirmation', () => {
	it('counts the files within a directory', () => {
		const plan = { filePaths: ['/A/1', '/A/2'], directoryPaths: ['/A'], sizeBytes: 500 };

		expect(formatEntryDelete(['/A'], plan).message).toContain('“A” (2 files, 500 B)');
	});

	it('names three files and counts the rest', () => {
		const plan = { ...EMPTY_PLAN, filePaths: ['/1', '/2', '/3', '/4', '/5'] };

		expect(formatTrackDelete(plan).message).toContain('“1”, “2”, “3” and 2 more');
	});

	it('explains that cloud tracks are not deleted', () => {
		expect(formatTrackDelete({ ...EMPTY_PLAN, cloudTrackCount: 2 })).toEqual({
			title: 'No files to delete',
			message:
				'Nothing here is stored on this device. 2 songs in your online locker will stay.',
		});
	});
});
