import { getTrackDurations } from '@/src/database/repositories/playback-track-repository';
import type { PageRange } from '@/src/domain/catalog/library-list';
import type { QueueRow } from '@/src/domain/playback/player-state';
import {
	getBatchTrackIds,
	getFirstItemId,
	getItem,
	getOrderedTrackIds,
	type Queue,
} from '@/src/domain/queue/queue';

import { filterPlayableItems } from './playable-items';
import type { PlaybackSession } from './playback-session';

/** These reads do not wait for a running command. */
export interface QueueReader {
	/** Resolves with the part of `range` that lies within the queue, in play order. */
	getQueueRows(range: PageRange): Promise<QueueRow[]>;
	/** Resolves with the total duration of the items after the current one. */
	getUpcomingDurationMs(): Promise<number>;
	getQueueTrackIds(): string[];
}

export function createQueueReader(session: PlaybackSession): QueueReader {
	const durationsByBatches = new WeakMap<Queue['batches'], readonly number[]>();

	return {
		getQueueRows: (range) => getQueueRows(session, range),
		getQueueTrackIds: () => getOrderedTrackIds(session.queue),
		async getUpcomingDurationMs() {
			const { queue, sql } = session;
			const durations =
				durationsByBatches.get(queue.batches) ??
				(await getTrackDurations(sql, getBatchTrackIds(queue)));
			durationsByBatches.set(queue.batches, durations);
			const firstItemId = getFirstItemId(queue);
			return queue.itemIds
				.slice(queue.currentIndex + 1)
				.reduce((totalMs, itemId) => totalMs + (durations[itemId - firstItemId] ?? 0), 0);
		},
	};
}

async function getQueueRows(
	session: PlaybackSession,
	{ offset, limit }: PageRange
): Promise<QueueRow[]> {
	const { queue, catalog } = session;
	const items = queue.itemIds
		.slice(offset, offset + limit)
		.map((_itemId, rowIndex) => getItem(queue, offset + rowIndex));
	const tracks = await catalog.getTrackSummaries(items.map((item) => item.trackId));
	const tracksById = new Map(tracks.map((track) => [track.id, track]));
	const playableItems = new Set(await filterPlayableItems(session, items));

	return items.flatMap((item, rowIndex) => {
		const track = tracksById.get(item.trackId);
		if (!track) return [];
		return {
			itemId: item.id,
			index: offset + rowIndex,
			track,
			isAvailable: playableItems.has(item),
		};
	});
}
