import { AppState } from 'react-native';

import { SpindleLinks } from '@/modules/spindle-links/spindle-links';
import type { LinkSource } from '@/src/application/ports/link-source';
import { openUri } from '@/src/infrastructure/storage/open-uri';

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
		openFile: async (uri) => ({
			name: await SpindleLinks.getFileName(uri),
			...(await openUri(uri)),
		}),
	};
}
