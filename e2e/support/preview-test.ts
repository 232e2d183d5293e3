import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { expect, test as baseTest, type Page } from '@playwright/test';

import { PREVIEW_PORT } from '@/dev/preview-port';
import { createSampleLibrary } from '@/dev/sample-library/create-sample-library';
import { startStorageServer } from '@/dev/storage-server/storage-server';

import { trackStorageRequests } from './screen-readiness';

export { expect };

export interface Preview {
	readonly storageDirectory: string;
	readonly storageServerUrl: string;
	/** Maps a path on the simulated phone to this test's own copy of the sample library. */
	getHostPath(devicePath: string): string;
	/** Loads the preview with `parameters` in its URL. A second call restarts the app. */
	launchApp(parameters?: Record<string, string>): Promise<void>;
	/** Console errors that contain `text` no longer fail the test. */
	allowConsoleError(text: string): void;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Every test fails on a console error, an uncaught error or a request that leaves loopback. */
export const test = baseTest.extend<{ preview: Preview }>({
	preview: async ({ page }, runTest) => {
		const storageDirectory = await mkdtemp(path.join(os.tmpdir(), 'spindle-e2e-'));
		await createSampleLibrary(storageDirectory);
		const { httpServer, port } = await startStorageServer({
			storageDirectory,
			previewPort: PREVIEW_PORT,
			port: 0,
		});
		const problems = collectProblems(page);
		const allowedTexts: string[] = [];
		trackStorageRequests(page);
		// Without Metro's sockets, saving a source file does not reload the page under test.
		await page.routeWebSocket(/\/(hot|message)/, () => {});

		await runTest({
			storageDirectory,
			storageServerUrl: `http://127.0.0.1:${port}`,
			getHostPath: (devicePath) => path.join(storageDirectory, devicePath),
			allowConsoleError: (text) => allowedTexts.push(text),
			async launchApp(parameters) {
				await page.goto(
					`/?${new URLSearchParams({ ...parameters, storagePort: String(port) })}`
				);
			},
		});

		const observedProblems = problems.filter(
			(problem) => !allowedTexts.some((text) => problem.includes(text))
		);
		httpServer.closeAllConnections();
		httpServer.close();
		await rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 });
		expect(observedProblems).toEqual([]);
	},
});

function collectProblems(page: Page) {
	const problems: string[] = [];
	page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
	page.on('console', (message) => {
		if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
	});
	page.on('request', (request) => {
		const { protocol, hostname } = new URL(request.url());
		if (protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname)) {
			problems.push(`External request: ${request.url()}`);
		}
	});
	return problems;
}
