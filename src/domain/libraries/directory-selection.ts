import { isSamePath, isWithinDirectory } from '@/src/domain/path';

/**
 * The entry nearest to a path decides whether it is included. Exclusions let the user untick one
 * subdirectory and keep its parent's own files and future subdirectories.
 */
export interface DirectorySelection {
	readonly directories: readonly string[];
	readonly excludedDirectories: readonly string[];
}

export type CheckState = 'checked' | 'unchecked' | 'indeterminate';

export function isPathIncluded(selection: DirectorySelection, path: string): boolean {
	return (
		getLongestMatchLength(selection.directories, path) >
		getLongestMatchLength(selection.excludedDirectories, path)
	);
}

export function getCheckState(selection: DirectorySelection, directoryPath: string): CheckState {
	const isIncluded = isPathIncluded(selection, directoryPath);
	const oppositeEntries = isIncluded ? selection.excludedDirectories : selection.directories;
	if (oppositeEntries.some((entry) => isWithinDirectory(entry, directoryPath))) {
		return 'indeterminate';
	}
	return isIncluded ? 'checked' : 'unchecked';
}

/** Includes or excludes `directoryPath` together with all its descendants. */
export function setDirectoryIncluded(
	selection: DirectorySelection,
	directoryPath: string,
	isIncluded: boolean
): DirectorySelection {
	const isOutside = (entry: string): boolean => !isWithinDirectory(entry, directoryPath);
	const directories = selection.directories.filter(isOutside);
	const excludedDirectories = selection.excludedDirectories.filter(isOutside);

	if (isPathIncluded({ directories, excludedDirectories }, directoryPath) !== isIncluded) {
		(isIncluded ? directories : excludedDirectories).push(directoryPath);
	}
	return { directories, excludedDirectories };
}

/** Rewrites the entries at or below `oldPath` after that directory has moved to `newPath`. */
export function relocateSelection(
	selection: DirectorySelection,
	oldPath: string,
	newPath: string
): DirectorySelection {
	const relocateEntries = (entries: readonly string[]): string[] =>
		entries
			.map((entry) =>
				isWithinDirectory(entry, oldPath) ? newPath + entry.slice(oldPath.length) : entry
			)
			.filter(
				(entry, index, all) => all.findIndex((other) => isSamePath(other, entry)) === index
			);

	return {
		directories: relocateEntries(selection.directories),
		excludedDirectories: relocateEntries(selection.excludedDirectories),
	};
}

function getLongestMatchLength(entries: readonly string[], path: string): number {
	return entries.reduce(
		(length, entry) =>
			isWithinDirectory(path, entry) ? Math.max(length, entry.length) : length,
		-1
	);
}
