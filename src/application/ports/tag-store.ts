import type { CoverImage, FileTags } from '@/src/domain/tags/file-tags';
import type { TagEdits } from '@/src/domain/tags/tag-edits';

import type { RandomAccessFile } from './file-storage';

/** `format` is the lowercase file extension. */
export interface TagStore {
	readTags(file: RandomAccessFile, format: string): Promise<FileTags>;
	readCover(file: RandomAccessFile, format: string): Promise<CoverImage | null>;
	/** Returns new file contents with `edits` applied. Writes nothing to storage. */
	applyTagEdits(bytes: Uint8Array, format: string, edits: TagEdits): Promise<Uint8Array>;
}
