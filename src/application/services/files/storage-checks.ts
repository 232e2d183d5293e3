import type { FileStorage } from '@/src/application/ports/file-storage';
import { StorageError, type FileInfo } from '@/src/domain/storage';

export async function hasEntry(storage: FileStorage, path: string): Promise<boolean> {
	return (await storage.getFileInfo(path)) !== null;
}

export async function requireEntry(storage: FileStorage, path: string): Promise<FileInfo> {
	const fileInfo = await storage.getFileInfo(path);
	if (!fileInfo) throw new StorageError('notFound', path);
	return fileInfo;
}

export async function verifyFileSize(
	storage: FileStorage,
	path: string,
	expectedSizeBytes: number
): Promise<void> {
	const { sizeBytes } = await requireEntry(storage, path);
	if (sizeBytes !== expectedSizeBytes) {
		const cause = new Error(
			`sizeBytes ${sizeBytes} differs from expectedSizeBytes ${expectedSizeBytes}`
		);
		throw new StorageError('ioFailure', path, { cause });
	}
}
