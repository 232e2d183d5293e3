import type { CDPSession, Page } from '@playwright/test';

const PHONE = {
	colorScheme: 'light',
	size: { width: 390, height: 844 },
	insets: { top: 32, bottom: 24, left: 0, right: 0 },
	fontScale: 1,
} as const;

export const VARIANTS = {
	light: PHONE,
	dark: { ...PHONE, colorScheme: 'dark' },
	small: { ...PHONE, size: { width: 320, height: 568 }, insets: { ...PHONE.insets, top: 24 } },
	'large-text': { ...PHONE, size: { width: 360, height: 800 }, fontScale: 2 },
	landscape: {
		...PHONE,
		colorScheme: 'dark',
		size: { width: 800, height: 360 },
		insets: { ...PHONE.insets, top: 24, left: 32 },
	},
	tablet: { ...PHONE, size: { width: 1280, height: 800 } },
} as const;

export type VariantName = keyof typeof VARIANTS;

/** An override lasts only while the session that set it stays attached. */
const sessions = new WeakMap<Page, CDPSession>();

export async function applyVariant(page: Page, variantName: VariantName) {
	const { colorScheme, size, insets, fontScale } = VARIANTS[variantName];
	const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
	sessions.set(page, session);

	await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
	await page.evaluate(
		(fontSize) => {
			document.documentElement.style.fontSize = fontSize;
		},
		`${fontScale * 100}%`
	);
	await page.emulateMedia({ colorScheme });
	// Last, because the app reads the font scale when the window size changes.
	await page.setViewportSize(size);
}
