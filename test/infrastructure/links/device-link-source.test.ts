import { describe, expect, it, vi } from 'vitest';

import { createDeviceLinkSource } from '@/src/infrastructure/links/device-link-source';

const { addEventListener, getFileInfo, readDocument } = vi.hoisted(() => ({
	addEventListener: vi.fn(),
	getFileInfo: vi.fn(),
	readDocument: vi.fn(),
}));

vi.mock('react-native', () => ({ AppState: { addEventListener } }));
vi.mock('@/modules/spindle-links/spindle-links', () => ({ SpindleLinks: { getFileInfo } }));
vi.mock('@/modules/spindle-storage/spindle-storage', () => ({ SpindleStorage: { readDocument } }));

describe('device link source', () => {
	it.each([
		['active', 1],
		['background', 0],
	])('for app state %s, calls the listener %i times', (appState, expectedCallCount) => {
		const listener = vi.fn();
		createDeviceLinkSource().subscribe(listener);
		const emitAppState = addEventListener.mock.lastCall?.[1];

		emitAppState(appState);

		expect(listener).toHaveBeenCalledTimes(expectedCallCount);
	});

	it('limits a read to the size of the file', async () => {
		getFileInfo.mockResolvedValue({ name: 'a.mp3', sizeBytes: 100 });
		const file = await createDeviceLinkSource().openFile('content://downloads/12');

		await file.readBytes(10, 2_000_000_000);

		expect(readDocument).toHaveBeenLastCalledWith('content://downloads/12', 10, 100);
	});

	it('reports a pipe as empty, so that no tag read consumes it', async () => {
		getFileInfo.mockResolvedValue({ name: 'a.mp3', sizeBytes: -1 });

		const file = await createDeviceLinkSource().openFile('content://mail/3');

		expect(file).toMatchObject({ name: 'a.mp3', sizeBytes: 0 });
	});
});
