import { describe, expect, it } from 'vitest';

import { pasteEntries, startAppWithFiles, toMusicPath } from '@/test/support/file-fixtures';
import { getVisibleTitles } from '@/test/support/scan-fixture';

async function startAppWithHiddenTrack() {
	const app = await startAppWithFiles({
		'a.mp3': 'A',
		'Private/.nomedia': '',
		'Public/b.mp3': 'B',
	});
	await pasteEntries(app, 'move', ['a.mp3'], 'Private');
	return app;
}

describe('a track moved under a .nomedia file', () => {
	it('is hidden', async () => {
		const app = await startAppWithHiddenTrack();

		expect(await getVisibleTitles(app)).toEqual(['B']);
	});

	it('stays hidden when its directory is renamed', async () => {
		const app = await startAppWithHiddenTrack();

		await app.services.files.renameEntry(toMusicPath('Private'), 'Secret');

		expect(await getVisibleTitles(app)).toEqual(['B']);
	});

	it('is shown again when it is moved out', async () => {
		const app = await startAppWithHiddenTrack();

		await pasteEntries(app, 'move', ['Private/a.mp3'], 'Public');

		expect(await getVisibleTitles(app)).toEqual(['A', 'B']);
	});
});
