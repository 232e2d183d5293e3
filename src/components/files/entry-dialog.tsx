import type { ReactElement } from 'react';

import { TextInputDialog } from '@/src/components/ui/text-input-dialog';
import type { FileEntry } from '@/src/domain/files/file-entry';
import { validateEntryName } from '@/src/domain/files/file-name';
import { formatEntryDelete } from '@/src/domain/files/operation-messages';
import { useEntryDeletePlan } from '@/src/hooks/files/use-delete-plan';
import { useNameCommands } from '@/src/hooks/files/use-name-commands';

import { DeleteFlow } from './delete-flow';

export type EntryCommand =
	| { readonly kind: 'createDirectory'; readonly parentPath: string }
	| { readonly kind: 'rename'; readonly entry: FileEntry }
	| { readonly kind: 'delete'; readonly paths: readonly string[] };

interface DeleteEntriesFlowProps {
	readonly paths: readonly string[];
	readonly onConfirm: () => void;
	readonly onClose: () => void;
}

function DeleteEntriesFlow({ paths, ...flowProps }: DeleteEntriesFlowProps): ReactElement {
	const planQuery = useEntryDeletePlan(paths);
	return (
		<DeleteFlow
			{...flowProps}
			planQuery={planQuery}
			formatConfirmation={(plan) => formatEntryDelete(paths, plan)}
		/>
	);
}

interface EntryDialogProps {
	readonly command: EntryCommand;
	readonly onConfirm: () => void;
	readonly onClose: () => void;
}

export function EntryDialog({ command, onConfirm, onClose }: EntryDialogProps): ReactElement {
	const { createDirectory, renameEntry } = useNameCommands();

	switch (command.kind) {
		case 'createDirectory':
			return (
				<TextInputDialog
					isVisible
					title="New folder"
					label="Name"
					confirmLabel="Create"
					validate={(text) => validateEntryName(text.trim())}
					onSubmit={(text) => createDirectory(command.parentPath, text.trim())}
					onDismiss={onClose}
				/>
			);
		case 'rename':
			return (
				<TextInputDialog
					isVisible
					title={command.entry.isDirectory ? 'Rename folder' : 'Rename file'}
					label="Name"
					initialValue={command.entry.name}
					confirmLabel="Rename"
					validate={(text) => validateEntryName(text.trim())}
					onSubmit={(text) =>
						renameEntry(command.entry.path, text.trim()).then(onConfirm)
					}
					onDismiss={onClose}
				/>
			);
		case 'delete':
			return (
				<DeleteEntriesFlow paths={command.paths} onConfirm={onConfirm} onClose={onClose} />
			);
	}
}
