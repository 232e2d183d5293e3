import { chmodSync } from 'node:fs';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { addEdgeCaseTracks, LONG_TAGS } from '../support/edge-case-tracks';
import { openTab } from '../support/library-actions';
import { getButton, pressButtons } from '../support/player-actions';
import { test } from '../support/preview-test';
import { stallRequests } from '../support/stall-requests';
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

	await openTab(page, 'Albums');
	await openTagEditor(page, 'Confetti');
	await pressButtons(page, 'Clear Artist in all songs');
	await captureScreen(page, 'tag-editor-batch', ['light', 'small', 'large-text']);
	chmodSync(preview.getHostPath(READ_ONLY_PATH), 0o444);
	await pressButtons(page, 'Remove cover', 'Save');
	await captureScreen(page, 'tag-editor-confirm', ['dark']);
	const resumeSave = await stallRequests(page, /Slow.{1,3}Dance/);
	await pressButtons(page, 'Replace');
	await page.getByText('4 of 8').waitFor();
	await captureScreen(page, 'tag-editor-progress', ['dark']);
	resumeSave();
	await page.getByText("File can't be modified").waitFor();
	await captureScreen(page, 'tag-editor-failure');
});

test('Tag editor states', async ({ page, preview }) => {
	await addEdgeCaseTracks(preview);
	await completeFirstRun(page, preview);
	await pressButtons(page, `More options for ${LONG_TAGS.title}`);
	await getButton(page, 'Go to album').waitFor();
	await captureLoadingAndError(page, 'tag-editor', () => pressButtons(page, 'Edit tags'));
	await captureScreen(page, 'tag-editor-long-tags', ['light']);
	await pressButtons(page, 'Close');

	await openTab(page, 'Search');
	await page.getByLabel('Search your music').fill('Ringtone');
	await openTagEditor(page, 'Ringtone');
	await page.getByText("File can't be modified").waitFor();
	await captureScreen(page, 'tag-editor-unmodifiable', ['dark']);
});
