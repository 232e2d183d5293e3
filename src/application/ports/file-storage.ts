import type { FileInfo, StorageVolume } from '@/src/domain/storage';

export interface MediaFile {
	readonly path: string;
	readonly modifiedAt: number;
	/** Null when the media index has no duration for the file. */
	readonly durationMs: number | null;
}

export interface RandomAccessFile {
	readonly sizeBytes: number;
	/** Returns fewer than `length` bytes only at the end of the file. */
	readBytes(offset: number, length: number): Promise<Uint8Array>;
	close(): void;
}

/**
 * Shared storage, addressed by absolute path. Every failure is a `StorageError`, and no method
 * overwrites an existing entry. Every `modifiedAt` is in milliseconds, truncated to whole seconds,
 * which is the resolution of Android's media index.
 */
export interface FileStorage {
	/** An ejected volume is either absent or has `isMounted` false. */
	getVolumes(): Promise<StorageVolume[]>;
	/** Lists the media index of all mounted volumes. The index may lag behind the disk. */
	listMediaFiles(): Promise<MediaFile[]>;
	/** Lists the direct children. Non-audio and dot files are included only with write access. */
	listDirectory(path: string): Promise<FileInfo[]>;
	/** Resolves with null only when the entry is confirmed absent from a readable volume. */
	getFileInfo(path: string): Promise<FileInfo | null>;
	openFile(path: string): Promise<RandomAccessFile>;
	readFile(path: string): Promise<Uint8Array>;
	/** Creates a file and flushes it to disk. A failure may leave a partial file. */
	writeFile(path: string, bytes: Uint8Array): Promise<void>;
	/** Creates a copy and flushes it to disk. A failure may leave a partial file. */
	copyFile(sourcePath: string, destinationPath: string): Promise<void>;
	createDirectory(path: string): Promise<void>;
	/** Renames a file or directory within its parent directory. */
	renameEntry(path: string, newName: string): Promise<void>;
	/** Deletes a file or an empty directory. */
	deleteEntry(path: string): Promise<void>;
	/** Reports created, changed and deleted files to the media index. */
	updateMediaIndex(paths: readonly string[]): Promise<void>;
	/** Returns the URI from which the audio engine plays `path`. */
	getFileUri(path: string): string;
}
