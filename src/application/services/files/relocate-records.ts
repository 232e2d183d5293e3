import { createDirectoryCache } from '@/src/application/services/scan/directory-cache';
import { indexFile } from '@/src/application/services/scan/index-file';
import type { ReadDependencies } from '@/src/application/services/scan/scan-dependencies';
import { listTrackPathsWithin } from '@/src/database/files/file-track-repository';
import { relocateLibraryDirectories } from '@/src/database/libraries/library-repository';
import {
	insertMoveCandidates,
	moveAndMergeTracks,
} from '@/src/database/tracks/moved-track-repository';
import { setTracksAvailable } from '@/src/database/tracks/track-index-repository';
import type { JournalEntry } from '@/src/domain/files/journal-entry';

/** Points libraries and tracks at the destination, and resolves with the new track paths. */
export async function relocateRecords(
	dependencies: ReadDependencies,
	{ sourcePath, destinationPath }: JournalEntry
): Promise<string[]> {
	const trackPaths = await dependencies.sql.runTransaction(async (transaction) => {
		const moves = (await listTrackPathsWithin(transaction, sourcePath)).map((oldPath) => ({
			oldPath,
			newPath: destinationPath + oldPath.slice(sourcePath.length),
		}));
		await relocateLibraryDirectories(transaction, sourcePath, destinationPath);
		await moveAndMergeTracks(transaction, moves);
		return listTrackPathsWithin(transaction, destinationPath);
	});
	await hideUnscannableTracks(dependencies, trackPaths);
	return trackPaths;
}

export async function relocateAndIndexFile(
	dependencies: ReadDependencies,
	entry: JournalEntry
): Promise<void> {
	const hasTrack = (await relocateRecords(dependencies, entry)).length > 0;
	await indexFile(dependencies, entry.destinationPath);
	if (hasTrack) return;
	// Another app may have moved the file since the last scan, which leaves its track at a third path.
	await dependencies.sql.runTransaction((transaction) =>
		insertMoveCandidates(transaction, [entry.destinationPath])
	);
}

async function hideUnscannableTracks(
	dependencies: ReadDependencies,
	trackPaths: readonly string[]
): Promise<void> {
	const directoryCache = await createDirectoryCache(dependencies);
	const unscannablePaths: string[] = [];
	for (const path of trackPaths) {
		if (!(await directoryCache.isScannableFile(path))) unscannablePaths.push(path);
	}
	await dependencies.sql.runTransaction((transaction) =>
		setTracksAvailable(transaction, unscannablePaths, false)
	);
}
