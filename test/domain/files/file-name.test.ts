import { describe, expect, it } from 'vitest';

import { validateEntryName } from '@/src/domain/files/file-name';

describe('validateEntryName', () => {
	it.each(['Café Été', '100% #1 [live].mp3', 'Vol. 2', 'x'.repeat(255)])('accepts %s', (name) => {
		expect(validateEntryName(name)).toBeNull();
	});

	it.each([
		['', 'Enter a name'],
		['..', "“..” can't be used as a name"],
		['AC/DC', "A name can't contain “/”"],
		['Why?', "A name can't contain “?”"],
		['a\nb', "A name can't contain tabs or line breaks"],
		['.secret', 'A name that starts with a dot would be hidden'],
		['R.E.M.', "A name can't end with a dot"],
		['é'.repeat(128), 'This name is too long'],
	])('refuses %j', (name, expectedReason) => {
		expect(validateEntryName(name)).toBe(expectedReason);
	});
});
