import { logError } from '@/src/domain/log-error';
import { getFileName } from '@/src/domain/path';
import { isDiskFullError } from '@/src/domain/scan/disk-full-error';
import { StorageError, type StorageErrorCode } from '@/src/domain/storage';

import type { FileFailure } from './file-operation';

const STORAGE_ERROR_REASONS: Record<StorageErrorCode, string> = {
	notFound: 'It has been moved or deleted.',
	alreadyExists: 'An item with this name already exists.',
	accessDenied: "Spindle doesn't have access to this folder.",
	restrictedLocation:
		"Android doesn't let apps change files directly in Download or at the top of your storage.",
	readOnly: 'The file is read-only.',
	diskFull: 'There is not enough free space.',
	volumeUnmounted: "The storage isn't connected.",
	ioFailure: "The storage couldn't be read or written.",
};

/** A file operation that a rule forbids. Its message is written for users. */
export class FileValidationError extends Error {
	override readonly name = 'FileValidationError';
}

/** Returns the sentence that tells users why a file operation failed. */
export function getFailureReason(error: unknown): string {
	if (error instanceof StorageError) return STORAGE_ERROR_REASONS[error.code];
	if (error instanceof FileValidationError) return error.message;
	if (isDiskFullError(error)) return STORAGE_ERROR_REASONS.diskFull;
	return 'Something went wrong. Try again.';
}

/** Also logs `error`, because the sentence for users omits its cause. */
export function toFileFailure(path: string, error: unknown): FileFailure {
	logError(`File operation failed for path ${path}`, error);
	return { name: getFileName(path), reason: getFailureReason(error) };
}
