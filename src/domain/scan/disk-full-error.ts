import { StorageError } from '@/src/domain/storage';

/** SQLite and the image libraries report a full disk only in the error's message. */
const DISK_FULL_MESSAGE_PATTERN = /disk is full|ENOSPC/;

export function isDiskFullError(error: unknown): boolean {
	if (error instanceof StorageError) return error.code === 'diskFull';
	return DISK_FULL_MESSAGE_PATTERN.test(String(error));
}
