import { formatFileSize, formatShortDate, joinDetails } from '@/src/domain/format';
import { getFileName, getParentPath, isWithinDirectory } from '@/src/domain/path';
import type { FileInfo, StorageVolume } from '@/src/domain/storage';
import { getSortKey } from '@/src/domain/text-keys';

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
	readonly volume: StorageVolume;
	readonly rootPath: string;
	readonly path: string;
}

/** Returns `rootPath`, then each directory below it down to `path`. */
export function listPathsFromRoot(rootPath: string, path: string): string[] {
	if (!isWithinDirectory(path, rootPath)) return [];
	return [...listPathsFromRoot(rootPath, getParentPath(path)), path];
}

/** Returns null at the root. */
export function getParentLocation(location: FileLocation): FileLocation | null {
	if (location.path === location.rootPath) return null;
	return { ...location, path: getParentPath(location.path) };
}

export function getLocationName({ volume, path }: FileLocation): string {
	return volume.rootPath === path ? volume.name : getFileName(path);
}

/** Returns the directory that needs a tree grant before `entry` can be read in full or removed. */
export function getAccessDirectory(entry: FileInfo): string {
	return entry.isDirectory ? entry.path : getParentPath(entry.path);
}

/** Sorts directories before files, then by name with digit runs compared as numbers. */
export function sortEntries(entries: readonly FileEntry[]): FileEntry[] {
	return entries
		.map((entry) => ({ entry, key: `${entry.isDirectory ? 0 : 1}${getSortKey(entry.name)}` }))
		.sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
		.map(({ entry }) => entry);
}

export function formatFileDetails({ sizeBytes, modifiedAt }: FileInfo): string {
	return joinDetails([formatFileSize(sizeBytes), formatShortDate(modifiedAt)]);
}
