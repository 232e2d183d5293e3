import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createPlaylistFixture, getFirstPlaylistTitles } from '@/test/support/playlist-fixture';
import { renderApp } from '@/test/support/render-app';
import { openTab, pressButton } from '@/test/support/screen-actions';

async function renderEditor() {
	const app = await createPlaylistFixture();
	await renderApp(app);
	await openTab('Playlists');
	await pressButton('More options for Night drive');
	await pressButton('Edit playlist');
	await screen.findAllByTestId('playlist-entry-row');
	return app;
}

describe('playlist editor', () => {
	it('moves an entry with a TalkBack action', async () => {
		const app = await renderEditor();

		await fireEventAsync(screen.getByText('A'), 'accessibilityAction', {
			nativeEvent: { actionName: 'moveToBottom' },
		});

		expect(await getFirstPlaylistTitles(app)).toEqual(['B', 'C', 'D', 'A']);
	});

	it('removes an entry', async () => {
		const app = await renderEditor();

		await pressButton('Remove B');

		expect(await getFirstPlaylistTitles(app)).toEqual(['A', 'C', 'D']);
	});

	it('shows a removed entry again after Undo', async () => {
		await renderEditor();
		await pressButton('Remove B');
		await screen.findByText('3 songs · 9 min');

		await pressButton('Undo');

		expect(await screen.findByRole('button', { name: 'Remove B' })).toBeOnTheScreen();
	});

	it('counts a hidden entry without listing it', async () => {
		const { hideTrack } = await renderEditor();

		await act(() => hideTrack('B'));

		expect(
			await screen.findByText('Also keeps 1 hidden or unavailable song')
		).toBeOnTheScreen();
		expect(screen.getAllByTestId('playlist-entry-row')).toHaveLength(3);
	});
});
