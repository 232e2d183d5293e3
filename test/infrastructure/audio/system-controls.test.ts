import { describe, expect, it } from 'vitest';

import {
	createAudioFixture,
	createPlayingFixture,
	createSource,
	NOTIFICATION_ICON,
	PLAY_FROM_START,
	waitUntilIdle,
} from './device-audio-fixture';

describe('remote controls', () => {
	it('offers transport buttons and seeking in the notification', async () => {
		const { native } = await createPlayingFixture();

		expect(native.notificationOptions).toMatchObject({
			icon: NOTIFICATION_ICON,
			capabilities: ['previous', 'play', 'pause', 'next', 'seek'],
		});
	});

	it.each(['play', 'pause', 'next', 'previous', 'stop'])(
		'reports %s without acting on it',
		async (command) => {
			const { native, events } = await createPlayingFixture(createSource('second'));

			native.emitter.emit(`remote-${command}`);
			await waitUntilIdle();

			expect(events).toEqual([{ type: 'remoteCommand', command }]);
		}
	);

	it.each([
		{ position: 12.345, expectedMs: 12_345 },
		{ position: -9223372036854776, expectedMs: 0 },
	])('reports a seek to $position s as $expectedMs ms', async ({ position, expectedMs }) => {
		const { native, events } = await createPlayingFixture();

		native.emitter.emit('remote-seek', { position });

		expect(events).toEqual([{ type: 'remoteSeek', positionMs: expectedMs }]);
	});
});

describe('interruptions', () => {
	it('delegates audio focus to the native player', async () => {
		const { native } = await createPlayingFixture();

		expect(native.setupOptions).toMatchObject({ autoHandleInterruptions: true });
	});

	it('reports a pause and a resume around a transient loss of audio focus', async () => {
		const { native, getEvents } = await createPlayingFixture();

		native.player.updateState({ hasAudioFocus: false });
		native.player.updateState({ hasAudioFocus: true });

		expect(getEvents('statusChanged')).toMatchObject([
			{ status: 'paused' },
			{ status: 'playing' },
		]);
	});

	it('reports the pause that follows a headphone disconnection', async () => {
		const { native, events } = await createPlayingFixture();

		native.player.updateState({ playWhenReady: false });

		expect(events).toEqual([{ type: 'statusChanged', status: 'paused' }]);
	});
});

describe('lock screen controls', () => {
	it('applies the stored setting when the player starts', async () => {
		const { audioEngine, native } = createAudioFixture();
		await audioEngine.setLockScreenControlsEnabled(false);

		await audioEngine.loadSource(createSource('first'), PLAY_FROM_START);

		expect(native.player.hasLockScreenControls).toBe(false);
	});

	it('requests no permission while on', async () => {
		const { audioEngine, requestPermission } = await createPlayingFixture();

		await audioEngine.setLockScreenControlsEnabled(true);

		expect(requestPermission).not.toHaveBeenCalled();
	});

	it('requests POST_NOTIFICATIONS when switched off', async () => {
		const { audioEngine, requestPermission } = await createPlayingFixture();

		await audioEngine.setLockScreenControlsEnabled(false);

		expect(requestPermission.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
	});
});
