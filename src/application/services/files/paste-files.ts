import type { ServiceContext } from '@/src/application/service-context';
import type {
	ConflictResolution,
	FileClipboard,
	FileOperationResult,
	PasteOptions,
} from '@/src/domain/files/file-operation';
import { getParentPath } from '@/src/domain/path';

import { deleteEmptyDirectories, type DeleteDependencies } from './delete-files';
import { copyLibraryDirectory } from './library-directories';
import { planPaste, type PasteItem } from './plan-paste';
import { runFileBatch, type FileTask } from './run-file-batch';
import { requireWriteAccess } from './write-access';

export type PasteDependencies = DeleteDependencies & Pick<ServiceContext, 'permissions'>;

const CANCELLED_RESULT: FileOperationResult = {
	completedCount: 0,
	skippedCount: 0,
	failures: [],
	isCancelled: true,
};

/** Resolves every name conflict before the first change, so no transfer waits for a prompt. */
export async function pasteFiles(
	dependencies: PasteDependencies,
	{ mode, paths }: FileClipboard,
	destinationDirectory: string,
	options: PasteOptions
): Promise<FileOperationResult> {
	const { changes, permissions, storage } = dependencies;
	await requireWriteAccess(permissions, destinationDirectory);
	const plan = await planPaste(storage, paths, destinationDirectory);
	const files = options.signal?.aborted ? null : await resolveConflicts(plan.files, options);
	if (!files) return CANCELLED_RESULT;

	const directoryResult = await runFileBatch(
		changes,
		plan.directories.map((item) => createDirectoryTask(dependencies, mode, item))
	);
	const fileResult = await runFileBatch(
		changes,
		files.map((item) => createTransferTask(dependencies, mode, item)),
		options
	);
	const obsoletePaths =
		directoryResult.failures.length === 0
			? listObsoleteDirectories(plan.directories, mode, fileResult)
			: [];
	const cleanupFailures = await deleteEmptyDirectories(dependencies, obsoletePaths.reverse());

	return {
		...fileResult,
		skippedCount: plan.files.length - files.length,
		failures: [
			...plan.failures,
			...directoryResult.failures,
			...fileResult.failures,
			...cleanupFailures,
		],
	};
}

/** Lists the directories that a cancelled paste has created, or that a finished move has left. */
function listObsoleteDirectories(
	directories: readonly PasteItem[],
	mode: FileClipboard['mode'],
	{ isCancelled }: FileOperationResult
): string[] {
	if (isCancelled) {
		return directories.filter(({ existing }) => !existing).map((item) => item.destinationPath);
	}
	return mode === 'move' ? directories.map(({ source }) => source.path) : [];
}

/** Returns the items that are not skipped, or null when the user cancels. */
async function resolveConflicts(
	items: readonly PasteItem[],
	{ resolveConflict }: PasteOptions
): Promise<PasteItem[] | null> {
	const acceptedItems: PasteItem[] = [];
	let remainingCount = items.filter(({ existing }) => existing).length;
	let resolution: ConflictResolution | undefined;

	for (const item of items) {
		const { source, existing } = item;
		if (existing) {
			remainingCount -= 1;
			if (!resolution?.isAppliedToAll) {
				resolution = await resolveConflict({ source, existing, remainingCount });
			}
			if (resolution.action === 'cancel') return null;
			if (resolution.action === 'skip') continue;
		}
		acceptedItems.push(item);
	}
	return acceptedItems;
}

function createDirectoryTask(
	{ sql, storage }: PasteDependencies,
	mode: FileClipboard['mode'],
	item: PasteItem
): FileTask {
	return {
		path: item.source.path,
		async run() {
			if (!item.existing) await storage.createDirectory(item.destinationPath);
			if (mode === 'move') await copyLibraryDirectory(sql, item);
		},
	};
}

function createTransferTask(
	{ fileJournal, permissions }: PasteDependencies,
	mode: FileClipboard['mode'],
	{ source, destinationPath, existing }: PasteItem
): FileTask {
	return {
		path: source.path,
		async run() {
			// A move whose source cannot be deleted would leave a duplicate.
			if (mode === 'move') await requireWriteAccess(permissions, getParentPath(source.path));
			await fileJournal.transferFile({
				operation: mode,
				sourcePath: source.path,
				destinationPath,
				isReplacing: existing !== null,
			});
		},
	};
}
