import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PHONE_SIZE, renderApp, TABLET_SIZE } from '@/test/support/render-app';
import { openTab, pressButton, pressByRole, pressSystemBack } from '@/test/support/screen-actions';
import { startSeededApp } from '@/test/support/seeded-app';

import { getTrackTitles, renderLibrary, TRACK_SEEDS } from './browse-fixture';

function getDetailPane() {
	return within(screen.getByTestId('detail-pane'));
}

function findPaneTitle(name: string) {
	return getDetailPane().findByRole('header', { name });
}

async function renderTabletTab(tabName: string) {
	const app = await renderLibrary(TRACK_SEEDS, TABLET_SIZE);
	await openTab(tabName);
	return app;
}

describe('Library on a tablet', () => {
	it.each([
		['Songs', 'Low Sun'],
		['Albums', 'Confetti'],
		['Artists', 'Halden'],
		['Playlists', 'Recently added'],
	])('fills the detail pane of the %s tab before any press', async (tabName, expectedTitle) => {
		await renderTabletTab(tabName);

		expect(await findPaneTitle(expectedTitle)).toBeOnTheScreen();
	});

	it('opens an item beside the list', async () => {
		await renderTabletTab('Genres');

		await pressButton(/^Synthwave/);

		await findPaneTitle('Synthwave');
		expect(getTrackTitles(getDetailPane())).toHaveLength(3);
		expect(screen.getByText('2 genres')).toBeOnTheScreen();
	});

	it('returns from a link in the pane on system Back', async () => {
		await renderTabletTab('Albums');
		await pressByRole('link', 'Juno Bloom');
		await findPaneTitle('Juno Bloom');

		await pressSystemBack();

		expect(await findPaneTitle('Confetti')).toBeOnTheScreen();
	});

	it('keeps the open item on screen when the window loses the pane', async () => {
		await renderTabletTab('Genres');
		await pressButton(/^Synthwave/);

		await act(async () =>
			Dimensions.set({ window: { ...Dimensions.get('window'), ...PHONE_SIZE } })
		);

		expect(await screen.findByRole('header', { name: 'Synthwave' })).toBeOnTheScreen();
		expect(screen.queryByTestId('detail-pane')).not.toBeOnTheScreen();
	});

	it('falls back to the first item when the open one is blacklisted', async () => {
		const { services } = await renderTabletTab('Genres');
		await pressButton(/^Synthwave/);
		await findPaneTitle('Synthwave');

		await act(() =>
			services.blacklist.hideCollection({ kind: 'genre', genreKey: 'synthwave' })
		);

		expect(await findPaneTitle('Pop')).toBeOnTheScreen();
	});

	it('has no detail pane when the library is empty', async () => {
		await renderApp(await startSeededApp(), TABLET_SIZE);

		await screen.findByText('No music found');
		expect(screen.queryByTestId('detail-pane')).not.toBeOnTheScreen();
	});
});

describe('Library on a phone in landscape', () => {
	it('plays the open item from the compact header', async () => {
		await renderLibrary(TRACK_SEEDS, { width: 800, height: 360 });
		await findPaneTitle('Low Sun');

		await pressButton('Play');

		expect(
			await screen.findByRole('button', { name: /^Now playing: Vacancy/ })
		).toBeOnTheScreen();
	});

	it('has no detail pane at a width of 640 dp', async () => {
		await renderLibrary(TRACK_SEEDS, { width: 640, height: 360 });

		expect(screen.queryByTestId('detail-pane')).not.toBeOnTheScreen();
	});
});
