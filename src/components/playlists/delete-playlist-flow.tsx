import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { usePlaylistActions } from '@/src/hooks/playlists/use-playlist-actions';

import type { PlaylistFlowProps } from './playlist-flow-props';

export function DeletePlaylistFlow({ target, onClose }: PlaylistFlowProps): ReactElement {
	const { deletePlaylist } = usePlaylistActions();

	const handleConfirm = (): void => {
		onClose();
		void deletePlaylist(target);
	};

	return (
		<ConfirmDialog
			isVisible
			isDestructive
			title={`Delete “${target.name}”?`}
			message="Only the playlist is deleted. Its songs stay in your library."
			confirmLabel="Delete playlist"
			onConfirm={handleConfirm}
			onDismiss={onClose}
		/>
	);
}
