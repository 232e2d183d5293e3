import type { ServiceContext } from '@/src/application/service-context';
import type { FileJournal } from '@/src/application/services/files/file-journal';
import { runFileBatch } from '@/src/application/services/files/run-file-batch';
import { insertBlacklistEntries } from '@/src/database/blacklist/blacklist-repository';
import {
	listBlacklistedTrackIds,
	listCloudTitles,
	listEditableDirectories,
	listLocalPaths,
} from '@/src/database/tags/tag-selection-queries';
import type { FileOperationOptions } from '@/src/domain/files/file-operation';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { tagEditsSchema } from '@/src/domain/tags/tag-schema';
import type { TagSaveResult } from '@/src/domain/tags/tag-selection';

import { createRetaggedBytes, REFUSAL_REASONS, type RetagDependencies } from './retag-file';

export type SaveDependencies = RetagDependencies &
	Pick<ServiceContext, 'sql' | 'changes'> & { readonly fileJournal: FileJournal };

export async function saveTags(
	dependencies: SaveDependencies,
	trackIds: readonly string[],
	edits: TagEdits,
	options?: FileOperationOptions
): Promise<TagSaveResult> {
	const { sql, changes, fileJournal } = dependencies;
	const validEdits = tagEditsSchema.parse(edits);
	const directoryPaths = await listEditableDirectories(sql, trackIds);
	const blacklistedIds = await listBlacklistedTrackIds(sql, directoryPaths);
	const cloudTitles = await listCloudTitles(sql, trackIds);
	const tasks = (await listLocalPaths(sql, trackIds)).map((path) => ({
		path,
		run: () =>
			fileJournal.replaceFileContents(path, () =>
				createRetaggedBytes(dependencies, path, validEdits)
			),
	}));

	const result = await runFileBatch(changes, tasks, options);

	const cloudFailures = cloudTitles.map((name) => ({ name, reason: REFUSAL_REASONS.cloud }));
	return {
		...result,
		failures: [...result.failures, ...cloudFailures],
		hiddenTrackCount: await reconcileBlacklist(dependencies, directoryPaths, blacklistedIds),
	};
}

/**
 * A retag can change the inferred album artist of a hidden track in the same directory, so that
 * its blacklist entry no longer matches. This hides such tracks again, by id, and resolves with
 * the number of tracks that are newly blacklisted.
 */
async function reconcileBlacklist(
	{ sql, changes }: SaveDependencies,
	directoryPaths: readonly string[],
	previousIds: readonly string[]
): Promise<number> {
	const currentIds = new Set(await listBlacklistedTrackIds(sql, directoryPaths));
	const unmatchedIds = previousIds.filter((trackId) => !currentIds.has(trackId));
	if (unmatchedIds.length > 0) {
		await sql.runTransaction((transaction) =>
			insertBlacklistEntries(transaction, { type: 'track', keys: unmatchedIds })
		);
		await changes.publish('trackVisibility');
	}
	return currentIds.size + unmatchedIds.length - previousIds.length;
}
