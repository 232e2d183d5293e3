import { Directory, File } from 'expo-file-system';

import { SpindleStorage } from '@/modules/spindle-storage/spindle-storage';
import { hasReservedCharacter } from '@/src/domain/files/file-name';
import { getFileName, getParentPath, getPathKey, joinPath } from '@/src/domain/path';
import { StorageError } from '@/src/domain/storage';

import { parseDocumentId, toDocumentId } from './document-uri';
import { CHUNK_SIZE_BYTES } from './open-uri';
import { getFileInfo, getFileUri, listDirectory, requireFileInfo } from './read-entries';
import { requireVolume } from './storage-volumes';
import { requireGrantedUri } from './tree-grants';

/** For any other type, the provider may append that type's extension to the name. */
export const BINARY_MIME_TYPE = 'application/octet-stream';

export async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
	const { uri } = await createFile(path);
	for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
		await SpindleStorage.appendDocument(uri, bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
	}
	await SpindleStorage.syncDocument(uri);
}

export async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
	const file = await createFile(destinationPath);
	await SpindleStorage.copyDocument(getFileUri(sourcePath), file.uri);
}

export async function createDirectory(path: string): Promise<void> {
	await requireCreatablePath(path);
	const parent = new Directory(requireGrantedUri(getParentPath(path)));
	verifyCreatedEntry(parent.createDirectory(getFileName(path)), path);
}

export async function renameEntry(path: string, newName: string): Promise<void> {
	const oldName = getFileName(path);
	if (newName.startsWith('.') && hasReservedCharacter(oldName)) {
		throw new Error(`Refusing to hide oldName ${oldName}, which the provider cannot restore`);
	}
	const newPath = joinPath(getParentPath(path), newName);
	await requireCreatablePath(newPath);
	const newUri = await SpindleStorage.renameDocument(requireGrantedUri(path), newName);
	if (isUriOfPath(newUri, newPath)) return;

	await SpindleStorage.renameDocument(newUri, oldName);
	throw new Error(`The provider altered newName ${newName} to uri ${newUri}`);
}

export async function deleteEntry(path: string): Promise<void> {
	await requireVolume(path, 'write');
	const uri = requireGrantedUri(path);
	const { isDirectory } = await requireFileInfo(path);
	if (!isDirectory) return new File(uri).delete();

	// `Directory.delete` is recursive.
	const childCount = (await listDirectory(path)).length;
	if (childCount > 0)
		throw new Error(`Directory ${path} has childCount ${childCount}, expected 0`);
	new Directory(uri).delete();
}

async function createFile(path: string): Promise<File> {
	await requireCreatablePath(path);
	const parent = new Directory(requireGrantedUri(getParentPath(path)));
	const file = parent.createFile(getFileName(path), BINARY_MIME_TYPE);
	verifyCreatedEntry(file, path);
	return file;
}

async function requireCreatablePath(path: string): Promise<void> {
	await requireVolume(path, 'write');
	requireGrantedUri(getParentPath(path));
	if (await getFileInfo(path)) throw new StorageError('alreadyExists', path);
}

/** The provider does not reject a taken or invalid name; it appends " (1)" or substitutes "_". */
function verifyCreatedEntry(entry: File | Directory, expectedPath: string): void {
	if (isUriOfPath(entry.uri, expectedPath)) return;
	entry.delete();
	throw new Error(`The provider created uri ${entry.uri} for expectedPath ${expectedPath}`);
}

function isUriOfPath(uri: string, path: string): boolean {
	return getPathKey(parseDocumentId(uri) ?? uri) === getPathKey(toDocumentId(path) ?? path);
}
