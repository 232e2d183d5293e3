import { act, screen } from '@testing-library/react-native';

import { COVER_BYTES } from '@/test/support/locker-fixture';
import { renderApp } from '@/test/support/render-app';
import { openTab, pressButton } from '@/test/support/screen-actions';
import { startSeededApp } from '@/test/support/seeded-app';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openAlbumOffline() {
	const app = await startSeededApp([{ title: 'Rain', album: 'Low Sun', artist: 'Moss' }]);
	const { artSource, networkMonitor } = app.device.adapters;
	artSource.results.set('Low Sun', COVER_BYTES);
	networkMonitor.setConnectionType('offline');
	app.services.settingsStore.setState({ artFetch: 'always', hasAnsweredArtFetch: true });
	await renderApp(app);
	await openTab('Albums');
	await pressButton(/^Low Sun/);
	await screen.findByRole('button', { name: 'Back' });
	await act(app.services.artFetch.fetchMissingArt);
	return networkMonitor;
}

it('shows a placeholder and no error while offline', async () => {
	await openAlbumOffline();

	expect(screen.getAllByTestId('artwork-placeholder', INCLUDE_HIDDEN)).not.toHaveLength(0);
	expect(screen.queryAllByTestId('artwork-image', INCLUDE_HIDDEN)).toHaveLength(0);
	expect(screen.queryByText(/offline|couldn't|retry/i)).toBeNull();
	// An open dialog would hide the track from this query.
	expect(await screen.findByText('Rain')).toBeOnTheScreen();
});

it('shows the art by itself once online', async () => {
	const networkMonitor = await openAlbumOffline();

	await act(async () => networkMonitor.setConnectionType('wifi'));

	expect(await screen.findAllByTestId('artwork-image', INCLUDE_HIDDEN)).not.toHaveLength(0);
});
