import { NetworkError, type NetworkErrorCode } from '@/src/domain/network-error';

import type { LockerCredential } from './locker-credential';

export interface CloudAccount {
	readonly status: 'disconnected' | 'connected' | 'failed';
	readonly lastSyncAt: number | null;
	/** The number of tracks listed at `lastSyncAt`. */
	readonly trackCount: number;
}

export type LockerIdentity = Omit<LockerCredential, 'password'>;

/** `storage` is a failure to write on the device. */
export type LockerFailure = NetworkErrorCode | 'storage';

export type SyncProgress =
	| { readonly phase: 'listing'; readonly completedCount: number }
	| {
			readonly phase: 'indexing' | 'covers';
			readonly completedCount: number;
			readonly totalCount: number;
	  };

export interface LockerState extends CloudAccount {
	/** Null when no credential is stored. */
	readonly identity: LockerIdentity | null;
	readonly isOffline: boolean;
	readonly syncProgress: SyncProgress | null;
	/** Why the last sync stopped. */
	readonly syncFailure: LockerFailure | null;
}

export const DISCONNECTED_ACCOUNT: CloudAccount = {
	status: 'disconnected',
	lastSyncAt: null,
	trackCount: 0,
};

export const INITIAL_LOCKER_STATE: LockerState = {
	...DISCONNECTED_ACCOUNT,
	identity: null,
	isOffline: false,
	syncProgress: null,
	syncFailure: null,
};

export function getLockerFailure(error: unknown): LockerFailure {
	return error instanceof NetworkError ? error.code : 'storage';
}
