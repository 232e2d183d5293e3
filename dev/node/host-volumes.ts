import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { INTERNAL_ROOT, SD_CARD_ROOT } from '@/dev/volume-roots';
import { isSamePath, isWithinDirectory } from '@/src/domain/path';
import { StorageError, type StorageVolume } from '@/src/domain/storage';

/** A directory of this computer, `hostPath`, that the app sees as a volume at `rootPath`. */
export interface HostVolume extends Omit<StorageVolume, 'isMounted'> {
	readonly hostPath: string;
}

export function getDefaultVolumes(storageDirectory: string): HostVolume[] {
	return [
		{ rootPath: INTERNAL_ROOT, name: 'Internal storage', isRemovable: false },
		{ rootPath: SD_CARD_ROOT, name: 'SD card', isRemovable: true },
	].map((volume) => ({ ...volume, hostPath: path.join(storageDirectory, volume.rootPath) }));
}

/** Rejects any `devicePath` that lies outside `volumes`. */
export function findVolume(volumes: readonly HostVolume[], devicePath: string): HostVolume {
	const volume = volumes.find(({ rootPath }) => isWithinDirectory(devicePath, rootPath));
	if (!volume || devicePath.split(/[/\\]/).includes('..')) {
		throw new StorageError('accessDenied', devicePath);
	}
	return volume;
}

/** Ignores letter case, as Android's shared storage does. */
export function resolveHostPath(volume: HostVolume, devicePath: string): string {
	return resolveLetterCase(path.join(volume.hostPath, devicePath.slice(volume.rootPath.length)));
}

function resolveLetterCase(hostPath: string): string {
	if (existsSync(hostPath)) return hostPath;
	const parentPath = resolveLetterCase(path.dirname(hostPath));
	const name = path.basename(hostPath);
	const siblingNames = existsSync(parentPath) ? readdirSync(parentPath) : [];
	return path.join(parentPath, siblingNames.find((other) => isSamePath(other, name)) ?? name);
}
