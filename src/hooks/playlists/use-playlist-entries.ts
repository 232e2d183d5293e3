import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic } from '@/src/application/change-notifier';
import type { EntryCounts, PlaylistEntry } from '@/src/domain/playlists/playlist';
import { useListWindow, type ListWindow } from '@/src/hooks/reorder/use-list-window';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

const ENTRY_TOPICS: readonly ChangeTopic[] = ['playlists', 'tracks', 'trackVisibility'];

export function useEntryCounts(playlistId: string): UseQueryResult<EntryCounts> {
	const { playlists } = useServices();

	return useQuery({
		queryKey: ['playlistEntryCounts', playlistId],
		queryFn: () => playlists.countEntries(playlistId),
		meta: { topics: ENTRY_TOPICS },
	});
}

export function useEntryWindow(playlistId: string, entryCount: number): ListWindow<PlaylistEntry> {
	const { playlists } = useServices();
	const { showUndoToast } = useActionToasts();

	return useListWindow({
		queryKey: ['playlistEntries', playlistId],
		topics: ENTRY_TOPICS,
		itemCount: entryCount,
		getItems: (range) => playlists.getPlayableEntries(playlistId, range),
		moveItem: (entry, toIndex) => playlists.moveEntry(entry.id, toIndex),
		async removeItem(entry) {
			const undoRemoval = await playlists.removeEntry(entry.id);
			showUndoToast(`Removed “${entry.track.title}”`, undoRemoval);
		},
	});
}
