import { expect, type Page, type Request } from '@playwright/test';

const STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 40;

const pendingStorageRequests = new WeakMap<Page, Set<Request>>();

/** Lets `waitForContent` wait for calls to the storage server. */
export function trackStorageRequests(page: Page) {
	const requests = new Set<Request>();
	pendingStorageRequests.set(page, requests);
	page.on('request', (request) => {
		if (request.url().includes('/call/')) requests.add(request);
	});
	page.on('requestfinished', (request) => requests.delete(request));
	page.on('requestfailed', (request) => requests.delete(request));
	page.on('load', () => requests.clear());
}

/** Waits until the DOM stops changing, or for `MAX_FRAME_COUNT` frames of a looping animation. */
export async function waitForStableLayout(page: Page) {
	await page.evaluate(
		async ([stableFrameCount, maxFrameCount]) => {
			let unchangedFrameCount = 0;
			const observer = new MutationObserver(() => (unchangedFrameCount = 0));
			observer.observe(document.body, { subtree: true, childList: true, attributes: true });
			for (let frameIndex = 0; frameIndex < maxFrameCount; frameIndex++) {
				await new Promise(requestAnimationFrame);
				if (++unchangedFrameCount >= stableFrameCount) break;
			}
			observer.disconnect();
		},
		[STABLE_FRAME_COUNT, MAX_FRAME_COUNT] as const
	);
}

/**
 * Waits until no skeleton is in the viewport, and every query, image and storage call that matches
 * `urlPattern` has completed. The default is the call that tints a screen from its artwork.
 */
export async function waitForContent(page: Page, urlPattern = /call\/extractSeedColor/) {
	const requests = pendingStorageRequests.get(page)!;
	const isLoading = async () =>
		(await page.evaluate(isPageLoading)) ||
		[...requests].some((request) => urlPattern.test(request.url()));

	while (await isLoading()) {
		await expect.poll(isLoading, 'a skeleton, image or call is still pending').toBe(false);
		await waitForStableLayout(page);
	}
}

/** Runs in the browser. */
function isPageLoading() {
	if (document.body.hasAttribute('data-has-pending-calls')) return true;
	const skeletons = document.querySelectorAll('[aria-label="Loading"]');
	const pendingImages = [...document.images].filter((image) => !image.complete);
	// A lazy image that its scroll view clips would never load.
	for (const image of pendingImages) image.loading = 'eager';

	return [...skeletons, ...pendingImages].some((element) => {
		const { top, right, bottom, left } = element.getBoundingClientRect();
		const isInViewport = right > 0 && left < innerWidth && bottom > 0 && top < innerHeight;
		return isInViewport && element.checkVisibility({ visibilityProperty: true });
	});
}
