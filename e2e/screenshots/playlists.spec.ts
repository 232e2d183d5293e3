import { readFile } from 'node:fs/promises';

import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { openTab } from '../support/library-actions';
import { getButton, pressButtons } from '../support/player-actions';
import {
	closeDialog,
	importPlaylist,
	pickTextFile,
	SAMPLE_LOCATIONS,
} from '../support/playlist-actions';
import { expect, test } from '../support/preview-test';
import { stallRequests } from '../support/stall-requests';

test('playlists', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await openTab(page, 'Playlists');
	await expect(page.getByText('No playlists yet')).toBeVisible();
	await captureScreen(page, 'playlists-empty', ['light', 'dark', 'small']);

	await importPlaylist(page, 'Night drive', SAMPLE_LOCATIONS);
	await importPlaylist(page, 'Sunday kitchen', SAMPLE_LOCATIONS.slice(1));
	await importPlaylist(page, 'Practice', [
		...SAMPLE_LOCATIONS.slice(2, 4),
		'D:\\Music\\Halden\\Demos\\First Snow.mp3',
		'https://radio.example/live',
	]);
	await expect(page.getByText('Not in your library')).toBeVisible();
	await captureScreen(page, 'playlist-import-result');
	await closeDialog(page, 'OK');
	await pressButtons(page, 'More options for Night drive', /^Add to playlist/);
	await captureScreen(page, 'add-to-playlist');
	await pressButtons(page, /^Practice/);
	await captureScreen(page, 'add-to-playlist-duplicates', ['light', 'small', 'large-text']);

	await closeDialog(page, 'Cancel');
	await pressButtons(page, 'Reorder playlists');
	await captureScreen(page, 'playlists-reorder');
	await pressButtons(page, 'Done');
	await captureScreen(page, 'playlists', ALL_VARIANTS);
	await pressButtons(page, 'More options for Night drive');
	await getButton(page, /^Edit playlist/).waitFor();
	await captureLoadingAndError(page, 'playlist-editor', () =>
		pressButtons(page, /^Edit playlist/)
	);
	await captureScreen(page, 'playlist-editor', ALL_VARIANTS);
	await pressButtons(page, 'Rename Night drive');
	await captureScreen(page, 'playlist-rename', ['light']);
	await pressButtons(page, 'Cancel', 'Done', 'More options for Night drive', /^Delete playlist/);
	await captureScreen(page, 'playlist-delete', ['dark']);
});

test('backup and restore', async ({ page, preview }) => {
	const fixtureText = await readFile('test/fixtures/formats/backup-v1.json', 'utf8');
	const backupText = fixtureText.replace(
		'Low Sun/Afterglow.mp3',
		'Albums/Marlow Drive/Low Sun/01 Afterglow.opus'
	);
	await completeFirstRun(page, preview);
	await pressButtons(page, 'Settings', /^Backup/);
	await captureScreen(page, 'backup');

	await pickTextFile(page, /^Restore a backup/, 'damaged.json', backupText.slice(0, 100));
	await captureScreen(page, 'backup-damaged', ['light']);
	await pressButtons(page, 'OK');

	const resumeRequests = await stallRequests(page, /call\/listMediaFiles/);
	await pickTextFile(page, /^Restore a backup/, 'spindle-backup-2026-01-01.json', backupText);
	await expect(page.getByText('Checking backup')).toBeVisible();
	await captureScreen(page, 'restore-checking', ['light'], { isLoading: true });
	resumeRequests();
	await expect(getButton(page, 'Restore')).toBeVisible();
	await captureScreen(page, 'restore-preview', ALL_VARIANTS);
	await pressButtons(page, /not found/);
	await captureScreen(page, 'restore-unmatched', ['light']);
	await pressButtons(page, 'OK', 'Restore');
	await expect(page.getByText('Backup restored')).toBeVisible();
	await captureScreen(page, 'restore-result', ['light']);
});
