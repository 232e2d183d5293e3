const BIT_COUNT = 31;
const HASH_MULTIPLIER = 11;
const MAX_SEPARATOR_CODE = 0x20;

/**
 * Returns a Bloom filter of the adjacent characters within the words of `searchText`. A text can
 * contain a word only if its mask has every bit of the word's mask. Masks are stored in the database,
 * so changing this function requires a migration.
 */
export function getSearchMask(searchText: string): number {
	let mask = 0;
	let previousCode = 0;
	for (let index = 0; index < searchText.length; index += 1) {
		const code = searchText.charCodeAt(index);
		if (previousCode > MAX_SEPARATOR_CODE && code > MAX_SEPARATOR_CODE) {
			mask |= 1 << ((previousCode * HASH_MULTIPLIER + code) % BIT_COUNT);
		}
		previousCode = code;
	}
	return mask;
}
