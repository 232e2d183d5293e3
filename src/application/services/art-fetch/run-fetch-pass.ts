import { millisecondsInDay } from 'date-fns/constants';

import type { ConnectionType } from '@/src/application/ports/network-monitor';
import {
	findAlbumWithoutArt,
	type AlbumWithoutArt,
} from '@/src/database/art-fetch/art-lookup-repository';
import { isKnownAlbum } from '@/src/domain/art-fetch/album-name';
import type { Settings } from '@/src/domain/settings';

import { applyCachedArt, lookUpAlbum, type ArtFetchDependencies } from './look-up-album';

const NEGATIVE_CACHE_DURATION_MS = 7 * millisecondsInDay;
/** Keeps an outage from caching a failure for every album. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

interface FetchPass extends ArtFetchDependencies {
	readonly signal: AbortSignal;
	getPriorityAlbumKey(): string | undefined;
}

export function isFetchAllowed({ artFetch }: Settings, connectionType: ConnectionType): boolean {
	if (artFetch === 'always') return connectionType !== 'offline';
	return artFetch === 'wifi' && connectionType === 'wifi';
}

/** Looks up each album without art, one at a time, for as long as the setting allows it. */
export async function runFetchPass(pass: FetchPass): Promise<void> {
	await applyCachedArt(pass);
	const getNextAlbum = createAlbumCursor(pass);
	let failureCount = 0;
	while (failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
		const album = await getNextAlbum();
		const connectionType = await pass.networkMonitor.getConnectionType();
		if (!album || !isFetchAllowed(pass.settingsStore.getState(), connectionType)) return;
		if (!isKnownAlbum(album)) continue;

		const outcome = await lookUpAlbum(pass, album, pass.signal);
		if (outcome === 'interrupted') return;
		failureCount = outcome === 'failed' ? failureCount + 1 : 0;
	}
}

/** The cursor yields the prioritized album while it needs a lookup, then the others in key order. */
function createAlbumCursor({
	sql,
	getPriorityAlbumKey,
}: FetchPass): () => Promise<AlbumWithoutArt | null> {
	const expiryTime = Date.now() - NEGATIVE_CACHE_DURATION_MS;
	let lastAlbumKey = '';

	return async () => {
		const priorityKey = getPriorityAlbumKey();
		const priorityAlbum =
			priorityKey &&
			(await findAlbumWithoutArt(sql, { operator: '=', albumKey: priorityKey, expiryTime }));
		if (priorityAlbum && isKnownAlbum(priorityAlbum)) return priorityAlbum;

		const album = await findAlbumWithoutArt(sql, {
			operator: '>',
			albumKey: lastAlbumKey,
			expiryTime,
		});
		if (album) lastAlbumKey = album.albumKey;
		return album;
	};
}
