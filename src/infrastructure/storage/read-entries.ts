import { millisecondsInSecond } from 'date-fns/constants';
import { File } from 'expo-file-system';

import { SpindleStorage, type NativeEntry } from '@/modules/spindle-storage/spindle-storage';
import type { RandomAccessFile } from '@/src/application/ports/file-storage';
import { encodePath, joinPath } from '@/src/domain/path';
import { StorageError, type FileInfo } from '@/src/domain/storage';

import { getReadStatus } from './device-storage-permissions';
import { toStorageError } from './native-error';
import { openUri } from './open-uri';
import { requireVolume } from './storage-volumes';
import { findGrantedUri } from './tree-grants';

export async function listDirectory(path: string): Promise<FileInfo[]> {
	const uri = findGrantedUri(path);
	const entries = await (uri ? SpindleStorage.listDocuments(uri) : SpindleStorage.listPath(path));
	return entries.map((entry) => toFileInfo(joinPath(path, entry.name), entry));
}

export async function getFileInfo(path: string): Promise<FileInfo | null> {
	const entry = (await findDocument(path)) ?? (await SpindleStorage.statPath(path));
	if (entry) return toFileInfo(path, entry);

	// An unmounted or unreadable volume also gives ENOENT.
	await requireVolume(path, 'read');
	if ((await getReadStatus()) !== 'granted') throw new StorageError('accessDenied', path);
	return null;
}

export async function requireFileInfo(path: string): Promise<FileInfo> {
	const fileInfo = await getFileInfo(path);
	if (!fileInfo) throw new StorageError('notFound', path);
	return fileInfo;
}

/** The audio permission opens only audio files by path; the rest need a tree grant. */
export function getFileUri(path: string): string {
	const fileUri = toFileUri(path);
	const isReadableByPath = new File(fileUri).exists;
	return isReadableByPath ? fileUri : (findGrantedUri(path) ?? fileUri);
}

export async function openFile(path: string): Promise<RandomAccessFile> {
	try {
		return await openUri(toFileUri(path));
	} catch (error) {
		// Distinguishes an absent file from an unmounted volume and a revoked permission.
		await requireFileInfo(path);
		const grantedUri = findGrantedUri(path);
		if (!grantedUri) throw error;
		return openUri(grantedUri);
	}
}

export async function readFile(path: string): Promise<Uint8Array> {
	const file = await openFile(path);
	const bytes = await file.readBytes(0, file.sizeBytes).finally(file.close);
	if (bytes.length !== file.sizeBytes) {
		throw new Error(`Read ${bytes.length} bytes, expected sizeBytes ${file.sizeBytes}`);
	}
	return bytes;
}

function toFileUri(path: string): string {
	return `file://${encodePath(path)}`;
}

async function findDocument(path: string): Promise<NativeEntry | null> {
	const uri = findGrantedUri(path);
	if (!uri) return null;
	try {
		return await SpindleStorage.getDocument(uri);
	} catch (error) {
		if (toStorageError(error, path).code === 'notFound') return null;
		throw error;
	}
}

function toFileInfo(path: string, { isDirectory, sizeBytes, modifiedAt }: NativeEntry): FileInfo {
	return {
		path,
		isDirectory,
		sizeBytes,
		modifiedAt: modifiedAt - (modifiedAt % millisecondsInSecond),
	};
}
