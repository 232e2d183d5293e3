import fs from 'node:fs';

import { fireEventAsync, screen } from '@testing-library/react-native';

import { getQueueTitles } from '@/test/screens/browse/browse-fixture';
import { renderApp } from '@/test/support/render-app';
import { MUSIC_PATH } from '@/test/support/scan-fixture';
import { longPressButton, openTab, pressButton } from '@/test/support/screen-actions';
import { scanDirectories, startTestApp } from '@/test/support/test-app';

const HALDEN_TAGS = { artist: 'Halden', albumArtist: 'Halden', album: 'Pines', genres: ['Folk'] };
const MARA_TAGS = { artist: 'Mara', albumArtist: 'Mara', album: 'Dreams', genres: ['Pop'] };

/** Scans four tracks by Halden and one by Mara, queues them all and blacklists Halden. */
async function renderWithBlacklistedArtist() {
	const app = await startTestApp();
	for (const title of ['River 1', 'River 2', 'River 3', 'River 4']) {
		await app.device.addTaggedFile(`${MUSIC_PATH}/Halden/${title}.mp3`, {
			...HALDEN_TAGS,
			title,
		});
	}
	await app.device.addTaggedFile(`${MUSIC_PATH}/Mara/1.mp3`, {
		...MARA_TAGS,
		title: 'Blue River',
	});
	await scanDirectories(app, [MUSIC_PATH]);
	await renderApp(app);
	await pressButton(/^Blue River/);

	await openTab('Artists');
	await longPressButton(/^Halden/);
	await pressButton('Blacklist');
	await screen.findByText('“Halden” hidden');
	return app;
}

describe('Blacklisting an artist with 4 tracks', () => {
	it.each([
		['Songs', '1 song'],
		['Albums', '1 album'],
		['Artists', '1 artist'],
		['Album artists', '1 album artist'],
		['Genres', '1 genre'],
		['Folders', '1 folder'],
	])('removes them from the %s tab', async (tabName, expectedCount) => {
		await renderWithBlacklistedArtist();

		await openTab(tabName);

		expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
		expect(screen.queryByText(/^(River \d|Pines|Halden|Folk)$/)).toBeNull();
	});

	it('removes them from Search', async () => {
		await renderWithBlacklistedArtist();

		await openTab('Search');
		await fireEventAsync.changeText(await screen.findByLabelText('Search your music'), 'river');

		expect(await screen.findByTestId('track-row')).toHaveTextContent(/Blue River/);
	});

	it('removes them from Home', async () => {
		await renderWithBlacklistedArtist();

		await openTab('Home');

		await screen.findAllByText('Dreams');
		expect(screen.queryByText('Pines')).toBeNull();
	});

	it('removes them from the queue', async () => {
		const app = await renderWithBlacklistedArtist();

		expect(await getQueueTitles(app)).toEqual(['Blue River']);
	});

	it('keeps their files', async () => {
		const { device } = await renderWithBlacklistedArtist();

		expect(fs.readdirSync(device.getHostPath(`${MUSIC_PATH}/Halden`))).toHaveLength(4);
	});

	it('brings them back on Restore', async () => {
		await renderWithBlacklistedArtist();
		await pressButton('Settings');
		await pressButton(/^Blacklist/);
		await screen.findByText('Artist · 4 songs');

		await pressButton('Restore Halden');

		await pressButton('Go to Library');
		await openTab('Songs');
		expect(await screen.findByText('5 songs')).toBeOnTheScreen();
	});
});
