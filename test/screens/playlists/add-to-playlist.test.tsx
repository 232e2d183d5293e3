import { fireEventAsync, screen } from '@testing-library/react-native';

import {
	createPlaylistFixture,
	getFirstPlaylistTitles,
	getPlaylistContents,
} from '@/test/support/playlist-fixture';
import { renderApp } from '@/test/support/render-app';
import { longPressButton, openTab, pressButton } from '@/test/support/screen-actions';
import { seedTracks } from '@/test/support/seed-tracks';

/** "Night drive" holds Afterglow, which is one of the two tracks of Low Sun. */
async function openAddToPlaylist(tabName: string, itemName: RegExp) {
	const app = await createPlaylistFixture([{ title: 'Afterglow', album: 'Low Sun' }]);
	await seedTracks(app.sql, [{ title: 'Vacancy', album: 'Low Sun' }]);
	await renderApp(app);
	await openTab(tabName);
	await longPressButton(itemName);
	await pressButton('Add to playlist');
	return app;
}

describe('Add to playlist', () => {
	it('adds a track to the chosen playlist', async () => {
		const app = await openAddToPlaylist('Songs', /^Vacancy/);

		await pressButton(/^Night drive/);

		expect(await screen.findByText('Added 1 song to “Night drive”')).toBeOnTheScreen();
		expect(await getFirstPlaylistTitles(app)).toEqual(['Afterglow', 'Vacancy']);
	});

	it('undoes an addition', async () => {
		const app = await openAddToPlaylist('Songs', /^Vacancy/);
		await pressButton(/^Night drive/);

		await pressButton('Undo');

		expect(await getFirstPlaylistTitles(app)).toEqual(['Afterglow']);
	});

	it('says that a track is already in the playlist', async () => {
		await openAddToPlaylist('Songs', /^Afterglow/);

		await pressButton(/^Night drive/);

		expect(await screen.findByText('This song is already in “Night drive”.')).toBeOnTheScreen();
	});

	it.each([
		['Skip duplicates', ['Afterglow', 'Vacancy']],
		['Add anyway', ['Afterglow', 'Afterglow', 'Vacancy']],
		['Cancel', ['Afterglow']],
	])('applies the choice %s for an album with a duplicate', async (label, expectedTitles) => {
		const app = await openAddToPlaylist('Albums', /^Low Sun/);
		await pressButton(/^Night drive/);

		await pressButton(label);

		expect(await getFirstPlaylistTitles(app)).toEqual(expectedTitles);
	});

	it('creates a playlist that holds the item', async () => {
		const app = await openAddToPlaylist('Songs', /^Vacancy/);

		await pressButton('New playlist');
		await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Practice');
		await pressButton('Create');

		expect(await getPlaylistContents(app)).toContainEqual({
			name: 'Practice',
			titles: ['Vacancy'],
		});
	});
});
