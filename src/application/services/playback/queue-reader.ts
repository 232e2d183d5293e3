import { getTrackDurations } from '@/src/database/playback/playback-track-repository';
import type { PageRange } from '@/src/domain/catalog/library-list';
import type { QueueRow } from '@/src/domain/playback/player-state';
import {
	getFirstItemId,
	getItem,
	getOrderedTrackIds,
	type QueueBatch,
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
	const durationsByBatch = new WeakMap<QueueBatch, readonly number[]>();

	async function getBatchDurations(batch: QueueBatch): Promise<readonly number[]> {
		const durations =
			durationsByBatch.get(batch) ?? (await getTrackDurations(session.sql, batch.trackIds));
		durationsByBatch.set(batch, durations);
		return durations;
	}

	return {
		getQueueRows: (range) => getQueueRows(session, range),
		getQueueTrackIds: () => getOrderedTrackIds(session.queue),
		async getUpcomingDurationMs() {
			const { queue } = session;
			const batchDurations = await Promise.all(queue.batches.map(getBatchDurations));
			const durations = new Array<number>().concat(...batchDurations);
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
