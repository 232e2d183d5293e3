import { describe, expect, it } from 'vitest';

import { startStorageServer } from '@/dev/storage-server/storage-server';
import { INTERNAL_ROOT } from '@/dev/volume-roots';
import { addCleanupTask } from '@/test/support/cleanup';
import { createTestDevice } from '@/test/support/test-device';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const FILE_PATH = `${INTERNAL_ROOT}/100% #1.txt`;

async function requestFile(filePath: string, headers: Record<string, string>) {
	const device = createTestDevice();
	device.addFile(FILE_PATH, 'contents');
	const { httpServer, port } = await startStorageServer({
		storageDirectory: device.rootDirectory,
		previewPort: 8081,
		port: 0,
	});
	addCleanupTask(() => httpServer.close());
	const query = new URLSearchParams({ parameters: JSON.stringify([filePath]) });
	return fetch(`http://127.0.0.1:${port}/call/readFile?${query}`, { method: 'POST', headers });
}

describe('startStorageServer', () => {
	it('serves a file to the preview origin', async () => {
		const response = await requestFile(FILE_PATH, { origin: PREVIEW_ORIGIN });

		expect(await response.text()).toBe('contents');
	});

	it.each([{ origin: 'http://localhost:3000' }, {}])('refuses headers %j', async (headers) => {
		const response = await requestFile(FILE_PATH, headers);

		expect(response.status).toBe(403);
	});

	it.each([`${INTERNAL_ROOT}/../../../spindle.db`, '/spindle.db'])(
		'refuses %s, which is outside the volumes',
		async (filePath) => {
			const response = await requestFile(filePath, { origin: PREVIEW_ORIGIN });

			expect((await response.json()).error.storageFailure.code).toBe('accessDenied');
		}
	);
});
