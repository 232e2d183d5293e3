import { getAudiblePositionsSec, recordPlayedElements } from './support/audio-probe';
import { completeFirstRun } from './support/complete-first-run';
import { applyVariant } from './support/device-variants';
import { openTab } from './support/library-actions';
import { getButton, pressButtons, startDrag } from './support/player-actions';
import { expect, test } from './support/preview-test';

test.beforeEach(async ({ page, preview }) => {
	await page.addInitScript(recordPlayedElements);
	await completeFirstRun(page, preview);
});

test('browsing from an artist to a track ends in audible playback', async ({ page }) => {
	await openTab(page, 'Artists');
	await pressButtons(page, /^Marlow Drive/, /^Low Sun, 2024/);
	await expect(page.getByRole('heading', { name: 'Low Sun' })).toBeVisible();

	await pressButtons(page, /^Desert Radio/);

	await expect(getButton(page, /^Now playing: Desert Radio/)).toBeVisible();
	await expect.poll(() => getAudiblePositionsSec(page)).toHaveLength(1);
});

test('the fast scroller reaches the last track and shows its letter', async ({ page }) => {
	await pressButtons(page, 'Sort');
	await page.getByRole('radio', { name: 'Z to A' }).click();
	await page.keyboard.press('Escape');

	await startDrag(page.getByRole('slider', { name: 'Fast scroll' }), 0, 600);

	await expect(page.getByTestId('section-bubble')).toHaveText('A');
	await expect(getButton(page, /^Afterglow/)).toBeInViewport();
});

test('a press on the scrim closes a sheet', async ({ page }) => {
	await pressButtons(page, 'Sort');

	await getButton(page, 'Dismiss').click({ position: { x: 195, y: 100 } });

	await expect(page.getByText('Sort by')).toBeHidden();
});

test('a toast does not cover the buttons of a dialog opened after it', async ({ page }) => {
	await applyVariant(page, 'small');
	await openTab(page, 'Genres');
	await pressButtons(page, 'More options for Ambient', 'Blacklist', 'Hide');
	await pressButtons(page, 'More options for Electronic', 'Blacklist');

	// Without `force`, Playwright would wait for the toast to disappear.
	await getButton(page, 'Hide').click({ force: true });

	await expect(page.getByText('11 songs hidden')).toBeVisible();
});
