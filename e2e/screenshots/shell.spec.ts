import { captureScreen } from '../support/capture-screen';
import { completeFirstRun } from '../support/complete-first-run';
import { setDatabaseState } from '../support/database-state';
import { openTab } from '../support/library-actions';
import { getButton } from '../support/player-actions';
import { test } from '../support/preview-test';

test('Startup error', async ({ page, preview }) => {
	preview.allowConsoleError('disk I/O error');
	await preview.launchApp();
	await setDatabaseState(page, 'failing');
	await page.reload();
	await getButton(page, 'Retry').waitFor();
	await captureScreen(page, 'startup-error', ['light', 'dark', 'large-text']);
});

test('Rendering error', async ({ page, preview }) => {
	preview.allowConsoleError('Number formatting failed');
	await completeFirstRun(page, preview);
	// Every list formats its item count while it renders.
	await page.evaluate(() =>
		Reflect.defineProperty(Intl.NumberFormat.prototype, 'format', {
			get() {
				throw new RangeError('Number formatting failed');
			},
		})
	);
	await openTab(page, 'Albums');
	await getButton(page, 'Back to Spindle').waitFor();
	await captureScreen(page, 'rendering-error');
});
