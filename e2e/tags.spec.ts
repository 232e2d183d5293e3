import { readFileSync } from 'node:fs';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import { completeFirstRun } from './support/complete-first-run';
import { openTab } from './support/library-actions';
import { pressButtons } from './support/player-actions';
import { expect, test } from './support/preview-test';
import { getTagInput } from './support/tag-actions';

const BATCH_TIMEOUT_MS = 90_000;
const COVER_PATH = 'dev/sample-library/covers/locker-1.jpg';
const TRACK_PATH = `${INTERNAL_ROOT}/Music/Albums/Juno Bloom/Confetti/04 Slow Dance.mp3`;

test('renames an album and changes its cover from its detail screen', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await openTab(page, 'Albums');
	await pressButtons(page, /^Confetti/, 'More options', 'Edit tags');

	await getTagInput(page, 'Album').fill('Конфетти');
	const fileChooser = page.waitForEvent('filechooser');
	await pressButtons(page, 'Change cover');
	await (await fileChooser).setFiles(COVER_PATH);
	await expect(page.getByRole('button', { name: 'Undo cover change' })).toBeVisible();
	await pressButtons(page, 'Save');

	await page.getByText('Tags saved in 8 songs').waitFor({ timeout: BATCH_TIMEOUT_MS });
	await expect(page.getByRole('heading', { name: 'Конфетти' })).toBeVisible();
	expect(readFileSync(preview.getHostPath(TRACK_PATH)).includes(readFileSync(COVER_PATH))).toBe(
		true
	);
});
