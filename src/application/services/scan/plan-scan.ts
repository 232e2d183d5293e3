import type { MediaFile } from '@/src/application/ports/file-storage';
import { getLibraries } from '@/src/database/libraries/library-repository';
import { getIndexedFiles, type IndexedFile } from '@/src/database/tracks/scan-repository';
import { isPathIncluded } from '@/src/domain/libraries/directory-selection';
import { memoizeByKey } from '@/src/domain/memoize';
import { getParentPath, getPathKey } from '@/src/domain/path';
import type { TrackMove } from '@/src/domain/scan/moved-tracks';

import { probeFile } from './probe-file';
import type { ScanPass } from './scan-pass';
import { yieldToEventLoop } from './yield-to-event-loop';

const FILES_PER_YIELD = 500;

/** The difference between storage and the track index. */
export interface ScanPlan {
	/** New and modified files. */
	readonly changedFiles: MediaFile[];
	/** Tracks whose path changed in letter case only. */
	readonly caseRenames: TrackMove[];
	/** Unavailable tracks whose file is accessible again. */
	readonly restoredPaths: string[];
	/** Available tracks whose file is inaccessible or hidden, but not known to be absent. */
	readonly unavailablePaths: string[];
	/** Tracks that the media index omits and whose file was not found on a mounted volume. */
	readonly unlocatedPaths: string[];
}

/** Compares the media index with the track index. Opens no file and writes nothing. */
export async function planScan(
	pass: ScanPass,
	mediaFiles: readonly MediaFile[]
): Promise<ScanPlan> {
	const libraries = await getLibraries(pass.sql);
	const isDirectoryIncluded = memoizeByKey((directoryPath) =>
		libraries.some((library) => isPathIncluded(library, directoryPath))
	);
	const plan: ScanPlan = {
		changedFiles: [],
		caseRenames: [],
		restoredPaths: [],
		unavailablePaths: [],
		unlocatedPaths: [],
	};

	const unmatchedFiles = getMountedFilesByPathKey(pass, mediaFiles);
	let comparedCount = 0;
	for (const indexedFile of await getIndexedFiles(pass.sql)) {
		comparedCount += 1;
		if (comparedCount % FILES_PER_YIELD === 0) await yieldToEventLoop(pass.sql);

		const pathKey = getPathKey(indexedFile.path);
		const file =
			unmatchedFiles.get(pathKey) ?? (await locateUnlistedFile(pass, plan, indexedFile));
		unmatchedFiles.delete(pathKey);
		if (file && isDirectoryIncluded(getParentPath(file.path)))
			compareFile(plan, indexedFile, file);
	}

	for (const file of unmatchedFiles.values()) {
		if (!isDirectoryIncluded(getParentPath(file.path))) continue;
		if (await pass.directoryCache.isScannableFile(file.path)) plan.changedFiles.push(file);
	}
	return plan;
}

function getMountedFilesByPathKey(
	{ directoryCache }: ScanPass,
	mediaFiles: readonly MediaFile[]
): Map<string, MediaFile> {
	const mountedFiles = mediaFiles.filter(({ path }) =>
		directoryCache.isOnMountedVolume(getParentPath(path))
	);
	return new Map(mountedFiles.map((file) => [getPathKey(file.path), file]));
}

function compareFile(plan: ScanPlan, indexedFile: IndexedFile, file: MediaFile): void {
	if (file.path !== indexedFile.path) {
		plan.caseRenames.push({ oldPath: indexedFile.path, newPath: file.path });
	}
	if (file.modifiedAt !== indexedFile.modifiedAt) plan.changedFiles.push(file);
	if (!indexedFile.isAvailable) plan.restoredPaths.push(file.path);
}

/** The media index may lag behind the disk, so a track that it omits is looked up directly. */
async function locateUnlistedFile(
	pass: ScanPass,
	plan: ScanPlan,
	{ path, isAvailable }: IndexedFile
): Promise<MediaFile | null> {
	const probe = await probeFile(pass, path);
	if (probe.status === 'present' && (await pass.directoryCache.isScannableFile(path))) {
		return { path, modifiedAt: probe.modifiedAt, durationMs: null };
	}

	if (probe.status === 'absent' || probe.status === 'failed') plan.unlocatedPaths.push(path);
	if (probe.status !== 'absent' && isAvailable) plan.unavailablePaths.push(path);
	return null;
}
