import type { PermissionStatus } from '@/src/domain/storage';

/** `restricted` means that Android issues no tree grant for the directory. */
export type WriteAccess = 'granted' | 'absent' | 'restricted';

export interface StoragePermissions {
	getReadStatus(): Promise<PermissionStatus>;
	requestReadAccess(): Promise<PermissionStatus>;
	getWriteAccess(directoryPath: string): Promise<WriteAccess>;
	/** Opens the system's directory picker at `directoryPath`. */
	requestWriteAccess(directoryPath: string): Promise<WriteAccess>;
	openSystemSettings(): Promise<void>;
}
