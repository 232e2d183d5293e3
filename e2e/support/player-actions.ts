import { expect, type Locator, type Page } from '@playwright/test';

const LONG_PRESS_MS = 800;
const DRAG_START_DELAY_MS = 200;
const DRAG_STEP_COUNT = 12;

export function getButton(page: Page, name: string | RegExp) {
	return page.getByRole('button', { name, exact: true });
}

export function longPress(locator: Locator) {
	return locator.click({ delay: LONG_PRESS_MS });
}

/** Presses each button in turn. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
	for (const name of names) await getButton(page, name).click();
	await page.mouse.move(0, 0);
}

/** From the Songs tab, plays the album of `trackTitle` from that track and opens Now playing. */
export async function playInAlbum(page: Page, trackTitle: string) {
	await longPress(getButton(page, new RegExp(`^${trackTitle},`)));
	await pressButtons(page, 'Go to album');
	await expect(getButton(page, 'Back')).toBeVisible();
	await pressButtons(
		page,
		new RegExp(`^${trackTitle}`),
		new RegExp(`^Now playing: ${trackTitle}`)
	);
}

/** Long-presses the seek bar and submits `times`, which are keyed by field label. */
export async function enterExactTimes(page: Page, times: Record<string, string>) {
	await longPress(page.getByTestId('seek-bar'));
	for (const [name, time] of Object.entries(times)) {
		await page.getByRole('textbox', { name, exact: true }).fill(time);
	}
	await pressButtons(page, 'Set');
}

/** Drags from the centre of `locator` and leaves the pointer down. */
export async function startDrag(locator: Locator, deltaX: number, deltaY: number) {
	const page = locator.page();
	await locator.hover();
	const { x, y, width, height } = (await locator.boundingBox())!;
	await page.mouse.down();
	await page.waitForTimeout(DRAG_START_DELAY_MS);
	await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
		steps: DRAG_STEP_COUNT,
	});
}

export async function dragBy(locator: Locator, deltaX: number, deltaY: number) {
	await startDrag(locator, deltaX, deltaY);
	await locator.page().mouse.up();
}
