import fs from 'node:fs';

import { act, screen } from '@testing-library/react-native';

import { getTitlesByPath, toMusicPath } from '@/test/support/file-fixtures';
import { pressButton } from '@/test/support/screen-actions';
import { enterTag, renderTagEditor } from '@/test/support/tag-screens';

async function renameTrack() {
	const app = await renderTagEditor({ 'a.mp3': { title: 'Untitled' } }, 'Untitled');
	await enterTag('Title', 'Rain');
	await pressButton('Save');
	await screen.findByText('Tags saved');
	return app;
}

describe('Renaming "Untitled" to "Rain"', () => {
	it('changes the title in the list', async () => {
		await renameTrack();

		expect(await screen.findByRole('button', { name: /^Rain/ })).toBeOnTheScreen();
		expect(screen.queryByText('Untitled')).toBeNull();
	});

	it('persists after a rescan reads the file again', async () => {
		const app = await renameTrack();
		fs.utimesSync(app.device.getHostPath(toMusicPath('a.mp3')), 1000, 1000);

		await act(() => app.services.scan.scanLibrary());

		expect(await getTitlesByPath(app)).toEqual({ 'a.mp3': 'Rain' });
	});
});
