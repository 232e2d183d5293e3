import type { FileStorage } from '@/src/application/ports/file-storage';
import {
	getBackupPath,
	getTemporaryPath,
	type JournalEntry,
} from '@/src/domain/files/journal-entry';
import { getFileName, isSamePath } from '@/src/domain/path';

import { requireEntry, verifyFileSize } from './storage-checks';

// These steps may stop at any call. `settleJournalEntry` cleans up whatever state they leave.

export async function performWrite(
	storage: FileStorage,
	entry: JournalEntry,
	bytes: Uint8Array
): Promise<void> {
	await storage.writeFile(getTemporaryPath(entry), bytes);
	await verifyFileSize(storage, getTemporaryPath(entry), bytes.length);
	await commitTemporaryFile(storage, entry, true);
}

export async function performTransfer(
	storage: FileStorage,
	entry: JournalEntry,
	isReplacing: boolean
): Promise<void> {
	await storage.copyFile(entry.sourcePath, getTemporaryPath(entry));
	// The size is read after the copy, which detects a source that another app is still writing.
	const { sizeBytes } = await requireEntry(storage, entry.sourcePath);
	await verifyFileSize(storage, getTemporaryPath(entry), sizeBytes);
	await commitTemporaryFile(storage, entry, isReplacing);
	if (entry.operation === 'move') await storage.deleteEntry(entry.sourcePath);
}

export async function performRename(storage: FileStorage, entry: JournalEntry): Promise<void> {
	const newName = getFileName(entry.destinationPath);
	if (!isSamePath(entry.sourcePath, entry.destinationPath)) {
		return storage.renameEntry(entry.sourcePath, newName);
	}
	// Storage ignores letter case, so a name that differs only in case collides with the source.
	await storage.renameEntry(entry.sourcePath, getFileName(getBackupPath(entry)));
	await storage.renameEntry(getBackupPath(entry), newName);
}

async function commitTemporaryFile(
	storage: FileStorage,
	entry: JournalEntry,
	isReplacing: boolean
): Promise<void> {
	if (isReplacing) {
		await storage.renameEntry(entry.destinationPath, getFileName(getBackupPath(entry)));
	}
	await storage.renameEntry(getTemporaryPath(entry), getFileName(entry.destinationPath));
}
