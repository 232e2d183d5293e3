import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { applyVariant } from '../support/device-variants';
import { addEdgeCaseTracks, RIGHT_TO_LEFT_TAGS } from '../support/edge-case-tracks';
import { openTab } from '../support/library-actions';
import { getButton, longPress, pressButtons, startDrag } from '../support/player-actions';
import { expect, test } from '../support/preview-test';

test('Library tabs', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, /^Afterglow/);
	await captureScreen(page, 'library-songs', ALL_VARIANTS);

	await startDrag(page.getByRole('slider', { name: 'Fast scroll' }), 0, 220);
	await captureScreen(page, 'library-fast-scroll');
	await page.mouse.up();

	await captureLoadingAndError(page, 'library-albums', () => openTab(page, 'Albums'));
	await captureScreen(page, 'library-albums', ['light', 'dark', 'small', 'large-text']);
	await pressButtons(page, 'Sort');
	await captureScreen(page, 'library-sort', ['light', 'large-text', 'landscape']);
	await page.keyboard.press('Escape');

	for (const tabName of ['Artists', 'Album artists', 'Genres', 'Folders']) {
		await openTab(page, tabName);
		await captureScreen(page, `library-${tabName.toLowerCase().replace(' ', '-')}`);
	}

	for (const [tabName, itemName] of [
		['Albums', 'Coast Road'],
		['Artists', 'Ines Calder'],
		['Playlists', 'Top rated'],
	] as const) {
		await applyVariant(page, 'tablet');
		await openTab(page, tabName);
		await pressButtons(page, new RegExp(`^${itemName}`));
		await expect(page.getByRole('heading', { name: itemName })).toBeVisible();
		await captureScreen(page, `two-panes-${tabName.toLowerCase()}`, ['tablet', 'landscape']);
		await pressButtons(page, 'Back');
	}
});

test('Detail screens', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, 'More options for Afterglow');
	await getButton(page, 'Go to album').waitFor();
	await captureLoadingAndError(page, 'detail', () => pressButtons(page, 'Go to album'));
	await pressButtons(page, 'Play');
	await captureScreen(page, 'detail-album', ALL_VARIANTS);

	await page.getByRole('link', { name: 'Marlow Drive' }).click();
	await captureScreen(page, 'detail-artist', ALL_VARIANTS);
	await pressButtons(page, 'Back', 'Back');

	await openTab(page, 'Folders');
	await pressButtons(page, /^Late Shift/);
	await captureScreen(page, 'detail-folder', ['light', 'dark', 'small']);
	await pressButtons(page, 'Back');

	await openTab(page, 'Genres');
	await pressButtons(page, /^Electronic/);
	await captureScreen(page, 'detail-genre');

	await pressButtons(page, 'More options for Carrier Wave', 'Go to album');
	await page.getByRole('heading', { name: 'Disc 1' }).hover();
	await page.mouse.wheel(0, 400);
	await captureScreen(page, 'detail-discs');

	await pressButtons(page, 'More options', 'Blacklist');
	await getButton(page, 'Go back').waitFor();
	await captureScreen(page, 'detail-missing');
});

test('Long-press sheet and selection', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, 'More options for Anchor Light');
	await getButton(page, 'Select').waitFor();
	await captureScreen(page, 'item-sheet', ALL_VARIANTS);

	await pressButtons(page, 'Select', /^Afterglow/);
	await captureScreen(page, 'selection-songs', ['light', 'dark', 'small', 'large-text']);

	await openTab(page, 'Albums');
	await longPress(getButton(page, /^Confetti/));
	await pressButtons(page, 'Select', /^Coast Road/);
	await captureScreen(page, 'selection-albums');
	await pressButtons(page, 'More options for selection');
	await getButton(page, 'Play next').waitFor();
	await captureScreen(page, 'selection-sheet');
});

test('Long titles, right-to-left titles and missing artwork', async ({ page, preview }) => {
	await addEdgeCaseTracks(preview);
	await completeFirstRun(page, preview);
	await pressButtons(page, /^More options for A Concerto/);
	await getButton(page, 'Go to album').waitFor();
	await captureScreen(page, 'long-title-sheet', ['light', 'small']);

	await pressButtons(page, 'Go to album', 'Play');
	await captureScreen(page, 'long-title-album', ALL_VARIANTS);
	await pressButtons(page, 'Back');
	await openTab(page, 'Home');
	await captureScreen(page, 'long-title-home', ['light', 'tablet']);

	await openTab(page, 'Search');
	await page.getByLabel('Search your music').fill(RIGHT_TO_LEFT_TAGS.artist);
	await captureScreen(page, 'right-to-left-search', ['light']);
	await page.getByTestId('collection-row').first().click();
	await captureScreen(page, 'right-to-left-album', ['dark']);
});
