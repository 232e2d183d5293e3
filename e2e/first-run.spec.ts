import { completeFirstRun, waitForScanResult } from './support/complete-first-run';
import { expect, test } from './support/preview-test';

test('leads from the first run to a Library of the chosen directory', async ({ page, preview }) => {
	await preview.launchApp();

	await page.getByRole('button', { name: 'Grant access' }).click();
	await page.getByRole('checkbox', { name: 'Music, 59 songs' }).click();
	await page.getByRole('button', { name: 'Save' }).click();
	await page.getByRole('button', { name: 'Continue' }).click();
	await waitForScanResult(page);
	await page.getByRole('button', { name: 'Go to Library' }).click();

	await expect(page.getByText('59 songs', { exact: true })).toBeVisible();
	await expect(page.getByText('Afterglow')).toBeVisible();
});

test('hides the tracks of an ejected SD card until it returns', async ({ page, preview }) => {
	await completeFirstRun(page, preview);

	await preview.launchApp({ sdCard: 'ejected' });
	await expect(page.getByText('65 songs', { exact: true })).toBeVisible();

	await preview.launchApp();
	await expect(page.getByText('100 songs', { exact: true })).toBeVisible();
});
