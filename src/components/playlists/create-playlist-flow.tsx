import type { ReactElement } from 'react';

import { TextInputDialog } from '@/src/components/ui/text-input-dialog';
import type { NamedCollection } from '@/src/domain/collection';
import { getPlaylistNameError } from '@/src/domain/playlists/playlist';
import { usePlaylistActions } from '@/src/hooks/playlists/use-playlist-actions';

interface CreatePlaylistFlowProps {
	/** The initial tracks. Without it the playlist is empty. */
	readonly target?: NamedCollection;
	readonly onClose: () => void;
}

export function CreatePlaylistFlow({ target, onClose }: CreatePlaylistFlowProps): ReactElement {
	const { createPlaylist } = usePlaylistActions();

	return (
		<TextInputDialog
			isVisible
			title="New playlist"
			label="Name"
			confirmLabel="Create"
			validate={getPlaylistNameError}
			onSubmit={(name) => createPlaylist(name, target?.collection)}
			onDismiss={onClose}
		/>
	);
}
