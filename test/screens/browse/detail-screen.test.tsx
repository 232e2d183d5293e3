import { act, screen, waitFor } from '@testing-library/react-native';

import { getAlbumKey } from '@/src/domain/text-keys';
import { openTab, pressButton, pressByRole } from '@/test/support/screen-actions';
import { seedTracks } from '@/test/support/seed-tracks';

import {
	getItemTitles,
	getQueueTitles,
	getTrackTitles,
	renderLibrary,
	TRACK_SEEDS,
} from './browse-fixture';

const LOW_SUN = { kind: 'album', albumKey: getAlbumKey('Marlow Drive', 'Low Sun') } as const;

async function renderDetail(tabName: string, name: string) {
	const app = await renderLibrary();
	await openTab(tabName);
	await pressButton(new RegExp(`^${name}`));
	await screen.findByRole('header', { name });
	return app;
}

describe('Detail screen', () => {
	it('lists an album by disc and track number', async () => {
		await renderDetail('Albums', 'Low Sun');

		expect(getTrackTitles()).toEqual(['Vacancy', 'Afterglow', 'Mile Marker']);
		expect(screen.getByRole('header', { name: 'Disc 2' })).toBeOnTheScreen();
	});

	it('shows the albums and tracks of a featured artist', async () => {
		await renderDetail('Artists', 'Halden');

		await waitFor(() => expect(getItemTitles('album-card')).toEqual(['Confetti']));
		expect(getTrackTitles()).toEqual(['Slow Dance']);
	});

	it.each([
		['Albums', 'Confetti'],
		['Artists', 'Juno Bloom'],
		['Album artists', 'Juno Bloom'],
		['Genres', 'Pop'],
		['Folders', 'Confetti'],
	])('queues an item of the %s tab on Play', async (tabName, name) => {
		const app = await renderDetail(tabName, name);

		await pressButton('Play');

		await screen.findByLabelText(/^Cherry Soda.*current song$/);
		expect(await getQueueTitles(app)).toEqual(['Cherry Soda', 'Slow Dance']);
	});

	it('links from an album to its artist', async () => {
		await renderDetail('Albums', 'Low Sun');

		await pressByRole('link', 'Marlow Drive');

		expect(await screen.findByRole('header', { name: 'Marlow Drive' })).toBeOnTheScreen();
	});

	it('explains that a blacklisted album is missing', async () => {
		const { services } = await renderDetail('Albums', 'Low Sun');

		await act(() => services.blacklist.hideCollection(LOW_SUN));

		expect(await screen.findByText('Album no longer here')).toBeOnTheScreen();
	});

	it('shows a missing album again when it is restored', async () => {
		const { services } = await renderDetail('Albums', 'Low Sun');
		await act(() => services.blacklist.hideCollection(LOW_SUN));
		await screen.findByText('Album no longer here');

		await act(() => services.blacklist.removeAllEntries());

		expect(await screen.findByRole('header', { name: 'Low Sun' })).toBeOnTheScreen();
	});

	it('follows an album whose title tag changes', async () => {
		const { services, sql } = await renderDetail('Albums', 'Low Sun');

		await seedTracks(
			sql,
			TRACK_SEEDS.slice(0, 3).map((seed) => ({ ...seed, album: 'High Noon' }))
		);
		await act(() => services.changes.publish('tracks'));

		expect(await screen.findByRole('header', { name: 'High Noon' })).toBeOnTheScreen();
	});
});
