import type { NamedCollection } from '@/src/domain/collection';

export const MOSAIC_ART_COUNT = 4;

/** The fields that a card or row shows. `name` is "Unknown album" or the like for an absent tag. */
export interface CollectionSummary extends NamedCollection {
	/** Unique among collections of one kind. For a directory, its path. */
	readonly key: string;
	/** The album artist of an album; null for other kinds. */
	readonly artist: string | null;
	/** The latest year of an album's tracks; null for other kinds. */
	readonly year: number | null;
	/** True for an album whose first track is a cloud track; false for other kinds. */
	readonly isCloud: boolean;
	readonly trackCount: number;
	readonly albumCount: number;
	readonly durationMs: number;
	/** Distinct image URIs: at most one for an album, else at most `MOSAIC_ART_COUNT`. */
	readonly artPaths: readonly string[];
}

export interface DiscBoundary {
	readonly discNumber: number;
	/** Index of the disc's first track in the album's default order. */
	readonly startIndex: number;
}

export interface CollectionDetails extends CollectionSummary {
	/** Empty unless the collection is an album with several discs. */
	readonly discs: readonly DiscBoundary[];
}

/** The targets of "Go to album" and "Go to artist" that exist in the active library. */
export interface RelatedCollections {
	readonly album: NamedCollection | null;
	readonly artists: readonly NamedCollection[];
}
