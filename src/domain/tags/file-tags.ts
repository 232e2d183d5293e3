import type { ReplayGain } from '@/src/domain/track';

export interface CoverImage {
	readonly bytes: Uint8Array;
	readonly mimeType: string;
}

/** Tag values as a file or a locker reports them, before fallbacks and artist splitting. */
export interface FileTags extends ReplayGain {
	readonly title: string | null;
	/** One element for each value of a multi-value tag. */
	readonly artists: readonly string[];
	readonly albumArtist: string | null;
	readonly album: string | null;
	readonly genre: string | null;
	readonly year: number | null;
	readonly trackNumber: number | null;
	readonly discNumber: number | null;
	readonly isCompilation: boolean;
	readonly lyrics: string | null;
	readonly durationMs: number | null;
}
