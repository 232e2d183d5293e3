import { StorageError, type StorageErrorCode } from '@/src/domain/storage';

/**
 * Only an exception's text crosses from the provider's process. The first match applies: Android
 * also reports EACCES and EROFS as a FileNotFoundException.
 */
const ERROR_PATTERNS: readonly (readonly [RegExp, StorageErrorCode])[] = [
	[/\b(ENOSPC|EDQUOT)\b|No space left on device/, 'diskFull'],
	[/\bEROFS\b/, 'readOnly'],
	[/\b(EACCES|EPERM|SecurityException)\b/, 'accessDenied'],
	[/\b(ENOENT|FileNotFoundException)\b/, 'notFound'],
];

export function toStorageError(error: unknown, path: string): StorageError {
	if (error instanceof StorageError) return error;
	const code = ERROR_PATTERNS.find(([pattern]) => pattern.test(String(error)))?.[1];
	return new StorageError(code ?? 'ioFailure', path, { cause: error });
}
