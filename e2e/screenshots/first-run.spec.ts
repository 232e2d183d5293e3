import { writeFile } from 'node:fs/promises';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { waitForScanResult } from '../support/complete-first-run';
import { openTab } from '../support/library-actions';
import { getButton, pressButtons } from '../support/player-actions';
import { test } from '../support/preview-test';
import { stallRequests } from '../support/stall-requests';

test('first run', async ({ page, preview }) => {
	await writeFile(preview.getHostPath(`${INTERNAL_ROOT}/Music/Unfinished download.mp3`), '');
	await preview.launchApp();
	await getButton(page, 'Not now').waitFor();
	await captureScreen(page, 'first-run', ALL_VARIANTS);

	const resumeListing = await stallRequests(page, /call\/listMediaFiles/);
	await pressButtons(page, 'Grant access');
	await captureScreen(page, 'directory-picker-loading', ['light', 'dark'], { isLoading: true });
	resumeListing();
	await page.getByRole('checkbox', { name: /^Music,/ }).click();
	await page.getByRole('checkbox', { name: /^FLAC,/ }).click();
	await pressButtons(page, 'Expand Music');
	await captureScreen(page, 'directory-picker', ALL_VARIANTS);

	// Holding back the requests for one file keeps the scan running.
	const resumeScan = await stallRequests(page, /Harbour.{1,3}Wall/);
	await pressButtons(page, 'Save', 'Continue');
	await page.getByText(/^\d+ of \d+ songs$/).waitFor();
	await captureScreen(page, 'scan-progress', ['light', 'dark', 'small']);

	resumeScan();
	await waitForScanResult(page);
	await captureScreen(page, 'scan-result', ALL_VARIANTS);
	await pressButtons(page, /^1 file couldn't be read/);
	await captureScreen(page, 'scan-problems', ['light', 'large-text']);
});

test('unreadable storage', async ({ page, preview }) => {
	const failNextListing = () =>
		page.route(/call\/listMediaFiles/, (route) => route.abort(), { times: 1 });
	preview.allowConsoleError('ERR_FAILED');
	await preview.launchApp();
	await failNextListing();
	await pressButtons(page, 'Grant access');
	await getButton(page, 'Retry').waitFor();
	await captureScreen(page, 'directory-picker-error');

	await pressButtons(page, 'Retry');
	await page.getByRole('checkbox', { name: /^Music,/ }).click();
	await failNextListing();
	await pressButtons(page, 'Save', 'Continue');
	await getButton(page, 'Scan again').waitFor();
	await captureScreen(page, 'scan-error');
	await pressButtons(page, 'Go to Library');
	await captureScreen(page, 'library-scan-error');
});

test('access declined', async ({ page, preview }) => {
	await preview.launchApp({ access: 'blocked' });
	await getButton(page, 'Open system settings').waitFor();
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
