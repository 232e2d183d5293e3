import { act, fireEventAsync, screen } from '@testing-library/react-native';

import {
	dragSlider,
	emitSliderEvent,
	getElapsedTime,
	longPressSeekBar,
	renderNowPlaying,
	renderPlayerApp,
} from '@/test/support/player-screens';
import { openTab, pressButton, pressByRole } from '@/test/support/screen-actions';

describe('seek bar', () => {
	it('seeks when the slider is released', async () => {
		const { engine } = await renderNowPlaying();

		await dragSlider('Position', 0.5);

		expect(engine.state.positionMs).toBe(125_000);
	});

	it('shows the dragged time without seeking', async () => {
		const { engine } = await renderNowPlaying();
		const slider = screen.getByLabelText('Position');

		await emitSliderEvent(slider, 'SlidingStart', 0);
		await emitSliderEvent(slider, 'ValueChange', 0.5);

		expect([getElapsedTime(), engine.state.positionMs]).toEqual(['2:05', 0]);
	});

	it('seeks when TalkBack changes the value', async () => {
		const { engine } = await renderNowPlaying();

		await emitSliderEvent(screen.getByLabelText('Position'), 'ValueChange', 0.05);

		expect(engine.state.positionMs).toBe(12_500);
	});

	it('does not seek on the release of a long press', async () => {
		const { engine } = await renderNowPlaying();
		const slider = screen.getByLabelText('Position');
		await emitSliderEvent(slider, 'SlidingStart', 0);
		await emitSliderEvent(slider, 'ValueChange', 0.8);

		await longPressSeekBar();
		await emitSliderEvent(slider, 'SlidingComplete', 0.8);

		expect(engine.state.positionMs).toBe(0);
	});
});

describe('exact time entry', () => {
	async function enterPosition(text: string) {
		await longPressSeekBar();
		await fireEventAsync.changeText(await screen.findByDisplayValue('0:00'), text);
		await pressButton('Set');
	}

	it('seeks to the entered position', async () => {
		const { engine } = await renderNowPlaying();

		await enterPosition('1:02.5');

		expect(engine.state.positionMs).toBe(62_500);
	});

	it('explains a position past the end', async () => {
		await renderNowPlaying();

		await enterPosition('9:00');

		expect(await screen.findByText('The song ends at 4:10')).toBeOnTheScreen();
	});

	it('does not rewind to an unedited position', async () => {
		const { engine, advanceTime } = await renderNowPlaying();
		await longPressSeekBar();
		await advanceTime(8000);

		await pressButton('Set');

		expect(engine.state.positionMs).toBe(8000);
	});
});

describe('Now playing', () => {
	it('clears a rating when its star is pressed again', async () => {
		const { services, trackIds } = await renderNowPlaying();
		await pressButton('Rate 4 stars');

		await pressButton('Clear rating of 4 stars');

		expect(await services.catalog.getTrack(trackIds[0]!)).toMatchObject({ rating: 0 });
	});

	it('opens the artist from its name', async () => {
		await renderNowPlaying();

		await pressByRole('link', 'Moss');

		expect(await screen.findByText(/^Artist.*3.songs/)).toBeOnTheScreen();
	});

	it('offers a choice between several artists', async () => {
		await renderNowPlaying({ seeds: [{ title: 'Alpha', artist: 'Moss feat. Fern' }] });

		await pressByRole('link', 'Moss feat. Fern');

		expect(await screen.findByRole('button', { name: 'Fern' })).toBeOnTheScreen();
	});

	it('opens the collection that is playing from the header', async () => {
		await renderPlayerApp();
		await openTab('Artists');
		await pressButton('More options for Moss');
		await pressButton('Play');
		await pressButton(/^Now playing/);

		await pressByRole('link', /^Playing from artist/);

		expect(await screen.findByText(/^Artist.*3.songs/)).toBeOnTheScreen();
	});

	it('shows the time left on the sleep timer', async () => {
		const { advanceTime } = await renderNowPlaying();
		await pressButton('Player options');
		await pressButton(/^Sleep timer/);
		await pressButton('15 min');

		await advanceTime(90_000);

		expect(screen.getByRole('button', { name: 'Sleep timer: 14 min' })).toBeOnTheScreen();
	});

	it('applies and shows a changed speed', async () => {
		const { engine } = await renderNowPlaying();
		await pressButton('Player options');
		await pressButton(/^Playback speed/);

		await dragSlider('Speed', 1.2500001);
		await pressButton('Dismiss');

		expect(engine.state.speed).toBe(1.25);
		expect(screen.getByRole('button', { name: 'Playback speed: 1.25×' })).toBeOnTheScreen();
	});

	it('names a track that cannot be played', async () => {
		const { engine } = await renderNowPlaying();
		engine.failUri('Bravo');

		await pressButton('Next');

		expect(await screen.findByText("Can't play “Bravo”")).toBeOnTheScreen();
	});
});

describe('a file from another app', () => {
	async function renderExternalTrack() {
		const { playback } = await renderNowPlaying();
		const tags = {
			title: 'Voice memo',
			artist: null,
			album: null,
			artPath: null,
			embeddedLyrics: null,
		};

		await act(() =>
			playback.playExternalSource({
				...tags,
				uri: 'content://memos/1',
				durationMs: 5000,
				format: 'm4a',
			})
		);

		await screen.findByText('Another app');
	}

	it('has no rating', async () => {
		await renderExternalTrack();

		expect(screen.queryByRole('button', { name: 'Rate 1 star' })).not.toBeOnTheScreen();
	});

	it('has no track actions', async () => {
		await renderExternalTrack();

		await pressButton('Player options');

		expect(screen.queryByText('Song actions')).not.toBeOnTheScreen();
	});
});
