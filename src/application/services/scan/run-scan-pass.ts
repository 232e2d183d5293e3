import type { MediaFile } from '@/src/application/ports/file-storage';
import { updateLastScannedAt } from '@/src/database/libraries/library-repository';
import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import {
	getDirectoriesWithoutArt,
	markLocalTracksUnavailable,
	updateDirectoryArt,
} from '@/src/database/tracks/scan-repository';
import { relocateTracks, setTracksAvailable } from '@/src/database/tracks/track-index-repository';

import { createDirectoryCache } from './directory-cache';
import { indexChangedFiles } from './index-changed-files';
import { planScan, type ScanPlan } from './plan-scan';
import { resolveMissingTracks } from './resolve-missing-tracks';
import type { ScanPass } from './scan-pass';
import { yieldToEventLoop } from './yield-to-event-loop';

type PassOptions = Omit<ScanPass, 'directoryCache'>;

/** Brings the track index up to date with the directories of all libraries. */
export async function runScanPass(options: PassOptions): Promise<'completed' | 'cancelled'> {
	const mediaFiles = await listMediaFiles(options);
	const pass = { ...options, directoryCache: await createDirectoryCache(options) };
	const plan = await planScan(pass, mediaFiles);
	await updateAvailability(pass, plan);

	const unreadNewFileCount = await indexChangedFiles(pass, plan.changedFiles);
	if (pass.isCancelled()) return 'cancelled';

	// A new file that was not read may be a missing track that moved, so the next scan decides.
	if (unreadNewFileCount > 0) await hideTracks(pass, plan.unlocatedPaths);
	else await resolveMissingTracks(pass, plan.unlocatedPaths);

	await addNewDirectoryArt(pass);
	await pass.storageMutex.runExclusive(() => pass.artwork.deleteUnreferencedImages());
	await pass.sql.runTransaction((transaction) => updateLastScannedAt(transaction, Date.now()));
	return 'completed';
}

/** A revoked permission or failed listing hides the local tracks until a later scan succeeds. */
async function listMediaFiles(options: PassOptions): Promise<MediaFile[]> {
	try {
		await options.requireReadAccess();
		return await options.storage.listMediaFiles();
	} catch (error) {
		const changedRowCount = await options.sql.runTransaction(markLocalTracksUnavailable);
		if (changedRowCount > 0) await options.reporter.reportChange('trackVisibility');
		throw error;
	}
}

async function updateAvailability({ sql, reporter }: ScanPass, plan: ScanPlan): Promise<void> {
	const changedRowCount = await sql.runTransaction(async (transaction) => {
		await relocateTracks(transaction, plan.caseRenames);
		const restoredCount = await setTracksAvailable(transaction, plan.restoredPaths, true);
		const hiddenCount = await setTracksAvailable(transaction, plan.unavailablePaths, false);
		const membershipCount = await syncLibraryMembership(transaction);
		return plan.caseRenames.length + restoredCount + hiddenCount + membershipCount;
	});
	if (changedRowCount > 0) await reporter.reportChange('tracks', 'trackVisibility');
}

async function hideTracks({ sql, reporter }: ScanPass, paths: readonly string[]): Promise<void> {
	const hiddenCount = await sql.runTransaction((transaction) =>
		setTracksAvailable(transaction, paths, false)
	);
	if (hiddenCount > 0) await reporter.reportChange('trackVisibility');
}

async function addNewDirectoryArt(pass: ScanPass): Promise<void> {
	const { sql, directoryCache, reporter } = pass;
	for (const directoryPath of await getDirectoriesWithoutArt(sql)) {
		if (pass.isCancelled()) return;
		await yieldToEventLoop(sql);
		const artPath = await directoryCache.getArtPath(directoryPath);
		if (!artPath) continue;
		await sql.runTransaction((transaction) =>
			updateDirectoryArt(transaction, directoryPath, artPath)
		);
		await reporter.reportChange('tracks');
	}
}
