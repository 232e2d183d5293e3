import type { ReactElement } from 'react';

import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { TextInputDialog } from '@/src/components/ui/text-input-dialog';
import { getPlaylistNameError } from '@/src/domain/playlists/playlist';
import { usePlaylistActions } from '@/src/hooks/playlists/use-playlist-actions';

export function RenamePlaylistFlow({ target, onClose }: ItemFlowProps): ReactElement {
	const { renamePlaylist } = usePlaylistActions();

	return (
		<TextInputDialog
			isVisible
			title="Rename playlist"
			label="Name"
			initialValue={target.name}
			confirmLabel="Rename"
			validate={getPlaylistNameError}
			onSubmit={(name) => renamePlaylist(target, name)}
			onDismiss={onClose}
		/>
	);
}
