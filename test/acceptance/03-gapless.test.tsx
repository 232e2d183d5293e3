import { screen } from '@testing-library/react-native';

import { getElapsedTime, renderNowPlaying, renderPlayerApp } from '@/test/support/player-screens';
import { pressButton, pressByRole } from '@/test/support/screen-actions';

describe('gapless playback', () => {
	it('starts the preloaded second track at 0 the moment the first ends', async () => {
		const { engine, advanceTime } = await renderNowPlaying({
			settings: { crossfadeSec: 0, gapless: true },
		});

		await advanceTime(250_000);

		expect(engine.sourceStarts[1]).toMatchObject({
			cause: 'gapless',
			positionMs: 0,
			clockMs: 250_000,
		});
		expect(screen.getByRole('header', { name: 'Bravo' })).toBeOnTheScreen();
		expect(getElapsedTime()).toBe('0:00');
	});

	it('loads the second track only after the first has ended when switched off', async () => {
		const { engine, advanceTime } = await renderPlayerApp();
		await pressButton(/^Alpha/);
		await pressButton('Settings');
		await pressByRole('switch', 'Gapless playback');

		await advanceTime(250_000);

		expect(engine.sourceStarts[1]).toMatchObject({
			cause: 'load',
			source: { metadata: { title: 'Bravo' } },
		});
	});
});
