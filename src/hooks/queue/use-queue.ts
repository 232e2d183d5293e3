import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { NamedCollection } from '@/src/domain/collection';
import type { QueueRow } from '@/src/domain/playback/player-state';
import { usePlayerState } from '@/src/hooks/player/use-player-state';
import { useListWindow, type ListWindow } from '@/src/hooks/reorder/use-list-window';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

const QUEUE_TOPICS = ['tracks', 'trackVisibility'] as const;

/** Returns a window of the queue that opens at the current item. */
export function useQueueWindow(): ListWindow<QueueRow> {
	const { playback } = useServices();
	const { showUndoToast } = useActionToasts();
	const queueRevision = usePlayerState((state) => state.queueRevision);
	const itemCount = usePlayerState((state) => state.itemCount);
	const currentIndex = usePlayerState((state) => state.currentIndex);

	return useListWindow({
		queryKey: ['queueRows', queueRevision],
		topics: QUEUE_TOPICS,
		itemCount,
		initialIndex: currentIndex,
		getItems: (range) => playback.getQueueRows(range),
		moveItem: (row: QueueRow, toIndex) => playback.moveQueueItem(row.itemId, toIndex),
		removeItem: async (row) =>
			showUndoToast(
				`Removed “${row.track.title}”`,
				await playback.removeQueueItem(row.itemId)
			),
	});
}

/** Returns the length of the items after the current one, or undefined until it is known. */
export function useUpcomingDurationMs(): number | undefined {
	const { playback } = useServices();
	const queueRevision = usePlayerState((state) => state.queueRevision);
	const currentIndex = usePlayerState((state) => state.currentIndex);

	return useQuery({
		queryKey: ['upcomingDuration', queueRevision, currentIndex],
		queryFn: () => playback.getUpcomingDurationMs(),
		placeholderData: keepPreviousData,
		gcTime: 0,
		meta: { topics: QUEUE_TOPICS },
	}).data;
}

interface QueueActions {
	readonly playRow: (row: QueueRow) => Promise<void>;
	readonly clearQueue: () => Promise<void>;
	readonly getQueueCollection: () => NamedCollection;
}

export function useQueueActions(): QueueActions {
	const { playback } = useServices();
	const { reportFailure, showUndoToast } = useActionToasts();

	return {
		playRow: (row) =>
			reportFailure(playback.playQueueItem(row.itemId), `Can't play “${row.track.title}”`),
		async clearQueue() {
			const undo = await reportFailure(playback.clearQueue(), "Couldn't clear the queue");
			if (undo) showUndoToast('Queue cleared', undo);
		},
		getQueueCollection: () => ({
			name: 'Queue',
			collection: { kind: 'tracks', trackIds: playback.getQueueTrackIds() },
		}),
	};
}
