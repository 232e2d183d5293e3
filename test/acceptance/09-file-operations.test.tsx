import { screen } from '@testing-library/react-native';

import { getTrackId, listDiskEntries, toMusicPath } from '@/test/support/file-fixtures';
import { renderFileManager, selectEntry } from '@/test/support/file-screens';
import { pressButton } from '@/test/support/screen-actions';

it('moves a file with Cut and Paste and updates its track uri', async () => {
	const app = await renderFileManager({ 'Inbox/rain.mp3': 'Rain', 'Sorted/note.txt': '' });
	const trackId = await getTrackId(app, 'Inbox/rain.mp3');

	await pressButton(/^Inbox/);
	await selectEntry('rain.mp3');
	await pressButton('Cut');
	await pressButton('Go to Music');
	await pressButton(/^Sorted/);
	await pressButton('Paste');

	expect(await screen.findByText('Moved 1 file')).toBeTruthy();
	expect(await screen.findByText('rain.mp3')).toBeTruthy();
	expect(listDiskEntries(app)).toEqual(['Inbox', 'Sorted', 'Sorted/note.txt', 'Sorted/rain.mp3']);
	expect(await app.services.catalog.getTrack(trackId)).toMatchObject({
		uri: toMusicPath('Sorted/rain.mp3'),
	});
});
