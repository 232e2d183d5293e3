import type { FileStorage, MediaFile } from '@/src/application/ports/file-storage';
import { isWithinDirectory } from '@/src/domain/path';
import { StorageError, type StorageVolume } from '@/src/domain/storage';

import { SD_CARD_ROOT } from '../volume-roots';
import { getFileUri } from './file-uri';
import { previewOptions } from './preview-options';
import { callStorageServer } from './storage-server-client';

export function createBrowserFileStorage(): FileStorage {
	const readFile = (path: string): Promise<Uint8Array> => callForPath('readFile', path);

	return {
		async getVolumes() {
			const volumes = await callStorageServer<StorageVolume[]>('getVolumes');
			return volumes.map((volume) => ({ ...volume, isMounted: isMounted(volume.rootPath) }));
		},
		async listMediaFiles() {
			const mediaFiles = await callStorageServer<MediaFile[]>('listMediaFiles');
			return mediaFiles.filter(({ path }) => isMounted(path));
		},
		listDirectory: (path) => callForPath('listDirectory', path),
		getFileInfo: (path) => callForPath('getFileInfo', path),
		// One request for the whole file is faster on loopback than one request for each read.
		async openFile(path) {
			const bytes = await readFile(path);
			return {
				sizeBytes: bytes.length,
				readBytes: async (offset, length) => bytes.slice(offset, offset + length),
				close: () => {},
			};
		},
		readFile,
		writeFile: (path, bytes) => callStorageServer('writeFile', [path], bytes),
		copyFile: (sourcePath, destinationPath) =>
			callForPath('copyFile', sourcePath, destinationPath),
		createDirectory: (path) => callForPath('createDirectory', path),
		renameEntry: (path, newName) => callForPath('renameEntry', path, newName),
		deleteEntry: (path) => callForPath('deleteEntry', path),
		updateMediaIndex: async () => {},
		getFileUri,
	};
}

function isMounted(path: string): boolean {
	return !(previewOptions.isSdCardEjected && isWithinDirectory(path, SD_CARD_ROOT));
}

async function callForPath<Result>(
	methodName: string,
	path: string,
	...otherParameters: string[]
): Promise<Result> {
	if (!isMounted(path)) throw new StorageError('volumeUnmounted', path);
	return callStorageServer(methodName, [path, ...otherParameters]);
}
