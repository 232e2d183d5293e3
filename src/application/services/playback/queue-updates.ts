import { getExcludedTrackIds } from '@/src/database/playback/playback-track-repository';
import { getCurrentItem, type Queue } from '@/src/domain/queue/queue';
import { removeItems } from '@/src/domain/queue/queue-edits';
import { canRestoreItems, restoreItems, type QueueRemoval } from '@/src/domain/queue/queue-restore';
import type { QueueSearch } from '@/src/domain/queue/queue-search';

import {
	isExternalSourceCurrent,
	isSessionPlaying,
	setQueue,
	type PlaybackSession,
} from './playback-session';
import { advanceQueue } from './track-loading';

/** Applies an edit. When it removed the current item, playback moves on as after a skip. */
export async function applyQueueEdit(session: PlaybackSession, queue: Queue): Promise<void> {
	if (queue === session.queue) return;
	const itemId = getCurrentItem(queue)?.id ?? null;
	const { currentItemId, repeatMode } = session.store.getState();
	if (itemId === currentItemId || isExternalSourceCurrent(session))
		return setQueue(session, queue);

	const hasNextItem =
		itemId !== null && session.queue.itemIds.includes(itemId, session.queue.currentIndex);
	const search: QueueSearch = {
		startIndex: hasNextItem ? queue.currentIndex : queue.itemIds.length,
		step: 1,
		shouldWrap: repeatMode !== 'off',
	};
	await advanceQueue(session, search, { queue, shouldPlay: isSessionPlaying(session) });
}

/**
 * Resolves with `queue` without the items of deleted and blacklisted tracks, and with the items
 * whose track has returned since an earlier call removed them.
 */
export async function applyExclusions(session: PlaybackSession, queue: Queue): Promise<Queue> {
	if (queue.batches.length === 0) return queue;
	const excludedTrackIds = new Set(await getExcludedTrackIds(session.sql));
	session.excludedItemIds = findItemIds(queue, excludedTrackIds);
	return removeExcludedItems(session, restoreReturnedItems(session, queue));
}

/** Returns the items of `trackIds`, removed ones included. */
function findItemIds({ batches }: Queue, trackIds: ReadonlySet<string>): Set<number> {
	const itemIds = new Set<number>();
	if (trackIds.size === 0) return itemIds;
	for (const batch of batches) {
		batch.trackIds.forEach((trackId, offset) => {
			if (trackIds.has(trackId)) itemIds.add(batch.firstItemId + offset);
		});
	}
	return itemIds;
}

/** Removes the items that the last call of `applyExclusions` found excluded. */
export function removeExcludedItems(session: PlaybackSession, queue: Queue): Queue {
	const { excludedItemIds } = session;
	if (excludedItemIds.size === 0) return queue;

	const itemIds = new Set(queue.itemIds.filter((itemId) => excludedItemIds.has(itemId)));
	if (itemIds.size === 0) return queue;
	session.exclusions = [{ previousQueue: queue, itemIds }, ...session.exclusions];
	return removeItems(queue, itemIds);
}

function restoreReturnedItems(session: PlaybackSession, queue: Queue): Queue {
	const selectExclusions = (isStillExcluded: boolean): QueueRemoval[] =>
		session.exclusions
			.map(({ previousQueue, itemIds }) => ({
				previousQueue,
				itemIds: new Set(
					[...itemIds].filter((id) => session.excludedItemIds.has(id) === isStillExcluded)
				),
			}))
			.filter((removal) => canRestoreItems(queue, removal));

	const restoredQueue = selectExclusions(false).reduce(restoreItems, queue);
	session.exclusions = selectExclusions(true);
	return restoredQueue;
}
