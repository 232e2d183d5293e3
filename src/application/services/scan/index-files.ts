import type { ServiceContext } from '@/src/application/service-context';
import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import { upsertTracks } from '@/src/database/tracks/track-index-repository';
import type { TrackRecord } from '@/src/domain/scan/track-record';
import { StorageError } from '@/src/domain/storage';

import { createDirectoryCache } from './directory-cache';
import { completeTrack, parseFile } from './read-track';
import type { ReadDependencies } from './scan-dependencies';

export type IndexDependencies = ReadDependencies & Pick<ServiceContext, 'changes'>;

/**
 * Reads `paths` into the track index whatever their modification time, skipping those that a scan
 * skips. Rejects with a `StorageError`, and writes no track, when a file is unreadable. The caller
 * holds the storage mutex.
 */
export async function indexFiles(
	dependencies: IndexDependencies,
	paths: readonly string[]
): Promise<void> {
	const { sql, storage, changes } = dependencies;
	const directoryCache = await createDirectoryCache(dependencies);

	const records: TrackRecord[] = [];
	for (const path of paths) {
		if (!(await directoryCache.isScannableFile(path))) continue;
		const fileInfo = await storage.getFileInfo(path);
		if (!fileInfo) throw new StorageError('notFound', path);
		const mediaFile = { path, modifiedAt: fileInfo.modifiedAt, durationMs: null };
		const parsedFile = await parseFile(dependencies, mediaFile);
		records.push((await completeTrack(dependencies, directoryCache, parsedFile)).record);
	}
	if (records.length === 0) return;

	await sql.runTransaction(async (transaction) => {
		await upsertTracks(transaction, records);
		await syncLibraryMembership(transaction, paths);
	});
	// New tags can move a track into or out of a blacklisted artist or album.
	await changes.publish('tracks', 'trackVisibility');
}
