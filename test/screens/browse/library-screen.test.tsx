import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { openTab, pressButton, pressByRole } from '@/test/support/screen-actions';
import { seedTracks } from '@/test/support/seed-tracks';
import { startSeededApp } from '@/test/support/seeded-app';
import { startTestApp } from '@/test/support/test-app';

import {
	getItemTitles,
	getQueueTitles,
	getTrackTitles,
	renderLibrary,
	TRACK_SEEDS,
} from './browse-fixture';

async function chooseSortOption(name: string) {
	await pressButton('Sort');
	await pressByRole('radio', name);
}

describe('Library', () => {
	it('opens on the tracks in title order', async () => {
		await renderLibrary();

		expect(screen.getByText('5 songs')).toBeOnTheScreen();
		expect(getTrackTitles()).toEqual([
			'Afterglow',
			'Cherry Soda',
			'Mile Marker',
			'Slow Dance',
			'Vacancy',
		]);
	});

	it.each([
		['Albums', '2 albums', 'album-card', ['Confetti', 'Low Sun']],
		['Artists', '3 artists', 'collection-row', ['Halden', 'Juno Bloom', 'Marlow Drive']],
		['Album artists', '2 album artists', 'collection-row', ['Juno Bloom', 'Marlow Drive']],
		['Genres', '2 genres', 'collection-row', ['Pop', 'Synthwave']],
		['Folders', '2 folders', 'collection-row', ['Confetti', 'Low Sun']],
	] as const)(
		'lists and counts the %s tab',
		async (tabName, countText, testID, expectedTitles) => {
			await renderLibrary();

			await openTab(tabName);

			expect(await screen.findByText(countText)).toBeOnTheScreen();
			expect(getItemTitles(testID)).toEqual(expectedTitles);
		}
	);

	it('plays the pressed track after a scan has shifted its index', async () => {
		const app = await renderLibrary();
		await seedTracks(app.sql, [{ title: 'Anchor Light' }]);

		await pressButton(/^Mile Marker/);

		expect(await screen.findByLabelText(/^Now playing: Mile Marker/)).toBeOnTheScreen();
	});

	it('plays the sorted list from the pressed track', async () => {
		const app = await renderLibrary();
		await chooseSortOption('Z to A');
		await pressButton('Dismiss');
		await waitFor(() => expect(getTrackTitles()[0]).toBe('Vacancy'));

		await pressButton(/^Slow Dance/);

		expect(await screen.findByLabelText(/^Slow Dance.*current song$/)).toBeOnTheScreen();
		expect(await getQueueTitles(app)).toEqual([
			'Vacancy',
			'Slow Dance',
			'Mile Marker',
			'Cherry Soda',
			'Afterglow',
		]);
	});

	it('keeps the sort order after a restart', async () => {
		const app = await renderLibrary();
		await openTab('Albums');
		await chooseSortOption('Number of songs');
		await screen.unmountAsync();

		await renderApp(await startTestApp(app.device));
		await openTab('Albums');

		await waitFor(() => expect(getItemTitles('album-card')).toEqual(['Low Sun', 'Confetti']));
	});

	it('shuffles every track on Shuffle all', async () => {
		const { services } = await renderLibrary();

		await pressButton('Shuffle all');

		await screen.findByLabelText(/current song$/);
		expect(services.playback.store.getState()).toMatchObject({
			isShuffled: true,
			itemCount: 5,
		});
	});

	it('recovers from a failed query on Retry', async () => {
		const app = await startSeededApp(TRACK_SEEDS);
		const getTrackPage = jest
			.spyOn(app.services.catalog, 'getTrackPage')
			.mockRejectedValue(new Error('disk I/O error'));
		await renderApp(app);
		await screen.findByText('disk I/O error');
		getTrackPage.mockRestore();

		await pressButton('Retry');

		expect(await screen.findByText('Afterglow')).toBeOnTheScreen();
	});
});
