import fs from 'node:fs';

import { act, fireEventAsync, screen } from '@testing-library/react-native';

import {
	getTitlesByPath,
	listDiskEntries,
	startAppWithFiles,
	toMusicPath,
} from '@/test/support/file-fixtures';
import { renderFileManager, selectEntry } from '@/test/support/file-screens';
import { renderApp } from '@/test/support/render-app';
import { openTab, pressButton, pressByRole, pressSystemBack } from '@/test/support/screen-actions';

const FILES = { '1.mp3': 'Rain', '2.mp3': 'Storm', 'Live/3.mp3': 'Thunder' };

async function submitName(name: string, confirmLabel: string) {
	await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
	await pressButton(confirmLabel);
}

async function pasteTracksIntoLive() {
	await selectEntry('1.mp3');
	await pressButton(/^2\.mp3/);
	await pressButton('Cut');
	await pressButton(/^Live/);
	await pressButton('Paste');
}

describe('browsing', () => {
	it('plays the directory from the tapped track', async () => {
		const { services } = await renderFileManager(FILES);

		await pressButton(/^2\.mp3/);

		expect(services.playback.store.getState()).toMatchObject({
			currentTrack: { title: 'Storm' },
			itemCount: 2,
		});
	});

	it('ends the selection on Back, and stays in the directory', async () => {
		await renderFileManager(FILES);
		await pressButton(/^Live/);
		await selectEntry('3.mp3');

		await pressSystemBack();

		expect(screen.queryByText('1 selected')).toBeNull();
		expect(screen.getByText('3.mp3')).toBeOnTheScreen();
	});

	it('opens the parent directory on Back', async () => {
		await renderFileManager(FILES);
		await pressButton(/^Live/);

		await pressSystemBack();

		expect(await screen.findByText('1.mp3')).toBeOnTheScreen();
	});

	it('returns to the roots when its tab is pressed again', async () => {
		await renderFileManager(FILES);
		await pressButton(/^Live/);

		await openTab('Files');

		expect(await screen.findByRole('button', { name: 'Choose folders' })).toBeOnTheScreen();
	});

	it('explains that a directory no longer exists', async () => {
		const { device } = await renderFileManager(FILES);
		await screen.findByText('1 item');
		fs.rmSync(device.getHostPath(toMusicPath('Live')), { recursive: true });

		await pressButton(/^Live/);

		expect(await screen.findByText('It has been moved or deleted.')).toBeOnTheScreen();
	});
});

describe('Paste', () => {
	it('applies Replace to all conflicts', async () => {
		const app = await renderFileManager({
			'1.mp3': 'Rain',
			'2.mp3': 'Storm',
			'Live/1.mp3': 'Old',
			'Live/2.mp3': 'Old',
		});
		await pasteTracksIntoLive();

		await pressByRole('checkbox', /Apply to all/);
		await pressButton('Replace');

		expect(await screen.findByText('Moved 2 files')).toBeOnTheScreen();
		expect(await getTitlesByPath(app)).toEqual({ 'Live/1.mp3': 'Rain', 'Live/2.mp3': 'Storm' });
	});

	it('shows progress and stops after the current file on Cancel', async () => {
		const { device } = await renderFileManager(FILES);
		let finishFirstFile = () => {};
		device.adapters.storage.updateMediaIndex = () =>
			new Promise((resolve) => (finishFirstFile = resolve));
		await pasteTracksIntoLive();
		await screen.findByText(/^1 of 2/);

		await pressButton('Cancel');
		await act(async () => finishFirstFile());

		expect(await screen.findByText('Cancelled · Moved 1 file')).toBeOnTheScreen();
	});

	it('gives the reason for refusing a directory pasted into itself', async () => {
		await renderFileManager(FILES);
		await selectEntry('Live');
		await pressButton('Copy');
		await pressButton(/^Live/);

		await pressButton('Paste');

		expect(await screen.findByText("A folder can't be pasted into itself.")).toBeOnTheScreen();
	});

	it('explains the tree grant, then continues', async () => {
		const { device } = await renderFileManager(FILES);
		device.adapters.permissions.state.writeAccess = 'absent';
		await pasteTracksIntoLive();
		await screen.findByText('Allow access to “Music”?');

		await pressButton('Continue');

		expect(await screen.findByText('Moved 2 files')).toBeOnTheScreen();
	});

	it('keeps the clipboard when the tree grant is declined', async () => {
		const { device } = await renderFileManager(FILES);
		device.adapters.permissions.state.writeAccess = 'absent';
		await pasteTracksIntoLive();

		await pressButton('Not now');

		expect(await screen.findByText('Move 2 items')).toBeOnTheScreen();
	});
});

describe('New folder and Rename', () => {
	it('creates a directory', async () => {
		await renderFileManager(FILES);
		await pressButton('New folder');

		await submitName(' Demos ', 'Create');

		expect(await screen.findByText('Demos')).toBeOnTheScreen();
	});

	it.each([
		['AC/DC', "A name can't contain “/”"],
		['2.mp3', 'An item with this name already exists.'],
	])('refuses a rename to %s', async (name, expectedReason) => {
		await renderFileManager(FILES);
		await selectEntry('1.mp3');
		await pressButton('Rename');

		await submitName(name, 'Rename');

		expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
	});
});

describe('Delete', () => {
	it.each([
		['Delete', false],
		['Cancel', true],
	])('names a directory and applies %s', async (label, isKept) => {
		const app = await renderFileManager(FILES);
		await selectEntry('Live');
		await pressButton('Delete selected');
		await screen.findByText(/^“Live” \(1 file, /);

		await pressButton(label);

		expect(listDiskEntries(app).includes('Live/3.mp3')).toBe(isKept);
	});

	it.each([
		['granted', /^Deleted 1 file/],
		['restricted', /^Android doesn't let apps/],
	] as const)(
		'reports the outcome of Delete file with %s access',
		async (writeAccess, expectedText) => {
			const app = await startAppWithFiles(FILES);
			app.device.adapters.permissions.state.writeAccess = writeAccess;
			await renderApp(app);
			await pressButton('More options for Rain');
			await pressButton(/^Delete file/);
			await screen.findByText('Delete 1 file?');

			await pressButton('Delete');

			expect(await screen.findByText(expectedText)).toBeOnTheScreen();
		}
	);
});
