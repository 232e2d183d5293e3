import { fireEventAsync, screen } from '@testing-library/react-native';

import { startAppWithFiles } from './file-fixtures';
import { pressButton, pressControl } from './player-screens';
import { renderApp } from './render-app';

/** Renders the app with `files` below Music, and opens that directory in the Files tab. */
export async function renderFileManager(files: Record<string, string>) {
	const app = await startAppWithFiles(files);
	await renderApp(app);
	await pressControl('tab', 'Files');
	await pressButton(/^Music/);
	return app;
}

export async function selectEntry(name: string) {
	await fireEventAsync(await screen.findByText(name), 'longPress');
}
