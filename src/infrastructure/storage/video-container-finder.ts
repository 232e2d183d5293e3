import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import type { MediaFile } from '@/src/application/ports/file-storage';
import { logError } from '@/src/domain/log-error';
import { getExtension, getFileName } from '@/src/domain/path';
import { isHiddenPath, NO_MEDIA_FILE_NAME } from '@/src/domain/scan/listing-rules';

import { findDocumentPath } from './document-uri';
import {
	isListingCurrent,
	loadListings,
	saveListings,
	type DirectoryListing,
	type ListingsByPath,
} from './listing-cache';
import { getFileInfo, listDirectory } from './read-entries';
import { listMountedRootPaths } from './storage-volumes';

const VIDEO_CONTAINER_FORMATS = new Set(['mp4', '3gp']);
const CONCURRENT_QUERY_COUNT = 4;

/**
 * The media index classifies .mp4 and .3gp files as video and hides them from the audio permission,
 * so this walks the granted trees for them. The provider examines every child of a directory that
 * it lists, so a directory is listed again only after it changed.
 */
export async function findVideoContainers(): Promise<MediaFile[]> {
	const cachedListings = await loadListings();
	const listings = await walkDirectories(await listTreePaths(), cachedListings);
	const hasChanged = [...listings].some(
		([path, listing]) => cachedListings.get(path) !== listing
	);
	if (hasChanged) saveListings(listings);

	const filePaths = [...listings.values()].flatMap((listing) => listing.filePaths);
	const files = await queryPaths(filePaths, getFileInfo);
	return files.map(({ path, modifiedAt }) => ({ path, modifiedAt, durationMs: null }));
}

async function listTreePaths(): Promise<string[]> {
	const rootPaths = await listMountedRootPaths();
	return SpindleStorage.getPersistedTreeUris().flatMap(
		(treeUri) => findDocumentPath(treeUri, rootPaths) ?? []
	);
}

/** Breadth first, so that an unchanged tree takes one native call for each level. */
async function walkDirectories(
	treePaths: readonly string[],
	cachedListings: ListingsByPath
): Promise<ListingsByPath> {
	const listings = new Map<string, DirectoryListing>();
	let paths = treePaths;
	while (paths.length > 0) {
		const modificationTimes = await SpindleStorage.getModificationTimes(paths);
		const levelListings = await queryPaths(paths, (path, index) => {
			const modifiedAt = modificationTimes[index] ?? 0;
			const cachedListing = cachedListings.get(path);
			const isCurrent = cachedListing && isListingCurrent(cachedListing, modifiedAt);
			return isCurrent ? cachedListing : createListing(path, modifiedAt);
		});
		for (const listing of levelListings) listings.set(listing.path, listing);
		// One granted tree can contain another.
		paths = levelListings
			.flatMap((listing) => listing.directoryPaths)
			.filter((path) => !listings.has(path));
	}
	return listings;
}

async function createListing(directoryPath: string, modifiedAt: number): Promise<DirectoryListing> {
	const listedAt = Date.now();
	const children = await listDirectory(directoryPath);
	const hasNoMediaFile = children.some(({ path }) => getFileName(path) === NO_MEDIA_FILE_NAME);
	const directoryPaths: string[] = [];
	const filePaths: string[] = [];
	for (const { path, isDirectory } of children) {
		if (hasNoMediaFile || isHiddenPath(path)) continue;
		if (isDirectory) directoryPaths.push(path);
		else if (VIDEO_CONTAINER_FORMATS.has(getExtension(path))) filePaths.push(path);
	}
	return { path: directoryPath, modifiedAt, listedAt, directoryPaths, filePaths };
}

/** Omits a path that fails. A scan removes a track only after `getFileInfo` confirms its absence. */
async function queryPaths<Result>(
	paths: readonly string[],
	queryPath: (path: string, index: number) => Promise<Result | null> | Result
): Promise<Result[]> {
	const results: Result[] = [];
	// The workers share one iterator, so each path goes to one of them.
	const pendingEntries = paths.entries();
	const workers = Array.from({ length: CONCURRENT_QUERY_COUNT }, async () => {
		for (const [index, path] of pendingEntries) {
			try {
				const result = await queryPath(path, index);
				if (result) results.push(result);
			} catch (error) {
				logError(`Search for video containers failed at path ${path}`, error);
			}
		}
	});
	await Promise.all(workers);
	return results;
}
