import { millisecondsInSecond } from 'date-fns/constants';
import { getAssetsAsync, type Asset } from 'expo-media-library/legacy';

import type { MediaFile } from '@/src/application/ports/file-storage';

/** Each page repeats the whole MediaStore query. */
const PAGE_SIZE = 5000;
const FILE_URI_PREFIX = 'file://';

export async function listIndexedAudioFiles(): Promise<MediaFile[]> {
	const files: MediaFile[] = [];
	let after: string | undefined;
	do {
		// Ascending id order keeps the pages stable while files are added.
		const page = await getAssetsAsync({
			mediaType: 'audio',
			sortBy: [['default', true]],
			first: PAGE_SIZE,
			after,
		});
		files.push(...page.assets.map(toMediaFile));
		after = page.hasNextPage ? page.endCursor : undefined;
	} while (after !== undefined);
	return files;
}

function toMediaFile({ uri, modificationTime, duration }: Asset): MediaFile {
	return {
		// The library does not percent-encode the path, so decoding would corrupt a name with "%".
		path: uri.slice(FILE_URI_PREFIX.length),
		modifiedAt: modificationTime,
		durationMs: duration > 0 ? Math.round(duration * millisecondsInSecond) : null,
	};
}
