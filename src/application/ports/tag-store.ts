import type { CoverImage, FileTags } from '@/src/domain/tags/file-tags';
import type { TagEdits } from '@/src/domain/tags/tag-edits';

import type { RandomAccessFile } from './file-storage';

export interface FileMetadata {
	readonly tags: FileTags;
	readonly cover: CoverImage | null;
	/** True when the file has no audio or the parser noticed that it is truncated. */
	readonly isDamaged: boolean;
	/** True when the audio ends inside a frame. Recorded streams do, so their tags stay editable. */
	readonly hasPartialFrame?: boolean;
}

/** `format` is the lowercase file extension. */
export interface TagStore {
	/** Reads tags and cover in one pass. `knownDurationMs` saves a full read of some formats. */
	readMetadata(
		file: RandomAccessFile,
		format: string,
		knownDurationMs: number | null
	): Promise<FileMetadata>;
	/** Returns new file contents with `edits` applied. Writes nothing to storage. */
	applyTagEdits(bytes: Uint8Array, format: string, edits: TagEdits): Promise<Uint8Array>;
}
