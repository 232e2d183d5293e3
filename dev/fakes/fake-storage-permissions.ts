import type { StoragePermissions, WriteAccess } from '@/src/application/ports/storage-permissions';
import type { PermissionStatus } from '@/src/domain/storage';

export interface PermissionState {
	readStatus: PermissionStatus;
	/** The user's answer to the next read request. */
	readResponse: PermissionStatus;
	writeAccess: WriteAccess;
	/** The user's answer to the next write request. */
	writeResponse: WriteAccess;
	settingsOpenCount: number;
}

export interface FakeStoragePermissions extends StoragePermissions {
	readonly state: PermissionState;
}

export function createFakeStoragePermissions(
	initialState: Partial<PermissionState> = {}
): FakeStoragePermissions {
	const state: PermissionState = {
		readStatus: 'granted',
		readResponse: 'granted',
		writeAccess: 'granted',
		writeResponse: 'granted',
		settingsOpenCount: 0,
		...initialState,
	};

	return {
		state,
		getReadStatus: async () => state.readStatus,
		requestReadAccess: async () => (state.readStatus = state.readResponse),
		getWriteAccess: async () => state.writeAccess,
		requestWriteAccess: async () => (state.writeAccess = state.writeResponse),
		async openSystemSettings() {
			state.settingsOpenCount += 1;
		},
	};
}
