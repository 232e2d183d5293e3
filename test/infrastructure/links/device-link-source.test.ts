import { describe, expect, it, vi } from 'vitest';

import { createDeviceLinkSource } from '@/src/infrastructure/links/device-link-source';

const { addEventListener, getFileName, openUri } = vi.hoisted(() => ({
	addEventListener: vi.fn(),
	getFileName: vi.fn(),
	openUri: vi.fn(),
}));

vi.mock('react-native', () => ({ AppState: { addEventListener } }));
vi.mock('@/modules/spindle-links/spindle-links', () => ({ SpindleLinks: { getFileName } }));
vi.mock('@/src/infrastructure/storage/open-uri', () => ({ openUri }));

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

	it('names the opened file as its provider does', async () => {
		getFileName.mockResolvedValue('a.mp3');
		openUri.mockResolvedValue({ sizeBytes: 100 });

		const file = await createDeviceLinkSource().openFile('content://downloads/12');

		expect(openUri).toHaveBeenLastCalledWith('content://downloads/12');
		expect(file).toEqual({ name: 'a.mp3', sizeBytes: 100 });
	});
});
