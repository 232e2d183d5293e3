import fs from 'node:fs';
import path from 'node:path';

import type {
	FileStorage,
	MediaFile,
	RandomAccessFile,
} from '@/src/application/ports/file-storage';
import { encodePath, getParentPath, joinPath } from '@/src/domain/path';
import { StorageError, type FileInfo, type StorageErrorCode } from '@/src/domain/storage';

import { findVolume, resolveHostPath, type HostVolume } from './host-volumes';

export interface NodeFileStorage extends FileStorage {
	getHostPath(devicePath: string): string;
	mountVolume(rootPath: string): void;
	unmountVolume(rootPath: string): void;
}

const CODE_BY_ERRNO: Partial<Record<string, StorageErrorCode>> = {
	ENOENT: 'notFound',
	EEXIST: 'alreadyExists',
	EACCES: 'accessDenied',
	EPERM: 'accessDenied',
	EROFS: 'readOnly',
	ENOSPC: 'diskFull',
};

export function createNodeFileStorage(volumes: readonly HostVolume[]): NodeFileStorage {
	const unmountedRootPaths = new Set<string>();
	const isMounted = (volume: HostVolume): boolean => !unmountedRootPaths.has(volume.rootPath);

	function getHostPath(devicePath: string): string {
		const volume = findVolume(volumes, devicePath);
		if (!isMounted(volume)) throw new StorageError('volumeUnmounted', devicePath);
		return resolveHostPath(volume, devicePath);
	}

	async function runOnHost<Result>(
		devicePath: string,
		operation: (hostPath: string) => Result
	): Promise<Result> {
		try {
			return operation(getHostPath(devicePath));
		} catch (cause) {
			if (cause instanceof StorageError) throw cause;
			const errno = (cause as NodeJS.ErrnoException).code ?? '';
			throw new StorageError(CODE_BY_ERRNO[errno] ?? 'ioFailure', devicePath, { cause });
		}
	}

	return {
		getHostPath,
		mountVolume: (rootPath) => unmountedRootPaths.delete(rootPath),
		unmountVolume: (rootPath) => unmountedRootPaths.add(rootPath),
		getVolumes: async () =>
			volumes.map((volume) => ({
				rootPath: volume.rootPath,
				name: volume.name,
				isRemovable: volume.isRemovable,
				isMounted: isMounted(volume),
			})),
		listMediaFiles: async () =>
			volumes
				.filter(isMounted)
				.flatMap(({ hostPath, rootPath }) => listFiles(hostPath, rootPath)),
		listDirectory: (devicePath) =>
			runOnHost(devicePath, (hostPath) => listChildren(hostPath, devicePath)),
		getFileInfo: (devicePath) =>
			runOnHost(devicePath, (hostPath) => readFileInfo(hostPath, devicePath)),
		openFile: (devicePath) => runOnHost(devicePath, openHostFile),
		readFile: (devicePath) =>
			runOnHost(devicePath, (hostPath) => new Uint8Array(fs.readFileSync(hostPath))),
		writeFile: (devicePath, bytes) =>
			runOnHost(devicePath, (hostPath) => fs.writeFileSync(hostPath, bytes, { flag: 'wx' })),
		copyFile: (sourcePath, destinationPath) =>
			runOnHost(destinationPath, (hostPath) =>
				fs.copyFileSync(getHostPath(sourcePath), hostPath, fs.constants.COPYFILE_EXCL)
			),
		createDirectory: (devicePath) =>
			runOnHost(devicePath, (hostPath) => fs.mkdirSync(hostPath)),
		renameEntry: (devicePath, newName) =>
			runOnHost(devicePath, (hostPath) => {
				const newPath = joinPath(getParentPath(devicePath), newName);
				if (fs.existsSync(getHostPath(newPath)))
					throw new StorageError('alreadyExists', newPath);
				assertWritable(hostPath, devicePath);
				fs.renameSync(hostPath, path.join(path.dirname(hostPath), newName));
			}),
		deleteEntry: (devicePath) =>
			runOnHost(devicePath, (hostPath) => {
				assertWritable(hostPath, devicePath);
				if (fs.statSync(hostPath).isDirectory()) fs.rmdirSync(hostPath);
				else fs.unlinkSync(hostPath);
			}),
		// `listMediaFiles` reads the disk, so there is no index to update.
		updateMediaIndex: async () => {},
		getFileUri: (devicePath) => `file://${encodePath(devicePath)}`,
	};
}

/** POSIX allows renaming and deleting a read-only file; Android's document provider does not. */
function assertWritable(hostPath: string, devicePath: string): void {
	const isWritable = (fs.statSync(hostPath).mode & fs.constants.S_IWUSR) !== 0;
	if (!isWritable) throw new StorageError('readOnly', devicePath);
}

function readFileInfo(hostPath: string, devicePath: string): FileInfo | null {
	const stats = fs.statSync(hostPath, { throwIfNoEntry: false });
	if (!stats) return null;
	return {
		path: devicePath,
		isDirectory: stats.isDirectory(),
		sizeBytes: stats.size,
		modifiedAt: Math.floor(stats.mtimeMs / 1000) * 1000,
	};
}

function listChildren(hostPath: string, devicePath: string): FileInfo[] {
	return fs
		.readdirSync(hostPath)
		.flatMap(
			(name) => readFileInfo(joinPath(hostPath, name), joinPath(devicePath, name)) ?? []
		);
}

/** Lists every file, so that the app's own listing rules do all the filtering. */
function listFiles(hostPath: string, devicePath: string): MediaFile[] {
	return listChildren(hostPath, devicePath).flatMap((child) =>
		child.isDirectory
			? listFiles(hostPath + child.path.slice(devicePath.length), child.path)
			: { path: child.path, modifiedAt: child.modifiedAt, durationMs: null }
	);
}

function openHostFile(hostPath: string): RandomAccessFile {
	const descriptor = fs.openSync(hostPath, 'r');
	return {
		sizeBytes: fs.fstatSync(descriptor).size,
		async readBytes(offset, length) {
			const bytes = new Uint8Array(Buffer.allocUnsafeSlow(length).buffer);
			return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
		},
		close: () => fs.closeSync(descriptor),
	};
}
