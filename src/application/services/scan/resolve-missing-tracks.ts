import { listJournaledPaths } from '@/src/database/repositories/file-journal-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import {
	deleteMoveCandidates,
	getCandidateFingerprints,
	getFingerprints,
	getPossibleMoveSources,
	mergeMovedTracks,
} from '@/src/database/tracks/moved-track-repository';
import { deleteTracks } from '@/src/database/tracks/track-index-repository';
import { isWithinDirectory } from '@/src/domain/path';
import { matchMovedTracks } from '@/src/domain/scan/moved-tracks';

import { probeFile } from './probe-file';
import type { ScanPass } from './scan-pass';

interface AbsenceCheck {
	readonly missingPaths: readonly string[];
	/** Files that were neither found nor confirmed absent, such as those on an ejected volume. */
	readonly unverifiedPaths: readonly string[];
}

/**
 * Ends a complete scan: a track whose file is confirmed absent follows the file to its new path, or
 * is removed. Holds the storage mutex, so no file is half moved by the app while it is checked.
 */
export function resolveMissingTracks(
	pass: ScanPass,
	unlocatedPaths: readonly string[]
): Promise<void> {
	const { sql, storageMutex, reporter } = pass;
	return storageMutex.runExclusive(async () => {
		// For a while after a move, the media index can list both the old and the new path.
		const suspectPaths = new Set([...unlocatedPaths, ...(await getPossibleMoveSources(sql))]);
		const { missingPaths, unverifiedPaths } = await confirmAbsence(pass, suspectPaths);
		// Without the permission, Android reports existing files as absent.
		if (missingPaths.length > 0) await pass.requireReadAccess();

		const { movedCount, removedCount } = await sql.runTransaction(async (transaction) => {
			const counts = await relinkOrDeleteTracks(transaction, missingPaths);
			await deleteMoveCandidates(transaction, unverifiedPaths);
			return counts;
		});
		reporter.addToCount('movedCount', movedCount);
		reporter.addToCount('removedCount', removedCount);
		if (movedCount + removedCount > 0) {
			await reporter.reportChange('tracks', 'trackVisibility', 'playlists', 'eqProfiles');
		}
	});
}

async function confirmAbsence(pass: ScanPass, paths: ReadonlySet<string>): Promise<AbsenceCheck> {
	// The file of an unfinished operation may exist under a backup name.
	const journaledPaths = await listJournaledPaths(pass.sql);
	const missingPaths: string[] = [];
	const unverifiedPaths: string[] = [];

	for (const path of paths) {
		if (journaledPaths.some((journaledPath) => isWithinDirectory(path, journaledPath)))
			continue;
		const { status } = await probeFile(pass, path);
		if (status === 'absent') missingPaths.push(path);
		else if (status !== 'present') unverifiedPaths.push(path);
	}
	return { missingPaths, unverifiedPaths };
}

async function relinkOrDeleteTracks(
	transaction: SqlTransaction,
	missingPaths: readonly string[]
): Promise<{ movedCount: number; removedCount: number }> {
	if (missingPaths.length === 0) return { movedCount: 0, removedCount: 0 };

	const missingPathSet = new Set(missingPaths);
	const missingTracks = await getFingerprints(transaction, missingPaths);
	const candidates = await getCandidateFingerprints(transaction);
	const newTracks = candidates.filter(({ uri }) => !missingPathSet.has(uri));
	const moves = matchMovedTracks(missingTracks, newTracks);

	await mergeMovedTracks(transaction, moves);
	await deleteTracks(transaction, missingPaths);
	return { movedCount: moves.length, removedCount: missingTracks.length - moves.length };
}
