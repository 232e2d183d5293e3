import type { ReactElement } from 'react';

import { TextInputDialog } from '@/src/components/ui/text-input-dialog';
import { getLibraryNameError, type Library } from '@/src/domain/libraries/library';
import { useLibraries } from '@/src/hooks/libraries/use-libraries';

interface LibraryNameDialogProps {
	/** The library to rename. Omit it to name a new one. */
	readonly library?: Library;
	readonly isVisible: boolean;
	readonly onSubmit: (name: string) => Promise<void>;
	readonly onDismiss: () => void;
}

export function LibraryNameDialog({
	library,
	...dialogProps
}: LibraryNameDialogProps): ReactElement {
	const otherLibraries = useLibraries().filter(({ id }) => id !== library?.id);

	return (
		<TextInputDialog
			{...dialogProps}
			title={library ? 'Rename library' : 'New library'}
			label="Name"
			initialValue={library?.name}
			confirmLabel={library ? 'Rename' : 'Create'}
			validate={(name) => getLibraryNameError(name, otherLibraries)}
		/>
	);
}
