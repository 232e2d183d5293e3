import { ALL_VARIANTS, captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { openLocker, returnToLibrary, submitSignIn } from '../support/locker-actions';
import { pressButtons } from '../support/player-actions';
import { expect, test } from '../support/preview-test';

test('Online locker and Fetch missing art', async ({ page, preview }) => {
	await completeFirstRun(page, preview, { sdCard: 'ejected' });
	await openLocker(page);
	await captureScreen(page, 'locker-sign-in', ALL_VARIANTS);

	await submitSignIn(page, { serverUrl: 'http://locker.example', password: '' });
	await captureScreen(page, 'locker-invalid', ['light']);
	await submitSignIn(page, { password: 'incorrect' });
	await expect(page.getByText(/didn't accept/)).toBeVisible();
	await captureScreen(page, 'locker-incorrect-password');
	await submitSignIn(page);
	await expect(page.getByText(/^Last synced/)).toBeVisible();
	await captureScreen(page, 'locker-connected', ALL_VARIANTS);
	await pressButtons(page, /^Disconnect/);
	await captureScreen(page, 'locker-disconnect', ['light']);
	await pressButtons(page, 'Cancel');
	await returnToLibrary(page);
	await pressButtons(page, /^Apogee/, 'Pause');
	await captureScreen(page, 'locker-songs', ['light']);
	await pressButtons(page, /^Now playing/);
	await captureScreen(page, 'locker-now-playing', ['dark']);

	await preview.launchApp({ network: 'offline' });
	await openLocker(page);
	await captureScreen(page, 'locker-offline');

	await preview.launchApp({ locker: 'timeout' });
	await openLocker(page);
	await expect(page.getByRole('heading', { name: "Couldn't sync" })).toBeVisible();
	await captureScreen(page, 'locker-timeout');
	await pressButtons(page, 'Retry');
	await captureScreen(page, 'locker-syncing', ['light']);

	await preview.launchApp({ locker: 'rejecting' });
	await openLocker(page);
	await expect(page.getByText('Sign in again')).toBeVisible();
	await captureScreen(page, 'locker-rejected');

	await pressButtons(page, 'Back');
	await pressButtons(page, /^Fetch missing art/);
	await captureScreen(page, 'art-fetch-options');
});
