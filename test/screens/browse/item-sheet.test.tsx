import { fireEventAsync, screen } from '@testing-library/react-native';

import { longPressButton, openTab, pressButton } from '@/test/support/screen-actions';

import { getQueueTitles, renderLibrary } from './browse-fixture';

const COMMON_ACTIONS = [
	'Play',
	'Play next',
	'Add to queue',
	'Add to playlist',
	'Edit tags',
	'Blacklist',
	'Delete file',
];

async function renderLibraryWithQueue() {
	const app = await renderLibrary();
	await openTab('Albums');
	await longPressButton(/^Confetti/);
	await pressButton('Play');
	await openTab('Songs');
	await screen.findByLabelText(/^Cherry Soda.*current song$/);
	return app;
}

describe('Long-press sheet', () => {
	it.each([
		['Songs', /^Afterglow/],
		['Albums', /^Low Sun/],
		['Artists', /^Halden/],
		['Album artists', /^Juno Bloom/],
		['Genres', /^Pop/],
		['Folders', /^Confetti/],
	])('offers the common actions in the %s tab', async (tabName, itemName) => {
		await renderLibrary();
		await openTab(tabName);

		await longPressButton(itemName);

		await screen.findByText('Play next');
		expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(
			expect.arrayContaining(COMMON_ACTIONS)
		);
	});

	it('opens on the long press accessibility action', async () => {
		await renderLibrary();
		await openTab('Albums');
		const albumCard = await screen.findByRole('button', { name: /^Low Sun/ });

		await fireEventAsync(albumCard, 'accessibilityAction', {
			nativeEvent: { actionName: 'longpress' },
		});

		expect(await screen.findByText('Play next')).toBeOnTheScreen();
	});

	it('inserts a track after the current one on Play next', async () => {
		const app = await renderLibraryWithQueue();

		await pressButton('More options for Vacancy');
		await pressButton('Play next');

		await screen.findByText('1 song will play next');
		expect(await getQueueTitles(app)).toEqual(['Cherry Soda', 'Vacancy', 'Slow Dance']);
	});

	it('appends a track on Add to queue', async () => {
		const app = await renderLibraryWithQueue();

		await pressButton('More options for Vacancy');
		await pressButton('Add to queue');

		await screen.findByText('1 song added to the queue');
		expect(await getQueueTitles(app)).toEqual(['Cherry Soda', 'Slow Dance', 'Vacancy']);
	});

	it.each([
		['Go to album', 'Low Sun'],
		['Go to artist', 'Marlow Drive'],
	])('opens the detail screen on %s', async (actionLabel, expectedTitle) => {
		await renderLibrary();

		await longPressButton(/^Afterglow/);
		await pressButton(actionLabel);

		expect(await screen.findByRole('header', { name: expectedTitle })).toBeOnTheScreen();
	});

	it('asks which artist to open when a track has several', async () => {
		await renderLibrary();

		await longPressButton(/^Slow Dance/);
		await pressButton('Go to artist');
		await pressButton('Halden');

		expect(await screen.findByRole('header', { name: 'Halden' })).toBeOnTheScreen();
	});

	it('omits Go to album on the screen of that album', async () => {
		await renderLibrary();
		await openTab('Albums');
		await pressButton(/^Low Sun/);

		await longPressButton(/^Afterglow/);

		await screen.findByText('Go to artist');
		expect(screen.queryByText('Go to album')).not.toBeOnTheScreen();
	});
});
