import type { ReactElement } from 'react';

import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { usePlaylistActions } from '@/src/hooks/playlists/use-playlist-actions';

export function DeletePlaylistFlow({ target, onClose }: ItemFlowProps): ReactElement {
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
