import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { pressButtons } from '../support/player-actions';
import { expect, test } from '../support/preview-test';

test('Settings, Theme and About', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, 'Settings');
	await captureScreen(page, 'settings', ALL_VARIANTS);

	await pressButtons(page, /^ReplayGain/);
	await captureScreen(page, 'settings-replay-gain');
	await page.keyboard.press('Escape');

	await pressButtons(page, /^Theme/);
	await expect(page.getByLabel('Preview of Cobalt').locator('img')).toHaveCount(2);
	await captureScreen(page, 'theme', ALL_VARIANTS);
	await page.getByRole('radio', { name: 'Jade' }).click();
	await pressButtons(page, 'Back');
	await expect(page.getByText('Jade · System')).toBeVisible();

	const aboutRow = page.getByRole('button', { name: /^About/ });
	await aboutRow.scrollIntoViewIfNeeded();
	await captureScreen(page, 'settings-scrolled');
	await aboutRow.click();
	await captureScreen(page, 'about', ALL_VARIANTS);

	await pressButtons(page, /^Oswald/);
	await expect(page.getByText(/^SIL OPEN FONT LICENSE/)).toBeVisible();
	await captureScreen(page, 'about-license');
});
