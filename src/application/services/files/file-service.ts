import type { CatalogService } from '@/src/application/services/catalog/catalog-service';
import type { LibraryService } from '@/src/application/services/libraries/library-service';
import type { ScanService } from '@/src/application/services/scan/scan-service';
import type { CollectionRef } from '@/src/domain/collection';
import { FileValidationError } from '@/src/domain/files/failure-reason';
import type { DirectoryListing, FileRoot } from '@/src/domain/files/file-entry';
import { preserveAudioExtension, validateEntryName } from '@/src/domain/files/file-name';
import type {
	DeletePlan,
	FileClipboard,
	FileOperationOptions,
	FileOperationResult,
	PasteOptions,
	TrackDeletePlan,
} from '@/src/domain/files/file-operation';
import { getFileName, joinPath } from '@/src/domain/path';

import { deleteFiles, planEntryDelete, planTrackDelete } from './delete-files';
import { FILE_CHANGE_TOPICS } from './file-journal';
import { getDirectoryListing, listRoots, listVisibleChildren } from './list-entries';
import { pasteFiles, type PasteDependencies } from './paste-files';
import { requireEntry } from './storage-checks';
import { findUngrantedDirectory, requireWriteAccess } from './write-access';

export interface FileService {
	listRoots(): Promise<FileRoot[]>;
	/** Omits dot files. */
	listDirectory(path: string): Promise<DirectoryListing>;
	countEntries(directoryPath: string): Promise<number>;
	/** Returns the volume's name for a volume's root. */
	getDirectoryName(directoryPath: string): Promise<string>;
	createDirectory(parentPath: string, name: string): Promise<void>;
	renameEntry(path: string, newName: string): Promise<void>;
	pasteFiles(
		clipboard: FileClipboard,
		directoryPath: string,
		options: PasteOptions
	): Promise<FileOperationResult>;
	planEntryDelete(paths: readonly string[]): Promise<DeletePlan>;
	planTrackDelete(collection: CollectionRef): Promise<TrackDeletePlan>;
	deleteFiles(plan: DeletePlan, options?: FileOperationOptions): Promise<FileOperationResult>;
	/** Returns the directory to pass to `requestWriteAccess`, or null when no request would help. */
	findUngrantedDirectory(directoryPaths: readonly string[]): Promise<string | null>;
	/** Resolves with true when the user granted a tree that covers `directoryPath`. */
	requestWriteAccess(directoryPath: string): Promise<boolean>;
}

type FileServiceDependencies = PasteDependencies & {
	readonly catalog: Pick<CatalogService, 'getTrackIds'>;
	readonly libraries: Pick<LibraryService, 'getActiveLibrary'>;
	readonly scan: Pick<ScanService, 'store' | 'rescanInBackground'>;
};

export function createFileService(dependencies: FileServiceDependencies): FileService {
	const { catalog, changes, fileJournal, libraries, permissions, scan, sql, storage } =
		dependencies;
	const getRootPaths = (): readonly string[] => libraries.getActiveLibrary().directories;

	/** Moving a directory would otherwise separate a pending entry from its intermediate files. */
	async function runAfterRecovery<Result>(change: () => Promise<Result>): Promise<Result> {
		await fileJournal.recoverOperations();
		return change();
	}

	return {
		listRoots: () => listRoots(storage, getRootPaths()),
		listDirectory: (path) => getDirectoryListing(dependencies, path),
		countEntries: async (path) => (await listVisibleChildren(storage, path)).length,
		async getDirectoryName(path) {
			const volumes = await storage.getVolumes();
			return volumes.find(({ rootPath }) => rootPath === path)?.name ?? getFileName(path);
		},

		async createDirectory(parentPath, name) {
			requireValidName(name);
			await requireWriteAccess(permissions, parentPath);
			await storage.createDirectory(joinPath(parentPath, name));
			await changes.publish('files');
		},
		async renameEntry(path, name) {
			requireValidName(name);
			const newName = preserveAudioExtension(await requireEntry(storage, path), name);
			requireValidName(newName);
			if (newName === getFileName(path)) return;
			try {
				await runAfterRecovery(() => fileJournal.renameEntry(path, newName));
				// A running scan has listed the old name, so it needs another pass.
				if (scan.store.getState().progress) scan.rescanInBackground();
			} finally {
				await changes.publish(...FILE_CHANGE_TOPICS);
			}
		},
		pasteFiles: (clipboard, path, options) =>
			runAfterRecovery(() => pasteFiles(dependencies, clipboard, path, options)),

		planEntryDelete: (paths) => planEntryDelete(storage, paths),
		planTrackDelete: async (collection) =>
			planTrackDelete(sql, await catalog.getTrackIds(collection)),
		deleteFiles: (plan, options) =>
			runAfterRecovery(() => deleteFiles(dependencies, plan, options)),

		findUngrantedDirectory: (paths) =>
			findUngrantedDirectory(permissions, getRootPaths(), paths),
		async requestWriteAccess(directoryPath) {
			const access = await permissions.requestWriteAccess(directoryPath);
			await fileJournal.recoverOperations();
			await changes.publish('files');
			return access === 'granted';
		},
	};
}

function requireValidName(name: string): void {
	const nameError = validateEntryName(name);
	if (nameError) throw new FileValidationError(nameError);
}
