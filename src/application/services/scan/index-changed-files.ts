import type { MediaFile } from '@/src/application/ports/file-storage';
import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import { insertMoveCandidates } from '@/src/database/tracks/moved-track-repository';
import { getIndexedPaths } from '@/src/database/tracks/scan-repository';
import { upsertTracks } from '@/src/database/tracks/track-index-repository';
import { logError } from '@/src/domain/log-error';
import { StorageError, type StorageErrorCode } from '@/src/domain/storage';

import { createUnreadableResult, readTrack, type TrackReadResult } from './read-track';
import type { ScanPass } from './scan-pass';
import { yieldToEventLoop } from './yield-to-event-loop';

const SCAN_BATCH_SIZE = 100;

/** Each reader holds one cover in memory. */
const READER_COUNT = 4;

const FATAL_ERROR_CODES: readonly StorageErrorCode[] = ['diskFull', 'volumeUnmounted'];

/**
 * Reads `files` and commits them in batches, so an interrupted scan keeps what it has read.
 * Resolves with the number of new files that were unreadable.
 */
export async function indexChangedFiles(
	pass: ScanPass,
	files: readonly MediaFile[]
): Promise<number> {
	pass.reporter.reportPendingFiles(files.length);
	let unreadNewFileCount = 0;
	for (let offset = 0; offset < files.length && !pass.isCancelled(); offset += SCAN_BATCH_SIZE) {
		await pass.storageMutex.runExclusive(async () => {
			const results = await readBatch(pass, files.slice(offset, offset + SCAN_BATCH_SIZE));
			if (results.some(({ problem }) => problem === 'unreadable'))
				await pass.requireReadAccess();
			unreadNewFileCount += await commitBatch(pass, results);
		});
		pass.reporter.reportBatchCommitted();
	}
	return unreadNewFileCount;
}

/**
 * Gives each reader a contiguous slice, and so different albums: while one reader waits for its
 * album's thumbnail, the others keep parsing.
 */
async function readBatch(pass: ScanPass, files: readonly MediaFile[]): Promise<TrackReadResult[]> {
	const sliceLength = Math.ceil(files.length / READER_COUNT);
	const pendingSlices = Array.from({ length: READER_COUNT }, (_, index) =>
		readFiles(pass, files.slice(index * sliceLength, (index + 1) * sliceLength))
	);
	// After a rejection, the other readers must still end before the storage mutex is released.
	await Promise.allSettled(pendingSlices);
	return (await Promise.all(pendingSlices)).flat();
}

async function readFiles(pass: ScanPass, files: readonly MediaFile[]): Promise<TrackReadResult[]> {
	const results: TrackReadResult[] = [];
	for (const file of files) {
		if (pass.isCancelled()) break;
		await yieldToEventLoop(pass.sql);
		const result = await readTrack(pass, pass.directoryCache, file).catch((error: unknown) =>
			recoverFromReadError(file, error)
		);
		if (result) results.push(result);
		pass.reporter.reportFileRead(file.path, result?.problem ?? null);
	}
	return results;
}

/** Returns null for a file that has disappeared, and rethrows an error that ends the scan. */
function recoverFromReadError(file: MediaFile, error: unknown): TrackReadResult | null {
	if (!(error instanceof StorageError) || FATAL_ERROR_CODES.includes(error.code)) throw error;
	if (error.code === 'notFound') return null;
	logError(`Reading failed for path ${file.path}`, error);
	return createUnreadableResult(file);
}

/** Resolves with the number of new files in `results` that were unreadable. */
async function commitBatch(
	{ sql, reporter }: ScanPass,
	results: readonly TrackReadResult[]
): Promise<number> {
	const indexedPaths = await getIndexedPaths(
		sql,
		results.map(({ record }) => record.uri)
	);
	// An existing track keeps its tags while its file is unreadable.
	const savedResults = results.filter(
		({ record, problem }) => problem !== 'unreadable' || !indexedPaths.has(record.uri)
	);
	if (savedResults.length === 0) return 0;

	const records = savedResults.map(({ record }) => record);
	const paths = records.map((record) => record.uri);
	const newPaths = paths.filter((path) => !indexedPaths.has(path));
	await sql.runTransaction(async (transaction) => {
		await upsertTracks(transaction, records);
		await syncLibraryMembership(transaction, paths);
		await insertMoveCandidates(transaction, newPaths);
	});

	const updatedCount = paths.length - newPaths.length;
	reporter.addToCount('addedCount', newPaths.length);
	reporter.addToCount('updatedCount', updatedCount);
	await reporter.reportChange('tracks');
	// New tags can move a track into or out of a blacklisted artist or album.
	if (updatedCount > 0) await reporter.reportChange('trackVisibility');
	return savedResults.filter(({ problem }) => problem === 'unreadable').length;
}
