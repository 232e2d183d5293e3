import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { getTitlesByPath, toMusicPath } from '@/test/support/file-fixtures';
import { pressButton, pressSystemBack } from '@/test/support/screen-actions';
import { enterTag, renderTagEditor } from '@/test/support/tag-screens';
import { readFixture } from '@/test/support/test-device';

const COVER_BYTES = new Uint8Array(fs.readFileSync('assets/first-run/low-sun.jpg'));

describe('editing one track', () => {
	const renderEditor = (tags = {}) =>
		renderTagEditor({ 'a.mp3': { title: 'Untitled', ...tags } }, 'Untitled');

	it('shows the error of an invalid year', async () => {
		await renderEditor();

		await enterTag('Year', '202');
		await pressButton('Save');

		expect(await screen.findByText('Use 1000 to 2100')).toBeOnTheScreen();
	});

	it('keeps the edits when Back is answered with Keep editing', async () => {
		await renderEditor();
		await enterTag('Title', 'Rain');

		await pressSystemBack();
		await pressButton('Keep editing');

		expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Rain');
	});

	it('returns to the unchanged track on Discard', async () => {
		await renderEditor();
		await enterTag('Title', 'Rain');

		await pressButton('Close');
		await pressButton('Discard');

		expect(await screen.findByTestId('track-row')).toHaveTextContent(/Untitled/);
	});

	it('keeps the typed text after a read-only file fails to save', async () => {
		const { device } = await renderEditor();
		fs.chmodSync(device.getHostPath(toMusicPath('a.mp3')), 0o444);
		await enterTag('Title', 'Rain');

		await pressButton('Save');
		await screen.findByText("File can't be modified");
		await pressButton('OK');

		expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Rain');
	});

	it('saves once write access is granted', async () => {
		const app = await renderEditor();
		app.device.adapters.permissions.state.writeAccess = 'absent';
		await enterTag('Title', 'Rain');

		await pressButton('Save');
		await pressButton('Continue');

		await screen.findByText('Tags saved');
		expect(await getTitlesByPath(app)).toEqual({ 'a.mp3': 'Rain' });
	});

	it.each([
		['Add cover', null, 'embedded'],
		['Remove cover', [{ format: 'image/jpeg', data: COVER_BYTES }], 'none'],
	])('saves %s', async (buttonName, picture, expectedSource) => {
		const { device, sql } = await renderEditor({ picture });
		device.adapters.filePicker.setPickedFile(COVER_BYTES, { mimeType: 'image/jpeg' });

		await pressButton(buttonName);
		await screen.findByRole('button', { name: 'Undo cover change' });
		await pressButton('Save');

		await screen.findByTestId('track-row');
		expect(await sql.getRow('SELECT art_source FROM tracks')).toEqual({
			art_source: expectedSource,
		});
	});

	it('explains why a MIDI file has no form', async () => {
		await renderTagEditor({ 'Scale.mid': readFixture('formats/scale.mid') }, 'Scale');

		expect(await screen.findByText("File can't be modified")).toBeOnTheScreen();
		expect(screen.getByText("MIDI files can't hold tags.")).toBeOnTheScreen();
	});
});

describe('editing a batch', () => {
	const files = {
		'a.mp3': { title: 'A', artist: 'Mara', genres: ['Folk'] },
		'b.flac': { title: 'B', artist: 'Mara', genres: ['Pop'] },
	};
	const tagQuery = 'SELECT title, artist, genre FROM tracks ORDER BY uri';

	it('shows shared values and marks mixed ones', async () => {
		await renderTagEditor(files, 'Mara', 'Artists');

		expect(await screen.findByLabelText('Artist')).toHaveDisplayValue('Mara');
		expect(screen.getByLabelText('Genre')).toHaveProp('accessibilityHint', 'Mixed values');
	});

	it('writes only the changed field', async () => {
		const { sql } = await renderTagEditor(files, 'Mara', 'Artists');

		await enterTag('Genre', 'J');
		await enterTag('Genre', '');
		await enterTag('Artist', 'Moss');
		await pressButton('Save');

		await screen.findByRole('button', { name: 'More options for Moss' });
		expect(await sql.getRows(tagQuery)).toEqual([
			{ title: 'A', artist: 'Moss', genre: 'Folk' },
			{ title: 'B', artist: 'Moss', genre: 'Pop' },
		]);
	});

	it('refetches the artist list once, not once per file', async () => {
		const { services } = await renderTagEditor(files, 'Mara', 'Artists');
		await enterTag('Artist', 'Moss');
		const countGroups = jest.spyOn(services.catalog, 'countGroups');

		await pressButton('Save');

		await screen.findByRole('button', { name: 'More options for Moss' });
		expect(countGroups).toHaveBeenCalledTimes(1);
	});

	it('undoes a partial save when the old value is typed again', async () => {
		const { device, sql } = await renderTagEditor(files, 'Mara', 'Artists');
		fs.chmodSync(device.getHostPath(toMusicPath('b.flac')), 0o444);

		for (const artist of ['Moss', 'Mara']) {
			await enterTag('Artist', artist);
			await pressButton('Save');
			await pressButton('OK');
		}

		expect(await sql.getRows(tagQuery)).toMatchObject([{ artist: 'Mara' }, { artist: 'Mara' }]);
	});

	it('clears a mixed field after confirmation', async () => {
		const { sql } = await renderTagEditor(files, 'Mara', 'Artists');

		await pressButton('Clear Genre in all songs');
		await pressButton('Save');
		await pressButton('Replace');

		await screen.findByRole('button', { name: 'More options for Mara' });
		expect(await sql.getRows(tagQuery)).toMatchObject([{ genre: null }, { genre: null }]);
	});
});
