import type { SmartRule } from '@/src/domain/collection';

export const TOP_PLAYED_LIMIT = 25;
export const MIN_TOP_RATING = 4;
export const RECENTLY_ADDED_DAYS = 14;
export const RECENTLY_PLAYED_LIMIT = 50;

export const SMART_PLAYLIST_NAMES: Readonly<Record<SmartRule, string>> = {
	top25: 'Top 25 played',
	topRated: 'Top rated',
	recentAdded: 'Recently added',
	recentPlayed: 'Recently played',
};
