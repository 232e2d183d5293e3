import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import { upsertTracks } from '@/src/database/tracks/track-index-repository';
import { StorageError } from '@/src/domain/storage';

import { createDirectoryCache } from './directory-cache';
import { completeTrack, parseFile } from './read-track';
import type { ReadDependencies } from './scan-dependencies';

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
	const { record } = await completeTrack(dependencies, directoryCache, parsedFile);

	await sql.runTransaction(async (transaction) => {
		await upsertTracks(transaction, [record]);
		await syncLibraryMembership(transaction, [path]);
	});
}
