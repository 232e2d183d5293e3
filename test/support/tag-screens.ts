import { fireEventAsync, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/screen-actions';

import { renderApp } from './render-app';
import { startAppWithTags, type TaggedFiles } from './tag-fixture';

/** Scans `files`, and opens the tag editor for `itemName` on the Library tab `tabName`. */
export async function renderTagEditor(files: TaggedFiles, itemName: string, tabName = 'Songs') {
	const app = await startAppWithTags(files);
	await renderApp(app);
	await openTab(tabName);
	await pressButton(`More options for ${itemName}`);
	await pressButton('Edit tags');
	return app;
}

export async function enterTag(label: string, text: string) {
	await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
