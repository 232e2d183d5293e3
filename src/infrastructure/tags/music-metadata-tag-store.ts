import { parseFromTokenizer, type IAudioMetadata, type IOptions } from 'music-metadata';

import type { RandomAccessFile } from '@/src/application/ports/file-storage';
import type { TagStore } from '@/src/application/ports/tag-store';
import type { CoverImage } from '@/src/domain/tags/file-tags';

import { applyTagEdits } from './apply-tag-edits';
import { convertToFileTags } from './convert-metadata';
import { selectFrontCover } from './cover-pictures';
import { createFileTokenizer } from './file-tokenizer';
import { isTruncated } from './truncation';

export function createMusicMetadataTagStore(): TagStore {
	return {
		applyTagEdits,
		readTags: async (file, format) =>
			convertToFileTags(await parseFile(file, format, { duration: true, skipCovers: true })),
		readCover: async (file, format) => getCoverImage(await parseFile(file, format, {})),
		async readMetadata(file, format, knownDurationMs) {
			const metadata = await parseFile(file, format, { duration: knownDurationMs === null });
			const tags = convertToFileTags(metadata);
			const durationMs = tags.durationMs ?? knownDurationMs;
			return {
				tags: { ...tags, durationMs },
				cover: getCoverImage(metadata),
				isDamaged: durationMs === null || (await isTruncated(file, metadata)),
			};
		},
	};
}

function parseFile(
	file: RandomAccessFile,
	format: string,
	options: IOptions
): Promise<IAudioMetadata> {
	return parseFromTokenizer(createFileTokenizer(file, format), {
		// The default separator, "/", splits a name such as "AM/FM".
		id3v23Separator: '',
		estimateDuration: true,
		...options,
	});
}

function getCoverImage({ common }: IAudioMetadata): CoverImage | null {
	const picture = selectFrontCover(common.picture);
	return picture && { bytes: picture.data, mimeType: picture.format };
}
