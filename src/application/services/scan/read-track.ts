import type { MediaFile, RandomAccessFile } from '@/src/application/ports/file-storage';
import type { FileMetadata, TagStore } from '@/src/application/ports/tag-store';
import { isMidiFormat } from '@/src/domain/audio-format';
import { logError } from '@/src/domain/log-error';
import { getExtension, getParentPath } from '@/src/domain/path';
import type { FileProblem } from '@/src/domain/scan/scan-state';
import {
	createTrackRecord,
	EMPTY_FILE_TAGS,
	NO_ART,
	type TrackArt,
	type TrackOrigin,
	type TrackRecord,
} from '@/src/domain/scan/track-record';
import { StorageError } from '@/src/domain/storage';
import type { CoverImage } from '@/src/domain/tags/file-tags';

import { storeCover, type DirectoryCache } from './directory-cache';
import type { ReadDependencies } from './scan-dependencies';

/** Differs from every real modification time, so the next scan reads the file again. */
const UNREAD_MODIFIED_AT = -1;

export interface TrackReadResult {
	readonly record: TrackRecord;
	readonly problem: FileProblem['reason'] | null;
}

interface ParsedFile extends FileMetadata {
	readonly mediaFile: MediaFile;
	readonly sizeBytes: number;
}

/** Reads a file's tags and cover. Rejects with a `StorageError` for an unreadable file. */
export async function parseFile(
	{ storage, tagStore }: ReadDependencies,
	mediaFile: MediaFile
): Promise<ParsedFile> {
	const file = await storage.openFile(mediaFile.path);
	const metadata = await readMetadata(tagStore, file, mediaFile).finally(() => file.close());
	return { mediaFile, sizeBytes: file.sizeBytes, ...metadata };
}

/** Stores the art of a parsed file and creates its record. */
export async function completeTrack(
	dependencies: ReadDependencies,
	directoryCache: DirectoryCache,
	{ mediaFile, sizeBytes, tags, cover, isDamaged, hasPartialFrame }: ParsedFile
): Promise<TrackReadResult> {
	const art = await storeTrackArt(dependencies, directoryCache, mediaFile.path, cover);
	const record = createTrackRecord(tags, createOrigin(mediaFile, sizeBytes, art));

	if (sizeBytes === 0) return { record, problem: 'empty' };
	return { record, problem: isDamaged || hasPartialFrame ? 'damaged' : null };
}

/** Lists an unreadable file by its name. */
export function createUnreadableResult(mediaFile: MediaFile): TrackReadResult {
	const tags = { ...EMPTY_FILE_TAGS, durationMs: mediaFile.durationMs };
	const origin = createOrigin({ ...mediaFile, modifiedAt: UNREAD_MODIFIED_AT }, 0, NO_ART);
	return { record: createTrackRecord(tags, origin), problem: 'unreadable' };
}

async function readMetadata(
	tagStore: TagStore,
	file: RandomAccessFile,
	{ path, durationMs }: MediaFile
): Promise<FileMetadata> {
	const format = getExtension(path);
	const untaggedMetadata = { tags: { ...EMPTY_FILE_TAGS, durationMs }, cover: null };
	if (isMidiFormat(format) || file.sizeBytes === 0)
		return { ...untaggedMetadata, isDamaged: false };

	try {
		return await tagStore.readMetadata(file, format, durationMs);
	} catch (error) {
		if (error instanceof StorageError) throw error;
		logError(`Tag parsing failed for path ${path}`, error);
		return { ...untaggedMetadata, isDamaged: true };
	}
}

async function storeTrackArt(
	dependencies: ReadDependencies,
	directoryCache: DirectoryCache,
	path: string,
	cover: CoverImage | null
): Promise<TrackArt> {
	const embeddedArtPath = cover && (await storeCover(dependencies, path, () => cover.bytes));
	if (embeddedArtPath) return { artPath: embeddedArtPath, artSource: 'embedded' };

	const directoryArtPath = await directoryCache.getArtPath(getParentPath(path));
	return directoryArtPath ? { artPath: directoryArtPath, artSource: 'directory' } : NO_ART;
}

function createOrigin(
	{ path, modifiedAt }: MediaFile,
	sizeBytes: number,
	art: TrackArt
): TrackOrigin {
	return {
		uri: path,
		source: 'local',
		format: getExtension(path),
		sizeBytes,
		fileModifiedAt: modifiedAt,
		...art,
	};
}
