import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT } from './dev/preview-port';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

function findChromium(): string {
	const executablePath = (process.env.PATH ?? '')
		.split(path.delimiter)
		.flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
		.find((candidate) => existsSync(candidate));
	if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
	return executablePath;
}

export default defineConfig({
	testDir: 'e2e',
	timeout: 300_000,
	expect: { timeout: 30_000 },
	workers: 2,
	reporter: 'list',
	forbidOnly: true,
	projects: [
		{ name: 'e2e', testIgnore: 'screenshots/**' },
		{
			name: 'screenshots',
			testMatch: 'screenshots/*.spec.ts',
			use: { contextOptions: { reducedMotion: 'reduce' } },
		},
	],
	use: {
		baseURL: previewUrl,
		viewport: { width: 390, height: 844 },
		actionTimeout: 30_000,
		launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
	},
	webServer: {
		command: 'npm run dev',
		url: previewUrl,
		reuseExistingServer: true,
		timeout: 300_000,
	},
});
