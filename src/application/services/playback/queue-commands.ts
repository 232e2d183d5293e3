import type { NamedCollection } from '@/src/domain/collection';
import type { PlayOptions, PlayResult } from '@/src/domain/playback/player-state';
import { resolveStartIndex } from '@/src/domain/playback/start-index';
import {
	hasUserAddedItems,
	isQueueShuffled,
	selectItem,
	type Queue,
} from '@/src/domain/queue/queue';
import { addTracks, moveItem, removeItems, replaceQueue } from '@/src/domain/queue/queue-edits';
import { restoreItems } from '@/src/domain/queue/queue-restore';
import { shuffleQueue } from '@/src/domain/queue/queue-shuffle';
import type { UndoAction } from '@/src/domain/undo-action';

import { getResumePoint } from './current-track';
import { isSessionPlaying, type PlaybackSession } from './playback-session';
import { applyExclusions, applyQueueEdit, removeExcludedItems } from './queue-updates';
import { loadQueue } from './track-loading';
import { playQueue } from './transport';

export async function playCollection(
	session: PlaybackSession,
	{ collection, name }: NamedCollection,
	options: PlayOptions = {}
): Promise<PlayResult> {
	const trackIds = await session.catalog.getTrackIds(collection, options.sortOrder);
	const isShuffled =
		options.isShuffled ?? (options.startIndex !== undefined && isQueueShuffled(session.queue));
	const startIndex =
		resolveStartIndex(trackIds, options) ??
		(isShuffled ? Math.floor(Math.random() * trackIds.length) : 0);

	const previousQueue = session.queue;
	const resumeQueue = capturePlayback(session);
	const queue = replaceQueue(previousQueue, {
		trackIds,
		startIndex,
		context: { collection, name },
	});
	const isReplaced = await playQueue(
		session,
		isShuffled ? shuffleQueue(queue, Math.random) : queue
	);
	const hasUndo = isReplaced && hasUserAddedItems(previousQueue);
	return { trackCount: trackIds.length, undo: hasUndo ? () => resumeQueue(previousQueue) : null };
}

export async function addCollection(
	session: PlaybackSession,
	{ collection }: NamedCollection,
	addedBy: 'next' | 'enqueue'
): Promise<number> {
	const trackIds = await session.catalog.getTrackIds(collection);
	await applyQueueEdit(session, addTracks(session.queue, trackIds, addedBy));
	return trackIds.length;
}

export async function playQueueItem(session: PlaybackSession, itemId: number): Promise<void> {
	const { queue } = session;
	if (queue.itemIds.includes(itemId)) await playQueue(session, selectItem(queue, itemId));
}

export function moveQueueItem(
	session: PlaybackSession,
	itemId: number,
	toIndex: number
): Promise<void> {
	return applyQueueEdit(session, moveItem(session.queue, itemId, toIndex));
}

export function clearQueue(session: PlaybackSession): Promise<UndoAction> {
	const { currentItemId } = session.store.getState();
	const itemIds = new Set(session.queue.itemIds);
	if (currentItemId !== null && itemIds.size > 1) itemIds.delete(currentItemId);
	// Otherwise a track that is taken off the blacklist would return to the cleared queue.
	session.exclusions = [];
	return removeQueueItems(session, itemIds);
}

export async function removeQueueItems(
	session: PlaybackSession,
	itemIds: ReadonlySet<number>
): Promise<UndoAction> {
	const previousQueue = session.queue;
	const { currentItemId } = session.store.getState();
	const resumeQueue = capturePlayback(session);
	await applyQueueEdit(session, removeItems(previousQueue, itemIds));

	return async () => {
		const queue = restoreItems(session.queue, { previousQueue, itemIds });
		if (queue === session.queue) return;
		if (currentItemId !== null && itemIds.has(currentItemId)) {
			await resumeQueue(selectItem(queue, currentItemId));
		} else {
			await applyQueueEdit(session, removeExcludedItems(session, queue));
		}
	};
}

/** Returns a function that loads a queue with the position and status that playback has now. */
function capturePlayback(session: PlaybackSession): (queue: Queue) => Promise<void> {
	const resumePoint = getResumePoint(session);
	const shouldPlay = isSessionPlaying(session);
	return async (queue) =>
		loadQueue(session, {
			queue: await applyExclusions(session, queue),
			resumePoint,
			shouldPlay,
		});
}
