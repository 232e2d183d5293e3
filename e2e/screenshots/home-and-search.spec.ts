import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { expect, test } from '../support/preview-test';

test('Home', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await page.getByRole('tab', { name: 'Home' }).click();
	await expect(page.getByText('Album of the day')).toBeVisible();
	await captureScreen(page, 'home-first-day', ALL_VARIANTS);

	await page
		.getByRole('heading', { name: 'Your artists' })
		.evaluate((heading) => heading.scrollIntoView());
	await captureScreen(page, 'home-scrolled');
});

test('Home with history', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await page.getByRole('tab', { name: 'Search' }).click();
	await page.getByLabel('Search your music').fill('transmission');
	await page.getByRole('button', { name: /^Transmission, Part 1/ }).click();
	await page.getByRole('tab', { name: 'Home' }).click();
	await expect(page.getByRole('heading', { name: 'Recently played' })).toBeVisible();
	await page.getByRole('button', { name: /^Pause Transmission/ }).click();
	await captureScreen(page, 'home-resume', ALL_VARIANTS);
});

test('Search', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await page.getByRole('tab', { name: 'Search' }).click();
	await expect(page.getByText('Browse by genre')).toBeVisible();
	await captureScreen(page, 'search-suggestions', ALL_VARIANTS);

	await page.getByLabel('Search your music').fill('low');
	await expect(page.getByRole('heading', { name: 'Songs' })).toBeVisible();
	await captureScreen(page, 'search-results', ALL_VARIANTS);

	await page.getByRole('button', { name: 'See all: Songs' }).click();
	await captureScreen(page, 'search-category');

	await page.getByLabel('Search your music').fill('zeppelin');
	await expect(page.getByText('No results')).toBeVisible();
	await captureScreen(page, 'search-empty', ALL_VARIANTS);
});

test('Home without music', async ({ page, preview }) => {
	await preview.launchApp({ access: 'denied' });
	await page.getByRole('tab', { name: 'Home' }).click();
	await expect(page.getByRole('button', { name: 'Grant access' })).toBeVisible();
	await captureScreen(page, 'home-empty', ALL_VARIANTS);
});
