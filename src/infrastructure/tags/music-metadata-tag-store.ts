import { parseFromTokenizer, type IAudioMetadata } from 'music-metadata';

import type { TagStore } from '@/src/application/ports/tag-store';
import type { CoverImage } from '@/src/domain/tags/file-tags';

import { applyTagEdits } from './apply-tag-edits';
import { createBufferedFile } from './buffered-file';
import { convertToFileTags } from './convert-metadata';
import { selectFrontCover } from './cover-pictures';
import { FileTokenizer } from './file-tokenizer';
import { hasPartialLastFrame } from './partial-frame';
import { isTruncated } from './truncation';

/** Finding the duration of these takes one read, and also reveals truncation. */
const OGG_FORMATS = ['ogg', 'opus'];

export function createMusicMetadataTagStore(): TagStore {
	return {
		applyTagEdits,
		async readMetadata(file, format, knownDurationMs) {
			const bufferedFile = createBufferedFile(file);
			const metadata = await parseFromTokenizer(new FileTokenizer(bufferedFile, format), {
				// The default separator, "/", splits a name such as "AM/FM".
				id3v23Separator: '',
				estimateDuration: true,
				duration: knownDurationMs === null || OGG_FORMATS.includes(format),
			});
			const tags = convertToFileTags(metadata);
			const durationMs = tags.durationMs ?? knownDurationMs;
			return {
				tags: { ...tags, durationMs },
				cover: getCoverImage(metadata),
				isDamaged: durationMs === null || (await isTruncated(bufferedFile, metadata)),
				hasPartialFrame: await hasPartialLastFrame(bufferedFile, metadata.format),
			};
		},
	};
}

function getCoverImage({ common }: IAudioMetadata): CoverImage | null {
	const picture = selectFrontCover(common.picture);
	return picture && { bytes: picture.data, mimeType: picture.format };
}
