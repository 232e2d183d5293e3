import { getSearchText } from '@/src/domain/text-keys';

/** Each word adds an SQL condition, and SQLite limits the depth of an expression. */
const MAX_WORD_COUNT = 32;

/** Splits `query` into folded words, ignoring those after the first `MAX_WORD_COUNT`. */
export function getSearchWords(query: string): string[] {
	return getSearchText(query).split(/\s+/).filter(Boolean).slice(0, MAX_WORD_COUNT);
}
