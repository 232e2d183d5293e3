import { logError } from '@/src/domain/log-error';
import { memoizeByKey } from '@/src/domain/memoize';
import { getParentPath, isWithinDirectory, joinPath } from '@/src/domain/path';
import { isDiskFullError } from '@/src/domain/scan/disk-full-error';
import {
	getDirectoryArtPaths,
	isScannablePath,
	NO_MEDIA_FILE_NAME,
} from '@/src/domain/scan/listing-rules';
import { StorageError } from '@/src/domain/storage';

import type { ReadDependencies } from './scan-dependencies';

/** Caches the storage queries of one scan, for each directory. */
export interface DirectoryCache {
	isOnMountedVolume(directoryPath: string): boolean;
	/** Resolves with true for an audio file that no dot name and no `.nomedia` file hides. */
	isScannableFile(path: string): Promise<boolean>;
	/** Stores the directory's cover image and resolves with its `artPath`, or with null. */
	getArtPath(directoryPath: string): Promise<string | null>;
}

export async function createDirectoryCache(
	dependencies: ReadDependencies
): Promise<DirectoryCache> {
	const volumes = await dependencies.storage.getVolumes();

	const isOnMountedVolume = memoizeByKey((directoryPath) =>
		volumes.some(
			({ rootPath, isMounted }) => isMounted && isWithinDirectory(directoryPath, rootPath)
		)
	);

	const isUnderNoMedia = memoizeByKey(async (directoryPath): Promise<boolean> => {
		if (!isOnMountedVolume(directoryPath)) return false;
		if (await isUnderNoMedia(getParentPath(directoryPath))) return true;
		return hasNoMediaFile(dependencies, directoryPath);
	});

	return {
		isOnMountedVolume,
		isScannableFile: async (path) =>
			isScannablePath(path) && !(await isUnderNoMedia(getParentPath(path))),
		getArtPath: memoizeByKey((directoryPath) => storeDirectoryArt(dependencies, directoryPath)),
	};
}

/** Resolves with null for an image that cannot be read or decoded. Rejects for a full disk. */
export async function storeCover(
	{ artwork }: ReadDependencies,
	sourcePath: string,
	readBytes: () => Promise<Uint8Array> | Uint8Array
): Promise<string | null> {
	try {
		return await artwork.storeImage(await readBytes());
	} catch (error) {
		if (isDiskFullError(error)) throw error;
		logError(`Cover is unusable for path ${sourcePath}`, error);
		return null;
	}
}

async function hasNoMediaFile(
	{ storage }: ReadDependencies,
	directoryPath: string
): Promise<boolean> {
	try {
		return (await storage.getFileInfo(joinPath(directoryPath, NO_MEDIA_FILE_NAME))) !== null;
	} catch (error) {
		// Without a tree grant the file may be inaccessible. The media index still honours it.
		if (error instanceof StorageError) return false;
		throw error;
	}
}

async function storeDirectoryArt(
	dependencies: ReadDependencies,
	directoryPath: string
): Promise<string | null> {
	const { storage } = dependencies;
	const entries = await storage.listDirectory(directoryPath).catch((error: unknown) => {
		logError(`Listing failed for directoryPath ${directoryPath}`, error);
		return [];
	});
	for (const imagePath of getDirectoryArtPaths(entries)) {
		const artPath = await storeCover(dependencies, imagePath, () =>
			storage.readFile(imagePath)
		);
		if (artPath) return artPath;
	}
	return null;
}
