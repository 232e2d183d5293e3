import { renderPlayerApp } from '@/test/support/player-screens';
import { pressButton, pressByRole } from '@/test/support/screen-actions';

describe('lock screen controls', () => {
	it('plays without them once switched off', async () => {
		const { engine } = await renderPlayerApp();
		await pressButton('Settings');
		await pressByRole('switch', 'Lock screen controls');
		await pressButton('Back');

		await pressButton(/^Alpha/);

		expect(engine.state).toMatchObject({ isPlaying: true, isLockScreenControlsEnabled: false });
	});

	it('shows them again when switched on during playback', async () => {
		const { engine } = await renderPlayerApp({ settings: { lockscreenControls: false } });
		await pressButton(/^Alpha/);
		await pressButton('Settings');

		await pressByRole('switch', 'Lock screen controls');

		expect(engine.state).toMatchObject({ isPlaying: true, isLockScreenControlsEnabled: true });
	});
});
