import type { FileStorage } from '@/src/application/ports/file-storage';
import { isSupportedAudioPath } from '@/src/domain/audio-format';
import { FileValidationError, toFileFailure } from '@/src/domain/files/failure-reason';
import type { FileFailure } from '@/src/domain/files/file-operation';
import {
	getFileName,
	getPathKey,
	isSamePath,
	isWithinDirectory,
	joinPath,
} from '@/src/domain/path';
import type { FileInfo } from '@/src/domain/storage';

import { requireEntry } from './storage-checks';

export interface PasteItem {
	readonly source: FileInfo;
	readonly destinationPath: string;
	readonly existing: FileInfo | null;
}

export interface PastePlan {
	/** Parents precede their children. */
	readonly directories: PasteItem[];
	readonly files: PasteItem[];
	readonly failures: FileFailure[];
}

/** Maps every entry within `sourcePaths` to its destination. Directories of one name merge. */
export async function planPaste(
	storage: FileStorage,
	sourcePaths: readonly string[],
	destinationDirectory: string
): Promise<PastePlan> {
	const plan: PastePlan = { directories: [], files: [], failures: [] };
	const sourceKeys = new Set(sourcePaths.map(getPathKey));

	async function addItem(item: PasteItem): Promise<void> {
		try {
			validateItem(item, sourceKeys);
			if (item.source.isDirectory) await addDirectory(item);
			else plan.files.push(item);
		} catch (error) {
			plan.failures.push(toFileFailure(item.source.path, error));
		}
	}

	async function addDirectory(item: PasteItem): Promise<void> {
		const children = await storage.listDirectory(item.source.path);
		const existingEntries = item.existing
			? await storage.listDirectory(item.destinationPath)
			: [];
		plan.directories.push(item);
		for (const child of createItems(children, item.destinationPath, existingEntries)) {
			await addItem(child);
		}
	}

	const sources: FileInfo[] = [];
	for (const path of sourcePaths) {
		try {
			sources.push(await requireEntry(storage, path));
		} catch (error) {
			plan.failures.push(toFileFailure(path, error));
		}
	}
	const existingEntries = await storage.listDirectory(destinationDirectory);
	for (const item of createItems(sources, destinationDirectory, existingEntries)) {
		await addItem(item);
	}
	return plan;
}

/**
 * Covers and `.nomedia` files come first, because indexing a track reads them. Subdirectories come
 * last, so that an interrupted move splits the files of at most one directory.
 */
function sortForTransfer(entries: readonly FileInfo[]): FileInfo[] {
	const files = entries.filter(({ isDirectory }) => !isDirectory);
	return [
		...files.filter(({ path }) => !isSupportedAudioPath(path)),
		...files.filter(({ path }) => isSupportedAudioPath(path)),
		...entries.filter(({ isDirectory }) => isDirectory),
	];
}

function createItems(
	sources: readonly FileInfo[],
	directoryPath: string,
	existingEntries: readonly FileInfo[]
): PasteItem[] {
	const existingByKey = new Map(existingEntries.map((entry) => [getPathKey(entry.path), entry]));
	return sortForTransfer(sources).map((source) => {
		const path = joinPath(directoryPath, getFileName(source.path));
		const existing = existingByKey.get(getPathKey(path)) ?? null;
		return { source, destinationPath: existing?.path ?? path, existing };
	});
}

function validateItem(
	{ source, destinationPath, existing }: PasteItem,
	sourceKeys: ReadonlySet<string>
): void {
	if (isSamePath(source.path, destinationPath)) {
		throw new FileValidationError('It is already in this folder.');
	}
	// A merge can also lead back into a source: pasting A/A beside A maps A/A/A onto A/A.
	if (
		isWithinDirectory(destinationPath, source.path) ||
		sourceKeys.has(getPathKey(destinationPath))
	) {
		throw new FileValidationError("A folder can't be pasted into itself.");
	}
	if (existing && existing.isDirectory !== source.isDirectory) {
		throw new FileValidationError(
			`A ${existing.isDirectory ? 'folder' : 'file'} with this name is already there.`
		);
	}
}
