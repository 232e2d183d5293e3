import { getPlayableIndexes } from '@/src/database/playback/playback-track-repository';
import { getItem, type Queue, type QueueItem } from '@/src/domain/queue/queue';
import { listSearchIndexes, type QueueSearch } from '@/src/domain/queue/queue-search';
import { getMountedRootPaths } from '@/src/domain/storage';
import type { Track } from '@/src/domain/track';

import type { PlaybackSession } from './playback-session';

const SEARCH_PAGE_SIZE = 200;

export interface PlayableItem {
	readonly itemId: number;
	readonly track: Track;
}

async function isDeviceOnline({ networkMonitor }: PlaybackSession): Promise<boolean> {
	return (await networkMonitor.getConnectionType()) !== 'offline';
}

/** Omits the items whose track is hidden or unavailable, or is a cloud track while offline. */
export async function filterPlayableItems(
	session: PlaybackSession,
	items: readonly QueueItem[]
): Promise<QueueItem[]> {
	const trackIds = items.map((item) => item.trackId);
	const volumes = await session.storage.getVolumes();
	const indexes = await getPlayableIndexes(session.sql, trackIds, {
		isOnline: await isDeviceOnline(session),
		mountedRootPaths: getMountedRootPaths(volumes),
	});
	return indexes.flatMap((index) => items[index] ?? []);
}

export async function findPlayableItem(
	session: PlaybackSession,
	queue: Queue,
	search: QueueSearch
): Promise<PlayableItem | null> {
	for (let offset = 0; ; offset += SEARCH_PAGE_SIZE) {
		const indexes = listSearchIndexes(queue, search, { offset, limit: SEARCH_PAGE_SIZE });
		if (indexes.length === 0) return null;
		const candidates = indexes.map((index) => getItem(queue, index));
		for (const item of await filterPlayableItems(session, candidates)) {
			const track = await session.catalog.getTrack(item.trackId);
			if (track) return { itemId: item.id, track };
		}
	}
}

/** Publishes a notice when `item`, which the user chose, cannot play. */
export async function reportIfUnplayable(session: PlaybackSession, item: QueueItem): Promise<void> {
	if ((await filterPlayableItems(session, [item])).length > 0) return;
	const track = await session.catalog.getTrack(item.trackId);
	if (!track) return;
	const isOffline = track.source === 'cloud' && !(await isDeviceOnline(session));
	const kind = isOffline ? 'offline' : 'trackUnavailable';
	session.store.setState({ notice: { kind, trackTitle: track.title } });
}
