import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionType } from '@/src/application/ports/network-monitor';
import type { LockerCredential, LockerSession } from '@/src/domain/locker/locker-credential';
import { INITIAL_LOCKER_STATE, type LockerState } from '@/src/domain/locker/locker-state';
import { getRemoteId } from '@/src/domain/locker/locker-track';
import { logError } from '@/src/domain/log-error';
import { isNetworkError } from '@/src/domain/network-error';

import { assertOnline } from './assert-online';
import { activateAccount, deactivateAccount, restoreAccount, saveAccount } from './locker-account';
import type { LockerContext, LockerDependencies } from './locker-context';
import { runSync } from './sync-tracks';

const MOBILE_SYNC_INTERVAL_MS = millisecondsInDay;

export interface LockerService {
	readonly store: StoreApi<LockerState>;
	/** Restores the account. The sync that it starts is not awaited. */
	start(): Promise<void>;
	/** Resolves once the server has accepted `credential`; the first sync continues afterwards. */
	connect(credential: LockerCredential, signal?: AbortSignal): Promise<void>;
	/** Erases the credential and hides the cloud tracks, keeping their ratings and playlist entries. */
	disconnect(): Promise<void>;
	/** Joins a running sync. Never rejects: see `syncFailure`. */
	syncTracks(): Promise<void>;
	cancelSync(): void;
	/** Makes no request. Rejects when `trackUri` is not a track of the current account. */
	getStreamUrl(trackUri: string): Promise<string>;
}

interface ActiveSync {
	readonly controller: AbortController;
	readonly completion: Promise<void>;
}

export function createLockerService(dependencies: LockerDependencies): LockerService {
	const { lockerClient, networkMonitor } = dependencies;
	const store = createStore<LockerState>(() => INITIAL_LOCKER_STATE);
	const context: LockerContext = { ...dependencies, store };
	// Held by a sync and by an account change, so a sync never writes under another account.
	const accountMutex = new Mutex();
	let session: LockerSession | null = null;
	let activeSync: ActiveSync | null = null;

	function syncTracks(): Promise<void> {
		if (activeSync) return activeSync.completion;
		const controller = new AbortController();
		const completion = accountMutex
			.runExclusive(async () => {
				if (!session || store.getState().status === 'disconnected') return;
				await runSync({ ...context, session, signal: controller.signal });
			})
			.catch((error: unknown) => logError('Recording a locker sync failure failed', error))
			.finally(() => {
				activeSync = null;
			});
		activeSync = { controller, completion };
		return completion;
	}

	function cancelSync(): void {
		activeSync?.controller.abort();
	}

	function changeAccount(applyChange: () => Promise<void>): Promise<void> {
		cancelSync();
		return accountMutex.runExclusive(applyChange);
	}

	function syncIfDue(connectionType: ConnectionType): void {
		if (isAutomaticSyncDue(store.getState(), connectionType)) void syncTracks();
	}

	return {
		store,
		syncTracks,
		cancelSync,
		async start() {
			session = await restoreAccount(context);
			const initialConnectionType = await networkMonitor.getConnectionType();
			store.setState({ isOffline: initialConnectionType === 'offline' });
			syncIfDue(initialConnectionType);
			networkMonitor.subscribe((connectionType) => {
				store.setState({ isOffline: connectionType === 'offline' });
				if (store.getState().syncFailure) syncIfDue(connectionType);
			});
		},
		async connect(credential, signal) {
			const acceptedSession = await verifyCredential(context, credential, signal);
			await changeAccount(async () => {
				session = acceptedSession;
				await activateAccount(context, acceptedSession);
			});
			void syncTracks();
		},
		disconnect: () =>
			changeAccount(async () => {
				await deactivateAccount(context);
				session = null;
			}),
		async getStreamUrl(trackUri) {
			const remoteId = session && getRemoteId(session.accountId, trackUri);
			if (!session || remoteId === null)
				throw new Error(`No locker session exists for trackUri ${trackUri}`);
			return lockerClient.getStreamUrl(session, remoteId);
		},
	};
}

async function verifyCredential(
	context: LockerContext,
	credential: LockerCredential,
	signal?: AbortSignal
): Promise<LockerSession> {
	await assertOnline(context.networkMonitor);
	try {
		return await context.lockerClient.connect(credential, signal);
	} catch (error) {
		const isDisconnected = context.store.getState().status === 'disconnected';
		if (isDisconnected && isNetworkError(error, 'rejected'))
			await saveAccount(context, { status: 'failed' });
		throw error;
	}
}

/** A rejected credential is never retried automatically, since that can lock the account. */
function isAutomaticSyncDue(
	{ status, lastSyncAt, syncFailure }: LockerState,
	connectionType: ConnectionType
): boolean {
	if (status !== 'connected') return false;
	const isStale = Date.now() - (lastSyncAt ?? 0) >= MOBILE_SYNC_INTERVAL_MS;
	return connectionType !== 'other' || isStale || syncFailure !== null;
}
