import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButtons } from './player-actions';

export const SAMPLE_LOCATIONS = [
	'Low Sun/01 Afterglow.opus',
	'Tide Tables/02 Anchor Light.flac',
	'Confetti/04 Slow Dance.mp3',
	'Night Signal/1-02 Transmission, Part 1.flac',
	'Low Sun/02 Desert Radio.opus',
	'Low Sun/03 Mile Marker.opus',
];

/** Presses a button that opens the file picker, and picks a file that holds `text`. */
export async function pickTextFile(
	page: Page,
	buttonName: string | RegExp,
	name: string,
	text: string
) {
	const [fileChooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		pressButtons(page, buttonName),
	]);
	await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Presses a button that saves a file, and resolves with the file's text. */
export async function saveTextFile(page: Page, buttonName: string | RegExp) {
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		pressButtons(page, buttonName),
	]);
	return readFile(await download.path(), 'utf8');
}

export function importPlaylist(page: Page, name: string, locations: string[]) {
	return pickTextFile(page, 'Import playlist', `${name}.m3u`, locations.join('\n'));
}
