/** Matches Android's mount points, such as /storage/emulated/0 and /storage/1A2B-3C4D. */
const VOLUME_ROOT_PATTERN = /^\/storage\/(emulated\/)?[^/]+/;

/** Returns `path` without its mount point: "/Music/a.mp3", or "" for the mount point itself. */
export function removeVolumeRoot(path: string): string {
	return path.replace(VOLUME_ROOT_PATTERN, '');
}

export function isOnInternalStorage(path: string): boolean {
	return path.startsWith('/storage/emulated/');
}
