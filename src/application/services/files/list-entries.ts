import type { FileStorage } from '@/src/application/ports/file-storage';
import type { ServiceContext } from '@/src/application/service-context';
import { listPlayableFilesInDirectory } from '@/src/database/files/file-track-repository';
import { sortEntries, type DirectoryListing, type FileRoot } from '@/src/domain/files/file-entry';
import { getFileName, getPathKey, isWithinDirectory } from '@/src/domain/path';
import type { FileInfo } from '@/src/domain/storage';

/** Orders `rootPaths` by volume, with those on unmounted volumes last. */
export async function listRoots(
	storage: FileStorage,
	rootPaths: readonly string[]
): Promise<FileRoot[]> {
	const volumes = (await storage.getVolumes()).filter(({ isMounted }) => isMounted);
	const roots = [...rootPaths].sort().map((path) => ({
		path,
		volume: volumes.find(({ rootPath }) => isWithinDirectory(path, rootPath)) ?? null,
	}));
	return [...volumes, null].flatMap((volume) => roots.filter((root) => root.volume === volume));
}

export async function listVisibleChildren(
	storage: FileStorage,
	directoryPath: string
): Promise<FileInfo[]> {
	const children = await storage.listDirectory(directoryPath);
	return children.filter(({ path }) => !getFileName(path).startsWith('.'));
}

export async function getDirectoryListing(
	{ permissions, sql, storage }: Pick<ServiceContext, 'permissions' | 'sql' | 'storage'>,
	directoryPath: string
): Promise<DirectoryListing> {
	const [children, tracks, writeAccess] = await Promise.all([
		listVisibleChildren(storage, directoryPath),
		listPlayableFilesInDirectory(sql, directoryPath),
		permissions.getWriteAccess(directoryPath),
	]);
	const tracksByKey = new Map(tracks.map((track) => [getPathKey(track.uri), track]));
	const entries = children.map((child) => {
		const track = tracksByKey.get(getPathKey(child.path));
		return {
			...child,
			name: getFileName(child.path),
			trackId: track?.id ?? null,
			artPath: track?.artPath ?? null,
		};
	});
	return { entries: sortEntries(entries), isWriteAccessAbsent: writeAccess === 'absent' };
}
