import { screen } from '@testing-library/react-native';

import { INTERNAL_ROOT } from '@/dev/volume-roots';
import { scanDirectoryFromPicker } from '@/test/support/first-run-screens';
import { renderApp } from '@/test/support/render-app';
import { createTestApp } from '@/test/support/test-app';

it('shows exactly the three tracks of the included directory', async () => {
	const app = createTestApp();
	for (const title of ['Song A1', 'Song A2', 'Song A3']) {
		await app.device.addTaggedFile(`${INTERNAL_ROOT}/A/${title}.mp3`, { title });
	}
	for (const title of ['Song B1', 'Song B2']) {
		await app.device.addTaggedFile(`${INTERNAL_ROOT}/B/${title}.flac`, { title });
	}
	await renderApp(app);

	await scanDirectoryFromPicker('A');

	const titles = await screen.findAllByText(/^Song [AB]\d$/);
	expect(titles.map(({ props }) => props.children)).toEqual(['Song A1', 'Song A2', 'Song A3']);
	expect(screen.getByText('3 songs')).toBeOnTheScreen();
});
