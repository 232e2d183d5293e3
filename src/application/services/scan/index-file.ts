import { StorageError } from '@/src/domain/storage';

import { createDirectoryCache } from './directory-cache';
import { completeTrack, parseFile } from './read-track';
import type { ReadDependencies } from './scan-dependencies';
import { writeTracks } from './write-tracks';

/**
 * Reads `path` into the track index whatever its modification time, unless a scan would skip it.
 * Rejects with a `StorageError` for an unreadable file. The caller holds the storage mutex and
 * publishes the change.
 */
export async function indexFile(dependencies: ReadDependencies, path: string): Promise<void> {
	const { sql, storage } = dependencies;
	const directoryCache = await createDirectoryCache(dependencies);
	if (!(await directoryCache.isScannableFile(path))) return;

	const fileInfo = await storage.getFileInfo(path);
	if (!fileInfo) throw new StorageError('notFound', path);
	const mediaFile = { path, modifiedAt: fileInfo.modifiedAt, durationMs: null };
	const parsedFile = await parseFile(dependencies, mediaFile);
	const result = await completeTrack(dependencies, directoryCache, parsedFile);
	await sql.runTransaction((transaction) => writeTracks(transaction, [result]));
}
