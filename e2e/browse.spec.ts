import { getAudiblePositionsSec, recordPlayedElements } from './support/audio-probe';
import { completeFirstRun } from './support/complete-first-run';
import { getButton, pressButtons, startDrag } from './support/player-actions';
import { expect, test } from './support/preview-test';

test.beforeEach(async ({ page, preview }) => {
	await page.addInitScript(recordPlayedElements);
	await completeFirstRun(page, preview);
});

test('browsing from an artist to a track ends in audible playback', async ({ page }) => {
	await page.getByRole('tab', { name: 'Artists', exact: true }).click();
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
