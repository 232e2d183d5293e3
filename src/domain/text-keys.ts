// Keys are stored in the database, so changing a function here requires a migration.

/** The sort key of an absent value. It follows every other key in SQLite's binary collation. */
const ABSENT_SORT_KEY = '\u{10FFFF}';

const ALBUM_KEY_SEPARATOR = '\u001F';
const NON_LETTER_SECTION = '#';
const DIGIT_COUNT_WIDTH = 2;

const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036F]/g;
const LETTER_PATTERN = /^\p{L}/u;

/** Characters that have a plain equivalent but no Unicode decomposition. */
const PLAIN_EQUIVALENTS: Readonly<Record<string, string>> = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ı: 'i',
	ς: 'σ',
	'’': "'",
};
const PLAIN_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(PLAIN_EQUIVALENTS).join('')}]`, 'g');

/** Ignores letter case, outer spaces and normalization form. An absent value gives "". */
export function getGroupingKey(text: string | null): string {
	const key = (text ?? '').trim().toLowerCase();
	// Hermes normalizes through a JNI call, which ASCII text does not need.
	return NON_ASCII_PATTERN.test(key) ? key.normalize('NFC') : key;
}

export function getAlbumKey(albumArtist: string | null, album: string | null): string {
	return `${getGroupingKey(albumArtist)}${ALBUM_KEY_SEPARATOR}${getGroupingKey(album)}`;
}

/** Joins `texts` with newlines, in lowercase and without accents. Apply it to queries too. */
export function getSearchText(...texts: readonly (string | null)[]): string {
	return texts.map((text) => foldText(text ?? '')).join('\n');
}

/** Ignores letter case, accents and a leading "The", and orders digit runs by value. */
export function getSortKey(text: string | null): string {
	const key = foldText(text ?? '')
		.replace(/^the /, '')
		.replace(/0*(\d+)/g, (_match, digits: string) => prefixDigitCount(digits));
	return key === '' ? ABSENT_SORT_KEY : key;
}

/** Returns the fast scroller's label for a result of `getSortKey`. */
export function getSectionLetter(sortKey: string): string {
	return LETTER_PATTERN.exec(sortKey)?.[0].toUpperCase() ?? NON_LETTER_SECTION;
}

function foldText(text: string): string {
	const plainText = NON_ASCII_PATTERN.test(text) ? removeAccents(text) : text;
	return plainText.toLowerCase().replace(/\s+/g, ' ').trim();
}

function removeAccents(text: string): string {
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(ACCENT_PATTERN, '')
		.replace(PLAIN_EQUIVALENT_PATTERN, (letter) => PLAIN_EQUIVALENTS[letter] ?? letter);
}

function prefixDigitCount(digits: string): string {
	return `${String(digits.length).padStart(DIGIT_COUNT_WIDTH, '0')}${digits}`;
}
