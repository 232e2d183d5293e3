import type { Page } from '@playwright/test';

const ANIMATION_SETTLE_MS = 600;
const PHONE_SIZE = { width: 390, height: 844 };

const VARIANTS = {
	light: { colorScheme: 'light', size: PHONE_SIZE },
	dark: { colorScheme: 'dark', size: PHONE_SIZE },
	small: { colorScheme: 'light', size: { width: 320, height: 568 } },
	landscape: { colorScheme: 'dark', size: { width: 800, height: 360 } },
	tablet: { colorScheme: 'light', size: { width: 1280, height: 800 } },
} as const;

type VariantName = keyof typeof VARIANTS;

export const ALL_VARIANTS = Object.keys(VARIANTS) as VariantName[];

/** Saves `screenshots/<name>-<variant>.png` for each variant, then returns to the light phone. */
export async function captureScreen(
	page: Page,
	name: string,
	variantNames: VariantName[] = ['light', 'dark']
) {
	// A phone has no pointer, so nothing may show a hover state.
	await page.mouse.move(-1, -1);
	for (const variantName of variantNames) {
		await applyVariant(page, variantName);
		await page.waitForTimeout(ANIMATION_SETTLE_MS);
		await page.screenshot({
			path: `screenshots/${name}-${variantName}.png`,
			animations: 'disabled',
		});
	}
	await applyVariant(page, 'light');
}

async function applyVariant(page: Page, variantName: VariantName) {
	const { colorScheme, size } = VARIANTS[variantName];
	await page.emulateMedia({ colorScheme });
	await page.setViewportSize(size);
}
