import { screen } from '@testing-library/react-native';

import { dragSlider, renderNowPlaying } from '@/test/support/player-screens';
import { pressButton, pressByRole } from '@/test/support/screen-actions';

async function renderWithTrackProfile() {
	const app = await renderNowPlaying();
	await pressButton('Equalizer');
	await pressByRole('switch', 'Equalizer');
	await pressByRole('radio', 'This song');
	await dragSlider('63 Hz', 6);
	await pressButton('Save');
	await screen.findByText('Uses its own settings');
	await pressButton('Back');
	return app;
}

describe('per-track equalizer', () => {
	it('plays another track flat', async () => {
		const { effects } = await renderWithTrackProfile();

		await pressButton('Next');

		expect(effects.getAppliedSettings()?.bandsDb).toEqual([0, 0, 0, 0, 0, 0, 0]);
	});

	it('reloads +6 dB when the track plays again', async () => {
		const { effects } = await renderWithTrackProfile();
		await pressButton('Next');

		await pressButton('Previous');

		expect(effects.getAppliedSettings()?.bandsDb).toEqual([6, 0, 0, 0, 0, 0, 0]);
	});

	it('returns the track to the global settings', async () => {
		const { effects } = await renderWithTrackProfile();
		await pressButton('Equalizer');

		await pressButton('Use global settings');

		expect(await screen.findByText('Uses the global settings')).toBeOnTheScreen();
		expect(effects.getAppliedSettings()?.bandsDb).toEqual([0, 0, 0, 0, 0, 0, 0]);
	});
});
