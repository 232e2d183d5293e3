import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { LockerCredential } from '@/src/domain/locker/locker-credential';
import { createLockerTrack } from '@/test/fakes/fake-locker-client';
import { connectLocker, CREDENTIAL } from '@/test/support/locker-fixture';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { startSeededApp } from '@/test/support/seeded-app';

const CONNECTED_MESSAGE = '1 song in your library, marked with a cloud.';

async function renderLibrary({ isConnected = false } = {}) {
	const app = await startSeededApp([{ title: 'Local' }]);
	const { lockerClient, networkMonitor, credentialStore } = app.device.adapters;
	lockerClient.server.tracks = [createLockerTrack('Rain')];
	if (isConnected) await connectLocker(app);
	await renderApp(app);
	return { ...app, server: lockerClient.server, networkMonitor, credentialStore };
}

async function renderLocker(...options: Parameters<typeof renderLibrary>) {
	const fixture = await renderLibrary(...options);
	await pressButton('Settings');
	await pressButton(/^Online locker/);
	return fixture;
}

async function submitSignIn(overrides: Partial<LockerCredential> = {}) {
	const { serverUrl, username, password } = { ...CREDENTIAL, ...overrides };
	await fireEventAsync.changeText(screen.getByLabelText('Server address'), serverUrl);
	await fireEventAsync.changeText(screen.getByLabelText('User name'), username);
	await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
	await pressButton('Connect');
}

describe('signing in', () => {
	it('warns that the connection is unofficial', async () => {
		await renderLocker();

		expect(screen.getByText(/^This connection is unofficial/)).toBeOnTheScreen();
	});

	it('shows each invalid field and sends nothing', async () => {
		const { server } = await renderLocker();

		await submitSignIn({ serverUrl: 'http://locker.test', username: ' ', password: '' });

		expect(await screen.findByText(/others could read your password/)).toBeOnTheScreen();
		expect(screen.getByText('Enter your user name')).toBeOnTheScreen();
		expect(screen.getByText('Enter your password')).toBeOnTheScreen();
		expect(server.requestCount).toBe(0);
	});

	it('shows the account and its last sync', async () => {
		await renderLocker();

		await submitSignIn({ serverUrl: 'Locker.test/' });

		expect(await screen.findByText(CONNECTED_MESSAGE)).toBeOnTheScreen();
		expect(await screen.findByText(/^Last synced /)).toBeOnTheScreen();
		expect(screen.getByText('https://locker.test')).toBeOnTheScreen();
	});

	it('keeps the typed values after a rejection', async () => {
		const { server } = await renderLocker();
		server.fault = 'rejected';

		await submitSignIn();

		expect(
			await screen.findByText(/didn't accept this user name and password/)
		).toBeOnTheScreen();
		expect(screen.getByLabelText('User name')).toHaveDisplayValue('marguerite');
	});

	it('asks before Back discards typed text', async () => {
		await renderLocker();
		await fireEventAsync.changeText(screen.getByLabelText('User name'), 'marguerite');

		await pressButton('Back');
		await pressButton('Discard');

		expect(await screen.findByText('Not connected')).toBeOnTheScreen();
	});

	it('can be cancelled while connecting', async () => {
		const { server } = await renderLocker();
		server.fault = 'hang';
		await submitSignIn();
		await screen.findByText('Connecting…');

		await pressButton('Cancel');

		expect(await screen.findByRole('button', { name: 'Connect' })).toBeEnabled();
	});
});

describe('a connected locker', () => {
	it('marks its tracks in the Library', async () => {
		await renderLibrary({ isConnected: true });

		expect(await screen.findByRole('button', { name: /^Rain.*cloud song/ })).toBeOnTheScreen();
	});

	it('shows in Now playing that a stream is buffering', async () => {
		const { services } = await renderLibrary({ isConnected: true });
		await pressButton(/^Rain.*cloud song/);
		await pressButton(/^Now playing/);

		await act(async () => services.playback.store.setState({ status: 'loading' }));

		expect(screen.getByText('Loading…')).toBeOnTheScreen();
	});

	it('recovers from a timeout through Retry', async () => {
		const { server } = await renderLocker({ isConnected: true });
		server.fault = 'timeout';
		await pressButton(/^Sync now/);
		await screen.findByText('The server took too long to answer.');
		server.fault = null;

		await pressButton('Retry');

		expect(await screen.findByText(CONNECTED_MESSAGE)).toBeOnTheScreen();
	});

	it('stops a sync that hangs', async () => {
		const { server } = await renderLocker({ isConnected: true });
		server.fault = 'hang';
		await pressButton(/^Sync now/);

		await pressButton(/^Stop syncing/);

		expect(await screen.findByText(/^Last synced /)).toBeOnTheScreen();
	});

	it('offers Retry while offline', async () => {
		const { networkMonitor } = await renderLocker({ isConnected: true });

		await act(async () => networkMonitor.setConnectionType('offline'));

		expect(await screen.findByText("You're offline")).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
	});

	it('asks for the password again after a rejection', async () => {
		const { server } = await renderLocker({ isConnected: true });
		server.fault = 'rejected';

		await pressButton(/^Sync now/);

		expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
		expect(screen.getByLabelText('Server address')).toHaveDisplayValue('https://locker.test');
		expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
	});

	it('says what is kept, then erases the credential on Disconnect', async () => {
		const { credentialStore } = await renderLocker({ isConnected: true });
		await pressButton(/^Disconnect/);
		await screen.findByText(/ratings and playlist entries are kept/);

		await pressButton('Disconnect');

		expect(await screen.findByText('Stream your own music')).toBeOnTheScreen();
		expect(await credentialStore.loadSession()).toBeNull();
	});
});
