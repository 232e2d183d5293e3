import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { openTab, pressButton, pressSystemBack } from '@/test/support/screen-actions';
import type { TrackSeed } from '@/test/support/seed-tracks';
import { startSeededApp } from '@/test/support/seeded-app';

const TRACKS = [
	{ title: 'Night Bus', artist: 'Halden', album: 'Pinewood' },
	{ title: 'Carrier Wave', artist: 'Vektor Park', album: 'Night Signal' },
	{ title: 'Café Azul', artist: 'Río Sereno', album: 'Verano' },
];

async function searchFor(text: string, seeds: readonly TrackSeed[] = TRACKS) {
	const app = await startSeededApp(seeds);
	await renderApp(app);
	await openTab('Search');
	await fireEventAsync.changeText(await screen.findByLabelText('Search your music'), text);
	return app;
}

describe('Search', () => {
	it('groups the results by category, omitting empty ones', async () => {
		await searchFor('night');

		await screen.findByText('Night Bus');
		expect(screen.getAllByRole('header').map(({ props }) => props.children)).toEqual([
			'Search',
			'Songs',
			'Albums',
		]);
	});

	it('matches words in any order, ignoring case and accents', async () => {
		await searchFor('RIO cafe');

		expect(await screen.findByTestId('track-row')).toHaveTextContent(/Café Azul/);
	});

	it('shows one category when its chip is selected', async () => {
		await searchFor('night');

		await pressButton('Albums');

		expect(await screen.findByTestId('collection-row')).toHaveTextContent(/Night Signal/);
		expect(screen.queryByText('Night Bus')).not.toBeOnTheScreen();
	});

	it('lists every match of a group on See all', async () => {
		await searchFor(
			'etude',
			Array.from({ length: 6 }, (_, index) => ({ title: `Étude ${index + 1}` }))
		);

		await pressButton('See all: Songs');

		expect(await screen.findByText('Étude 6')).toBeOnTheScreen();
	});

	it('queues the matching tracks and starts at the pressed one', async () => {
		const { services } = await searchFor('night');

		await pressButton(/^Carrier Wave/);

		await screen.findByLabelText(/^Carrier Wave, .*current song/);
		expect(services.playback.store.getState().itemCount).toBe(2);
	});

	it('selects only the matching tracks on Select all', async () => {
		await searchFor('night');
		await pressButton('More options for Night Bus');
		await pressButton('Select');

		await pressButton('Select all');

		expect(await screen.findByText('2 selected')).toBeOnTheScreen();
	});

	it('ends a selection in a category that lists no tracks', async () => {
		await searchFor('night');
		await pressButton('More options for Night Bus');
		await pressButton('Select');

		await pressButton('Albums');

		expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
	});

	it('keeps a selection in the tracks category', async () => {
		await searchFor('night');
		await pressButton('More options for Night Bus');
		await pressButton('Select');

		await pressButton('Songs');

		expect(screen.getByText('1 selected')).toBeOnTheScreen();
	});

	it('clears the query on system Back', async () => {
		await searchFor('night');

		await pressSystemBack();

		expect(screen.getByLabelText('Search your music')).toHaveDisplayValue('');
	});

	it('names the query when nothing matches', async () => {
		await searchFor('%');

		expect(await screen.findByText('Nothing in this library matches “%”.')).toBeOnTheScreen();
	});

	it('shows suggestions for a blank query', async () => {
		await searchFor('  ');

		expect(await screen.findByText('Your artists')).toBeOnTheScreen();
	});
});
