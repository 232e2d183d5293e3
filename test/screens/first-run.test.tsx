import { act, screen } from '@testing-library/react-native';

import type { PermissionState } from '@/dev/fakes/fake-storage-permissions';
import { renderApp } from '@/test/support/render-app';
import { addUntaggedFiles, MUSIC_PATH } from '@/test/support/scan-fixture';
import { pressButton, pressByRole } from '@/test/support/screen-actions';
import { createTestApp, type TestApp } from '@/test/support/test-app';

function createFreshInstall(permissionState: Partial<PermissionState> = {}) {
	const app = createTestApp();
	Object.assign(app.device.adapters.permissions.state, permissionState);
	app.device.addFixture('formats/tone.mp3', `${MUSIC_PATH}/rain.mp3`);
	app.device.addFixture('formats/tone.flac', `${MUSIC_PATH}/Live/sun.flac`);
	return app;
}

/** Holds the scan at rain.mp3, its last file, until the returned function is called. */
function pauseScan({ device }: TestApp) {
	const { openFile } = device.adapters.storage;
	let resumeScan = () => {};
	const scanResumed = new Promise<void>((resolve) => (resumeScan = resolve));
	jest.spyOn(device.adapters.storage, 'openFile').mockImplementation(async (path) => {
		if (path.endsWith('rain.mp3')) await scanResumed;
		return openFile(path);
	});
	return () => act(async () => resumeScan());
}

async function saveMusicDirectory(app: TestApp) {
	await renderApp(app);
	await pressByRole('checkbox', /^Music,/);
	await pressButton('Save');
}

describe('First run', () => {
	it('opens the directory picker when access is granted', async () => {
		await renderApp(createFreshInstall({ readStatus: 'undetermined' }));

		await pressButton('Grant access');

		expect(
			await screen.findByText('Music in these folders goes into “Phone”.')
		).toBeOnTheScreen();
	});

	it('shows the empty state when access is declined', async () => {
		await renderApp(createFreshInstall({ readStatus: 'undetermined', readResponse: 'denied' }));

		await pressButton('Grant access');

		expect(
			await screen.findByRole('button', { name: 'Open system settings' })
		).toBeOnTheScreen();
	});

	it('opens the system settings when access is permanently declined', async () => {
		const app = createFreshInstall({ readStatus: 'blocked', readResponse: 'blocked' });
		await renderApp(app);

		await pressButton('Grant access');

		expect(app.device.adapters.permissions.state.settingsOpenCount).toBe(1);
	});

	it('continues to the picker when access is granted from the empty state', async () => {
		await renderApp(createFreshInstall({ readStatus: 'denied' }));

		await pressButton('Grant access');

		expect(await screen.findByRole('checkbox', { name: 'Music, 2 songs' })).toBeOnTheScreen();
	});

	it('opens the Backup screen on "Restore a backup"', async () => {
		await renderApp(createFreshInstall({ readStatus: 'undetermined' }));

		await pressButton('Restore a backup');

		expect(await screen.findByRole('header', { name: 'Backup' })).toBeOnTheScreen();
	});

	it('offers a restore in a library without directories', async () => {
		await renderApp(createFreshInstall());

		await pressButton('Back');

		expect(await screen.findByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
	});
});

describe('Directory picker', () => {
	it('disables Save until a directory is ticked', async () => {
		await renderApp(createFreshInstall());

		expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
	});

	it('marks a parent as mixed when its subdirectory is unticked', async () => {
		await renderApp(createFreshInstall());
		await pressByRole('checkbox', 'Music, 2 songs');
		await pressButton('Expand Music');

		await pressByRole('checkbox', 'Live, 1 song');

		expect(screen.getByRole('checkbox', { name: 'Music, 2 songs' })).toBePartiallyChecked();
	});

	it('lists the directories again on Retry', async () => {
		const app = createFreshInstall();
		jest.spyOn(app.device.adapters.storage, 'listMediaFiles').mockRejectedValueOnce(
			new Error('Query failed')
		);
		await renderApp(app);

		await pressButton('Retry');

		expect(await screen.findByRole('checkbox', { name: 'Music, 2 songs' })).toBeOnTheScreen();
	});

	it('offers the tree grant after Save, and scans without it', async () => {
		await saveMusicDirectory(createFreshInstall({ writeAccess: 'absent' }));
		await screen.findByText('Allow access to “Music”?');

		await pressButton('Not now');

		expect(await screen.findByText('2 songs added')).toBeOnTheScreen();
	});
});

describe('Scan progress', () => {
	it('disables "Go to Library" before the first batch', async () => {
		const app = createFreshInstall();
		pauseScan(app);

		await saveMusicDirectory(app);

		expect(await screen.findByRole('button', { name: 'Go to Library' })).toBeDisabled();
	});

	it('shows the first batch and a banner in the Library while the scan continues', async () => {
		const app = createFreshInstall();
		addUntaggedFiles(app.device, MUSIC_PATH, 100);
		pauseScan(app);
		await saveMusicDirectory(app);

		await pressButton('Go to Library');

		expect(await screen.findByText('100 songs')).toBeOnTheScreen();
		expect(screen.getByText('Scanning')).toBeOnTheScreen();
	});

	it('can be cancelled', async () => {
		const app = createFreshInstall();
		const resumeScan = pauseScan(app);
		await saveMusicDirectory(app);

		await pressButton('Cancel');
		await resumeScan();

		expect(await screen.findByText('Scan cancelled')).toBeOnTheScreen();
	});

	it('names the files that it could not read', async () => {
		const app = createFreshInstall();
		app.device.addFile(`${MUSIC_PATH}/partial.mp3`, '');
		await saveMusicDirectory(app);

		await pressButton(/1 file couldn't be read/);

		expect(await screen.findByText('partial.mp3')).toBeOnTheScreen();
	});
});
