import type { StoragePermissions } from '@/src/application/ports/storage-permissions';
import { listPathsFromRoot } from '@/src/domain/files/file-entry';
import { isWithinDirectory } from '@/src/domain/path';
import { StorageError } from '@/src/domain/storage';

export async function requireWriteAccess(
	permissions: StoragePermissions,
	directoryPath: string
): Promise<void> {
	const access = await permissions.getWriteAccess(directoryPath);
	if (access === 'absent') throw new StorageError('accessDenied', directoryPath);
	if (access === 'restricted') throw new StorageError('restrictedLocation', directoryPath);
}

/**
 * Returns the directory to request for the first of `directoryPaths` that lacks a tree grant: its
 * outermost grantable ancestor within `rootPaths`, so that one request covers the whole library.
 */
export async function findUngrantedDirectory(
	permissions: StoragePermissions,
	rootPaths: readonly string[],
	directoryPaths: readonly string[]
): Promise<string | null> {
	for (const directoryPath of new Set(directoryPaths)) {
		if ((await permissions.getWriteAccess(directoryPath)) !== 'absent') continue;
		const rootPath =
			rootPaths.find((path) => isWithinDirectory(directoryPath, path)) ?? directoryPath;
		for (const path of listPathsFromRoot(rootPath, directoryPath)) {
			if ((await permissions.getWriteAccess(path)) === 'absent') return path;
		}
	}
	return null;
}
