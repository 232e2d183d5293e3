import { useState, type ReactElement, type ReactNode } from 'react';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { EmptyState } from '@/src/components/ui/empty-state';
import { ErrorState } from '@/src/components/ui/error-state';
import { IconBadge } from '@/src/components/ui/icon-badge';
import { ListRow } from '@/src/components/ui/list-row';
import { ListSkeleton } from '@/src/components/ui/skeleton';
import {
	getAccessDirectory,
	getLocationName,
	getParentLocation,
	type FileEntry,
	type FileLocation,
} from '@/src/domain/files/file-entry';
import { useEntrySelection } from '@/src/hooks/files/use-entry-selection';
import type { ClipboardContents } from '@/src/hooks/files/use-file-clipboard';
import { useDirectoryListing } from '@/src/hooks/files/use-file-queries';
import { usePlayEntry } from '@/src/hooks/files/use-play-entry';
import type { WriteAccessControls } from '@/src/hooks/files/use-write-access';
import { useBackHandler } from '@/src/hooks/use-back-handler';

import { DirectoryHeader } from './directory-header';
import { EntryDialog, type EntryCommand } from './entry-dialog';
import { EntryList } from './entry-list';

interface DirectoryBrowserProps extends Pick<WriteAccessControls, 'ensureWriteAccess'> {
	readonly location: FileLocation;
	readonly previousPath: string | null;
	readonly bottomPadding: number;
	readonly pasteActions: ReactNode;
	readonly onNavigate: (location: FileLocation | null) => void;
	readonly onClipboardChange: (contents: ClipboardContents) => void;
}

/** Shows one directory. Key it by path, so that the selection does not outlive the directory. */
export function DirectoryBrowser({
	location,
	previousPath,
	bottomPadding,
	pasteActions,
	ensureWriteAccess,
	onNavigate,
	onClipboardChange,
}: DirectoryBrowserProps): ReactElement {
	const { data: listing, error, refetch } = useDirectoryListing(location.path);
	const entries = listing?.entries ?? [];
	const selection = useEntrySelection(entries);
	const playEntry = usePlayEntry(entries, getLocationName(location));
	const [command, setCommand] = useState<EntryCommand | null>(null);

	useBackHandler(true, () => {
		if (selection.selectedPaths) selection.clearSelection();
		else onNavigate(getParentLocation(location));
	});

	function handleEntryPress(entry: FileEntry): void {
		if (selection.selectedPaths) selection.toggleEntry(entry);
		else if (entry.isDirectory) onNavigate({ ...location, path: entry.path });
		else playEntry(entry);
	}

	async function handleCommand(newCommand: EntryCommand): Promise<void> {
		const directoryPaths = [
			location.path,
			...selection.selectedEntries.map(getAccessDirectory),
		];
		if (await ensureWriteAccess(directoryPaths)) setCommand(newCommand);
	}

	function renderContent(): ReactElement {
		if (error)
			return (
				<ErrorState
					title="Couldn't open this folder"
					error={error}
					onRetry={() => void refetch()}
				/>
			);
		if (!listing) return <ListSkeleton />;
		if (entries.length === 0 && !listing.isWriteAccessAbsent) {
			return (
				<EmptyDirectoryState
					onCreateDirectory={() =>
						void handleCommand({ kind: 'createDirectory', parentPath: location.path })
					}
				/>
			);
		}
		return (
			<EntryList
				entries={entries}
				selectedPaths={selection.selectedPaths}
				previousPath={previousPath}
				header={
					listing.isWriteAccessAbsent ? (
						<AccessRow onPress={() => void ensureWriteAccess([location.path])} />
					) : null
				}
				bottomPadding={bottomPadding}
				onPress={handleEntryPress}
				onLongPress={selection.toggleEntry}
			/>
		);
	}

	return (
		<>
			<DirectoryHeader
				location={location}
				entries={entries}
				selection={selection}
				pasteActions={pasteActions}
				onNavigate={onNavigate}
				onCommand={handleCommand}
				onClipboardChange={onClipboardChange}
			/>
			{renderContent()}
			{command && (
				<EntryDialog
					command={command}
					onConfirm={selection.clearSelection}
					onClose={() => setCommand(null)}
				/>
			)}
		</>
	);
}

function EmptyDirectoryState({
	onCreateDirectory,
}: {
	readonly onCreateDirectory: () => void;
}): ReactElement {
	return (
		<EmptyState
			icon="folder-open-outline"
			title="This folder is empty"
			message="Copy or cut files in another folder, then paste them here."
			action={{
				label: 'Create a folder',
				icon: 'folder-plus-outline',
				onPress: onCreateDirectory,
			}}
		/>
	);
}

function AccessRow({ onPress }: { readonly onPress: () => void }): ReactElement {
	return (
		<ListRow
			isActive
			title="Allow access to this folder"
			subtitle="To see and manage all its files"
			leading={<IconBadge icon="lock-open-outline" tone="primary" size={THUMBNAIL_SIZE} />}
			onPress={onPress}
		/>
	);
}
