/** Matches Android's mount points, such as /storage/emulated/0 and /storage/1A2B-3C4D. */
const VOLUME_ROOT_PATTERN = /^\/storage\/(emulated\/)?[^/]+/;

/** Returns `path` without its mount point: "/Music/a.mp3", or "" for the mount point itself. */
export function removeVolumeRoot(path: string): string {
	return path.replace(VOLUME_ROOT_PATTERN, '');
}

export function replaceVolumeRoot(path: string, rootPath: string): string {
	return rootPath + removeVolumeRoot(path);
}

export function isOnInternalStorage(path: string): boolean {
	return path.startsWith('/storage/emulated/');
}

/** Returns true when both paths are on internal storage, or both on removable volumes. */
export function isSameVolumeKind(firstPath: string, secondPath: string): boolean {
	return isOnInternalStorage(firstPath) === isOnInternalStorage(secondPath);
}
