import { getFileName, getParentPath, isWithinDirectory } from '@/src/domain/path';
import type { FileInfo, StorageVolume } from '@/src/domain/storage';

export interface FileEntry extends FileInfo {
	readonly name: string;
	/** Null unless the file is a playable track. */
	readonly trackId: string | null;
	readonly artPath: string | null;
}

export interface DirectoryListing {
	readonly entries: readonly FileEntry[];
	/** True when a tree grant can be requested, which also reveals the non-audio files. */
	readonly isWriteAccessAbsent: boolean;
}

/** One of the active library's directories. The file manager does not navigate above it. */
export interface FileRoot {
	readonly path: string;
	/** Null while the volume is unmounted. */
	readonly volume: StorageVolume | null;
}

export interface FileLocation {
	readonly root: FileRoot;
	readonly path: string;
}

/** Returns `rootPath`, then each directory below it down to `path`. */
export function listPathsFromRoot(rootPath: string, path: string): string[] {
	if (!isWithinDirectory(path, rootPath)) return [];
	return [...listPathsFromRoot(rootPath, getParentPath(path)), path];
}

export function getLocationName({ root, path }: FileLocation): string {
	return root.volume?.rootPath === path ? root.volume.name : getFileName(path);
}

/** Returns the directory that needs a tree grant before `entry` can be read in full or removed. */
export function getAccessDirectory(entry: FileInfo): string {
	return entry.isDirectory ? entry.path : getParentPath(entry.path);
}
