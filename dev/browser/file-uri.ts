import { encodePath } from '@/src/domain/path';

import { STORAGE_SERVER_URL } from './storage-server-client';

const FILE_URI_PREFIX = 'file://';

export function getFileUri(path: string): string {
	return FILE_URI_PREFIX + encodePath(path);
}

export function getFilePath(fileUri: string): string {
	return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}

/** A page cannot load a `file:` URI, so the storage server streams the file. */
export function getAudioUrl(uri: string): string {
	if (!uri.startsWith(FILE_URI_PREFIX)) return uri;
	return `${STORAGE_SERVER_URL}/audio?${new URLSearchParams({ path: getFilePath(uri) })}`;
}
