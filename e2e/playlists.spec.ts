import { completeFirstRun } from './support/complete-first-run';
import { openTab } from './support/library-actions';
import { dragBy, pressButtons } from './support/player-actions';
import {
	importPlaylist,
	pickTextFile,
	SAMPLE_LOCATIONS,
	saveTextFile,
} from './support/playlist-actions';
import { expect, test } from './support/preview-test';

test.beforeEach(async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await openTab(page, 'Playlists');
	await importPlaylist(page, 'Night drive', SAMPLE_LOCATIONS.slice(0, 3));
});

test('an imported playlist is edited and exported', async ({ page }) => {
	const rows = page.getByTestId('playlist-entry-row');
	await pressButtons(page, 'More options for Night drive', /^Edit playlist/);

	await dragBy(page.getByTestId('drag-handle').nth(2), 0, -140);
	await expect(rows.first()).toContainText('Slow Dance');
	await pressButtons(page, 'Remove Anchor Light', 'Undo', 'Remove Afterglow');
	await expect(rows).toHaveText([/Slow Dance/, /Anchor Light/]);
	await pressButtons(page, 'Done', 'More options for Night drive');
	const text = await saveTextFile(page, /^Export playlist/);

	expect(text.split('\n').filter((line) => line.startsWith('/'))).toEqual([
		'/storage/emulated/0/Music/Albums/Juno Bloom/Confetti/04 Slow Dance.mp3',
		'/storage/emulated/0/Music/Albums/Ines Calder/Tide Tables/02 Anchor Light.flac',
	]);
});

test('playlists keep their dragged order after a restart', async ({ page, preview }) => {
	const rows = page.getByTestId('playlist-row');
	await pressButtons(page, 'New playlist');
	await page.getByRole('textbox', { name: 'Name' }).fill('Practice');
	await pressButtons(page, 'Create', 'Reorder playlists');

	await dragBy(page.getByTestId('drag-handle').nth(1), 0, -80);
	await expect(rows).toHaveText([/Practice/, /Night drive/]);
	await pressButtons(page, 'Done');
	await preview.launchApp();
	await openTab(page, 'Playlists');

	await expect(rows).toHaveText([/Practice/, /Night drive/]);
});

test('a backup brings back a deleted playlist', async ({ page }) => {
	await pressButtons(page, 'Settings', /^Backup/);
	const text = await saveTextFile(page, /^Save a backup/);
	await pressButtons(page, 'Back', 'Back', 'More options for Night drive', /^Delete playlist/);
	await page.getByRole('dialog').getByRole('button', { name: 'Delete playlist' }).click();
	await expect(page.getByText('No playlists yet')).toBeVisible();

	await pressButtons(page, 'Settings', /^Backup/);
	await pickTextFile(page, /^Restore a backup/, 'backup.json', text);
	await expect(page.getByText('New: Night drive')).toBeVisible();
	await pressButtons(page, 'Restore', 'Done', 'Back', 'Back');

	await expect(page.getByTestId('playlist-row')).toHaveText([/Night drive3 songs/]);
});
