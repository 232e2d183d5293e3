import type { Page } from '@playwright/test';

import { getButton, longPress, pressButtons } from './player-actions';

export function getTagInput(page: Page, name: string) {
	return page.getByRole('textbox', { name, exact: true });
}

export async function openTagEditor(page: Page, itemName: string) {
	await longPress(getButton(page, new RegExp(`^${itemName}`)).first());
	await pressButtons(page, 'Edit tags');
}
