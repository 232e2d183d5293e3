import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChangeTopic } from '@/src/application/change-notifier';
import type { ServiceContext } from '@/src/application/service-context';
import {
	deleteLibraryRow,
	getLibraries,
	insertLibrary,
	updateActiveLibrary,
	updateLibraryName,
	updateLibrarySelection,
} from '@/src/database/libraries/library-repository';
import {
	countTracksByLibrary,
	syncLibraryMembership,
} from '@/src/database/libraries/membership-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import { createId } from '@/src/domain/id';
import { buildDirectoryTree, type DirectoryNode } from '@/src/domain/libraries/directory-tree';
import {
	DEFAULT_LIBRARY_NAME,
	getLibraryNameError,
	libraryNameSchema,
	selectActiveLibrary,
	type Library,
} from '@/src/domain/libraries/library';
import { isScannablePath } from '@/src/domain/scan/listing-rules';
import type { StorageVolume } from '@/src/domain/storage';

export interface LibraryState {
	/** Oldest first. After `start` there is always exactly one active library. */
	readonly libraries: readonly Library[];
}

export interface LibraryService {
	/** Reloaded whenever a service publishes the `libraries` topic. */
	readonly store: StoreApi<LibraryState>;
	start(): Promise<void>;
	reloadLibraries(): Promise<void>;
	getActiveLibrary(): Library;
	getVolumes(): Promise<StorageVolume[]>;
	/** Resolves with the number of playable local tracks by library id. */
	getTrackCounts(): Promise<Record<string, number>>;
	/** Resolves with the directories that the picker offers for a library. */
	getDirectoryTree(libraryId: string): Promise<DirectoryNode[]>;
	/** Creates an inactive library without directories. */
	createLibrary(name: string): Promise<Library>;
	renameLibrary(libraryId: string, name: string): Promise<void>;
	/** Keeps every file and track row. Rejects for the only library. */
	deleteLibrary(libraryId: string): Promise<void>;
	setActiveLibrary(libraryId: string): Promise<void>;
	/** Hides the tracks of removed directories at once. Added directories need a scan. */
	setDirectories(
		libraryId: string,
		directories: readonly string[],
		excludedDirectories?: readonly string[]
	): Promise<void>;
}

type LibraryDependencies = Pick<ServiceContext, 'sql' | 'changes' | 'storage'>;

export function createLibraryService({
	sql,
	changes,
	storage,
}: LibraryDependencies): LibraryService {
	const store = createStore<LibraryState>(() => ({ libraries: [] }));

	async function reloadLibraries(): Promise<void> {
		// Outside a transaction, the read could see a library switch half done.
		store.setState({ libraries: await sql.runTransaction(getLibraries) });
	}

	function getLibrary(libraryId: string): Library {
		const library = store.getState().libraries.find(({ id }) => id === libraryId);
		if (!library) throw new Error(`No library exists for libraryId ${libraryId}`);
		return library;
	}

	async function commitChange(
		writeChange: (transaction: SqlTransaction) => Promise<void>,
		...otherTopics: ChangeTopic[]
	): Promise<void> {
		await sql.runTransaction(writeChange);
		await changes.publish('libraries', ...otherTopics);
	}

	return {
		store,
		reloadLibraries,
		async start() {
			await sql.runTransaction(createDefaultLibrary);
			await reloadLibraries();
			changes.subscribe((topics) =>
				topics.includes('libraries') ? reloadLibraries() : undefined
			);
		},
		getActiveLibrary: () => selectActiveLibrary(store.getState().libraries),
		getVolumes: () => storage.getVolumes(),
		getTrackCounts: () => countTracksByLibrary(sql),
		async getDirectoryTree(libraryId) {
			const [volumes, files] = await Promise.all([
				storage.getVolumes(),
				storage.listMediaFiles(),
			]);
			const filePaths = files.map((file) => file.path).filter(isScannablePath);
			return buildDirectoryTree(volumes, filePaths, getLibrary(libraryId).directories);
		},
		async createLibrary(name) {
			const id = createId();
			await commitChange(async (transaction) => {
				const validName = await parseLibraryName(transaction, id, name);
				await insertLibrary(transaction, { id, name: validName, createdAt: Date.now() });
			});
			return getLibrary(id);
		},
		renameLibrary: (libraryId, name) =>
			commitChange(async (transaction) => {
				const validName = await parseLibraryName(transaction, libraryId, name);
				await updateLibraryName(transaction, libraryId, validName);
			}),
		deleteLibrary: (libraryId) =>
			commitChange((transaction) => deleteLibrary(transaction, libraryId), 'trackVisibility'),
		async setActiveLibrary(libraryId) {
			if (getLibrary(libraryId).isActive) return;
			await commitChange(
				(transaction) => updateActiveLibrary(transaction, libraryId),
				'trackVisibility'
			);
		},
		setDirectories: (libraryId, directories, excludedDirectories) =>
			commitChange(async (transaction) => {
				await updateLibrarySelection(transaction, libraryId, {
					directories,
					excludedDirectories:
						excludedDirectories ?? getLibrary(libraryId).excludedDirectories,
				});
				await syncLibraryMembership(transaction);
			}, 'trackVisibility'),
	};
}

/** Names must be unique: a backup identifies libraries by name, and a duplicate invalidates it. */
async function parseLibraryName(
	transaction: SqlTransaction,
	libraryId: string,
	name: string
): Promise<string> {
	const nameError = getLibraryNameError(name, await getOtherLibraries(transaction, libraryId));
	if (nameError) throw new Error(`name "${name}" is invalid: ${nameError}`);
	return libraryNameSchema.parse(name);
}

async function getOtherLibraries(
	transaction: SqlTransaction,
	libraryId: string
): Promise<Library[]> {
	return (await getLibraries(transaction)).filter(({ id }) => id !== libraryId);
}

async function createDefaultLibrary(transaction: SqlTransaction): Promise<void> {
	if ((await getLibraries(transaction)).length > 0) return;
	const id = createId();
	await insertLibrary(transaction, { id, name: DEFAULT_LIBRARY_NAME, createdAt: Date.now() });
	await updateActiveLibrary(transaction, id);
}

async function deleteLibrary(transaction: SqlTransaction, libraryId: string): Promise<void> {
	const otherLibraries = await getOtherLibraries(transaction, libraryId);
	const [oldestLibrary] = otherLibraries;
	if (!oldestLibrary) throw new Error(`libraryId ${libraryId} is the only library`);

	if (!otherLibraries.some((library) => library.isActive)) {
		await updateActiveLibrary(transaction, oldestLibrary.id);
	}
	await deleteLibraryRow(transaction, libraryId);
	await syncLibraryMembership(transaction);
}
