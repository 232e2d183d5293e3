import { fireEventAsync, screen } from '@testing-library/react-native';

import { INTERNAL_ROOT } from '@/dev/volume-roots';
import { scanDirectoryFromPicker } from '@/test/support/first-run-screens';
import { renderApp } from '@/test/support/render-app';
import { createRatedTrackFixture, MUSIC_PATH } from '@/test/support/scan-fixture';
import { pressButton, pressByRole } from '@/test/support/screen-actions';

/** Opens the switcher with the libraries "Phone", which has one track, and an empty "Podcasts". */
async function openSwitcher() {
	const { app } = await createRatedTrackFixture();
	app.device.addFixture('formats/tone.flac', `${INTERNAL_ROOT}/Books/1.flac`);
	await app.services.libraries.createLibrary('Podcasts');
	await renderApp(app);
	await pressButton('Phone, switch library');
}

async function openLibraries() {
	await openSwitcher();
	await pressButton('Manage libraries');
}

async function submitName(name: string, confirmLabel: string) {
	await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
	await pressButton(confirmLabel);
}

describe('Libraries', () => {
	it('switches library from the header', async () => {
		await openSwitcher();

		await pressByRole('radio', /Podcasts/);

		expect(await screen.findByText('No music found')).toBeOnTheScreen();
	});

	it('creates a library, scans its directory and shows it', async () => {
		await openLibraries();
		await pressButton('New library');

		await submitName('Audiobooks', 'Create');
		await scanDirectoryFromPicker('Books');

		expect(await screen.findByText('Tone 2')).toBeOnTheScreen();
		expect(
			screen.getByRole('button', { name: 'Audiobooks, switch library' })
		).toBeOnTheScreen();
	});

	it.each([
		['  ', 'Enter a name'],
		['phone', 'You already have a library with this name'],
	])('rejects the name "%s"', async (name, expectedMessage) => {
		await openLibraries();
		await pressButton('New library');

		await submitName(name, 'Create');

		expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
	});

	it('renames a library', async () => {
		await openLibraries();
		await pressButton('More options for Podcasts');
		await pressButton('Rename');

		await submitName('Talks', 'Rename');

		expect(await screen.findByRole('radio', { name: /Talks/ })).toBeOnTheScreen();
	});

	it('deletes a library after confirmation', async () => {
		await openLibraries();
		await pressButton('More options for Podcasts');
		await pressButton('Delete library');

		await pressButton('Delete');

		expect(await screen.findByText('Deleted “Podcasts”')).toBeOnTheScreen();
		expect(screen.getAllByRole('radio')).toHaveLength(1);
	});
});

describe('Rescan', () => {
	it('reports a file added since the last scan', async () => {
		const { app } = await createRatedTrackFixture();
		await renderApp(app);
		await pressButton('Settings');
		await screen.findByText(/^Last scanned/);
		app.device.addFixture('formats/tone.flac', `${MUSIC_PATH}/2.flac`);

		await pressButton(/Rescan/);

		expect(await screen.findByText('1 song added')).toBeOnTheScreen();
	});
});
