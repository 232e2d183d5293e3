import type { Page } from '@playwright/test';

import { LOCKER_TEST_LOGIN } from '@/dev/locker-test-login';

export async function openLocker(page: Page) {
	await page.getByRole('button', { name: 'Settings' }).click();
	await page.getByRole('button', { name: /^Online locker/ }).click();
}

export async function submitSignIn(page: Page, overrides: Partial<typeof LOCKER_TEST_LOGIN> = {}) {
	const { serverUrl, username, password } = { ...LOCKER_TEST_LOGIN, ...overrides };
	await page.getByLabel('Server address').fill(serverUrl);
	await page.getByLabel('User name').fill(username);
	await page.getByLabel('Password', { exact: true }).fill(password);
	await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

export async function returnToLibrary(page: Page) {
	await page.getByRole('button', { name: 'Back', exact: true }).click();
	await page.getByRole('heading', { name: 'Settings' }).waitFor();
	await page.getByRole('button', { name: 'Back', exact: true }).click();
}
