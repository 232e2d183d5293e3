import {
	isPathIncluded,
	setDirectoryIncluded,
	type DirectorySelection,
} from '@/src/domain/libraries/directory-selection';
import { getGroupingKey } from '@/src/domain/text-keys';

import type { BackupLibrary } from './backup-format';
import type { DirectoryMapper } from './map-directories';

const EMPTY_SELECTION: DirectorySelection = { directories: [], excludedDirectories: [] };

export interface LibraryChange {
	/** For an existing library, its name as this device spells it. */
	readonly name: string;
	readonly isNew: boolean;
	readonly isActivated: boolean;
	readonly selection: DirectorySelection;
	readonly addedDirectories: readonly string[];
}

interface LibraryMerge {
	readonly libraryChanges: readonly LibraryChange[];
	readonly unmatchedDirectories: readonly string[];
}

/** Matches libraries by name. The active library changes only when it has no directory. */
export function mergeLibraries(
	backupLibraries: readonly BackupLibrary[],
	currentLibraries: readonly BackupLibrary[],
	mapDirectory: DirectoryMapper
): LibraryMerge {
	const isActiveLibraryEmpty = currentLibraries.some(
		({ isActive, directories }) => isActive && directories.length === 0
	);
	const unmatchedDirectories = new Set<string>();

	function mapSelection(
		library: BackupLibrary,
		current: DirectorySelection
	): DirectorySelection[] {
		return library.directories
			.filter((directory) => !current.directories.includes(directory))
			.flatMap((directory) => {
				const selection = mapDirectory(directory, library.excludedDirectories);
				if (!selection) unmatchedDirectories.add(directory);
				return selection ?? [];
			});
	}

	function mergeLibrary(library: BackupLibrary): LibraryChange {
		const current = currentLibraries.find(
			({ name }) => getGroupingKey(name) === getGroupingKey(library.name)
		);
		const currentSelection = current ?? EMPTY_SELECTION;
		const selections = [currentSelection, ...mapSelection(library, currentSelection)];
		const selection = getSelectionUnion(selections);
		return {
			name: current?.name ?? library.name,
			isNew: !current,
			isActivated: isActiveLibraryEmpty && library.isActive && !current?.isActive,
			selection,
			addedDirectories: listEntries(selections).filter(
				(path) => isPathIncluded(selection, path) && !isPathIncluded(currentSelection, path)
			),
		};
	}

	const libraryChanges = backupLibraries
		.map(mergeLibrary)
		.filter(
			(change) => change.isNew || change.isActivated || change.addedDirectories.length > 0
		);
	return { libraryChanges, unmatchedDirectories: [...unmatchedDirectories] };
}

/** Returns the selection that includes a path whenever any of `selections` does. */
function getSelectionUnion(selections: readonly DirectorySelection[]): DirectorySelection {
	return listEntries(selections).reduce((union, path) => {
		const isIncluded = selections.some((selection) => isPathIncluded(selection, path));
		return setDirectoryIncluded(union, path, isIncluded);
	}, EMPTY_SELECTION);
}

/** Lists included and excluded directories, each before its descendants. */
function listEntries(selections: readonly DirectorySelection[]): string[] {
	const paths = selections.flatMap(({ directories, excludedDirectories }) => [
		...directories,
		...excludedDirectories,
	]);
	return [...new Set(paths)].sort((first, second) => first.length - second.length);
}
