import type { MediaFile } from '@/src/application/ports/file-storage';
import { createYieldControl } from '@/src/application/yield-control';
import { getLibraries } from '@/src/database/libraries/library-repository';
import { getIndexedFilePage, type IndexedFile } from '@/src/database/tracks/scan-repository';
import { isPathIncluded } from '@/src/domain/libraries/directory-selection';
import { memoizeByKey } from '@/src/domain/memoize';
import { getParentPath, getPathKey } from '@/src/domain/path';
import type { TrackMove } from '@/src/domain/scan/moved-tracks';
import { splitIntoBatches } from '@/src/domain/split-into-batches';
import { forEachYielding } from '@/src/domain/yielding-loops';

import { findMovedOutFiles } from './find-moved-out-files';
import { probeFile } from './probe-file';
import type { ScanPass } from './scan-pass';

/** A page takes a few milliseconds of the JavaScript thread. */
const PAGE_SIZE = 1000;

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
	const isFileIncluded = ({ path }: MediaFile): boolean =>
		isDirectoryIncluded(getParentPath(path));
	const plan: ScanPlan = {
		changedFiles: [],
		caseRenames: [],
		restoredPaths: [],
		unavailablePaths: [],
		unlocatedPaths: [],
	};

	const unmatchedFiles = await getMountedFilesByPathKey(pass, mediaFiles);
	await forEachIndexedPage(pass, async (indexedFiles) => {
		for (const indexedFile of indexedFiles) {
			const pathKey = getPathKey(indexedFile.path);
			const file =
				unmatchedFiles.get(pathKey) ?? (await locateUnlistedFile(pass, plan, indexedFile));
			unmatchedFiles.delete(pathKey);
			if (!file || !isFileIncluded(file)) continue;
			if (indexedFile.isAvailable || (await pass.directoryCache.isScannableFile(file.path))) {
				compareFile(plan, indexedFile, file);
			}
		}
	});

	const yieldControl = createYieldControl(pass.sql);
	for (const files of splitIntoBatches([...unmatchedFiles.values()], PAGE_SIZE)) {
		await yieldControl();
		plan.changedFiles.push(...(await filterScannableFiles(pass, files.filter(isFileIncluded))));
	}
	if (plan.unlocatedPaths.length === 0) return plan;

	const outsideFiles = [...unmatchedFiles.values()].filter((file) => !isFileIncluded(file));
	const movedOutFiles = await findMovedOutFiles(pass, plan.unlocatedPaths, outsideFiles);
	return { ...plan, changedFiles: plan.changedFiles.concat(movedOutFiles) };
}

async function getMountedFilesByPathKey(
	{ sql, directoryCache }: ScanPass,
	mediaFiles: readonly MediaFile[]
): Promise<Map<string, MediaFile>> {
	const filesByPathKey = new Map<string, MediaFile>();
	await forEachYielding(mediaFiles, createYieldControl(sql), (file) => {
		if (directoryCache.isOnMountedVolume(getParentPath(file.path)))
			filesByPathKey.set(getPathKey(file.path), file);
	});
	return filesByPathKey;
}

async function forEachIndexedPage(
	{ sql }: ScanPass,
	handlePage: (indexedFiles: readonly IndexedFile[]) => Promise<void>
): Promise<void> {
	let lastRowId: number | undefined = 0;
	while (lastRowId !== undefined) {
		const indexedFiles = await getIndexedFilePage(sql, lastRowId, PAGE_SIZE);
		await handlePage(indexedFiles);
		lastRowId = indexedFiles.at(-1)?.rowId;
	}
}

async function filterScannableFiles(
	{ directoryCache }: ScanPass,
	files: readonly MediaFile[]
): Promise<MediaFile[]> {
	const results = await Promise.all(
		files.map(({ path }) => directoryCache.isScannableFile(path))
	);
	return files.filter((_file, index) => results[index]);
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
