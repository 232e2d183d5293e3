import type { StoredArtwork } from '@/src/database/artwork/artwork-repository';
import { logError } from '@/src/domain/log-error';
import { memoizeByKey } from '@/src/domain/memoize';
import { getParentPath, isWithinDirectory, joinPath } from '@/src/domain/path';
import { isDiskFullError } from '@/src/domain/scan/disk-full-error';
import {
	isScannablePath,
	NO_MEDIA_FILE_NAME,
	selectCoverFiles,
} from '@/src/domain/scan/listing-rules';
import { StorageError } from '@/src/domain/storage';

import type { ReadDependencies } from './scan-dependencies';

/** Caches the storage queries of one scan, for each directory. */
export interface DirectoryCache {
	isOnMountedVolume(directoryPath: string): boolean;
	/** Resolves with true for an audio file that no dot name and no `.nomedia` file hides. */
	isScannableFile(path: string): Promise<boolean>;
	/** Saves a thumbnail of the directory's cover image. Resolves with null without one. */
	getArtwork(directoryPath: string): Promise<StoredArtwork | null>;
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
		getArtwork: memoizeByKey((directoryPath) => saveDirectoryArt(dependencies, directoryPath)),
	};
}

/** Resolves with null for an image that cannot be read or decoded. Rejects for a full disk. */
export async function skipUnusableCover(
	sourcePath: string,
	pendingArtwork: Promise<StoredArtwork>
): Promise<StoredArtwork | null> {
	try {
		return await pendingArtwork;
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

async function saveDirectoryArt(
	{ storage, artwork }: ReadDependencies,
	directoryPath: string
): Promise<StoredArtwork | null> {
	const entries = await storage.listDirectory(directoryPath).catch((error: unknown) => {
		logError(`Listing failed for directoryPath ${directoryPath}`, error);
		return [];
	});
	for (const file of selectCoverFiles(entries)) {
		const savedArtwork = await skipUnusableCover(file.path, artwork.saveFileThumbnail(file));
		if (savedArtwork) return savedArtwork;
	}
	return null;
}
