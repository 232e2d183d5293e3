import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { openTab } from '../support/library-actions';
import { pressButtons } from '../support/player-actions';
import { expect, test } from '../support/preview-test';

test('Home', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await captureLoadingAndError(page, 'home', () => openTab(page, 'Home'));
	await expect(page.getByText('Album of the day')).toBeVisible();
	await captureScreen(page, 'home-first-day', ALL_VARIANTS);

	await page
		.getByRole('heading', { name: 'Your artists' })
		.evaluate((heading) => heading.scrollIntoView());
	await captureScreen(page, 'home-scrolled');
	await openTab(page, 'Home');

	await openTab(page, 'Search');
	await page.getByLabel('Search your music').fill('transmission');
	await pressButtons(page, /^Transmission, Part 1/);
	await openTab(page, 'Home');
	await expect(page.getByRole('heading', { name: 'Recently played' })).toBeVisible();
	await pressButtons(page, /^Pause Transmission/);
	await captureScreen(page, 'home-resume', ALL_VARIANTS);
});

test('Search', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await openTab(page, 'Search');
	await expect(page.getByText('Browse by genre')).toBeVisible();
	await captureScreen(page, 'search-suggestions', ALL_VARIANTS);

	await captureLoadingAndError(page, 'search', () =>
		page.getByLabel('Search your music').fill('low')
	);
	await expect(page.getByRole('heading', { name: 'Songs' })).toBeVisible();
	await captureScreen(page, 'search-results', ALL_VARIANTS);

	await pressButtons(page, 'See all: Songs');
	await captureScreen(page, 'search-category');
	await pressButtons(page, 'More options for Afterglow', 'Select');
	await captureScreen(page, 'search-selection');

	await page.getByLabel('Search your music').fill('zeppelin');
	await expect(page.getByText('No results')).toBeVisible();
	await captureScreen(page, 'search-empty', ALL_VARIANTS);
});
