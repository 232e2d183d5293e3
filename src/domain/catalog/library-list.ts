import type { Settings, SortOrder } from '@/src/domain/settings';

export type LibraryList = keyof Settings['sortOrders'];

/** A list whose items are groups of tracks that share a tag or a directory. */
export type GroupList = Exclude<LibraryList, 'tracks'>;

export type SortField = SortOrder['field'];

export interface PageRange {
	readonly offset: number;
	readonly limit: number;
}

/** The fields that each list's sort menu offers. For a group, `title` is its name. */
export const SORT_FIELDS: Readonly<Record<LibraryList, readonly SortField[]>> = {
	tracks: ['title', 'artist', 'year', 'addedAt', 'rating'],
	albums: ['title', 'artist', 'year', 'addedAt', 'rating', 'trackCount'],
	artists: ['title', 'addedAt', 'trackCount'],
	albumArtists: ['title', 'addedAt', 'trackCount'],
	genres: ['title', 'addedAt', 'trackCount'],
	directories: ['title', 'addedAt', 'trackCount'],
};
