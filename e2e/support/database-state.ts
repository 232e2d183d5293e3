import type { Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import type { VariantName } from './device-variants';

export async function setDatabaseState(page: Page, state: 'stalled' | 'failing' | 'working') {
	await page.evaluate((hash) => (window.location.hash = hash), `database=${state}`);
}

/** Captures `<name>-loading` and `<name>-error` for a screen with no cached data, then retries. */
export async function captureLoadingAndError(
	page: Page,
	name: string,
	openScreen: () => Promise<unknown>,
	variantNames: VariantName[] = ['light']
) {
	await setDatabaseState(page, 'stalled');
	await openScreen();
	await captureScreen(page, `${name}-loading`, variantNames, { isLoading: true });

	await setDatabaseState(page, 'failing');
	const retryButton = page.getByRole('button', { name: 'Retry', exact: true });
	await retryButton.waitFor();
	await captureScreen(page, `${name}-error`, variantNames);

	await setDatabaseState(page, 'working');
	await retryButton.click();
}
