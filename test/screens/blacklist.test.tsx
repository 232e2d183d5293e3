import { screen, waitFor } from '@testing-library/react-native';

import { longPressButton, openTab, pressButton } from '@/test/support/screen-actions';

import { getTrackTitles, renderLibrary } from './browse/browse-fixture';

async function chooseBlacklist(tabName: string, itemName: RegExp) {
	await openTab(tabName);
	await longPressButton(itemName);
	await pressButton('Blacklist');
}

async function openBlacklistScreen() {
	await pressButton('Settings');
	await pressButton(/^Blacklist/);
}

async function renderBlacklistWithTwoEntries() {
	await renderLibrary();
	await chooseBlacklist('Songs', /^Afterglow/);
	await screen.findByText('“Afterglow” hidden');
	await chooseBlacklist('Albums', /^Confetti/);
	await screen.findByText('“Confetti” hidden');
	await openBlacklistScreen();
}

describe('Blacklist action', () => {
	it('hides one track without asking', async () => {
		await renderLibrary();

		await chooseBlacklist('Songs', /^Afterglow/);

		await screen.findByText('4 songs');
		expect(getTrackTitles()).not.toContain('Afterglow');
	});

	it('shows the track again on Undo', async () => {
		await renderLibrary();
		await chooseBlacklist('Songs', /^Afterglow/);
		await screen.findByText('4 songs');

		await pressButton('Undo');

		await waitFor(() => expect(getTrackTitles()).toContain('Afterglow'));
	});

	it('hides the tracks of a genre after stating their number', async () => {
		await renderLibrary();
		await chooseBlacklist('Genres', /^Pop/);
		await screen.findByText('Hide 2 songs?');

		await pressButton('Hide');

		expect(await screen.findByText('2 songs hidden')).toBeOnTheScreen();
		expect(await screen.findByText('1 genre')).toBeOnTheScreen();
	});

	it('hides nothing on Cancel', async () => {
		const app = await renderLibrary();
		await chooseBlacklist('Folders', /^Low Sun/);

		await pressButton('Cancel');

		expect(await app.services.blacklist.countEntries()).toBe(0);
	});

	it('reports a failed write', async () => {
		const app = await renderLibrary();
		await longPressButton(/^Afterglow/);
		await screen.findByText('Go to album');
		await app.device.adapters.database.executeScript('PRAGMA query_only = ON');
		jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

		await pressButton('Blacklist');

		expect(await screen.findByText("Couldn't change the blacklist")).toBeOnTheScreen();
	});
});

describe('Blacklist screen', () => {
	it('leads to the Library when nothing is hidden', async () => {
		await renderLibrary();
		await openBlacklistScreen();

		await pressButton('Go to Library');

		expect(await screen.findByRole('header', { name: 'Library' })).toBeOnTheScreen();
	});

	it('lists each entry with its type and artist', async () => {
		await renderBlacklistWithTwoEntries();

		expect(await screen.findByText('Album · Juno Bloom')).toBeOnTheScreen();
		expect(screen.getByText('Song · Marlow Drive')).toBeOnTheScreen();
	});

	it('hides a restored entry again on Undo', async () => {
		await renderBlacklistWithTwoEntries();
		await pressButton('Restore Confetti');
		await screen.findByText('1 hidden');

		await pressButton('Undo');

		expect(await screen.findByRole('button', { name: 'Restore Confetti' })).toBeOnTheScreen();
	});

	it('restores every entry after confirmation', async () => {
		await renderBlacklistWithTwoEntries();

		await pressButton('Restore all');
		await pressButton('Restore');

		expect(await screen.findByText('Nothing hidden')).toBeOnTheScreen();
	});
});
