import type { NodeAdapters } from '@/dev/node/node-adapters';
import type { RandomAccessFile } from '@/src/application/ports/file-storage';
import { EMPTY_FILE_TAGS } from '@/src/domain/scan/track-record';
import type { FileTags } from '@/src/domain/tags/file-tags';

import type { SyntheticTrack } from './synthetic-tracks';

const FILE_SIZE_BYTES = 4_000_000;

interface SyntheticFile extends RandomAccessFile {
	readonly tags: FileTags;
}

/** Makes the media index list `tracks` and the tag store return their tags, with no file or cover. */
export function stubAudioFiles(
	{ storage, tagStore }: NodeAdapters,
	tracks: readonly SyntheticTrack[]
): void {
	const mediaFiles = tracks.map(({ uri, durationMs }) => ({
		path: uri,
		durationMs,
		modifiedAt: 0,
	}));
	const tagsByPath = new Map(tracks.map((track) => [track.uri, getFileTags(track)]));

	storage.listMediaFiles = async () => mediaFiles;
	storage.listDirectory = async () => [];
	storage.getFileInfo = async (path) =>
		tagsByPath.has(path)
			? { path, isDirectory: false, sizeBytes: FILE_SIZE_BYTES, modifiedAt: 0 }
			: null;
	storage.openFile = async (path): Promise<SyntheticFile> => ({
		tags: tagsByPath.get(path) ?? EMPTY_FILE_TAGS,
		sizeBytes: FILE_SIZE_BYTES,
		readBytes: async () => new Uint8Array(),
		close() {},
	});
	tagStore.readMetadata = async (file) => ({
		tags: (file as SyntheticFile).tags,
		cover: null,
		isDamaged: false,
	});
}

export function getFileTags(track: SyntheticTrack): FileTags {
	const { title, artist, albumArtist, album, genre, year, trackNumber, durationMs } = track;
	const tags = { title, albumArtist, album, genre, year, trackNumber, durationMs };
	return { ...EMPTY_FILE_TAGS, ...tags, artists: [artist] };
}
