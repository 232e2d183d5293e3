import type { MediaFile, RandomAccessFile } from '@/src/application/ports/file-storage';
import type { FileMetadata, TagStore } from '@/src/application/ports/tag-store';
import type { StoredArtwork } from '@/src/database/artwork/artwork-repository';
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

import { skipUnusableCover, type DirectoryCache } from './directory-cache';
import type { ReadDependencies } from './scan-dependencies';

/** Differs from every real modification time, so the next scan reads the file again. */
const UNREAD_MODIFIED_AT = -1;

export interface TrackReadResult {
	readonly record: TrackRecord;
	readonly artwork: StoredArtwork | null;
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

/** Saves the thumbnail of a parsed file and creates its record. */
export async function completeTrack(
	dependencies: ReadDependencies,
	directoryCache: DirectoryCache,
	{ mediaFile, sizeBytes, tags, cover, isDamaged, hasPartialFrame }: ParsedFile
): Promise<TrackReadResult> {
	const { path } = mediaFile;
	const embeddedArtwork =
		cover && (await skipUnusableCover(path, dependencies.artwork.saveThumbnail(cover.bytes)));
	const artwork = embeddedArtwork ?? (await directoryCache.getArtwork(getParentPath(path)));
	const art: TrackArt = artwork
		? { artPath: artwork.artPath, artSource: embeddedArtwork ? 'embedded' : 'directory' }
		: NO_ART;
	const record = createTrackRecord(tags, createOrigin(mediaFile, sizeBytes, art));

	if (sizeBytes === 0) return { record, artwork, problem: 'empty' };
	return { record, artwork, problem: isDamaged || hasPartialFrame ? 'damaged' : null };
}

/** Lists an unreadable file by its name. */
export function createUnreadableResult(mediaFile: MediaFile): TrackReadResult {
	const tags = { ...EMPTY_FILE_TAGS, durationMs: mediaFile.durationMs };
	const origin = createOrigin({ ...mediaFile, modifiedAt: UNREAD_MODIFIED_AT }, 0, NO_ART);
	return { record: createTrackRecord(tags, origin), artwork: null, problem: 'unreadable' };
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
