/** Decimal, as the screens and Android show sizes. */
export const BYTES_PER_MEGABYTE = 1_000_000;

export interface StorageVolume {
	readonly rootPath: string;
	/** The name that the user sees, such as "SD card". */
	readonly name: string;
	readonly isRemovable: boolean;
	readonly isMounted: boolean;
}

export interface FileInfo {
	readonly path: string;
	readonly isDirectory: boolean;
	readonly sizeBytes: number;
	readonly modifiedAt: number;
}

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type StorageErrorCode =
	| 'notFound'
	| 'alreadyExists'
	| 'accessDenied'
	/** Android issues no tree grant that covers the path. */
	| 'restrictedLocation'
	| 'readOnly'
	| 'diskFull'
	| 'volumeUnmounted'
	| 'ioFailure';

export class StorageError extends Error {
	override readonly name = 'StorageError';
	readonly code: StorageErrorCode;
	readonly path: string;

	constructor(code: StorageErrorCode, path: string, options?: ErrorOptions) {
		super(`Storage operation failed with code ${code} for path ${path}`, options);
		this.code = code;
		this.path = path;
	}
}

export function getMountedRootPaths(volumes: readonly StorageVolume[]): string[] {
	return volumes.filter(({ isMounted }) => isMounted).map(({ rootPath }) => rootPath);
}
