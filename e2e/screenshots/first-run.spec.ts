import { writeFile } from 'node:fs/promises';

import { INTERNAL_ROOT } from '@/dev/volume-roots';
import { ALL_VARIANTS, captureScreen } from '@/e2e/support/capture-screen';
import { completeFirstRun, waitForScanResult } from '@/e2e/support/complete-first-run';
import { test } from '@/e2e/support/preview-test';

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
	let resumeScan = () => {};
	const scanResumed = new Promise<void>((resolve) => (resumeScan = resolve));
	await page.route(/Harbour.{1,3}Wall/, (route) => scanResumed.then(() => route.continue()));
	await page.getByRole('button', { name: 'Save' }).click();
	await page.getByRole('button', { name: 'Continue' }).click();
	await page.getByText(/^\d+ of \d+ songs$/).waitFor();
	await captureScreen(page, 'scan-progress');

	resumeScan();
	await waitForScanResult(page);
	await captureScreen(page, 'scan-result', ALL_VARIANTS);
});

test('access declined', async ({ page, preview }) => {
	await preview.launchApp({ access: 'blocked' });
	await page.getByRole('button', { name: 'Open system settings' }).waitFor();
	await captureScreen(page, 'access-blocked');
});

test('libraries', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await page.getByRole('button', { name: 'Phone, switch library' }).click();
	await captureScreen(page, 'library-switcher');

	await page.getByRole('button', { name: 'Manage libraries' }).click();
	await page.getByRole('button', { name: 'New library' }).click();
	await page.getByRole('textbox').fill('Audiobooks');
	await page.getByRole('button', { name: 'Create' }).click();
	await page.getByText('Music in these folders goes into “Audiobooks”.').waitFor();
	await page.getByRole('button', { name: 'Back' }).click();
	await captureScreen(page, 'libraries', ['light', 'dark', 'small']);
});
