import type { CoverImage } from './file-tags';

/** An absent property leaves the tag unchanged; null removes the tag. */
export interface TagEdits {
	readonly title?: string | null;
	readonly artist?: string | null;
	readonly albumArtist?: string | null;
	readonly album?: string | null;
	readonly genre?: string | null;
	readonly year?: number | null;
	readonly trackNumber?: number | null;
	readonly discNumber?: number | null;
	readonly lyrics?: string | null;
	readonly cover?: CoverImage | null;
}
