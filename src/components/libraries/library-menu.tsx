import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { IconButton } from '@/src/components/ui/icon-button';
import { Sheet } from '@/src/components/ui/sheet';
import { SheetAction } from '@/src/components/ui/sheet-action';
import type { Library } from '@/src/domain/libraries/library';
import { useLibraries } from '@/src/hooks/libraries/use-libraries';
import { useLibraryActions } from '@/src/hooks/libraries/use-library-actions';

import { LibraryNameDialog } from './library-name-dialog';

interface LibraryMenuProps {
	readonly library: Library;
}

export function LibraryMenu({ library }: LibraryMenuProps): ReactElement {
	const isDeletable = useLibraries().length > 1;
	const { renameLibrary, deleteLibrary } = useLibraryActions();
	const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);

	const handleDismiss = (): void => setOverlay(null);
	const handleDelete = (): void => {
		handleDismiss();
		void deleteLibrary(library);
	};

	return (
		<>
			<IconButton
				icon="dots-vertical"
				accessibilityLabel={`More options for ${library.name}`}
				onPress={() => setOverlay('menu')}
			/>
			<Sheet isVisible={overlay === 'menu'} title={library.name} onDismiss={handleDismiss}>
				<SheetAction
					icon="pencil-outline"
					label="Rename"
					onPress={() => setOverlay('rename')}
				/>
				{isDeletable && (
					<SheetAction
						icon="trash-can-outline"
						label="Delete library"
						isDestructive
						onPress={() => setOverlay('delete')}
					/>
				)}
			</Sheet>
			<LibraryNameDialog
				library={library}
				isVisible={overlay === 'rename'}
				onSubmit={(name) => renameLibrary(library.id, name)}
				onDismiss={handleDismiss}
			/>
			<ConfirmDialog
				isVisible={overlay === 'delete'}
				title={`Delete “${library.name}”?`}
				message="Your music files stay where they are. Ratings and playlist entries come back if you add the same folders to another library."
				confirmLabel="Delete"
				isDestructive
				onConfirm={handleDelete}
				onDismiss={handleDismiss}
			/>
		</>
	);
}
