import type { FileStorage } from '@/src/application/ports/file-storage';
import type { ServiceContext } from '@/src/application/service-context';
import { listPlayableFilesById } from '@/src/database/files/file-track-repository';
import type { SqlReader } from '@/src/database/sql-client';
import type {
	DeletePlan,
	FileFailure,
	FileOperationOptions,
	FileOperationResult,
	TrackDeletePlan,
} from '@/src/domain/files/file-operation';
import type { FileInfo } from '@/src/domain/storage';

import type { FileJournal } from './file-journal';
import { removeLibraryDirectory } from './library-directories';
import { runFileBatch } from './run-file-batch';
import { requireEntry } from './storage-checks';

export type DeleteDependencies = Pick<ServiceContext, 'changes' | 'sql' | 'storage'> & {
	readonly fileJournal: FileJournal;
};

export async function planEntryDelete(
	storage: FileStorage,
	paths: readonly string[]
): Promise<DeletePlan> {
	const filePaths: string[] = [];
	const directoryPaths: string[] = [];
	let sizeBytes = 0;

	async function addEntry(entry: FileInfo): Promise<void> {
		if (entry.isDirectory) {
			for (const child of await storage.listDirectory(entry.path)) await addEntry(child);
			directoryPaths.push(entry.path);
		} else {
			filePaths.push(entry.path);
			sizeBytes += entry.sizeBytes;
		}
	}

	for (const path of paths) await addEntry(await requireEntry(storage, path));
	return { filePaths, directoryPaths, sizeBytes };
}

/** Omits cloud and hidden tracks, and counts a repeated track once. */
export async function planTrackDelete(
	sql: SqlReader,
	trackIds: readonly string[]
): Promise<TrackDeletePlan> {
	const tracks = await listPlayableFilesById(sql, trackIds);
	const localTracks = tracks.filter(({ source }) => source === 'local');
	return {
		filePaths: localTracks.map(({ uri }) => uri),
		directoryPaths: [],
		sizeBytes: localTracks.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
		cloudTrackCount: tracks.length - localTracks.length,
	};
}

export async function deleteFiles(
	dependencies: DeleteDependencies,
	plan: DeletePlan,
	options?: FileOperationOptions
): Promise<FileOperationResult> {
	const { changes, fileJournal } = dependencies;
	const tasks = plan.filePaths.map((path) => ({ path, run: () => fileJournal.deleteFile(path) }));
	const result = await runFileBatch(changes, tasks, options);
	if (result.isCancelled) return result;

	const directoryFailures = await deleteEmptyDirectories(dependencies, plan.directoryPaths);
	return { ...result, failures: [...result.failures, ...directoryFailures] };
}

/** Keeps each directory that still has an entry. Children must precede their parents. */
export async function deleteEmptyDirectories(
	{ changes, sql, storage }: DeleteDependencies,
	directoryPaths: readonly string[]
): Promise<readonly FileFailure[]> {
	async function deleteIfEmpty(directoryPath: string): Promise<void> {
		const children = await storage.listDirectory(directoryPath);
		if (children.length > 0) return;
		await storage.deleteEntry(directoryPath);
		await removeLibraryDirectory(sql, directoryPath);
	}

	const tasks = directoryPaths.map((path) => ({ path, run: () => deleteIfEmpty(path) }));
	return (await runFileBatch(changes, tasks)).failures;
}
