import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import type { FileEntry } from '@/src/domain/files/file-entry';
import { isWithinDirectory } from '@/src/domain/path';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { EntryRow } from './entry-row';

/** The number of rows shown above the directory that the user returned from. */
const LEADING_ROW_COUNT = 5;

interface EntryListProps {
	readonly entries: readonly FileEntry[];
	readonly selectedPaths: ReadonlySet<string> | null;
	readonly previousPath: string | null;
	readonly header: ReactElement | null;
	readonly bottomPadding: number;
	readonly onPress: (entry: FileEntry) => void;
	readonly onLongPress: (entry: FileEntry) => void;
}

export function EntryList({
	entries,
	selectedPaths,
	previousPath,
	header,
	bottomPadding,
	onPress,
	onLongPress,
}: EntryListProps): ReactElement {
	const { isTwoPane } = useWindowClass();
	const [initialScrollIndex] = useState(() => {
		const index = entries.findIndex(
			({ path }) => previousPath && isWithinDirectory(previousPath, path)
		);
		return index > LEADING_ROW_COUNT ? index - LEADING_ROW_COUNT : undefined;
	});

	return (
		<FlashList
			data={entries}
			keyExtractor={({ path }) => path}
			numColumns={isTwoPane ? 2 : 1}
			initialScrollIndex={initialScrollIndex}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingBottom: bottomPadding }}
			ListHeaderComponent={header}
			renderItem={({ item }) => (
				<EntryRow
					entry={item}
					isSelected={selectedPaths?.has(item.path)}
					onPress={onPress}
					onLongPress={onLongPress}
				/>
			)}
		/>
	);
}
