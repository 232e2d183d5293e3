import type { FileStorage } from '@/src/application/ports/file-storage';
import type { ServiceContext } from '@/src/application/service-context';
import { indexFile } from '@/src/application/services/scan/index-file';
import type { ReadDependencies } from '@/src/application/services/scan/scan-dependencies';
import { deleteJournalEntry } from '@/src/database/files/file-journal-repository';
import { deleteTracks } from '@/src/database/tracks/track-index-repository';
import {
	getBackupPath,
	getTemporaryPath,
	type JournalEntry,
} from '@/src/domain/files/journal-entry';
import { getFileName, getParentPath } from '@/src/domain/path';

import { relocateAndIndexFile, relocateRecords } from './relocate-records';
import { hasEntry } from './storage-checks';
import { requireWriteAccess } from './write-access';

export type SettleDependencies = ReadDependencies & Pick<ServiceContext, 'permissions'>;

/**
 * Removes the entry's intermediate files, makes the database agree with the disk, and deletes the
 * entry. It infers the outcome from the disk and is idempotent, so it runs alike after success,
 * failure and process exit. It never deletes a source.
 */
export async function settleJournalEntry(
	dependencies: SettleDependencies,
	entry: JournalEntry
): Promise<void> {
	// Without a tree grant the intermediate files may be invisible, and would be treated as absent.
	await requireWriteAccess(dependencies.permissions, getParentPath(entry.destinationPath));

	if (entry.operation === 'delete') await settleDelete(dependencies, entry);
	else if (entry.operation === 'rename') await settleRename(dependencies, entry);
	else await settleWrite(dependencies, entry);

	await dependencies.storage.updateMediaIndex([
		...new Set([entry.sourcePath, entry.destinationPath]),
	]);
	await dependencies.sql.runTransaction((transaction) =>
		deleteJournalEntry(transaction, entry.id)
	);
}

async function settleDelete(
	{ sql, storage }: SettleDependencies,
	{ sourcePath }: JournalEntry
): Promise<void> {
	if (await hasEntry(storage, sourcePath)) return;
	await sql.runTransaction((transaction) => deleteTracks(transaction, [sourcePath]));
}

async function settleRename(dependencies: SettleDependencies, entry: JournalEntry): Promise<void> {
	const { storage } = dependencies;
	if (await hasEntry(storage, getBackupPath(entry))) {
		await storage.renameEntry(getBackupPath(entry), getFileName(entry.sourcePath));
	}
	const destination = await storage.getFileInfo(entry.destinationPath);
	if (!destination) return;
	// Only a listing distinguishes two names that differ in letter case.
	const siblings = await storage.listDirectory(getParentPath(entry.sourcePath));
	if (siblings.some(({ path }) => path === entry.sourcePath)) return;

	if (!destination.isDirectory) return relocateAndIndexFile(dependencies, entry);
	await storage.updateMediaIndex(await relocateRecords(dependencies, entry));
}

async function settleWrite(dependencies: SettleDependencies, entry: JournalEntry): Promise<void> {
	const { storage } = dependencies;
	await removeIntermediateFiles(storage, entry);
	if (!(await hasEntry(storage, entry.destinationPath))) return;

	const isMoved = entry.operation === 'move' && !(await hasEntry(storage, entry.sourcePath));
	if (isMoved) await relocateAndIndexFile(dependencies, entry);
	else await indexFile(dependencies, entry.destinationPath);
}

/** The temporary file is deleted last: its presence proves that the commit did not happen. */
async function removeIntermediateFiles(storage: FileStorage, entry: JournalEntry): Promise<void> {
	const hasTemporaryFile = await hasEntry(storage, getTemporaryPath(entry));
	const backupPath = getBackupPath(entry);
	const fileName = getFileName(entry.destinationPath);

	if (await hasEntry(storage, backupPath)) {
		if (!(await hasEntry(storage, entry.destinationPath))) {
			await storage.renameEntry(backupPath, fileName);
		} else if (hasTemporaryFile) {
			// Another app created the destination between the two renames, so both files are kept.
			await storage.renameEntry(backupPath, `Recovered ${fileName}`);
		} else {
			await storage.deleteEntry(backupPath);
		}
	}
	if (hasTemporaryFile) await storage.deleteEntry(getTemporaryPath(entry));
}
