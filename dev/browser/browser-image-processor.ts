import type { ImageProcessor } from '@/src/application/ports/image-processor';

import { callStorageServer } from './storage-server-client';

export function createBrowserImageProcessor(): ImageProcessor {
	return {
		computeDigest: (bytes) => callStorageServer('computeDigest', [], bytes),
		saveThumbnail: (bytes, fileName, maxSizePx) =>
			callStorageServer('saveThumbnail', [fileName, maxSizePx], bytes),
		deleteThumbnail: (uri) => callStorageServer('deleteThumbnail', [uri]),
		extractSeedColor: (uri) => callStorageServer('extractSeedColor', [uri]),
	};
}
