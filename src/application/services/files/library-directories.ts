import { getLibraries, updateLibrarySelection } from '@/src/database/libraries/library-repository';
import type { SqlClient } from '@/src/database/sql-client';
import {
	setDirectoryIncluded,
	type DirectorySelection,
} from '@/src/domain/libraries/directory-selection';
import { isSamePath } from '@/src/domain/path';

import type { PasteItem } from './plan-paste';

/**
 * Gives a moving directory's destination the source's inclusion or exclusion. Libraries list both
 * until the source is deleted, so a partial move hides no track.
 */
export function copyLibraryDirectory(
	sql: SqlClient,
	{ source, destinationPath, existing }: PasteItem
): Promise<void> {
	return updateReferencingSelections(sql, source.path, (selection) => {
		const isIncluded = selection.directories.some((path) => isSamePath(path, source.path));
		// Excluding a merged directory would hide the tracks that it already had.
		if (!isIncluded && existing) return selection;
		return setDirectoryIncluded(selection, destinationPath, isIncluded);
	});
}

export function removeLibraryDirectory(sql: SqlClient, directoryPath: string): Promise<void> {
	const isKept = (path: string): boolean => !isSamePath(path, directoryPath);
	return updateReferencingSelections(
		sql,
		directoryPath,
		({ directories, excludedDirectories }) => ({
			directories: directories.filter(isKept),
			excludedDirectories: excludedDirectories.filter(isKept),
		})
	);
}

function updateReferencingSelections(
	sql: SqlClient,
	directoryPath: string,
	updateSelection: (selection: DirectorySelection) => DirectorySelection
): Promise<void> {
	return sql.runTransaction(async (transaction) => {
		for (const library of await getLibraries(transaction)) {
			const paths = [...library.directories, ...library.excludedDirectories];
			if (!paths.some((path) => isSamePath(path, directoryPath))) continue;
			await updateLibrarySelection(transaction, library.id, updateSelection(library));
		}
	});
}
