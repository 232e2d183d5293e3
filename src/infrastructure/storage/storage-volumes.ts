import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import { isWithinDirectory } from '@/src/domain/path';
import { getMountedRootPaths, StorageError, type StorageVolume } from '@/src/domain/storage';

const READ_ONLY_STATE = 'mounted_ro';
const MOUNTED_STATES = new Set(['mounted', READ_ONLY_STATE]);

export async function listVolumes(): Promise<StorageVolume[]> {
	const volumes = await SpindleStorage.getStorageVolumes();
	return volumes.map(({ state, ...volume }) => ({
		...volume,
		isMounted: MOUNTED_STATES.has(state),
	}));
}

export async function listMountedRootPaths(): Promise<string[]> {
	return getMountedRootPaths(await listVolumes());
}

export async function requireVolume(path: string, access: 'read' | 'write'): Promise<void> {
	const volumes = await SpindleStorage.getStorageVolumes();
	const volume = volumes.find(({ rootPath }) => isWithinDirectory(path, rootPath));
	if (!volume || !MOUNTED_STATES.has(volume.state))
		throw new StorageError('volumeUnmounted', path);
	if (access === 'write' && volume.state === READ_ONLY_STATE)
		throw new StorageError('readOnly', path);
}
