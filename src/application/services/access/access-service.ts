import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '@/src/application/service-context';
import type { PermissionStatus } from '@/src/domain/storage';

export interface AccessState {
	readonly readStatus: PermissionStatus;
}

export interface AccessService {
	readonly store: StoreApi<AccessState>;
	start(): Promise<void>;
	/** Reads the permission again; the user can change it in the system settings at any time. */
	refreshReadStatus(): Promise<PermissionStatus>;
	requestReadAccess(): Promise<PermissionStatus>;
	openSystemSettings(): Promise<void>;
}

export function createAccessService({
	permissions,
}: Pick<ServiceContext, 'permissions'>): AccessService {
	const store = createStore<AccessState>(() => ({ readStatus: 'undetermined' }));

	function setReadStatus(readStatus: PermissionStatus): PermissionStatus {
		store.setState({ readStatus });
		return readStatus;
	}

	async function refreshReadStatus(): Promise<PermissionStatus> {
		return setReadStatus(await permissions.getReadStatus());
	}

	return {
		store,
		refreshReadStatus,
		async start() {
			await refreshReadStatus();
		},
		requestReadAccess: async () => setReadStatus(await permissions.requestReadAccess()),
		openSystemSettings: () => permissions.openSystemSettings(),
	};
}
