import type { MediaFile } from '@/src/application/ports/file-storage';
import { insertMoveCandidates } from '@/src/database/tracks/moved-track-repository';
import { getIndexedPaths } from '@/src/database/tracks/scan-repository';
import { splitIntoBatches } from '@/src/domain/split-into-batches';

import { readBatch } from './read-batch';
import type { TrackReadResult } from './read-track';
import type { ScanPass } from './scan-pass';
import { writeTracks } from './write-tracks';

const SCAN_BATCH_SIZE = 100;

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
	for (const batch of splitIntoBatches(files, SCAN_BATCH_SIZE)) {
		if (pass.isCancelled()) break;
		await pass.storageMutex.runExclusive(async () => {
			const results = await readBatch(pass, batch);
			if (results.some(({ problem }) => problem === 'unreadable'))
				await pass.requireReadAccess();
			unreadNewFileCount += await commitBatch(pass, results);
		});
		pass.reporter.reportBatchCommitted();
	}
	return unreadNewFileCount;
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

	const paths = savedResults.map(({ record }) => record.uri);
	const newPaths = paths.filter((path) => !indexedPaths.has(path));
	await sql.runTransaction(async (transaction) => {
		await writeTracks(transaction, savedResults);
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
