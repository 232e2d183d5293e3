import type { Page } from '@playwright/test';

import type { Preview } from './preview-test';

const LAUNCH_TIMEOUT_MS = 180_000;
const SCAN_TIMEOUT_MS = 120_000;

/** Launches a fresh install, scans both volumes completely and opens the Library. */
export async function completeFirstRun(
	page: Page,
	preview: Preview,
	parameters: Record<string, string> = {}
) {
	await preview.launchApp(parameters);
	await page.getByRole('button', { name: 'Grant access' }).click({ timeout: LAUNCH_TIMEOUT_MS });
	await page.getByRole('checkbox', { name: /^Internal storage,/ }).click();
	if (parameters.sdCard !== 'ejected')
		await page.getByRole('checkbox', { name: /^SD card,/ }).click();
	await page.getByRole('button', { name: 'Save' }).click();
	if (parameters.writeAccess !== 'restricted') {
		const name = parameters.writeAccess === 'absent' ? 'Not now' : 'Continue';
		await page.getByRole('button', { name }).click();
	}
	await waitForScanResult(page);
	await page.getByRole('button', { name: 'Go to Library' }).click();
}

export function waitForScanResult(page: Page) {
	return page.getByText('Your music is ready').waitFor({ timeout: SCAN_TIMEOUT_MS });
}
