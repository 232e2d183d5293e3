import { useEffect, type ReactElement } from 'react';

import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { getPlaylistId } from '@/src/domain/playlists/playlist';
import { useExportPlaylist } from '@/src/hooks/playlists/use-playlist-files';

/** Opens the system picker as soon as it mounts. */
export function ExportPlaylistFlow({ target, onClose }: ItemFlowProps): ReactElement {
	const { mutate: exportPlaylist } = useExportPlaylist(onClose);
	const playlistId = getPlaylistId(target.collection);

	useEffect(() => {
		exportPlaylist(playlistId);
	}, [exportPlaylist, playlistId]);

	return <ProgressDialog isVisible title={`Exporting “${target.name}”`} />;
}
