import { createFakeLinkSource } from '@/dev/fakes/fake-link-source';
import type { LinkSource } from '@/src/application/ports/link-source';
import { getFileName } from '@/src/domain/path';

import { createBrowserFileStorage } from './browser-file-storage';
import { getFilePath, getFileUri } from './file-uri';
import { previewOptions } from './preview-options';

/** Delivers the file that the `openWith` URL parameter names, as another app would. */
export function createBrowserLinkSource(): LinkSource {
	const linkSource = createFakeLinkSource();
	if (previewOptions.openWithPath) linkSource.sendUrl(getFileUri(previewOptions.openWithPath));

	return {
		...linkSource,
		async openFile(uri) {
			const path = getFilePath(uri);
			return {
				...(await createBrowserFileStorage().openFile(path)),
				name: getFileName(path),
			};
		},
	};
}
