import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { captureLoadingAndError } from '../support/database-state';
import { addEdgeCaseTracks, RIGHT_TO_LEFT_TAGS } from '../support/edge-case-tracks';
import { openTab } from '../support/library-actions';
import {
	enterExactTimes,
	getButton,
	longPress,
	playInAlbum,
	pressButtons,
	startDrag,
} from '../support/player-actions';
import { expect, test } from '../support/preview-test';

test('Now playing', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await playInAlbum(page, 'Afterglow');
	await pressButtons(page, 'Rate 4 stars', 'Repeat off');
	await enterExactTimes(page, { Position: '2:55', A: '2:34', B: '1:45' });
	await captureScreen(page, 'player-exact-time', ['dark', 'small']);
	await page.getByRole('textbox', { name: 'B', exact: true }).fill('3:45');
	await pressButtons(page, 'Set');
	await captureScreen(page, 'now-playing', ALL_VARIANTS);

	await pressButtons(page, 'Player options');
	await captureScreen(page, 'player-options');
	await pressButtons(page, /^Sleep timer/);
	await captureScreen(page, 'player-sleep-timer', ['dark', 'small']);
	await pressButtons(page, '30 min', 'Player options', /^Playback speed/, '1.25×');
	await captureScreen(page, 'player-speed');
	await page.keyboard.press('Escape');
	await pressButtons(page, 'Pause', 'A-B repeat: clear', 'A-B repeat: set A');
	await captureScreen(page, 'now-playing-paused', ['light', 'small']);
	await pressButtons(page, 'Close');
	await captureScreen(page, 'mini-player');
});

test('Long and right-to-left titles', async ({ page, preview }) => {
	await addEdgeCaseTracks(preview);
	await completeFirstRun(page, preview);
	await pressButtons(page, /^A Concerto/, 'Pause', /^Now playing/);
	await captureScreen(page, 'now-playing-long-title', [
		'light',
		'small',
		'large-text',
		'landscape',
	]);
	await captureLoadingAndError(page, 'queue', () => pressButtons(page, 'Queue'));

	// The right-to-left title sorts last.
	await pressButtons(page, 'Close', 'Repeat off', 'Next', 'Previous', 'Previous');
	await page.getByRole('heading', { name: RIGHT_TO_LEFT_TAGS.title }).waitFor();
	await captureScreen(page, 'now-playing-right-to-left', ['dark']);
});

test('Lyrics', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await playInAlbum(page, 'Anchor Light');
	await enterExactTimes(page, { Position: '0:18' });
	await pressButtons(page, 'Lyrics');
	await captureScreen(page, 'lyrics-synced', ALL_VARIANTS);
	await pressButtons(page, 'Next');
	await captureScreen(page, 'lyrics-none', ['light', 'dark', 'small']);

	await pressButtons(page, 'Close', 'Close', 'Back');
	await playInAlbum(page, 'Afterglow');
	await pressButtons(page, 'Lyrics');
	await captureScreen(page, 'lyrics-plain');
});

test('Queue', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await pressButtons(page, /^Anchor Light,/, /^Now playing/, 'Queue');
	await captureScreen(page, 'queue', ALL_VARIANTS);

	await startDrag(page.getByTestId('queue-row').nth(6), -160, 0);
	await captureScreen(page, 'queue-swipe');
	await page.mouse.up();
	await getButton(page, 'Undo').waitFor();
	await pressButtons(page, 'Clear queue', 'Clear queue');
	await captureScreen(page, 'queue-empty');
	await pressButtons(page, 'Close');
	await captureScreen(page, 'now-playing-empty');
});

test('Short and long queues', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await playInAlbum(page, 'Anchor Light');
	await pressButtons(page, 'Pause', 'Next', 'Next', 'Queue');
	await captureScreen(page, 'queue-short', ['light']);

	await pressButtons(page, 'Close', 'Close', 'Back');
	await openTab(page, 'Playlists');
	for (let additionCount = 0; additionCount < 4; additionCount++) {
		await longPress(getButton(page, /^Recently added/));
		await pressButtons(page, 'Add to queue');
	}
	await pressButtons(page, /^Now playing/, 'Queue');
	await page.getByRole('slider', { name: 'Jump to' }).click();
	await getButton(page, 'Show earlier songs').waitFor();
	await expect(page.getByRole('alert')).toBeHidden();
	await captureScreen(page, 'queue-long', ['dark']);
	await getButton(page, 'Show earlier songs').scrollIntoViewIfNeeded();
	await expect(page.getByTestId('queue-row').first()).toBeInViewport();
	await captureScreen(page, 'queue-window-start', ['light']);
});

test('Equalizer', async ({ page, preview }) => {
	await completeFirstRun(page, preview);
	await playInAlbum(page, 'Afterglow');
	await pressButtons(page, 'Equalizer');
	await captureScreen(page, 'equalizer-off');

	await page.getByRole('switch', { name: 'Equalizer' }).click();
	await page.getByRole('radio', { name: 'This song' }).click();
	await pressButtons(page, 'Rock', 'Save');
	await page.getByTestId('band-63').click({ position: { x: 24, y: 60 } });
	await page.getByRole('slider', { name: 'Bass boost' }).click();
	await page.getByText('Equalizer saved').waitFor({ state: 'hidden' });
	await captureScreen(page, 'equalizer', ALL_VARIANTS);
	await pressButtons(page, /^Reverb/);
	await captureScreen(page, 'equalizer-reverb');

	await preview.launchApp({ effects: 'unsupported' });
	await pressButtons(page, 'Settings', /^Crossfade/);
	await captureScreen(page, 'settings-crossfade');
	await page.keyboard.press('Escape');
	await pressButtons(page, /^Equalizer/);
	await captureScreen(page, 'equalizer-unsupported');
});

test('a file opened from another app', async ({ page, preview }) => {
	await preview.launchApp({
		openWith: '/storage/emulated/0/Music/Albums/Ines Calder/Tide Tables/02 Anchor Light.flac',
	});

	await expect(page.getByRole('heading', { name: 'Anchor Light' })).toBeVisible();
	await pressButtons(page, 'Pause');
	await captureScreen(page, 'now-playing-external');
});
