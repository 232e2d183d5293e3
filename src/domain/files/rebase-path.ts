import { isWithinDirectory } from '@/src/domain/path';

/** Returns the path of an entry after `oldPath`, which may be an ancestor, became `newPath`. */
export function rebasePath(path: string, oldPath: string, newPath: string): string {
	return isWithinDirectory(path, oldPath) ? newPath + path.slice(oldPath.length) : path;
}
