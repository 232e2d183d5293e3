import { getSearchText } from '@/src/domain/text-keys';

export interface AlbumName {
	readonly title: string;
	readonly artist: string;
}

/** What rippers and servers write in place of an absent tag, as comparable text. */
const UNKNOWN_NAME_PATTERN = /^(unknown( artist| title| album( \d.*)?)?|non album tracks|)$/;
const PUNCTUATION_PATTERN = /[\s.,:;!?"“”„()[\]<>/_‐‑–—-]+/g;

/** Returns false when the title or the artist only says that it is unknown. */
export function isKnownAlbum({ title, artist }: AlbumName): boolean {
	return [title, artist].every((name) => !UNKNOWN_NAME_PATTERN.test(getComparableText(name)));
}

/** Ignores letter case, accents, punctuation, and "&" against "and". */
export function isSameAlbum(first: AlbumName, second: AlbumName): boolean {
	return (
		getComparableText(first.title) === getComparableText(second.title) &&
		getComparableText(first.artist) === getComparableText(second.artist)
	);
}

function getComparableText(name: string): string {
	const foldedName = getSearchText(name);
	const words = foldedName
		.replace(/'/g, '')
		.replace(/&/g, ' and ')
		.replace(PUNCTUATION_PATTERN, ' ')
		.trim();
	// A name such as "!!!" or "( )" consists of its punctuation.
	return words || foldedName;
}
