import type { ChangeTopic } from '@/src/application/change-notifier';
import type { ServiceContext } from '@/src/application/service-context';
import {
	insertJournalEntry,
	listJournalEntries,
} from '@/src/database/files/file-journal-repository';
import type { JournalEntry } from '@/src/domain/files/journal-entry';
import { createId } from '@/src/domain/id';
import { logError } from '@/src/domain/log-error';
import { getParentPath, isSamePath, joinPath } from '@/src/domain/path';
import { isDiskFullError } from '@/src/domain/scan/disk-full-error';
import { StorageError } from '@/src/domain/storage';

import { performRename, performTransfer, performWrite } from './journal-steps';
import { settleJournalEntry, type SettleDependencies } from './settle-journal-entry';
import { requireEntry } from './storage-checks';
import { requireWriteAccess } from './write-access';

export const FILE_CHANGE_TOPICS: readonly ChangeTopic[] = [
	'files',
	'tracks',
	'trackVisibility',
	'playlists',
	'libraries',
	'eqProfiles',
];

export interface FileTransfer {
	readonly operation: 'copy' | 'move';
	readonly sourcePath: string;
	readonly destinationPath: string;
	/** Without it, an existing destination fails the transfer with `alreadyExists`. */
	readonly isReplacing: boolean;
}

/**
 * Changes one entry at a time under the storage mutex, such that the old or the new file is whole
 * after any failure. See docs/storage.md. The caller of a change publishes `FILE_CHANGE_TOPICS`, so
 * that a batch does not publish for each file.
 */
export interface FileJournal {
	/** `createBytes` runs under the mutex, so the file that it reads is the file that is replaced. */
	replaceFileContents(path: string, createBytes: () => Promise<Uint8Array>): Promise<void>;
	transferFile(transfer: FileTransfer): Promise<void>;
	renameEntry(path: string, newName: string): Promise<void>;
	deleteFile(path: string): Promise<void>;
	/** Settles interrupted operations. One whose storage is unreachable stays for the next call. */
	recoverOperations(): Promise<void>;
}

type FileJournalDependencies = SettleDependencies &
	Pick<ServiceContext, 'changes' | 'storageMutex'>;

export function createFileJournal(dependencies: FileJournalDependencies): FileJournal {
	const { changes, permissions, sql, storage, storageMutex } = dependencies;

	async function trySettleEntry(entry: JournalEntry): Promise<boolean> {
		try {
			await settleJournalEntry(dependencies, entry);
			return true;
		} catch (error) {
			logError(
				`Journal entry stays pending for destinationPath ${entry.destinationPath}`,
				error
			);
			return false;
		}
	}

	async function recordEntry(entry: JournalEntry): Promise<void> {
		try {
			await sql.runTransaction((transaction) => insertJournalEntry(transaction, entry));
		} catch (error) {
			// Deleting frees a full disk. If it is interrupted, the next scan removes the track.
			if (entry.operation !== 'delete' || !isDiskFullError(error)) throw error;
			logError(`Deleting without a journal entry for sourcePath ${entry.sourcePath}`, error);
		}
	}

	async function runJournaled(
		fields: Omit<JournalEntry, 'id'>,
		performSteps: (entry: JournalEntry) => Promise<void>
	): Promise<void> {
		await requireWriteAccess(permissions, getParentPath(fields.destinationPath));
		// Rejects for an ejected volume, where each remaining file of a batch would stay pending.
		await storage.getFileInfo(fields.destinationPath);
		const entry = { ...fields, id: createId() };
		await recordEntry(entry);
		try {
			await performSteps(entry);
		} catch (error) {
			await trySettleEntry(entry);
			throw error;
		}
		// The change is on disk, so settlement gets a second attempt before it is reported as failed.
		if (!(await trySettleEntry(entry))) await settleJournalEntry(dependencies, entry);
	}

	return {
		replaceFileContents: (path, createBytes) =>
			storageMutex.runExclusive(async () => {
				const bytes = await createBytes();
				await runJournaled(
					{ operation: 'write', sourcePath: path, destinationPath: path },
					(entry) => performWrite(storage, entry, bytes)
				);
			}),

		transferFile: ({ isReplacing, ...fields }) =>
			storageMutex.runExclusive(async () => {
				if (isSamePath(fields.sourcePath, fields.destinationPath)) {
					throw new StorageError('alreadyExists', fields.destinationPath);
				}
				// Settlement reads an absent source as a completed move.
				await requireEntry(storage, fields.sourcePath);
				await runJournaled(fields, (entry) => performTransfer(storage, entry, isReplacing));
			}),

		renameEntry: (sourcePath, newName) =>
			storageMutex.runExclusive(async () => {
				const destinationPath = joinPath(getParentPath(sourcePath), newName);
				await requireEntry(storage, sourcePath);
				await runJournaled({ operation: 'rename', sourcePath, destinationPath }, (entry) =>
					performRename(storage, entry)
				);
			}),

		deleteFile: (path) =>
			storageMutex.runExclusive(() =>
				runJournaled({ operation: 'delete', sourcePath: path, destinationPath: path }, () =>
					storage.deleteEntry(path)
				)
			),

		recoverOperations: () =>
			storageMutex.runExclusive(async () => {
				for (const entry of await listJournalEntries(sql)) {
					if (await trySettleEntry(entry)) await changes.publish(...FILE_CHANGE_TOPICS);
				}
			}),
	};
}
