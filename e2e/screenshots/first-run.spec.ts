import { writeFile } from 'node:fs/promises';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun, waitForScanResult } from '../support/complete-first-run';
import { openTab } from '../support/library-actions';
import { getButton, pressButtons } from '../support/player-actions';
import { test } from '../support/preview-test';
import { stallRequests } from '../support/stall-requests';

test('first run', async ({ page, preview }) => {
	await writeFile(preview.getHostPath(`${INTERNAL_ROOT}/Music/Unfinished download.mp3`), '');
	await preview.launchApp();
	await page.getByRole('button', { name: 'Not now' }).waitFor();
	await captureScreen(page, 'first-run', ALL_VARIANTS);

	await page.getByRole('button', { name: 'Grant access' }).click();
	await page.getByRole('checkbox', { name: /^Music,/ }).click();
	await page.getByRole('checkbox', { name: /^FLAC,/ }).click();
	await page.getByRole('button', { name: 'Expand Music' }).click();
	await captureScreen(page, 'directory-picker', ALL_VARIANTS);

	// Holding back the requests for one file keeps the scan running.
	const resumeScan = await stallRequests(page, /Harbour.{1,3}Wall/);
	await page.getByRole('button', { name: 'Save' }).click();
	await page.getByRole('button', { name: 'Continue' }).click();
	await page.getByText(/^\d+ of \d+ songs$/).waitFor();
	await captureScreen(page, 'scan-progress', ['light', 'dark', 'small']);

	resumeScan();
	await waitForScanResult(page);
	await captureScreen(page, 'scan-result', ALL_VARIANTS);
	await pressButtons(page, /^1 file couldn't be read/);
	await captureScreen(page, 'scan-problems', ['light', 'large-text']);
});

test('access declined', async ({ page, preview }) => {
	await preview.launchApp({ access: 'blocked' });
	await page.getByRole('button', { name: 'Open system settings' }).waitFor();
	await captureScreen(page, 'access-blocked', ALL_VARIANTS);
	await openTab(page, 'Home');
	await captureScreen(page, 'home-empty');
});

test('restore on the first run', async ({ page, preview }) => {
	await preview.launchApp();
	await pressButtons(page, 'Restore a backup');
	await page.getByRole('heading', { name: 'Backup' }).waitFor();
	await pressButtons(page, 'Back');
	await getButton(page, 'Choose folders').waitFor();
	await captureScreen(page, 'library-empty', ALL_VARIANTS);
});

test('libraries', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await page.getByRole('button', { name: 'Phone, switch library' }).click();
	await captureScreen(page, 'library-switcher');

	await page.getByRole('button', { name: 'Manage libraries' }).click();
	await page.getByRole('button', { name: 'New library' }).click();
	await page.getByRole('textbox').fill('Audiobooks');
	await captureScreen(page, 'library-name', ['light', 'large-text', 'landscape']);
	await page.getByRole('button', { name: 'Create' }).click();
	await page.getByText('Music in these folders goes into “Audiobooks”.').waitFor();
	await page.getByRole('button', { name: 'Back' }).click();
	await captureScreen(page, 'libraries', ALL_VARIANTS);

	await pressButtons(page, 'More options for Audiobooks');
	await captureScreen(page, 'library-menu', ['dark']);
	await pressButtons(page, 'Delete library');
	await captureScreen(page, 'library-delete', ['dark', 'large-text']);
});
