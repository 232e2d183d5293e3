import { describe, expect, it } from 'vitest';

import {
	listDiskEntries,
	pasteEntries,
	readDiskFile,
	startAppWithFiles,
} from '@/test/support/file-fixtures';

describe.each(['copy', 'move'] as const)('refused %s', (mode) => {
	it.each([
		['a file onto itself', 'A/1.txt', 'A', 'It is already in this folder.'],
		['a file onto itself in another case', 'A/1.txt', 'a', 'It is already in this folder.'],
		['a directory into itself', 'A', 'A', "A folder can't be pasted into itself."],
		['a directory into its descendant', 'A', 'A/Sub', "A folder can't be pasted into itself."],
		['a directory onto a file', 'A/Sub', 'B', 'A file with this name is already there.'],
		['a file onto a directory', 'B/Sub', 'A', 'A folder with this name is already there.'],
	])('of %s changes nothing', async (_description, source, destination, reason) => {
		const app = await startAppWithFiles({ 'A/1.txt': 'one', 'A/Sub/2.txt': '', 'B/Sub': '' });

		const { failures } = await pasteEntries(app, mode, [source], destination);

		expect(failures).toMatchObject([{ reason }]);
		expect(listDiskEntries(app)).toEqual([
			'A',
			'A/1.txt',
			'A/Sub',
			'A/Sub/2.txt',
			'B',
			'B/Sub',
		]);
		expect(readDiskFile(app, 'A/1.txt').toString()).toBe('one');
	});

	it('of a subdirectory that would merge into the source overwrites no source file', async () => {
		const app = await startAppWithFiles({ 'P/A/A/x.txt': 'outer', 'P/A/A/A/x.txt': 'inner' });

		await pasteEntries(app, mode, ['P/A/A'], 'P');

		expect(readDiskFile(app, 'P/A/x.txt').toString()).toBe('outer');
		expect(readDiskFile(app, 'P/A/A/A/x.txt').toString()).toBe('inner');
	});
});
