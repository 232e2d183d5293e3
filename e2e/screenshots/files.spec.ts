import { cpSync } from 'node:fs';

import { SD_CARD_ROOT } from '@/dev/volume-roots';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { addEdgeCaseTracks, LONG_TAGS, RIGHT_TO_LEFT_TAGS } from '../support/edge-case-tracks';
import { openTab } from '../support/library-actions';
import { getButton, pressButtons } from '../support/player-actions';
import { test } from '../support/preview-test';
import { stallRequests } from '../support/stall-requests';

test('Files', async ({ page, preview }) => {
	const directoryPath = preview.getHostPath(`${SD_CARD_ROOT}/FLAC`);
	cpSync(`${directoryPath}/Unsorted`, directoryPath, { recursive: true });
	await completeFirstRun(page, preview);
	await openTab(page, 'Files');
	await captureScreen(page, 'files-roots', ALL_VARIANTS);

	const fileRows = getButton(page, /[KkM]B · /);
	await pressButtons(page, /^SD card/, /^FLAC/);
	await fileRows.first().click();
	await captureScreen(page, 'files-directory', ALL_VARIANTS);

	await pressButtons(page, 'Select', /^Unsorted/);
	await fileRows.nth(0).click();
	await fileRows.nth(1).click();
	await captureScreen(page, 'files-selection', ALL_VARIANTS);

	await pressButtons(page, 'Delete selected');
	await captureScreen(page, 'files-delete');

	await pressButtons(page, 'Cancel', 'Cut', /^Unsorted/);
	await captureScreen(page, 'files-paste', ALL_VARIANTS);

	await pressButtons(page, 'Paste');
	await page.getByRole('checkbox').click();
	await captureScreen(page, 'files-conflict', ALL_VARIANTS);

	const resumeMove = await stallRequests(page, /copyFile.*Pattern/);
	await pressButtons(page, 'Replace');
	await page.getByText('2 of 2').waitFor();
	await captureScreen(page, 'files-progress', ['light', 'large-text']);

	resumeMove();
	await page.getByText("Couldn't move 1 item").waitFor();
	await captureScreen(page, 'files-report');

	await pressButtons(page, 'OK', 'New folder');
	await page.getByRole('textbox', { name: 'Name' }).fill('AC/DC');
	await pressButtons(page, 'Create');
	await captureScreen(page, 'files-new-directory');

	await page.getByRole('textbox', { name: 'Name' }).fill('Demos');
	await pressButtons(page, 'Create', /^Demos/);
	await captureScreen(page, 'files-empty');

	await preview.launchApp({ sdCard: 'ejected' });
	await openTab(page, 'Files');
	await captureScreen(page, 'files-ejected');
});

test('Files without a tree grant', async ({ page, preview }) => {
	await completeFirstRun(page, preview, { writeAccess: 'absent' });
	await openTab(page, 'Files');
	await pressButtons(page, /^Internal storage/, /^Music/);
	await captureScreen(page, 'files-no-access');

	await pressButtons(page, /^Allow access/);
	await captureScreen(page, 'files-access-prompt');
});

test('Delete file and long names', async ({ page, preview }) => {
	await addEdgeCaseTracks(preview);
	await completeFirstRun(page, preview);
	await pressButtons(page, `More options for ${LONG_TAGS.title}`, 'Delete file');
	await page.getByText('Delete 1 file?').waitFor();
	await captureScreen(page, 'delete-file', ['light', 'large-text', 'landscape']);
	await pressButtons(page, 'Cancel');

	await openTab(page, 'Files');
	await pressButtons(page, /^Internal storage/, /^Music/);
	await captureLoadingAndError(page, 'files', () => pressButtons(page, /^A Complete/));
	await captureScreen(page, 'files-long-names', ['light', 'large-text']);
	await pressButtons(page, 'Back', new RegExp(`^${RIGHT_TO_LEFT_TAGS.album}`));
	await captureScreen(page, 'files-right-to-left', ['light']);
});
