import type { ReactElement } from 'react';

import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { TextInputDialog } from '@/src/components/ui/text-input-dialog';
import type { NamedCollection } from '@/src/domain/collection';
import { getPlaylistNameError } from '@/src/domain/playlists/playlist';
import { usePlaylistActions } from '@/src/hooks/playlists/use-playlist-actions';

interface CreatePlaylistFlowProps extends Omit<ItemFlowProps, 'target'> {
	/** The initial tracks. Without it the playlist is empty. */
	readonly target?: NamedCollection;
}

export function CreatePlaylistFlow({
	target,
	onConfirm,
	onClose,
}: CreatePlaylistFlowProps): ReactElement {
	const { createPlaylist } = usePlaylistActions();

	return (
		<TextInputDialog
			isVisible
			title="New playlist"
			label="Name"
			confirmLabel="Create"
			validate={getPlaylistNameError}
			onSubmit={(name) => createPlaylist(name, target?.collection).then(onConfirm)}
			onDismiss={onClose}
		/>
	);
}
