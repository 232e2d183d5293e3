import type { Page } from '@playwright/test';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';

import { createDatabaseSnapshot } from './database-snapshot';
import type { Preview } from './preview-test';

const SNAPSHOT_URL = '/database-snapshot';
const LAUNCH_TIMEOUT_MS = 180_000;
const SCAN_TIMEOUT_MS = 120_000;

/**
 * Opens the Library in the state that follows the first run: access granted and every mounted
 * volume scanned. The scan runs in Node, which is several times faster than the browser.
 */
export async function completeFirstRun(
	page: Page,
	preview: Preview,
	parameters: Record<string, string> = {}
) {
	const rootPaths =
		parameters.sdCard === 'ejected' ? [INTERNAL_ROOT] : [INTERNAL_ROOT, SD_CARD_ROOT];
	const path = await createDatabaseSnapshot(preview, rootPaths);
	await page.route(SNAPSHOT_URL, (route) => route.fulfill({ path }), { times: 1 });
	await preview.launchApp({ ...parameters, databaseSnapshot: SNAPSHOT_URL });
	await page.getByTestId('track-row').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

export function waitForScanResult(page: Page) {
	return page.getByText('Your music is ready').waitFor({ timeout: SCAN_TIMEOUT_MS });
}
