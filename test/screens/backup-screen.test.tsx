import { act, screen, waitFor } from '@testing-library/react-native';

import { parseBackup } from '@/src/domain/backup/parse-backup';
import { BACKUP_V1_TEXT, restoreAndScan, startRestoreTarget } from '@/test/support/backup-fixture';
import { setPickedText } from '@/test/support/playlist-fixture';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressSystemBack } from '@/test/support/screen-actions';
import { suspendYields } from '@/test/support/suspend-yields';
import type { TestApp } from '@/test/support/test-app';

async function renderBackupScreen(app: TestApp) {
	app.services.settingsStore.setState({ hasDeclinedAccess: true });
	await renderApp(app);
	await pressButton('Settings');
	await pressButton('Backup');
}

async function openBackupFile(app: TestApp, text = BACKUP_V1_TEXT) {
	await renderBackupScreen(app);
	setPickedText(app, text, 'backup.json');
	await pressButton('Restore a backup');
}

describe('Backup screen', () => {
	it('names the saved file', async () => {
		await renderBackupScreen(await startRestoreTarget());

		await pressButton('Save a backup');

		expect(
			await screen.findByText(/^Saved “spindle-backup-[\d-]{10}\.json”$/)
		).toBeOnTheScreen();
	});

	it('says before a restore that it turns on network traffic', async () => {
		await openBackupFile(await startRestoreTarget());

		expect(await screen.findByText('Turns on Fetch missing art')).toBeOnTheScreen();
	});

	it('changes nothing when the preview is closed with Back', async () => {
		const app = await startRestoreTarget();
		await openBackupFile(app);
		await screen.findByText('New: Night drive, Ideas');

		await pressSystemBack();

		expect(await screen.findByText('Save a backup')).toBeOnTheScreen();
		expect(await app.services.playlists.getPlaylists()).toEqual([]);
	});

	it('lists the unmatched tracks after a restore', async () => {
		const app = await startRestoreTarget();
		await openBackupFile(app);
		await pressButton('Restore');
		await screen.findByText('Backup restored');
		await act(() => app.services.scan.scanLibrary());

		await pressButton('1 song not found');

		expect(screen.getByText('Far Shore')).toBeOnTheScreen();
	});

	it('closes the file when its preview is cancelled', async () => {
		const app = await startRestoreTarget();
		await renderBackupScreen(app);
		setPickedText(app, BACKUP_V1_TEXT, 'backup.json');
		const resumeYields = suspendYields(app);
		await pressButton('Restore a backup');
		await screen.findByText('Checking backup');

		await pressButton('Cancel');
		await act(resumeYields);

		expect(await screen.findByText('Restore a backup')).toBeOnTheScreen();
	});

	it('returns to the preview when a running restore is cancelled', async () => {
		const app = await startRestoreTarget();
		await openBackupFile(app);
		await screen.findByText('Ready to restore');
		const resumeYields = suspendYields(app);
		await pressButton('Restore');
		await screen.findByText('Restoring backup');

		await pressButton('Cancel');
		await act(resumeYields);

		await waitFor(() => expect(screen.queryByText('Restoring backup')).toBeNull());
		expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
		expect(screen.queryByText("Couldn't restore the backup")).toBeNull();
	});

	it('offers no restore of a backup that changes nothing', async () => {
		const app = await startRestoreTarget();
		await restoreAndScan(app, parseBackup(BACKUP_V1_TEXT));

		await openBackupFile(app);

		expect(await screen.findByText('Nothing to change')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
	});

	it('finds the tracks once access is granted from the preview', async () => {
		const app = await startRestoreTarget();
		app.device.adapters.permissions.state.readStatus = 'denied';
		await openBackupFile(app);
		await screen.findByText('4 songs and 2 folders not found');

		await pressButton('Grant access');

		expect(await screen.findByText('1 song not found')).toBeOnTheScreen();
	});

	it('shows why a file is refused', async () => {
		await openBackupFile(await startRestoreTarget(), '{"format":"spindle-backup","version":2}');

		expect(
			await screen.findByText(/newer version of Spindle.*Nothing was changed/)
		).toBeOnTheScreen();
	});
});
