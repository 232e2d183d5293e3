import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { FileStorage, MediaFile } from '@/src/application/ports/file-storage';
import { getPathKey } from '@/src/domain/path';

import { listIndexedAudioFiles } from './media-index';
import { toStorageError } from './native-error';
import { getFileInfo, getFileUri, listDirectory, openFile, readFile } from './read-entries';
import { listVolumes, requireVolume } from './storage-volumes';
import { findVideoContainers } from './video-container-finder';
import { copyFile, createDirectory, deleteEntry, renameEntry, writeFile } from './write-entries';

/** The path reported by errors that concern no single entry. */
const STORAGE_PATH = '/storage';

/** Reads by path with the audio permission, and makes every change through a tree grant. */
export function createDeviceFileStorage(): FileStorage {
	return {
		getFileUri,
		getVolumes: () => translateErrors(STORAGE_PATH, listVolumes),
		listMediaFiles: () => translateErrors(STORAGE_PATH, listMediaFiles),
		updateMediaIndex: (paths) =>
			translateErrors(STORAGE_PATH, () => SpindleStorage.scanMediaFiles(paths)),
		listDirectory: (path) =>
			translateErrors(path, async () => {
				await requireVolume(path, 'read');
				return listDirectory(path);
			}),
		getFileInfo: (path) => translateErrors(path, () => getFileInfo(path)),
		async openFile(path) {
			const file = await translateErrors(path, () => openFile(path));
			return {
				...file,
				readBytes: (offset, length) =>
					translateErrors(path, () => file.readBytes(offset, length)),
			};
		},
		readFile: (path) => translateErrors(path, () => readFile(path)),
		writeFile: (path, bytes) => translateErrors(path, () => writeFile(path, bytes)),
		copyFile: (sourcePath, path) => translateErrors(path, () => copyFile(sourcePath, path)),
		createDirectory: (path) => translateErrors(path, () => createDirectory(path)),
		renameEntry: (path, newName) => translateErrors(path, () => renameEntry(path, newName)),
		deleteEntry: (path) => translateErrors(path, () => deleteEntry(path)),
	};
}

async function listMediaFiles(): Promise<MediaFile[]> {
	const [videoFiles, audioFiles] = await Promise.all([
		findVideoContainers(),
		listIndexedAudioFiles(),
	]);
	// Android indexes some audio-only containers as audio, and that entry has a duration.
	const unindexedFiles = new Map(videoFiles.map((file) => [getPathKey(file.path), file]));
	for (const { path } of audioFiles) unindexedFiles.delete(getPathKey(path));
	return audioFiles.concat([...unindexedFiles.values()]);
}

async function translateErrors<Result>(
	path: string,
	operation: () => Promise<Result>
): Promise<Result> {
	try {
		return await operation();
	} catch (error) {
		throw toStorageError(error, path);
	}
}
