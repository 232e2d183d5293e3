import type { Page } from '@playwright/test';

import { applyVariant, VARIANTS, type VariantName } from './device-variants';
import { waitForContent, waitForStableLayout } from './screen-readiness';

export const ALL_VARIANTS = Object.keys(VARIANTS) as VariantName[];

interface CaptureOptions {
	/** Captures skeletons instead of waiting for the content that replaces them. */
	readonly isLoading?: boolean;
}

/** Saves `screenshots/<name>-<variant>.png` for each variant, then returns to the light phone. */
export async function captureScreen(
	page: Page,
	name: string,
	variantNames: VariantName[] = ['light', 'dark'],
	{ isLoading }: CaptureOptions = {}
) {
	// A phone has no pointer, so nothing may show a hover state.
	await page.mouse.move(-1, -1);
	for (const variantName of variantNames) {
		await applyVariant(page, variantName);
		await waitForStableLayout(page);
		if (!isLoading) await waitForContent(page);
		await page.screenshot({
			path: `screenshots/${name}-${variantName}.png`,
			animations: 'disabled',
		});
	}
	await applyVariant(page, 'light');
}
