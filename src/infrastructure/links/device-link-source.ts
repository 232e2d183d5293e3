import { AppState } from 'react-native';

import { SpindleLinks } from '@/modules/spindle-links/spindle-links';
import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { LinkSource } from '@/src/application/ports/link-source';

export function createDeviceLinkSource(): LinkSource {
	return {
		consumeUrl: () => SpindleLinks.consumeUrl(),
		// Android resumes the activity after each new intent. Linking's `url` event comes before
		// that, while the player still refuses to start.
		subscribe(listener) {
			const subscription = AppState.addEventListener('change', (appState) => {
				if (appState === 'active') listener();
			});
			return () => subscription.remove();
		},
		async openFile(uri) {
			const fileInfo = await SpindleLinks.getFileInfo(uri);
			const sizeBytes = Math.max(fileInfo.sizeBytes, 0);
			return {
				name: fileInfo.name,
				sizeBytes,
				readBytes: (offset, length) =>
					SpindleStorage.readDocument(uri, offset, Math.min(length, sizeBytes)),
				close() {},
			};
		},
	};
}
