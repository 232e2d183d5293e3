import type { SearchCategory } from '@/src/domain/catalog/search-results';

export const SEARCH_CATEGORIES: readonly SearchCategory[] = [
	'tracks',
	'albums',
	'artists',
	'genres',
	'playlists',
];

export const SEARCH_CATEGORY_LABELS: Record<SearchCategory, string> = {
	tracks: 'Songs',
	albums: 'Albums',
	artists: 'Artists',
	genres: 'Genres',
	playlists: 'Playlists',
};
