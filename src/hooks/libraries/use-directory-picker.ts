import {
	useMutation,
	useQuery,
	type UseMutationResult,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import {
	getCheckState,
	setDirectoryIncluded,
	type DirectorySelection,
} from '@/src/domain/libraries/directory-selection';
import {
	flattenDirectoryTree,
	getInitialExpandedPaths,
	type DirectoryNode,
	type DirectoryTreeRow,
} from '@/src/domain/libraries/directory-tree';
import type { Library } from '@/src/domain/libraries/library';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

interface DirectoryPickerState {
	readonly rows: readonly DirectoryTreeRow[];
	readonly selection: DirectorySelection;
	readonly toggleExpanded: (path: string) => void;
	readonly toggleIncluded: (path: string) => void;
}

export function useDirectoryTree(libraryId: string): UseQueryResult<DirectoryNode[]> {
	const { libraries } = useServices();
	return useQuery({
		queryKey: ['directoryTree', libraryId],
		queryFn: () => libraries.getDirectoryTree(libraryId),
		// Other apps change storage without publishing a topic, so each visit lists it again.
		gcTime: 0,
	});
}

export function useDirectoryPickerState(
	tree: readonly DirectoryNode[],
	initialSelection: DirectorySelection
): DirectoryPickerState {
	const [selection, setSelection] = useState(initialSelection);
	const [expandedPaths, setExpandedPaths] = useState(() =>
		getInitialExpandedPaths(tree, selection)
	);
	const rows = useMemo(
		() => flattenDirectoryTree(tree, new Set(expandedPaths)),
		[tree, expandedPaths]
	);

	return {
		rows,
		selection,
		toggleExpanded: (path) =>
			setExpandedPaths((paths) =>
				paths.includes(path) ? paths.filter((other) => other !== path) : [...paths, path]
			),
		toggleIncluded: (path) =>
			setSelection((current) =>
				setDirectoryIncluded(current, path, getCheckState(current, path) !== 'checked')
			),
	};
}

/**
 * Saves a library's directories, and activates a library that had none. The mutation's result is
 * whether the library is active afterwards.
 */
export function useSaveDirectories(
	library: Library
): UseMutationResult<boolean, Error, DirectorySelection> {
	const { libraries } = useServices();
	const { showToast } = useToast();

	return useMutation({
		async mutationFn({ directories, excludedDirectories }) {
			await libraries.setDirectories(library.id, directories, excludedDirectories);
			if (library.directories.length === 0) await libraries.setActiveLibrary(library.id);
			return libraries.getActiveLibrary().id === library.id;
		},
		onError: () => showToast("Couldn't save the folders"),
	});
}
