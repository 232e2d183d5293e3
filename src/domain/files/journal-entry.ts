import { getParentPath, joinPath } from '@/src/domain/path';

const JOURNAL_FILE_PREFIX = '.spindle-';

export type JournalOperation = 'write' | 'copy' | 'move' | 'rename' | 'delete';

/** For `write` and `delete`, `sourcePath` and `destinationPath` are equal. */
export interface JournalEntry {
	readonly id: string;
	readonly operation: JournalOperation;
	readonly sourcePath: string;
	readonly destinationPath: string;
}

/** Returns the sibling of the destination that receives the new contents. */
export function getTemporaryPath({ id, destinationPath }: JournalEntry): string {
	return joinPath(getParentPath(destinationPath), `${JOURNAL_FILE_PREFIX}${id}.new`);
}

/** Returns the sibling of the destination that holds the original between two renames. */
export function getBackupPath({ id, destinationPath }: JournalEntry): string {
	return joinPath(getParentPath(destinationPath), `${JOURNAL_FILE_PREFIX}${id}.original`);
}
