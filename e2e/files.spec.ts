import { existsSync, readdirSync } from 'node:fs';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';

import { completeFirstRun } from './support/complete-first-run';
import { openTab } from './support/library-actions';
import { pressButtons } from './support/player-actions';
import { expect, test } from './support/preview-test';

test('moves a directory into a new directory on the SD card', async ({ page, preview }) => {
	const sourcePath = preview.getHostPath(`${INTERNAL_ROOT}/Music/Live`);
	const expectedNames = readdirSync(sourcePath);
	await completeFirstRun(page, preview);
	await openTab(page, 'Files');

	await pressButtons(page, /^Internal storage All/, /^Music/, 'Select', /^Live/, 'Cut');
	await pressButtons(page, 'Go to Internal storage', 'Back', /^SD card/, 'New folder');
	await page.getByRole('textbox', { name: 'Name' }).fill('100% #1');
	await pressButtons(page, 'Create', /^100% #1/, 'Paste');

	await expect(page.getByText(/^Moved \d+ files$/)).toBeVisible();
	expect(readdirSync(preview.getHostPath(`${SD_CARD_ROOT}/100% #1/Live`))).toEqual(expectedNames);
	expect(existsSync(sourcePath)).toBe(false);
});
