import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { openTab } from '../support/library-actions';
import { getButton, pressButtons } from '../support/player-actions';
import { importPlaylist, SAMPLE_LOCATIONS } from '../support/playlist-actions';
import { expect, test } from '../support/preview-test';

test('playlists', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await captureLoadingAndError(page, 'playlists', () => openTab(page, 'Playlists'));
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
	await pressButtons(page, 'OK');
	await pressButtons(page, 'More options for Night drive', /^Add to playlist/);
	await captureScreen(page, 'add-to-playlist');
	await pressButtons(page, /^Practice/);
	await captureScreen(page, 'add-to-playlist-duplicates', ['light', 'small', 'large-text']);

	await pressButtons(page, 'Cancel', 'Reorder playlists');
	await captureScreen(page, 'playlists-reorder');
	await pressButtons(page, 'Done');
	await captureScreen(page, 'playlists', ALL_VARIANTS);
	await pressButtons(page, 'More options for Night drive');
	await getButton(page, /^Edit playlist/).waitFor();
	await captureScreen(page, 'playlist-sheet');
	await captureLoadingAndError(page, 'playlist-editor', () =>
		pressButtons(page, /^Edit playlist/)
	);
	await captureScreen(page, 'playlist-editor', ALL_VARIANTS);
	await pressButtons(page, 'Rename Night drive');
	await captureScreen(page, 'playlist-rename', ['light']);
	await pressButtons(page, 'Cancel', 'Done', 'More options for Night drive', /^Delete playlist/);
	await captureScreen(page, 'playlist-delete', ['dark']);

	await pressButtons(page, 'Cancel', /^Night drive/);
	await captureScreen(page, 'detail-playlist', ALL_VARIANTS);
	await pressButtons(page, 'More options for Slow Dance');
	await captureScreen(page, 'playlist-entry-sheet');
	await pressButtons(page, 'Go to artist');
	await captureScreen(page, 'artist-choice');
});

test('new playlist', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await openTab(page, 'Playlists');
	await pressButtons(page, 'Create playlist', 'Create');
	await captureScreen(page, 'playlist-name-error');

	await page.getByRole('textbox', { name: 'Name' }).fill('Practice');
	await pressButtons(page, 'Create', /^Practice/);
	await captureScreen(page, 'detail-playlist-empty', ['light', 'dark', 'landscape']);
	await pressButtons(page, 'More options', 'Edit playlist');
	await captureScreen(page, 'playlist-editor-empty');
});
