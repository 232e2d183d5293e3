import { completeFirstRun } from './support/complete-first-run';
import { openTab } from './support/library-actions';
import { openLocker, returnToLibrary, submitSignIn } from './support/locker-actions';
import { expect, test } from './support/preview-test';

test('connects a locker, streams a track and disconnects', async ({ page, preview }) => {
	const cloudTrackRow = page.getByRole('button', { name: /^Apogee/ });
	await completeFirstRun(page, preview, { sdCard: 'ejected' });
	await openLocker(page);
	await submitSignIn(page);
	await expect(page.getByText('8 songs in your library, marked with a cloud.')).toBeVisible();

	await returnToLibrary(page);
	await cloudTrackRow.click();
	await page.getByRole('button', { name: /^Now playing/ }).click();
	await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:(?!00)/);

	await preview.launchApp();
	await expect(cloudTrackRow).toBeVisible();
	await openLocker(page);
	await page.getByRole('button', { name: /^Disconnect/ }).click();
	await page.getByRole('button', { name: 'Disconnect', exact: true }).click();
	await returnToLibrary(page);
	await expect(page.getByRole('button', { name: /^Afterglow/ })).toBeVisible();
	await expect(cloudTrackRow).toBeHidden();
});

test('shows fetched art once the setting is on', async ({ page, preview }) => {
	const albumCard = page.getByTestId('album-card').filter({ hasText: 'Kitchen Demos' });
	await completeFirstRun(page, preview, { sdCard: 'ejected' });
	await openTab(page, 'Albums');
	await expect(albumCard.getByTestId('artwork-placeholder')).toBeVisible();

	await page.getByRole('button', { name: 'Settings' }).click();
	await page.getByRole('button', { name: /^Fetch missing art/ }).click();
	await page.getByRole('radio', { name: /^Wi-Fi only/ }).click();
	await page.getByRole('button', { name: 'Back', exact: true }).click();

	await expect(albumCard.locator('img')).toBeVisible();
});
