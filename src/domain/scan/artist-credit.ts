import { getGroupingKey } from '@/src/domain/text-keys';

export const VARIOUS_ARTISTS = 'Various Artists';

/** This many first artists in one directory with one album title make a compilation. */
export const MIN_COMPILATION_ARTIST_COUNT = 3;

const CREDIT_SEPARATOR = '; ';
const ARTIST_SEPARATOR_PATTERN = /;| (?:feat|ft)\. /i;

/** Returns the whole credit that a track shows, or null when every value is blank. */
export function getArtistCredit(tagValues: readonly string[]): string | null {
	return getDistinctNames(tagValues).join(CREDIT_SEPARATOR) || null;
}

/** Returns each artist under whom a track is listed, in credit order. */
export function splitArtists(tagValues: readonly string[]): string[] {
	return getDistinctNames(tagValues.flatMap((value) => value.split(ARTIST_SEPARATOR_PATTERN)));
}

function getDistinctNames(names: readonly string[]): string[] {
	const namesByKey = new Map<string, string>();
	for (const name of names) {
		const key = getGroupingKey(name);
		if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name.trim());
	}
	return [...namesByKey.values()];
}
