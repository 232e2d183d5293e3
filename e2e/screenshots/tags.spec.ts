import { chmodSync } from 'node:fs';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { pressButtons } from '../support/player-actions';
import { test } from '../support/preview-test';
import { getTagInput, openTagEditor } from '../support/tag-actions';

const READ_ONLY_PATH = `${INTERNAL_ROOT}/Music/Albums/Juno Bloom/Confetti/04 Slow Dance.mp3`;

test('Tag editor', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await openTagEditor(page, 'Anchor Light');
	await getTagInput(page, 'Year').fill('202');
	await getTagInput(page, 'Year').blur();
	await captureScreen(page, 'tag-editor', ALL_VARIANTS);
	await pressButtons(page, 'Close');
	await captureScreen(page, 'tag-editor-discard', ['light']);
	await pressButtons(page, 'Discard');

	await page.getByRole('tab', { name: 'Albums', exact: true }).click();
	await openTagEditor(page, 'Confetti');
	await pressButtons(page, 'Clear Artist in all songs');
	await captureScreen(page, 'tag-editor-batch', ['light', 'small']);
	chmodSync(preview.getHostPath(READ_ONLY_PATH), 0o444);
	await pressButtons(page, 'Remove cover', 'Save');
	await captureScreen(page, 'tag-editor-confirm', ['dark']);
	await pressButtons(page, 'Replace');
	await page.getByText("File can't be modified").waitFor();
	await captureScreen(page, 'tag-editor-failure', ['light']);
});
