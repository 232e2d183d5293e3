import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { openTab, pressButton } from '@/test/support/screen-actions';
import { startSeededApp } from '@/test/support/seeded-app';

import { getTrackTitles, renderLibrary, TRACK_SEEDS } from './browse-fixture';

async function renderPlaylist(seedIndexes: number[]) {
	const app = await startSeededApp(TRACK_SEEDS);
	const trackIds = seedIndexes.map((index) => app.trackIds[index]!);
	const playlist = await app.services.playlists.createPlaylist('Road trip', {
		kind: 'tracks',
		trackIds,
	});
	await renderApp(app);
	await openTab('Playlists');
	await pressButton(/^Road trip/);
	await screen.findByRole('header', { name: 'Road trip' });
	return { ...app, playlist };
}

describe('Playlist detail screen', () => {
	it('keeps the order and duplicates of the entries', async () => {
		await renderPlaylist([3, 0, 3]);

		expect(getTrackTitles()).toEqual(['Cherry Soda', 'Vacancy', 'Cherry Soda']);
	});

	it('removes only the pressed entry of a duplicated track', async () => {
		await renderPlaylist([3, 0, 3]);
		await fireEventAsync.press(screen.getAllByLabelText('More options for Cherry Soda')[1]!);

		await pressButton('Remove from playlist');

		await waitFor(() => expect(getTrackTitles()).toEqual(['Cherry Soda', 'Vacancy']));
	});

	it('removes nothing when the entries shift while the sheet is open', async () => {
		const { services, trackIds } = await renderPlaylist([0, 1, 2]);
		await pressButton('More options for Afterglow');
		await act(() =>
			services.blacklist.hideCollection({ kind: 'tracks', trackIds: [trackIds[0]!] })
		);
		jest.spyOn(console, 'warn').mockReturnValue();

		await pressButton('Remove from playlist');

		await screen.findByText("Couldn't remove the song");
		await waitFor(() => expect(getTrackTitles()).toEqual(['Afterglow', 'Mile Marker']));
	});

	it('describes Delete playlist and Delete file differently', async () => {
		await renderPlaylist([0]);

		await pressButton('More options');

		expect(await screen.findByLabelText('Delete playlist')).toHaveTextContent(
			/The songs stay on your device/
		);
		expect(screen.getByLabelText('Delete file')).toHaveTextContent(
			/Deletes these songs from your device/
		);
	});

	it('offers only playlist actions for an empty playlist', async () => {
		await renderPlaylist([]);

		await pressButton('More options');

		await screen.findByText('Delete playlist');
		expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
			'Dismiss',
			'Edit playlist',
			'Rename playlist',
			'Export playlist',
			'Delete playlist',
		]);
	});

	it('counts the hidden entries of a playlist that shows none', async () => {
		const { services, trackIds } = await renderPlaylist([0, 1]);

		await act(() => services.blacklist.hideCollection({ kind: 'tracks', trackIds }));

		expect(
			await screen.findByText(
				'This playlist still has 2 songs, hidden or unavailable for now.'
			)
		).toBeOnTheScreen();
	});

	it('reports that the playlist was deleted', async () => {
		const { services, playlist } = await renderPlaylist([0]);

		await act(() => services.playlists.deletePlaylist(playlist.id));

		expect(await screen.findByText('Playlist deleted')).toBeOnTheScreen();
	});

	it('explains the rule of an empty smart playlist', async () => {
		await renderLibrary();
		await openTab('Playlists');

		await pressButton(/^Top rated/);

		expect(
			await screen.findByText('Songs you rate 4 stars or more will appear here.')
		).toBeOnTheScreen();
	});
});
