import { readFile } from 'node:fs/promises';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { getButton, pressButtons } from '../support/player-actions';
import { pickTextFile } from '../support/playlist-actions';
import { expect, test } from '../support/preview-test';
import { stallRequests } from '../support/stall-requests';

test('backup and restore', async ({ page, preview }) => {
	const fixtureText = await readFile('test/fixtures/formats/backup-v1.json', 'utf8');
	const backupText = fixtureText.replace(
		'Low Sun/Afterglow.mp3',
		'Albums/Marlow Drive/Low Sun/01 Afterglow.opus'
	);
	await completeFirstRun(page, preview);
	await pressButtons(page, 'Settings', /^Backup/);
	await captureScreen(page, 'backup', ALL_VARIANTS);

	await pickTextFile(page, /^Restore a backup/, 'damaged.json', backupText.slice(0, 100));
	await captureScreen(page, 'backup-damaged');
	await pressButtons(page, 'OK');

	const resumeRequests = await stallRequests(page, /call\/listMediaFiles/);
	await pickTextFile(page, /^Restore a backup/, 'spindle-backup-2026-01-01.json', backupText);
	await expect(page.getByText('Checking backup')).toBeVisible();
	await captureScreen(page, 'restore-checking', ['light', 'dark'], { isLoading: true });
	resumeRequests();
	await expect(getButton(page, 'Restore')).toBeVisible();
	await captureScreen(page, 'restore-preview', ALL_VARIANTS);
	await pressButtons(page, /not found/);
	await captureScreen(page, 'restore-unmatched', ['light']);
	await pressButtons(page, 'OK', 'Restore');
	await expect(page.getByText('Backup restored')).toBeVisible();
	await captureScreen(page, 'restore-result', ['dark']);
});
