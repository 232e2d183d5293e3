import { expect, type Page, type Request } from '@playwright/test';

const STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 40;

const pendingSeedColorRequests = new WeakMap<Page, Set<Request>>();

/** Lets `waitForContent` wait until the screen is tinted from its artwork. */
export function trackSeedColorRequests(page: Page) {
	const requests = new Set<Request>();
	pendingSeedColorRequests.set(page, requests);
	page.on('request', (request) => {
		if (request.url().includes('/call/extractSeedColor')) requests.add(request);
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

/** Waits until no skeleton is in the viewport and every query, image and tint has loaded. */
export async function waitForContent(page: Page) {
	const isLoading = async () =>
		(await page.evaluate(isPageLoading)) || !!pendingSeedColorRequests.get(page)?.size;

	while (await isLoading()) {
		await expect.poll(isLoading, 'a skeleton, image or tint is still loading').toBe(false);
		await waitForStableLayout(page);
	}
}

/** Runs in the browser. */
function isPageLoading() {
	if (document.body.hasAttribute('data-has-pending-calls')) return true;
	const skeletons = document.querySelectorAll('[aria-label="Loading"]');
	const pendingImages = [...document.images].filter((image) => !image.complete);

	return [...skeletons, ...pendingImages].some((element) => {
		const { top, right, bottom, left } = element.getBoundingClientRect();
		const isInViewport = right > 0 && left < innerWidth && bottom > 0 && top < innerHeight;
		return isInViewport && element.checkVisibility({ visibilityProperty: true });
	});
}
