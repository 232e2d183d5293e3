import { commitInBatches } from '@/src/application/commit-in-batches';
import { refreshAllGroups } from '@/src/application/services/catalog/refresh-groups';
import { createThrottledPublisher } from '@/src/application/throttled-publisher';
import {
	getPendingUris,
	getUnlistedUris,
	indexStagedTracks,
	stageLockerTracks,
	unlistTracks,
} from '@/src/database/locker/locker-track-repository';
import { getLockerFailure } from '@/src/domain/locker/locker-state';
import { getLockerUri, type LockerTrack } from '@/src/domain/locker/locker-track';
import { logError } from '@/src/domain/log-error';
import { throwIfCancelled } from '@/src/domain/network-error';

import { assertOnline } from './assert-online';
import { saveAccount } from './locker-account';
import type { SyncContext } from './locker-context';
import { syncCovers } from './sync-covers';

/** Reports its progress and its failure through the store. */
export async function runSync(options: Omit<SyncContext, 'publisher'>): Promise<void> {
	const context = { ...options, publisher: createThrottledPublisher(options.changes) };
	const { store, publisher } = context;
	store.setState({ syncProgress: { phase: 'listing', completedCount: 0 }, syncFailure: null });
	try {
		await assertOnline(context.networkMonitor);
		await applyListing(context, await stageListing(context));
		await syncCovers(context);
		await refreshAllGroups(context.sql);
	} catch (error) {
		await handleSyncError(context, error);
	} finally {
		await publisher.publishPendingTopics();
		store.setState({ syncProgress: null });
	}
}

/** Resolves with the URI of every owned track. A failure here leaves the visible list unchanged. */
async function stageListing({
	sql,
	store,
	lockerClient,
	session,
	signal,
}: SyncContext): Promise<string[]> {
	const listedUris = new Set<string>();
	const stagePage = async (tracks: readonly LockerTrack[]): Promise<void> => {
		const ownedTracks = tracks.filter((track) => !track.isSubscription);
		await sql.runTransaction((transaction) =>
			stageLockerTracks(transaction, session.accountId, ownedTracks)
		);
		for (const { remoteId } of ownedTracks)
			listedUris.add(getLockerUri(session.accountId, remoteId));
		store.setState({ syncProgress: { phase: 'listing', completedCount: listedUris.size } });
	};
	await lockerClient.listTracks(session, stagePage, signal);
	return [...listedUris];
}

async function applyListing(context: SyncContext, listedUris: readonly string[]): Promise<void> {
	const { sql, publisher } = context;
	const unlistedUris = await getUnlistedUris(sql, listedUris);
	await commitInBatches(
		{ sql, reporter: publisher },
		unlistedUris,
		['trackVisibility'],
		unlistTracks
	);
	// Before indexing, so that the tracks of a failed account return in batches.
	if (context.store.getState().status !== 'connected')
		await saveAccount(context, { status: 'connected' });
	await indexPendingTracks(context);
	await saveAccount(context, {
		lastSyncAt: Date.now(),
		trackCount: listedUris.length,
	});
}

async function indexPendingTracks({ sql, store, publisher, signal }: SyncContext): Promise<void> {
	const uris = await getPendingUris(sql);
	const addedAt = Date.now();
	let completedCount = 0;
	// Indexing also makes a hidden track available again.
	const topics = ['tracks', 'trackVisibility'] as const;
	await commitInBatches(
		{ sql, reporter: publisher },
		uris,
		topics,
		async (transaction, batch) => {
			// Throwing would roll back tracks that a list has shown and the queue may hold.
			if (signal.aborted) return;
			store.setState({
				syncProgress: { phase: 'indexing', completedCount, totalCount: uris.length },
			});
			await indexStagedTracks(transaction, batch, addedAt);
			completedCount += batch.length;
		}
	);
	throwIfCancelled(signal);
	await publisher.publishPendingTopics();
}

async function handleSyncError(context: SyncContext, error: unknown): Promise<void> {
	if (context.signal.aborted) return;
	const syncFailure = getLockerFailure(error);
	context.store.setState({ syncFailure });
	if (syncFailure === 'storage') logError('Storing the locker listing failed', error);
	if (syncFailure === 'rejected') await saveAccount(context, { status: 'failed' });
}
