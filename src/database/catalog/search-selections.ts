import type { CollectionSearchCategory } from '@/src/domain/catalog/search-results';

import { LIBRARY_GROUPS } from './group-queries';
import { IN_ACTIVE_LIBRARY, type RowSelection } from './query-helpers';

const TRACKS = `catalog_tracks AS item INDEXED BY catalog_tracks_by_search_text
	WHERE ${IN_ACTIVE_LIBRARY}`;
const TRACK_ORDER = 'item.search_text, item.id';
const COLLECTION_ORDER = 'item.search_text, item.rowid';

/** An album artist who is credited on no track, such as "Various Artists", is an artist too. */
const ARTISTS = `${LIBRARY_GROUPS} AND item.kind IN ('artist', 'albumArtist')
	AND (item.kind = 'artist' OR NOT EXISTS (
		SELECT 1 FROM group_summaries
		WHERE key = item.key AND kind = 'artist' AND library_id = item.library_id
	))`;

const COLLECTION_SOURCES: Readonly<Record<CollectionSearchCategory, string>> = {
	albums: `${LIBRARY_GROUPS} AND item.kind = 'album'`,
	artists: ARTISTS,
	genres: `${LIBRARY_GROUPS} AND item.kind = 'genre'`,
	playlists: `playlists AS item WHERE item.kind = 'user'`,
};

// `instr` has no wildcards, so `%` and `_` need no escaping.
const CONTAINS_WORD = 'instr(item.search_text, ?) > 0';
const STARTS_WORD = `instr(' ' || replace(item.search_text, char(10), ' '), ' ' || ?) > 0`;
const MAX_CODE_POINT = 'char(0x10FFFF)';

/** `words` are folded as `search_text` is. With no words, nothing matches. */
export function selectTrackMatches(words: readonly string[]): RowSelection {
	return selectMatches(TRACKS, TRACK_ORDER, words);
}

/** Selects the first rank of `selectTrackMatches` as an index range, with no scan or sort. */
export function selectTrackPrefixMatches(words: readonly string[]): RowSelection {
	const phrase = words.join(' ');
	return {
		source: `${TRACKS} AND item.search_text BETWEEN nullif(?, '') AND ? || ${MAX_CODE_POINT}`,
		parameters: [phrase, phrase],
		orderBy: TRACK_ORDER,
	};
}

export function selectCollectionMatches(
	category: CollectionSearchCategory,
	words: readonly string[]
): RowSelection {
	return selectMatches(COLLECTION_SOURCES[category], COLLECTION_ORDER, words);
}

/**
 * Ranks, best first: the name starts with the phrase; a later word starts the phrase; every query
 * word starts a word; the rest.
 */
function selectMatches(source: string, tieOrder: string, words: readonly string[]): RowSelection {
	const phrase = words.join(' ');
	const requireEveryWord = (condition: string): string =>
		words.map(() => condition).join(' AND ') || 'FALSE';
	return {
		source: `${source} AND ${requireEveryWord(CONTAINS_WORD)}`,
		parameters: words,
		orderBy: `CASE
			WHEN instr(item.search_text, ?) = 1 THEN 0
			WHEN ${STARTS_WORD} THEN 1
			WHEN ${requireEveryWord(STARTS_WORD)} THEN 2
			ELSE 3
		END, ${tieOrder}`,
		orderParameters: [phrase, phrase, ...words],
	};
}
