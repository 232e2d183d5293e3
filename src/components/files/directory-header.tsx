import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/src/components/ui/icon-button';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { SelectionHeader } from '@/src/components/ui/selection-header';
import {
	getLocationName,
	getParentLocation,
	type FileEntry,
	type FileLocation,
} from '@/src/domain/files/file-entry';
import type { EntrySelection } from '@/src/hooks/files/use-entry-selection';
import type { ClipboardContents } from '@/src/hooks/files/use-file-clipboard';

import { Breadcrumbs } from './breadcrumbs';
import type { EntryCommand } from './entry-dialog';

interface DirectoryHeaderProps {
	readonly location: FileLocation;
	readonly entries: readonly FileEntry[];
	readonly selection: EntrySelection;
	readonly pasteActions: ReactNode;
	readonly onNavigate: (location: FileLocation | null) => void;
	readonly onCommand: (command: EntryCommand) => void;
	readonly onClipboardChange: (contents: ClipboardContents) => void;
}

export function DirectoryHeader(props: DirectoryHeaderProps): ReactElement {
	return props.selection.selectedPaths ? (
		<SelectingHeader {...props} />
	) : (
		<BrowsingHeader {...props} />
	);
}

function BrowsingHeader({
	pasteActions,
	location,
	entries,
	selection,
	onNavigate,
	onCommand,
}: DirectoryHeaderProps): ReactElement {
	const actions = (
		<>
			<IconButton
				icon="checkbox-multiple-marked-outline"
				accessibilityLabel="Select"
				isDisabled={entries.length === 0}
				onPress={() => selection.selectEntries([])}
			/>
			<IconButton
				icon="folder-plus-outline"
				accessibilityLabel="New folder"
				onPress={() => onCommand({ kind: 'createDirectory', parentPath: location.path })}
			/>
		</>
	);

	return (
		<>
			<ScreenHeader
				title={getLocationName(location)}
				onNavigate={() => onNavigate(getParentLocation(location))}
				actions={actions}
			/>
			<Breadcrumbs location={location} onNavigate={onNavigate} trailing={pasteActions} />
		</>
	);
}

function SelectingHeader({
	location,
	entries,
	selection,
	onNavigate,
	onCommand,
	onClipboardChange,
}: DirectoryHeaderProps): ReactElement {
	const { selectedEntries, selectEntries, clearSelection } = selection;
	const paths = selectedEntries.map(({ path }) => path);
	const onlyEntry = paths.length === 1 ? selectedEntries[0] : undefined;
	const isEmpty = paths.length === 0;

	function handleClipboardPress(mode: ClipboardContents['mode']): void {
		onClipboardChange({ mode, entries: selectedEntries });
		clearSelection();
	}

	const primaryActions = (
		<>
			<IconButton
				icon="content-copy"
				accessibilityLabel="Copy"
				isDisabled={isEmpty}
				onPress={() => handleClipboardPress('copy')}
			/>
			<IconButton
				icon="content-cut"
				accessibilityLabel="Cut"
				isDisabled={isEmpty}
				onPress={() => handleClipboardPress('move')}
			/>
			<IconButton
				icon="trash-can-outline"
				accessibilityLabel="Delete selected"
				isDisabled={isEmpty}
				onPress={() => onCommand({ kind: 'delete', paths })}
			/>
		</>
	);
	const secondaryActions = (
		<>
			{onlyEntry && (
				<IconButton
					icon="pencil-outline"
					accessibilityLabel="Rename"
					onPress={() => onCommand({ kind: 'rename', entry: onlyEntry })}
				/>
			)}
			<IconButton
				icon="select-all"
				accessibilityLabel="Select all"
				isDisabled={paths.length === entries.length}
				onPress={() => selectEntries(entries)}
			/>
		</>
	);

	return (
		<>
			<SelectionHeader
				selectedCount={paths.length}
				onClose={clearSelection}
				actions={primaryActions}
			/>
			<Breadcrumbs location={location} onNavigate={onNavigate} trailing={secondaryActions} />
		</>
	);
}
