import { act, screen, waitFor } from '@testing-library/react-native';
import { updateBuffer } from 'music-metadata';

import { createDeviceNetwork } from '@/src/infrastructure/network/device-network';
import { scanDirectoryFromPicker } from '@/test/support/first-run-screens';
import { renderApp } from '@/test/support/render-app';
import { MUSIC_PATH } from '@/test/support/scan-fixture';
import { pressButton, pressByRole } from '@/test/support/screen-actions';
import { createTestApp } from '@/test/support/test-app';
import { readFixture } from '@/test/support/test-device';

jest.mock('expo-constants', () => ({
	expoConfig: {
		version: '1.0.0',
		extra: {
			artLookup: {
				musicBrainzUrl: 'https://search.test',
				coverArtArchiveUrl: 'https://covers.test',
				contact: 'team@example.com',
			},
		},
	},
}));
jest.mock('expo-network', () => ({
	NetworkStateType: { WIFI: 'WIFI' },
	getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }),
	addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

const FIXTURE_WITHOUT_ART = 'tags/untagged song.mp3';
const TAGS = { title: 'Rain', album: 'Low Sun', albumArtist: 'Moss' };

/** Renders a fresh install on Wi-Fi, with the phone's network adapters over a recording `fetch`. */
async function renderFirstRun() {
	const requestedUrls: string[] = [];
	globalThis.fetch = async (url) => {
		requestedUrls.push(decodeURIComponent(String(url)));
		throw new Error('No network exists in this test');
	};
	const app = createTestApp(undefined, createDeviceNetwork());
	app.device.adapters.permissions.state.readStatus = 'undetermined';
	app.device.addFile(
		`${MUSIC_PATH}/rain.mp3`,
		await updateBuffer(readFixture(FIXTURE_WITHOUT_ART), TAGS)
	);
	await renderApp(app);
	await pressByRole('button', 'Grant access');
	return { ...app, requestedUrls };
}

async function renderScanScreen() {
	const app = await renderFirstRun();
	await pressByRole('checkbox', /^Music,/);
	await pressByRole('button', 'Save');
	await screen.findByText('Your music is ready');
	await screen.findByText(/sends the album and artist name to MusicBrainz/);
	return app;
}

it('sends nothing through first run, scan, browse, play and lyrics by default', async () => {
	const { services, requestedUrls } = await renderFirstRun();

	await scanDirectoryFromPicker('Music');
	await pressButton('More options for Rain');
	await pressButton('Go to album');
	await screen.findByRole('button', { name: 'Back' });
	await pressButton('Play');
	await pressButton(/^Now playing/);
	await pressButton('Lyrics');
	await screen.findByText('No embedded lyrics');
	await act(services.artFetch.fetchMissingArt);

	expect(requestedUrls).toEqual([]);
});

describe('the question on the first scan screen', () => {
	it('sends only the album and artist after Wi-Fi only', async () => {
		const { requestedUrls } = await renderScanScreen();

		await pressButton('Wi-Fi only');

		await waitFor(() =>
			expect(requestedUrls).toEqual([
				'https://search.test/ws/2/release-group?fmt=json&query=releasegroup:"Low Sun" AND artist:"Moss"',
			])
		);
	});

	it('is not asked again after Off', async () => {
		const { services } = await renderScanScreen();

		await pressButton('Off');

		expect(screen.queryByText('Fetch missing album art?')).toBeNull();
		expect(services.settingsStore.getState()).toMatchObject({
			artFetch: 'off',
			hasAnsweredArtFetch: true,
		});
	});
});
