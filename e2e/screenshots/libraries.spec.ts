import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { pressButtons } from '../support/player-actions';
import { test } from '../support/preview-test';

test('libraries', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, 'Phone, switch library');
	await captureScreen(page, 'library-switcher');

	await pressButtons(page, 'Manage libraries', 'New library');
	await page.getByRole('textbox').fill('Audiobooks');
	await captureScreen(page, 'library-name', ['light', 'large-text', 'landscape']);
	await pressButtons(page, 'Create');
	await page.getByText('Music in these folders goes into “Audiobooks”.').waitFor();
	await pressButtons(page, 'Back');
	await captureScreen(page, 'libraries', ALL_VARIANTS);

	await pressButtons(page, 'More options for Audiobooks');
	await captureScreen(page, 'library-menu', ['dark']);
	await pressButtons(page, 'Delete library');
	await captureScreen(page, 'library-delete', ['dark', 'large-text']);
});
