import type { Page } from '@playwright/test';

/** Stalls the requests that match `urlPattern`. Resolves with a function that resumes them. */
export async function stallRequests(page: Page, urlPattern: RegExp) {
	let resumeRequests = () => {};
	const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
	await page.route(urlPattern, (route) => resumed.then(() => route.continue()));
	return resumeRequests;
}
