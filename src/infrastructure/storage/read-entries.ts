import { File, FileMode } from 'expo-file-system';

import { SpindleStorage, type NativeEntry } from '@/modules/spindle-storage/spindle-storage';
import type { RandomAccessFile } from '@/src/application/ports/file-storage';
import { encodePath, joinPath } from '@/src/domain/path';
import { StorageError, type FileInfo } from '@/src/domain/storage';

import { getReadStatus } from './device-storage-permissions';
import { toStorageError } from './native-error';
import { requireVolume } from './storage-volumes';
import { findGrantedUri } from './tree-grants';

/** Each native call copies its bytes to the Java heap, which a whole file could exhaust. */
export const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;
const MS_PER_SECOND = 1000;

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
	const fileUri = `file://${encodePath(path)}`;
	const isReadableByPath = new File(fileUri).exists;
	return isReadableByPath ? fileUri : (findGrantedUri(path) ?? fileUri);
}

export async function openFile(path: string): Promise<RandomAccessFile> {
	const uri = getFileUri(path);
	const file = new File(uri);
	if (uri.startsWith('file:') && file.exists) return openFileHandle(file);

	// expo-file-system's handle on a content URI drops its descriptor, which a GC then closes.
	const { sizeBytes } = await requireFileInfo(path);
	return {
		sizeBytes,
		readBytes: (offset, length) =>
			SpindleStorage.readDocument(uri, offset, Math.min(length, sizeBytes)),
		close() {},
	};
}

export async function readFile(path: string): Promise<Uint8Array> {
	const uri = getFileUri(path);
	const { sizeBytes } = await requireFileInfo(path);
	const bytes = new Uint8Array(sizeBytes);
	for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
		const chunk = await SpindleStorage.readDocument(uri, offset, CHUNK_SIZE_BYTES);
		const expectedLength = Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset);
		if (chunk.length !== expectedLength) {
			throw new Error(
				`Read ${chunk.length} bytes at offset ${offset}, expected ${expectedLength}`
			);
		}
		bytes.set(chunk, offset);
	}
	return bytes;
}

function openFileHandle(file: File): RandomAccessFile {
	const handle = file.open(FileMode.ReadOnly);
	return {
		sizeBytes: handle.size ?? 0,
		async readBytes(offset, length) {
			handle.offset = offset;
			return handle.readBytes(length);
		},
		close: () => handle.close(),
	};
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
	return { path, isDirectory, sizeBytes, modifiedAt: modifiedAt - (modifiedAt % MS_PER_SECOND) };
}
