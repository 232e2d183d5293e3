import {
	getPendingCovers,
	resolvePendingCover,
	type PendingCover,
} from '@/src/database/locker/locker-track-repository';
import { logError } from '@/src/domain/log-error';
import { isNetworkError } from '@/src/domain/network-error';

import type { SyncContext } from './locker-context';

const CONCURRENT_DOWNLOAD_COUNT = 5;
const MAX_MOBILE_DOWNLOAD_COUNT = 100;

/** Downloads one cover for each album to a file. What is left stays pending for the next sync. */
export async function syncCovers(context: SyncContext): Promise<void> {
	const { sql, store, publisher, networkMonitor } = context;
	const covers = await getPendingCovers(sql);
	for (let offset = 0; offset < covers.length; offset += CONCURRENT_DOWNLOAD_COUNT) {
		const isMobile = (await networkMonitor.getConnectionType()) === 'other';
		if (isMobile && offset >= MAX_MOBILE_DOWNLOAD_COUNT) return;

		store.setState({
			syncProgress: { phase: 'covers', completedCount: offset, totalCount: covers.length },
		});
		const batch = covers.slice(offset, offset + CONCURRENT_DOWNLOAD_COUNT);
		const results = await Promise.allSettled(
			batch.map((cover) => downloadCover(context, cover))
		);
		await publisher.reportChange('tracks');
		const failure = results.find((result) => result.status === 'rejected');
		if (failure) throw failure.reason;
	}
}

/** Rejects only for a failure that the other covers would have too. */
async function downloadCover(
	{ sql, artwork, lockerClient, session, signal }: SyncContext,
	{ coverId, coverKey }: PendingCover
): Promise<void> {
	try {
		const bytes = await lockerClient.fetchCover(session, coverId, signal);
		const artPath = bytes && (await artwork.storeImage(bytes));
		await sql.runTransaction((transaction) =>
			resolvePendingCover(transaction, coverKey, artPath)
		);
	} catch (error) {
		if (isNetworkError(error, 'unreachable', 'timeout', 'cancelled', 'rejected')) throw error;
		logError(`Downloading a locker cover failed for coverId ${coverId}`, error);
	}
}
