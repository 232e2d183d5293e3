import { getSearchMask } from '@/src/domain/catalog/search-mask';
import type { SearchCategory } from '@/src/domain/catalog/search-results';
import { getSortKey } from '@/src/domain/text-keys';

import { LIBRARY_GROUPS } from './group-queries';
import { IN_ACTIVE_LIBRARY, type RowSelection } from './query-helpers';

interface SearchScope {
	readonly source: string;
	readonly sortKeyColumn: string;
	readonly idColumn: string;
	/** The rows' `getSearchMask`, which rejects most of them before their text is read. */
	readonly mask?: string;
}

const GROUP_COLUMNS = { sortKeyColumn: 'item.sort_key', idColumn: 'item.key' };

const SEARCH_SCOPES: Readonly<Record<SearchCategory, SearchScope>> = {
	tracks: {
		source: `catalog_tracks AS item INDEXED BY catalog_tracks_by_title WHERE ${IN_ACTIVE_LIBRARY}`,
		sortKeyColumn: 'item.title_sort_key',
		idColumn: 'item.id',
		mask: 'item.search_mask',
	},
	albums: { ...GROUP_COLUMNS, source: `${LIBRARY_GROUPS} AND item.kind = 'album'` },
	artists: {
		...GROUP_COLUMNS,
		// Includes album artists who are credited on no track, such as "Various Artists".
		source: `${LIBRARY_GROUPS} AND item.kind IN ('artist', 'albumArtist')
			AND (item.kind = 'artist' OR NOT EXISTS (
				SELECT 1 FROM group_summaries
				WHERE key = item.key AND kind = 'artist' AND library_row_id = item.library_row_id
			))`,
	},
	genres: { ...GROUP_COLUMNS, source: `${LIBRARY_GROUPS} AND item.kind = 'genre'` },
	playlists: {
		source: 'playlists AS item WHERE TRUE',
		sortKeyColumn: 'item.search_text',
		idColumn: 'item.id',
	},
};

// `instr` has no wildcards, so `%` and `_` need no escaping.
const CONTAINS_TEXT = 'instr(item.search_text, ?)';
const STARTS_WORD = `instr(' ' || item.search_text, ' ' || ?)`;
const FULL_MASK = '-1';
const MAX_CODE_POINT = '\u{10FFFF}';

/**
 * Selects the items that contain all `words`, which are folded as `search_text` is. With no words,
 * nothing matches. The ranks, best first: the name starts with the phrase; the phrase starts at a
 * word; each of `words` starts a word; the rest.
 */
export function selectMatches(category: SearchCategory, words: readonly string[]): RowSelection {
	const { source, sortKeyColumn, idColumn, mask = FULL_MASK } = SEARCH_SCOPES[category];
	return {
		source: `${source} AND NOT (? & ~${mask}) AND ${repeatCondition(CONTAINS_TEXT, words)}`,
		parameters: [getSearchMask(words.join(' ')), ...words],
		orderBy: `CASE
			WHEN ${sortKeyColumn} BETWEEN ? AND ? THEN 0
			WHEN ${STARTS_WORD} THEN 1
			WHEN ${repeatCondition(STARTS_WORD, words)} THEN 2
			ELSE 3
		END, ${sortKeyColumn}, ${idColumn}`,
		orderParameters: [...getPrefixBounds(words), words.join(' '), ...words],
	};
}

/** Selects the best rank of `selectMatches` as an index range, with no scan or sort. */
export function selectPrefixMatches(
	category: SearchCategory,
	words: readonly string[]
): RowSelection {
	const { sortKeyColumn, idColumn } = SEARCH_SCOPES[category];
	const { source, parameters } = selectMatches(category, words);
	return {
		source: `${source} AND ${sortKeyColumn} BETWEEN ? AND ?`,
		parameters: [...parameters, ...getPrefixBounds(words)],
		orderBy: `${sortKeyColumn}, ${idColumn}`,
	};
}

function getPrefixBounds(words: readonly string[]): [string, string] {
	const sortKey = getSortKey(words.join(' '));
	return [sortKey, sortKey + MAX_CODE_POINT];
}

function repeatCondition(condition: string, words: readonly string[]): string {
	return words.map(() => condition).join(' AND ') || 'FALSE';
}
