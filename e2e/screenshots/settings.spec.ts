import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { expect, test } from '../support/preview-test';

test('Settings, Theme and About', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await page.getByRole('button', { name: 'Settings' }).click();
	await captureScreen(page, 'settings', ALL_VARIANTS);

	await page.getByRole('button', { name: /^Theme/ }).click();
	await expect(page.getByLabel('Preview of Cobalt').locator('img')).toHaveCount(2);
	await captureScreen(page, 'theme', ALL_VARIANTS);
	await page.getByRole('radio', { name: 'Jade' }).click();
	await page.getByRole('button', { name: 'Back', exact: true }).click();
	await expect(page.getByText('Jade · System')).toBeVisible();

	const aboutRow = page.getByRole('button', { name: /^About/ });
	await aboutRow.scrollIntoViewIfNeeded();
	await captureScreen(page, 'settings-scrolled');
	await aboutRow.click();
	await captureScreen(page, 'about', ['light', 'dark', 'large-text']);

	await page.getByRole('button', { name: /^Oswald/ }).click();
	await expect(page.getByText(/^SIL OPEN FONT LICENSE/)).toBeVisible();
	await captureScreen(page, 'about-license', ALL_VARIANTS);
});
