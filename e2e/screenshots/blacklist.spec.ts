import type { Page } from '@playwright/test';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { openTab } from '../support/library-actions';
import { getButton, longPress, pressButtons } from '../support/player-actions';
import { expect, test } from '../support/preview-test';

async function chooseBlacklist(page: Page, tabName: string, itemName: string) {
	await openTab(page, tabName);
	await longPress(getButton(page, new RegExp(`^${itemName}`)));
	await pressButtons(page, 'Blacklist');
}

test('Blacklist', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await chooseBlacklist(page, 'Songs', 'Afterglow');
	await chooseBlacklist(page, 'Albums', 'Confetti');
	await chooseBlacklist(page, 'Artists', 'Halden');
	await expect(page.getByText('“Halden” hidden')).toBeVisible();
	await captureScreen(page, 'blacklist-undo', ['light']);

	await chooseBlacklist(page, 'Genres', 'Jazz');
	await captureScreen(page, 'blacklist-confirm', ['light', 'small']);
	await pressButtons(page, 'Hide');

	await pressButtons(page, 'Settings');
	await captureLoadingAndError(page, 'blacklist', () => pressButtons(page, /^Blacklist/));
	await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden({ timeout: 15_000 });
	await captureScreen(page, 'blacklist', ALL_VARIANTS);

	await pressButtons(page, 'Restore all');
	await captureScreen(page, 'blacklist-restore-all', ['dark']);
	await pressButtons(page, 'Restore');
	await expect(page.getByRole('heading', { name: 'Nothing hidden' })).toBeVisible();
	await captureScreen(page, 'blacklist-empty');
});
