import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { LibraryTabBar } from '@/src/components/library/library-tab-bar';
import { StorageError } from '@/src/domain/storage';
import {
	createPlaylistFixture,
	createTitledSeeds,
	getPlaylistContents,
	setPickedText,
} from '@/test/support/playlist-fixture';
import { PHONE_SIZE, renderApp } from '@/test/support/render-app';
import {
	longPressButton,
	openTab,
	pressButton,
	pressSystemBack,
} from '@/test/support/screen-actions';
import { startSeededApp } from '@/test/support/seeded-app';
import { suspendYields } from '@/test/support/suspend-yields';

async function renderPlaylistsTab() {
	const app = await createPlaylistFixture();
	await renderApp(app);
	await openTab('Playlists');
	await screen.findByText('4 songs · 12 min');
	return app;
}

async function renderReorderMode() {
	const app = await renderPlaylistsTab();
	await act(() => app.playlists.createPlaylist('Practice'));
	await pressButton('Reorder playlists');
	return app;
}

async function choosePlaylistAction(label: string) {
	await longPressButton(/^Night drive/);
	await pressButton(label);
}

describe('Playlists tab', () => {
	it('creates the first playlist from the empty state', async () => {
		await renderApp(await startSeededApp(createTitledSeeds('A')));
		await openTab('Playlists');

		await pressButton('Create playlist');
		await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Practice');
		await pressButton('Create');

		expect(await screen.findByRole('button', { name: /^Practice/ })).toBeOnTheScreen();
	});

	it("updates a smart playlist's count after a rating", async () => {
		const { services, getEntry } = await renderPlaylistsTab();

		await act(() => services.catalog.setRating(getEntry('A').track.id, 4));

		expect(await screen.findByText('1 song')).toBeOnTheScreen();
	});

	it('shows why a name is refused', async () => {
		await renderPlaylistsTab();
		await choosePlaylistAction('Rename playlist');

		await fireEventAsync.changeText(screen.getByLabelText('Name'), 'x'.repeat(81));
		await pressButton('Rename');

		expect(await screen.findByText('Use 80 characters or fewer')).toBeOnTheScreen();
	});

	it('renames a playlist', async () => {
		await renderPlaylistsTab();
		await choosePlaylistAction('Rename playlist');

		await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Day drive');
		await pressButton('Rename');

		expect(await screen.findByText('Day drive')).toBeOnTheScreen();
	});

	it('deletes a playlist after confirmation', async () => {
		await renderPlaylistsTab();
		await choosePlaylistAction('Delete playlist');

		await pressButton('Delete playlist');

		expect(await screen.findByText('No playlists yet')).toBeOnTheScreen();
	});

	it('moves a playlist with a TalkBack action', async () => {
		const app = await renderReorderMode();

		await fireEventAsync(screen.getByText('Practice'), 'accessibilityAction', {
			nativeEvent: { actionName: 'moveUp' },
		});

		expect(await getPlaylistContents(app)).toMatchObject([
			{ name: 'Practice' },
			{ name: 'Night drive' },
		]);
	});

	it('leaves reorder mode on system Back', async () => {
		await renderReorderMode();

		await pressSystemBack();

		expect(screen.getByRole('button', { name: 'Reorder playlists' })).toBeOnTheScreen();
	});

	it('keeps reorder mode on system Back in another tab', async () => {
		await renderReorderMode();
		// The tab view keeps unselected tabs mounted only once it has a layout.
		await fireEventAsync(screen.UNSAFE_getByType(LibraryTabBar), 'layout', {
			nativeEvent: { layout: PHONE_SIZE },
		});
		await openTab('Genres');

		await pressSystemBack();

		await openTab('Playlists');
		expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
	});
});

describe('playlist files', () => {
	it('names the exported file', async () => {
		await renderPlaylistsTab();

		await choosePlaylistAction('Export playlist');

		expect(await screen.findByText('Saved “Night drive.m3u8”')).toBeOnTheScreen();
	});

	it('shows why an export failed', async () => {
		const { device } = await renderPlaylistsTab();
		device.adapters.filePicker.saveTextFile = () =>
			Promise.reject(new StorageError('diskFull', '/'));

		await choosePlaylistAction('Export playlist');

		expect(
			await screen.findByText("Couldn't export the playlist. There is not enough free space.")
		).toBeOnTheScreen();
	});

	it('creates no playlist when a running import is cancelled', async () => {
		const app = await renderPlaylistsTab();
		setPickedText(app, 'A.mp3');
		const resumeYields = suspendYields(app);
		await pressButton('Import playlist');

		await pressButton('Cancel');
		await act(resumeYields);

		await waitFor(() => expect(screen.queryByText(/^(Importing|Couldn't import)/)).toBeNull());
		expect(await app.playlists.getPlaylists()).toHaveLength(1);
	});

	it.each([
		['confirms a complete import', 'A.mp3\nB.mp3', 'Imported “Road trip” with 2 songs'],
		['lists an entry that matched no track', 'A.mp3\nOld/deleted.mp3', 'Old/deleted.mp3'],
		['says when nothing matched', 'deleted.mp3', 'No songs matched'],
		['shows why a file is refused', '', "This file doesn't list any songs."],
	])('%s', async (_description, fileText, expectedText) => {
		setPickedText(await renderPlaylistsTab(), fileText, 'Road trip.m3u');

		await pressButton('Import playlist');

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});
});
