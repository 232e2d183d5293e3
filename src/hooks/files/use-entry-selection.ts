import { useState } from 'react';

import type { FileEntry } from '@/src/domain/files/file-entry';

export interface EntrySelection {
	/** Null outside selection mode. */
	readonly selectedPaths: ReadonlySet<string> | null;
	readonly selectedEntries: readonly FileEntry[];
	readonly selectEntries: (entries: readonly FileEntry[]) => void;
	/** Deselecting the last entry leaves selection mode. */
	readonly toggleEntry: (entry: FileEntry) => void;
	readonly clearSelection: () => void;
}

export function useEntrySelection(entries: readonly FileEntry[]): EntrySelection {
	const [selectedPaths, setSelectedPaths] = useState<ReadonlySet<string> | null>(null);

	function toggleEntry({ path }: FileEntry): void {
		setSelectedPaths((previousPaths) => {
			const paths = new Set(previousPaths);
			if (!paths.delete(path)) paths.add(path);
			return paths.size > 0 ? paths : null;
		});
	}

	return {
		selectedPaths,
		selectedEntries: entries.filter(({ path }) => selectedPaths?.has(path)),
		selectEntries: (newEntries) =>
			setSelectedPaths(new Set(newEntries.map(({ path }) => path))),
		toggleEntry,
		clearSelection: () => setSelectedPaths(null),
	};
}
