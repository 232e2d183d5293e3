import { isSupportedAudioPath } from '@/src/domain/audio-format';
import { getFileName, getPathKey } from '@/src/domain/path';
import type { FileInfo } from '@/src/domain/storage';

/** A file of this name hides its directory and all descendants from a scan. */
export const NO_MEDIA_FILE_NAME = '.nomedia';

/** In order of preference. */
const DIRECTORY_ART_FILE_NAMES = ['folder', 'cover'].flatMap((stem) =>
	['jpg', 'jpeg', 'png'].map((extension) => `${stem}.${extension}`)
);

/** Returns true for a dot file, a dot directory and anything inside a dot directory. */
export function isHiddenPath(path: string): boolean {
	return path.includes('/.');
}

export function isScannablePath(path: string): boolean {
	return !isHiddenPath(path) && isSupportedAudioPath(path);
}

/** Returns the cover images among a directory's `entries`, the preferred one first. */
export function selectCoverFiles(entries: readonly FileInfo[]): FileInfo[] {
	const filesByName = new Map(
		entries
			.filter((entry) => !entry.isDirectory)
			.map((file) => [getPathKey(getFileName(file.path)), file])
	);
	return DIRECTORY_ART_FILE_NAMES.flatMap((fileName) => filesByName.get(fileName) ?? []);
}
