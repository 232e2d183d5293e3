import type { DirectorySelection } from '@/src/domain/libraries/directory-selection';
import { getParentPath, getPathKey, isWithinDirectory } from '@/src/domain/path';
import { isSameVolumeKind, replaceVolumeRoot } from '@/src/domain/volume-path';
import { forEachYielding, type YieldControl } from '@/src/domain/yielding-loops';

/** Returns `directory` and its exclusions as paths of this device, or null when it has no music. */
export type DirectoryMapper = (
	directory: string,
	excludedDirectories: readonly string[]
) => DirectorySelection | null;

/**
 * Maps a directory to the volume where it holds the backup's tracks, else to a volume of the same
 * kind where it holds any music. That it exists proves nothing: Android creates "Music" everywhere.
 */
export async function createDirectoryMapper(
	backupPaths: readonly string[],
	devicePaths: readonly string[],
	mountedRootPaths: readonly string[],
	yieldControl: YieldControl
): Promise<DirectoryMapper> {
	const backupDirectories = [...(await getDirectoryKeys(backupPaths, yieldControl))];
	const deviceDirectoryKeys = await getDirectoryKeys(devicePaths, yieldControl);
	const deviceDirectories = [...deviceDirectoryKeys];

	function findRootPath(directory: string): string | undefined {
		const subdirectories = backupDirectories.filter((path) =>
			isWithinDirectory(path, directory)
		);
		const hasBackupTracks = (rootPath: string): boolean =>
			subdirectories.some((path) =>
				deviceDirectoryKeys.has(getPathKey(replaceVolumeRoot(path, rootPath)))
			);
		const hasMusic = (rootPath: string): boolean =>
			deviceDirectories.some((path) =>
				isWithinDirectory(path, replaceVolumeRoot(directory, rootPath))
			);
		const preferredRootPaths = [
			...mountedRootPaths.filter((rootPath) => isWithinDirectory(directory, rootPath)),
			...mountedRootPaths.filter((rootPath) => isSameVolumeKind(rootPath, directory)),
		];
		return (
			[...preferredRootPaths, ...mountedRootPaths].find(hasBackupTracks) ??
			preferredRootPaths.find(hasMusic)
		);
	}

	return (directory, excludedDirectories) => {
		const rootPath = findRootPath(directory);
		if (rootPath === undefined) return null;
		return {
			directories: [replaceVolumeRoot(directory, rootPath)],
			excludedDirectories: excludedDirectories
				.filter((path) => isWithinDirectory(path, directory))
				.map((path) => replaceVolumeRoot(path, rootPath)),
		};
	};
}

async function getDirectoryKeys(
	filePaths: readonly string[],
	yieldControl: YieldControl
): Promise<Set<string>> {
	const keys = new Set<string>();
	await forEachYielding(filePaths, yieldControl, (path) =>
		keys.add(getPathKey(getParentPath(path)))
	);
	return keys;
}
