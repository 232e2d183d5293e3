import { act, screen, waitFor } from '@testing-library/react-native';

import { dragSlider, renderNowPlaying } from '@/test/support/player-screens';
import { pressButton, pressByRole } from '@/test/support/screen-actions';

async function renderEqualizer() {
	const app = await renderNowPlaying({ settings: { eqMasterEnabled: true } });
	await pressButton('Equalizer');
	return app;
}

describe('Equalizer', () => {
	it('applies every effect before it is saved', async () => {
		const { effects } = await renderEqualizer();

		await pressButton('Rock');
		await dragSlider('Bass boost', 420);
		await dragSlider('Virtualizer', 150);
		await pressButton('Reverb: None');
		await pressByRole('radio', 'Small room');

		expect(effects.getAppliedSettings()).toEqual({
			bandsDb: [5, 3, -1, -2, 1, 3, 5],
			bassBoost: 420,
			virtualizer: 150,
			reverbPreset: 'smallRoom',
		});
	});

	it('returns to the saved settings on leaving', async () => {
		const { effects } = await renderEqualizer();
		await dragSlider('Bass boost', 200);
		await pressButton('Save');
		await dragSlider('Bass boost', 900);

		await pressButton('Back');

		expect(effects.getAppliedSettings()?.bassBoost).toBe(200);
	});

	it('restores custom gains after a preset was tried', async () => {
		const { effects } = await renderEqualizer();
		await dragSlider('400 Hz', -3.5);
		await pressButton('Jazz');

		await pressButton('Custom');

		expect(effects.getAppliedSettings()?.bandsDb).toEqual([0, 0, -3.5, 0, 0, 0, 0]);
	});

	it('restores a deleted track profile on Undo', async () => {
		const { effects } = await renderEqualizer();
		await pressByRole('radio', 'This song');
		await dragSlider('Bass boost', 200);
		await pressButton('Save');
		await pressButton('Use global settings');

		await pressButton('Undo');

		await waitFor(() => expect(effects.getAppliedSettings()?.bassBoost).toBe(200));
	});

	it('detaches all effects when switched off', async () => {
		const { effects } = await renderEqualizer();

		await pressByRole('switch', 'Equalizer');

		expect(effects.getAppliedSettings()).toBeNull();
	});

	it('attaches the effects on Turn on', async () => {
		const { effects } = await renderNowPlaying();
		await pressButton('Equalizer');

		await pressButton('Turn on');

		expect(effects.getAppliedSettings()?.bandsDb).toEqual([0, 0, 0, 0, 0, 0, 0]);
	});

	it('has no controls on a device without effects', async () => {
		const { services } = await renderEqualizer();
		const support = {
			hasEqualizer: false,
			hasBassBoost: false,
			hasVirtualizer: false,
			hasReverb: false,
		};

		await act(async () => services.equalizer.store.setState({ support }));

		expect(screen.getByText('Not supported on this device')).toBeOnTheScreen();
		expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
	});
});
