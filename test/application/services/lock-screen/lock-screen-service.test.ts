import { describe, expect, it } from 'vitest';

import { startQueuedApp } from '@/test/support/queued-app';

const ALPHA_ENTRY = { title: 'Alpha', artist: 'Moss', clickUrl: 'spindle://now-playing' };

async function createEnabledFixture() {
	const { services, device } = await startQueuedApp();
	services.settingsStore.setState({ isLockScreenExtensionEnabled: true });
	return { services, entries: device.adapters.lockScreenPublisher.entries };
}

describe('lock screen service', () => {
	it('publishes nothing under the default settings', async () => {
		const { services, device } = await startQueuedApp();

		await services.playback.skipToNext();

		expect(device.adapters.lockScreenPublisher.entries).toEqual([]);
	});

	it('publishes each playing track once', async () => {
		const { services, entries } = await createEnabledFixture();

		await services.playback.skipToNext();
		await services.playback.cycleRepeatMode();

		expect(entries).toEqual([ALPHA_ENTRY, { ...ALPHA_ENTRY, title: 'Bravo' }]);
	});

	it('clears the entry on pause', async () => {
		const { services, entries } = await createEnabledFixture();

		await services.playback.pause();

		expect(entries).toEqual([ALPHA_ENTRY, null]);
	});

	it('clears the entry when the setting is turned off', async () => {
		const { services, entries } = await createEnabledFixture();

		services.settingsStore.setState({ isLockScreenExtensionEnabled: false });
		await services.playback.skipToNext();

		expect(entries).toEqual([ALPHA_ENTRY, null]);
	});
});
