import type { PageRange } from '@/src/domain/catalog/library-list';
import type { RepeatMode } from '@/src/domain/playback/repeat-mode';

import type { Queue } from './queue';

const RESTART_THRESHOLD_MS = 3000;

/** Describes the order in which items are tried until one is playable. */
export interface QueueSearch {
	/** May be one step outside the queue. */
	readonly startIndex: number;
	readonly step: 1 | -1;
	readonly shouldWrap: boolean;
}

export function getCurrentItemSearch(queue: Queue): QueueSearch {
	return { startIndex: queue.currentIndex, step: 1, shouldWrap: true };
}

/** A skip leaves the current item under repeat-one too. */
export function getSkipSearch(queue: Queue, step: 1 | -1, repeatMode: RepeatMode): QueueSearch {
	return { startIndex: queue.currentIndex + step, step, shouldWrap: repeatMode !== 'off' };
}

export function getTrackEndSearch(queue: Queue, repeatMode: RepeatMode): QueueSearch {
	return repeatMode === 'one' ? getCurrentItemSearch(queue) : getSkipSearch(queue, 1, repeatMode);
}

/** Returns up to `limit` indexes of `search`, after the first `offset`. No index occurs twice. */
export function listSearchIndexes(
	queue: Queue,
	{ startIndex, step, shouldWrap }: QueueSearch,
	{ offset, limit }: PageRange
): number[] {
	const itemCount = queue.itemIds.length;
	const unwrappedCount = step > 0 ? itemCount - startIndex : startIndex + 1;
	const length = Math.min((shouldWrap ? itemCount : unwrappedCount) - offset, limit);
	return Array.from(
		{ length: Math.max(length, 0) },
		(_element, distance) => (startIndex + (offset + distance) * step + itemCount) % itemCount
	);
}

/** Returns true when Previous restarts the current track instead of skipping back. */
export function shouldRestartTrack(positionMs: number): boolean {
	return positionMs > RESTART_THRESHOLD_MS;
}
