import { commitInBatches } from '@/src/application/commit-in-batches';
import { listJournaledPaths } from '@/src/database/files/file-journal-repository';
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

const CHANGE_TOPICS = ['tracks', 'trackVisibility', 'playlists', 'eqProfiles'] as const;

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
	const { sql, storageMutex } = pass;
	return storageMutex.runExclusive(async () => {
		// For a while after a move, the media index can list both the old and the new path.
		const suspectPaths = new Set([...unlocatedPaths, ...(await getPossibleMoveSources(sql))]);
		const { missingPaths, unverifiedPaths } = await confirmAbsence(pass, suspectPaths);
		if (missingPaths.length > 0) {
			// Without the permission, Android reports existing files as absent.
			await pass.requireReadAccess();
			await relinkOrDeleteTracks(pass, missingPaths);
		}
		// Last, so that the next scan can still match the moves that an interruption left over.
		await sql.runTransaction((transaction) =>
			deleteMoveCandidates(transaction, unverifiedPaths)
		);
	});
}

async function confirmAbsence(pass: ScanPass, paths: ReadonlySet<string>): Promise<AbsenceCheck> {
	// The file of an unfinished operation may exist under a backup name.
	const journaledPaths = await listJournaledPaths(pass.sql);
	const missingPaths: string[] = [];
	const unverifiedPaths: string[] = [];

	for (const path of paths) {
		if (journaledPaths.some((journaledPath) => isWithinDirectory(path, journaledPath))) {
			unverifiedPaths.push(path);
			continue;
		}
		const { status } = await probeFile(pass, path);
		if (status === 'absent') missingPaths.push(path);
		else if (status !== 'present') unverifiedPaths.push(path);
	}
	return { missingPaths, unverifiedPaths };
}

async function relinkOrDeleteTracks(
	pass: ScanPass,
	missingPaths: readonly string[]
): Promise<void> {
	const { sql, reporter } = pass;
	const missingPathSet = new Set(missingPaths);
	const candidates = await getCandidateFingerprints(sql);
	const newTracks = candidates.filter(({ uri }) => !missingPathSet.has(uri));
	const missingTracks = await getFingerprints(sql, missingPaths);
	const moves = matchMovedTracks(missingTracks, newTracks);

	await commitInBatches(pass, moves, CHANGE_TOPICS, mergeMovedTracks);
	reporter.addToCount('movedCount', moves.length);

	const movedPaths = new Set(moves.map(({ oldPath }) => oldPath));
	const removedPaths = missingTracks.map(({ uri }) => uri).filter((uri) => !movedPaths.has(uri));
	await commitInBatches(pass, removedPaths, CHANGE_TOPICS, deleteTracks);
	reporter.addToCount('removedCount', removedPaths.length);
}
