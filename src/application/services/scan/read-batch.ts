import { Semaphore } from 'async-mutex';

import type { MediaFile } from '@/src/application/ports/file-storage';
import { logError } from '@/src/domain/log-error';
import { getParentPath } from '@/src/domain/path';
import { StorageError, type StorageErrorCode } from '@/src/domain/storage';
import type { CoverImage } from '@/src/domain/tags/file-tags';

import {
	completeTrack,
	createUnreadableResult,
	parseFile,
	type TrackReadResult,
} from './read-track';
import type { ScanPass } from './scan-pass';

const MAX_OPEN_FILE_COUNT = 4;
/** Parsing pauses while 16 MB of covers wait for their thumbnails. One permit is 512 KB. */
const COVER_PERMIT_COUNT = 32;
const BYTES_PER_COVER_PERMIT = 512 * 1024;

const FATAL_ERROR_CODES: readonly StorageErrorCode[] = ['diskFull', 'volumeUnmounted'];

interface ReadLimits {
	readonly openFiles: Semaphore;
	readonly coverMemory: Semaphore;
}

/** Parses `files` while native threads make the thumbnails of those already parsed. */
export async function readBatch(
	pass: ScanPass,
	files: readonly MediaFile[]
): Promise<TrackReadResult[]> {
	const limits = {
		openFiles: new Semaphore(MAX_OPEN_FILE_COUNT),
		coverMemory: new Semaphore(COVER_PERMIT_COUNT),
	};
	const pendingResults = files.map((file, index) =>
		readFile(pass, limits, file, getReadPriority(file, files[index - 1]))
	);
	// After a rejection, the other reads must still end before the storage mutex is released.
	await Promise.allSettled(pendingResults);
	return (await Promise.all(pendingResults)).filter((result) => result !== null);
}

/** A directory's first file usually has a new cover, whose thumbnail should start early. */
function getReadPriority(file: MediaFile, previousFile: MediaFile | undefined): number {
	return previousFile && getParentPath(previousFile.path) === getParentPath(file.path) ? 0 : 1;
}

async function readFile(
	pass: ScanPass,
	{ openFiles, coverMemory }: ReadLimits,
	file: MediaFile,
	priority: number
): Promise<TrackReadResult | null> {
	const [, releaseFile] = await openFiles.acquire(1, priority);
	let result: TrackReadResult | null;
	try {
		if (pass.isCancelled()) return null;
		const parsedFile = await parseFile(pass, file);
		result = await coverMemory.runExclusive(() => {
			releaseFile();
			return completeTrack(pass, pass.directoryCache, parsedFile);
		}, countCoverPermits(parsedFile.cover));
	} catch (error) {
		result = recoverFromReadError(file, error);
	} finally {
		// A second call has no effect.
		releaseFile();
	}
	pass.reporter.reportFileRead(file.path, result?.problem ?? null);
	return result;
}

function countCoverPermits(cover: CoverImage | null): number {
	const permitCount = Math.floor((cover?.bytes.length ?? 0) / BYTES_PER_COVER_PERMIT) + 1;
	return Math.min(permitCount, COVER_PERMIT_COUNT);
}

/** Returns null for a file that has disappeared, and rethrows an error that ends the scan. */
function recoverFromReadError(file: MediaFile, error: unknown): TrackReadResult | null {
	if (!(error instanceof StorageError) || FATAL_ERROR_CODES.includes(error.code)) throw error;
	if (error.code === 'notFound') return null;
	logError(`Reading failed for path ${file.path}`, error);
	return createUnreadableResult(file);
}
