import { getDayOfYear } from 'date-fns/getDayOfYear';

import {
	getGroupSummaries,
	selectGroups,
	selectNamedGroups,
	selectShuffledAlbums,
} from '@/src/database/catalog/group-queries';
import { countRows } from '@/src/database/catalog/query-helpers';
import { getTrackPage } from '@/src/database/catalog/track-queries';
import { selectTracks } from '@/src/database/catalog/track-selections';
import type { SqlClient } from '@/src/database/sql-client';
import type { HomeSections } from '@/src/domain/catalog/home-sections';
import type { PageRange } from '@/src/domain/catalog/library-list';
import type { SortOrder } from '@/src/domain/settings';

import { refreshGroups } from './refresh-groups';

const SECTION_RANGE: PageRange = { offset: 0, limit: 12 };
const NEWEST_FIRST: SortOrder = { field: 'addedAt', isDescending: true };
const LARGEST_FIRST: SortOrder = { field: 'trackCount', isDescending: true };

export async function getHomeSections(sql: SqlClient): Promise<HomeSections> {
	await refreshGroups(sql, 'album', 'artist', 'genre');
	const recentlyPlayed = selectTracks({ kind: 'smartPlaylist', smartRule: 'recentPlayed' });
	const mostPlayed = selectTracks({ kind: 'smartPlaylist', smartRule: 'top25' });
	const recentlyAdded = selectGroups('album', NEWEST_FIRST);
	const suggested = selectShuffledAlbums(getDayOfYear(Date.now()));
	const artists = selectNamedGroups('artist', LARGEST_FIRST);
	const genres = selectNamedGroups('genre', LARGEST_FIRST);

	return {
		trackCount: await countRows(sql, selectTracks({ kind: 'library' })),
		albumCount: await countRows(sql, selectGroups('album')),
		artistCount: await countRows(sql, selectGroups('artist')),
		recentlyPlayedTracks: await getTrackPage(sql, recentlyPlayed, SECTION_RANGE),
		mostPlayedTracks: await getTrackPage(sql, mostPlayed, SECTION_RANGE),
		recentlyAddedAlbums: await getGroupSummaries(sql, recentlyAdded, SECTION_RANGE),
		suggestedAlbums: await getGroupSummaries(sql, suggested, SECTION_RANGE),
		topArtists: await getGroupSummaries(sql, artists, SECTION_RANGE),
		topGenres: await getGroupSummaries(sql, genres, SECTION_RANGE),
	};
}
