import { millisecondsInWeek } from 'date-fns/constants';
import { File, Paths } from 'expo-file-system';

import { logError } from '@/src/domain/log-error';

/** Change the name together with the fields of `DirectoryListing`. */
const CACHE_FILE_NAME = 'video-container-listings-1.json';
/** FAT stores times in 2 s steps, so a change within this margin can keep the directory's time. */
const TIME_RESOLUTION_MS = 2000;
/** A computer can write to a FAT card without changing the directory's time. */
const MAX_LISTING_AGE_MS = millisecondsInWeek;

export interface DirectoryListing {
	readonly path: string;
	/** 0 when unknown. */
	readonly modifiedAt: number;
	readonly listedAt: number;
	readonly directoryPaths: readonly string[];
	readonly filePaths: readonly string[];
}

export type ListingsByPath = ReadonlyMap<string, DirectoryListing>;

export function isListingCurrent(listing: DirectoryListing, modifiedAt: number): boolean {
	return (
		modifiedAt > 0 &&
		listing.modifiedAt === modifiedAt &&
		Math.abs(listing.listedAt - modifiedAt) > TIME_RESOLUTION_MS &&
		Math.abs(Date.now() - listing.listedAt) < MAX_LISTING_AGE_MS
	);
}

export async function loadListings(): Promise<ListingsByPath> {
	const file = new File(Paths.cache, CACHE_FILE_NAME);
	try {
		const listings: DirectoryListing[] = file.exists ? JSON.parse(await file.text()) : [];
		return new Map(listings.map((listing) => [listing.path, listing]));
	} catch (error) {
		logError(`Cannot read ${CACHE_FILE_NAME}`, error);
		return new Map();
	}
}

export function saveListings(listings: ListingsByPath): void {
	try {
		new File(Paths.cache, CACHE_FILE_NAME).write(JSON.stringify([...listings.values()]));
	} catch (error) {
		logError(`Cannot write ${CACHE_FILE_NAME}`, error);
	}
}
