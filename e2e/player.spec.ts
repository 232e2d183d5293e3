import { getAudiblePositionsSec, recordPlayedElements } from './support/audio-probe';
import { completeFirstRun } from './support/complete-first-run';
import {
	dragBy,
	enterExactTimes,
	getButton,
	playInAlbum,
	pressButtons,
} from './support/player-actions';
import { expect, test } from './support/preview-test';

const POLL_OPTIONS = { intervals: [100], timeout: 20_000 };

test.beforeEach(async ({ page, preview }) => {
	await page.addInitScript(recordPlayedElements);
	await completeFirstRun(page, preview);
});

test('a crossfade plays two tracks at once', async ({ page }) => {
	await pressButtons(page, 'Settings', /^Crossfade/);
	await page.getByRole('slider', { name: 'Fade length' }).click();
	await page.keyboard.press('Escape');
	await pressButtons(page, 'Back');
	await playInAlbum(page, 'Afterglow');

	await enterExactTimes(page, { Position: '4:03' });

	await expect.poll(() => getAudiblePositionsSec(page), POLL_OPTIONS).toHaveLength(2);
	await expect(page.getByRole('heading', { name: 'Desert Radio' })).toBeVisible();
	await expect.poll(() => getAudiblePositionsSec(page), POLL_OPTIONS).toHaveLength(1);
});

test('A-B repeat returns the audio to A', async ({ page }) => {
	const getPositionSec = async () => Math.floor((await getAudiblePositionsSec(page))[0] ?? 0);
	await playInAlbum(page, 'Afterglow');

	await enterExactTimes(page, { A: '2:34', B: '2:37' });

	for (const expectedSec of [156, 154, 156, 154]) {
		await expect.poll(getPositionSec, POLL_OPTIONS).toBe(expectedSec);
	}
});

test('a queue edited by drag and swipe survives a restart, paused', async ({ page, preview }) => {
	const rows = page.getByTestId('queue-row');
	await playInAlbum(page, 'Afterglow');
	await pressButtons(page, 'Pause', 'Queue');
	await dragBy(getButton(page, /^Desert Radio/), -160, 0);
	await expect(page.getByText('Removed “Desert Radio”')).toBeVisible();
	await dragBy(page.getByTestId('drag-handle').nth(3), 0, -140);
	await expect(rows.nth(1)).toContainText('Vacancy');
	await pressButtons(page, 'Close');
	await enterExactTimes(page, { Position: '1:23' });
	// The screen changes before storage does. The position is the last thing to be saved.
	await expect
		.poll(() => page.evaluate(() => Object.values(localStorage).join()))
		.toContain('"positionMs":83000');

	await preview.launchApp();

	await pressButtons(page, /^Now playing: Afterglow/);
	await expect(getButton(page, 'Play')).toBeVisible();
	await expect(page.getByTestId('elapsed-time')).toHaveText('1:23');
	await pressButtons(page, 'Queue');
	await expect(rows).toHaveCount(8);
	await expect(rows).toContainText(['Afterglow', 'Vacancy', 'Mile Marker', 'Long Shadows']);
});

test('swipes skip tracks and close Now playing', async ({ page }) => {
	await playInAlbum(page, 'Afterglow');

	await dragBy(page.getByTestId('cover-art'), -140, 0);
	await expect(page.getByRole('heading', { name: 'Desert Radio' })).toBeVisible();
	await dragBy(page.getByTestId('cover-art'), 0, 260);
	await dragBy(getButton(page, /^Now playing: Desert Radio/), -120, 0);

	await expect(getButton(page, /^Now playing: Mile Marker/)).toBeVisible();
});

test('an equalizer band follows a drag only from its thumb', async ({ page }) => {
	const band = page.getByTestId('band-63');
	await pressButtons(page, 'Settings', /^Equalizer/);
	await page.getByRole('switch', { name: 'Equalizer' }).click();

	// Each drag starts at the centre of the band, which the thumb leaves in the first one.
	await dragBy(band, 0, -100);
	await expect(page.getByText('+15')).toBeVisible();
	await dragBy(band, 0, 100);

	await expect(page.getByText('+15')).toBeVisible();
});
