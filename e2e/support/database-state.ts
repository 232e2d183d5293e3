import type { Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { waitForContent } from './screen-readiness';

export async function setDatabaseState(page: Page, state: 'stalled' | 'failing' | 'working') {
	await page.evaluate((hash) => (window.location.hash = hash), `database=${state}`);
}

/** Captures `<name>-loading` and `<name>-error` for a screen with no cached data, then retries. */
export async function captureLoadingAndError(
	page: Page,
	name: string,
	openScreen: () => Promise<unknown>
) {
	// A rescan that is still running would fail too, and leave its banner in later captures.
	await waitForContent(page, /call\//);
	await setDatabaseState(page, 'stalled');
	await openScreen();
	await captureScreen(page, `${name}-loading`, ['light', 'dark'], { isLoading: true });

	await setDatabaseState(page, 'failing');
	const retryButton = page.getByRole('button', { name: 'Retry', exact: true });
	await retryButton.waitFor();
	await captureScreen(page, `${name}-error`);

	await setDatabaseState(page, 'working');
	await retryButton.click();
}
