import { BlacklistFlow } from '@/src/components/blacklist/blacklist-flow';
import { DeleteTracksFlow } from '@/src/components/files/delete-tracks-flow';
import { AddToPlaylistFlow } from '@/src/components/playlists/add-to-playlist-flow';
import { DeletePlaylistFlow } from '@/src/components/playlists/delete-playlist-flow';
import { ExportPlaylistFlow } from '@/src/components/playlists/export-playlist-flow';
import { RenamePlaylistFlow } from '@/src/components/playlists/rename-playlist-flow';

/** Actions that continue in their own dialog or sheet. Each stays mounted until it calls `onClose`. */
export const ITEM_FLOWS = {
	addToPlaylist: AddToPlaylistFlow,
	blacklist: BlacklistFlow,
	deleteTracks: DeleteTracksFlow,
	renamePlaylist: RenamePlaylistFlow,
	exportPlaylist: ExportPlaylistFlow,
	deletePlaylist: DeletePlaylistFlow,
} as const;

export type ItemFlowName = keyof typeof ITEM_FLOWS;
