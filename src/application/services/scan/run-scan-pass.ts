import { commitInBatches } from '@/src/application/commit-in-batches';
import type { MediaFile } from '@/src/application/ports/file-storage';
import { refreshAllGroups } from '@/src/application/services/catalog/refresh-groups';
import { updateLastScannedAt } from '@/src/database/libraries/library-repository';
import { syncLibraryMembership } from '@/src/database/libraries/membership-repository';
import { getAvailableLocalPaths } from '@/src/database/tracks/scan-repository';
import { relocateTracks, setTracksAvailable } from '@/src/database/tracks/track-index-repository';

import { createDirectoryCache } from './directory-cache';
import { indexChangedFiles } from './index-changed-files';
import { planScan, type ScanPlan } from './plan-scan';
import { refreshDirectoryArt } from './refresh-directory-art';
import { resolveMissingTracks } from './resolve-missing-tracks';
import type { ScanPass } from './scan-pass';

type PassOptions = Omit<ScanPass, 'directoryCache'>;

/** Brings the track index up to date with the directories of all libraries. */
export async function runScanPass(options: PassOptions): Promise<'completed' | 'cancelled'> {
	const mediaFiles = await listMediaFiles(options);
	const pass = { ...options, directoryCache: await createDirectoryCache(options) };
	const plan = await planScan(pass, mediaFiles);
	await updateAvailability(pass, plan);
	const isFullPass = pass.kind !== 'incremental';
	if (isFullPass) await syncAllMemberships(pass);

	const unreadNewFileCount = await pass.sql.runBulkWrite(() =>
		indexChangedFiles(pass, plan.changedFiles)
	);
	if (pass.isCancelled()) return 'cancelled';

	// A new file that was not read may be a missing track that moved, so the next scan decides.
	if (unreadNewFileCount > 0) await hideTracks(pass, plan.unlocatedPaths);
	else await resolveMissingTracks(pass, plan.unlocatedPaths);

	if (isFullPass) {
		await refreshDirectoryArt(pass);
		await pass.storageMutex.runExclusive(() => pass.artwork.deleteUnreferencedImages());
	}
	await pass.sql.runTransaction((transaction) => updateLastScannedAt(transaction, Date.now()));
	const hasChanges = Object.values(plan).some((items) => items.length > 0);
	if (hasChanges) await refreshAllGroups(pass.sql);
	return 'completed';
}

/** A revoked permission or failed listing hides the local tracks until a later scan succeeds. */
async function listMediaFiles(options: PassOptions): Promise<MediaFile[]> {
	try {
		await options.requireReadAccess();
		return await options.storage.listMediaFiles();
	} catch (error) {
		await hideTracks(options, await getAvailableLocalPaths(options.sql));
		throw error;
	}
}

async function updateAvailability(pass: ScanPass, plan: ScanPlan): Promise<void> {
	const topics = ['tracks', 'trackVisibility'] as const;
	await commitInBatches(pass, plan.caseRenames, topics, relocateTracks);
	await commitInBatches(pass, plan.restoredPaths, topics, async (transaction, paths) => {
		await setTracksAvailable(transaction, paths, true);
		await syncLibraryMembership(transaction, paths);
	});
	await hideTracks(pass, plan.unavailablePaths);
}

async function syncAllMemberships({ sql, reporter }: ScanPass): Promise<void> {
	const changedRowCount = await sql.runTransaction(syncLibraryMembership);
	if (changedRowCount > 0) await reporter.reportChange('tracks', 'trackVisibility');
}

function hideTracks(options: PassOptions, paths: readonly string[]): Promise<void> {
	return commitInBatches(options, paths, ['trackVisibility'], (transaction, batch) =>
		setTracksAvailable(transaction, batch, false)
	);
}
