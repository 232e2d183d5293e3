import type { StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '@/src/application/service-context';
import type { ArtworkService } from '@/src/application/services/artwork/artwork-service';
import type { ThrottledPublisher } from '@/src/application/throttled-publisher';
import type { LockerSession } from '@/src/domain/locker/locker-credential';
import type { LockerState } from '@/src/domain/locker/locker-state';

export interface LockerDependencies extends Pick<
	ServiceContext,
	'sql' | 'changes' | 'lockerClient' | 'credentialStore' | 'networkMonitor'
> {
	readonly artwork: Pick<ArtworkService, 'storeImage'>;
}

export interface LockerContext extends LockerDependencies {
	readonly store: StoreApi<LockerState>;
}

export interface SyncContext extends LockerContext {
	readonly session: LockerSession;
	readonly publisher: ThrottledPublisher;
	readonly signal: AbortSignal;
}
