import { fireEventAsync, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/screen-actions';

import { startAppWithFiles } from './file-fixtures';
import { renderApp } from './render-app';

/** Renders the app with `files` below Music, and opens that directory in the Files tab. */
export async function renderFileManager(files: Record<string, string>) {
	const app = await startAppWithFiles(files);
	await renderApp(app);
	await openTab('Files');
	await pressButton(/^Music/);
	return app;
}

export async function selectEntry(name: string) {
	await fireEventAsync(await screen.findByText(name), 'longPress');
}
