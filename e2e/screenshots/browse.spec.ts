import { rename } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { pressButtons, startDrag } from '../support/player-actions';
import { expect, test } from '../support/preview-test';

async function openTab(page: Page, name: string) {
	await page.getByRole('tab', { name, exact: true }).click();
}

test('Library tabs', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, /^Afterglow/);
	await captureScreen(page, 'library-songs', ['light', 'dark', 'small']);

	await startDrag(page.getByRole('slider', { name: 'Fast scroll' }), 0, 220);
	await captureScreen(page, 'library-fast-scroll');
	await page.mouse.up();

	await openTab(page, 'Albums');
	await captureScreen(page, 'library-albums', ['light', 'dark', 'small']);
	await pressButtons(page, 'Sort');
	await captureScreen(page, 'library-sort');
	await page.keyboard.press('Escape');

	for (const tabName of ['Artists', 'Genres', 'Folders']) {
		await openTab(page, tabName);
		await captureScreen(page, `library-${tabName.toLowerCase()}`);
	}
});

test('Two panes', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, /^Afterglow/);

	for (const [tabName, itemName] of [
		['Albums', 'Coast Road'],
		['Artists', 'Ines Calder'],
		['Playlists', 'Top rated'],
	] as const) {
		await page.setViewportSize({ width: 1280, height: 800 });
		await openTab(page, tabName);
		await pressButtons(page, new RegExp(`^${itemName}`));
		await expect(page.getByRole('heading', { name: itemName })).toBeVisible();
		await captureScreen(page, `two-panes-${tabName.toLowerCase()}`, ['tablet', 'landscape']);
	}
});

test('Detail screens', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, 'More options for Afterglow', 'Go to album', 'Play');
	await captureScreen(page, 'detail-album', ALL_VARIANTS);

	await page.getByRole('link', { name: 'Marlow Drive' }).click();
	await captureScreen(page, 'detail-artist', ALL_VARIANTS);
	await pressButtons(page, 'Back', 'Back');

	await openTab(page, 'Genres');
	await pressButtons(page, /^Electronic/);
	await captureScreen(page, 'detail-genre');

	await pressButtons(page, 'More options for Carrier Wave', 'Go to album');
	await page.getByRole('heading', { name: 'Disc 1' }).hover();
	await page.mouse.wheel(0, 400);
	await captureScreen(page, 'detail-discs');
});

test('Long-press sheet and selection', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, 'More options for Anchor Light');
	await captureScreen(page, 'item-sheet', ALL_VARIANTS);

	await pressButtons(page, 'Select', /^Afterglow/);
	await captureScreen(page, 'selection-songs', ['light', 'dark', 'small']);

	await openTab(page, 'Albums');
	await page.getByRole('button', { name: /^Confetti/ }).click({ delay: 800 });
	await pressButtons(page, 'Select', /^Coast Road/);
	await captureScreen(page, 'selection-albums');
	await pressButtons(page, 'More options for selection');
	await captureScreen(page, 'selection-sheet');
});

test('A long bidirectional name without artwork', async ({ page, preview }) => {
	const directoryName =
		'A year of unfinished piano sketches, تسجيلات البيانو القديمة, second edition';
	await rename(
		preview.getHostPath(`${INTERNAL_ROOT}/Recordings`),
		preview.getHostPath(`${INTERNAL_ROOT}/${directoryName}`)
	);
	await completeFirstRun(page, preview);
	await openTab(page, 'Folders');
	await pressButtons(page, /^A year of/);
	await expect(page.getByRole('heading', { name: directoryName })).toBeVisible();
	await captureScreen(page, 'detail-long-name', ALL_VARIANTS);
});
