import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { ChangeTopic } from '@/src/application/change-notifier';
import type { CollectionRef } from '@/src/domain/collection';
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

function useRemoveEntry(): (entry: PlaylistEntry) => Promise<void> {
	const { playlists } = useServices();
	const { showUndoToast } = useActionToasts();

	return useCallback(
		async ({ id, track }) =>
			showUndoToast(`Removed “${track.title}”`, await playlists.removeEntry(id)),
		[playlists, showUndoToast]
	);
}

/** Returns undefined unless `collection` is a user playlist. */
export function useRemoveEntryAtIndex(
	collection: CollectionRef
): ((index: number, trackId: string) => void) | undefined {
	const { playlists } = useServices();
	const { reportFailure } = useActionToasts();
	const removeEntry = useRemoveEntry();

	return useMemo(() => {
		if (collection.kind !== 'playlist') return undefined;
		const { playlistId } = collection;

		async function removeAtIndex(index: number, trackId: string): Promise<void> {
			const [entry] = await playlists.getPlayableEntries(playlistId, {
				offset: index,
				limit: 1,
			});
			// A scan can shift the entries while the sheet is open.
			if (entry?.track.id !== trackId) {
				throw new Error(
					`trackId ${trackId} is not at index ${index} of playlistId ${playlistId}`
				);
			}
			await removeEntry(entry);
		}

		return (index, trackId) =>
			void reportFailure(removeAtIndex(index, trackId), "Couldn't remove the song");
	}, [collection, playlists, removeEntry, reportFailure]);
}

export function useEntryWindow(playlistId: string, entryCount: number): ListWindow<PlaylistEntry> {
	const { playlists } = useServices();
	const removeEntry = useRemoveEntry();

	return useListWindow({
		queryKey: ['playlistEntries', playlistId],
		topics: ENTRY_TOPICS,
		itemCount: entryCount,
		getItems: (range) => playlists.getPlayableEntries(playlistId, range),
		moveItem: (entry, toIndex) => playlists.moveEntry(entry.id, toIndex),
		removeItem: removeEntry,
	});
}
