import { useEffect, type ReactElement } from 'react';

import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { getPlaylistId } from '@/src/domain/playlists/playlist';
import { useExportPlaylist } from '@/src/hooks/playlists/use-playlist-files';

import type { PlaylistFlowProps } from './playlist-flow-props';

/** Opens the system picker as soon as it mounts. */
export function ExportPlaylistFlow({ target, onClose }: PlaylistFlowProps): ReactElement {
	const { mutate: exportPlaylist } = useExportPlaylist(onClose);
	const playlistId = getPlaylistId(target.collection);

	useEffect(() => {
		exportPlaylist(playlistId);
	}, [exportPlaylist, playlistId]);

	return <ProgressDialog isVisible title={`Exporting “${target.name}”`} />;
}
