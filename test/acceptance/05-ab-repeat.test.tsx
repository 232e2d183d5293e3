import { fireEventAsync, screen } from '@testing-library/react-native';

import {
	dragSlider,
	getElapsedTime,
	longPressSeekBar,
	renderNowPlaying,
} from '@/test/support/player-screens';
import { pressButton } from '@/test/support/screen-actions';

async function renderWithRange() {
	const app = await renderNowPlaying();
	await longPressSeekBar();
	await fireEventAsync.changeText(await screen.findByLabelText('A'), '2:34');
	await fireEventAsync.changeText(screen.getByLabelText('B'), '3:45');
	await pressButton('Set');
	await screen.findByText('Repeating 2:34 – 3:45');
	return app;
}

describe('A-B repeat', () => {
	it('jumps from 3:45 to 2:34 repeatedly', async () => {
		const { advanceTime } = await renderWithRange();
		const elapsedTimes = [];

		for (const durationMs of [70_000, 1000, 70_000, 1000]) {
			await advanceTime(durationMs);
			elapsedTimes.push(getElapsedTime());
		}

		expect(elapsedTimes).toEqual(['3:44', '2:34', '3:44', '2:34']);
	});

	it('plays past B once the range is cleared', async () => {
		const { advanceTime } = await renderWithRange();

		await pressButton('A-B repeat: clear');
		await advanceTime(76_000);

		expect(getElapsedTime()).toBe('3:50');
	});

	it('marks A and then B at the playing position', async () => {
		const { advanceTime } = await renderNowPlaying();

		await advanceTime(154_000);
		await pressButton('A-B repeat: set A');
		await advanceTime(71_000);
		await pressButton('A-B repeat: set B');

		expect(screen.getByText('Repeating 2:34 – 3:45')).toBeOnTheScreen();
	});

	it('refuses a B less than 1 second after A', async () => {
		const { advanceTime } = await renderNowPlaying();
		await pressButton('A-B repeat: set A');
		await advanceTime(500);

		await pressButton('A-B repeat: set B');

		expect(screen.getByText('A and B must be at least 1 second apart')).toBeOnTheScreen();
	});

	it('is cleared by seeking outside the range', async () => {
		await renderWithRange();

		await dragSlider('Position', 0.1);

		expect(screen.queryByText(/^Repeating/)).not.toBeOnTheScreen();
	});
});
