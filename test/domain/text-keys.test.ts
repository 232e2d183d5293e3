import { describe, expect, it } from 'vitest';

import {
	getAlbumKey,
	getGroupingKey,
	getSearchText,
	getSectionLetter,
	getSortKey,
} from '@/src/domain/text-keys';

function sortTexts(texts: (string | null)[]) {
	return [...texts].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

describe('getGroupingKey', () => {
	it('ignores letter case, outer spaces and normalization form', () => {
		expect(getGroupingKey(' CAFE\u0301 ')).toBe('caf\u00E9');
	});

	it('keeps symbols and accents', () => {
		expect(['+', '÷', 'Rose', 'Rosé'].map(getGroupingKey)).toEqual(['+', '÷', 'rose', 'rosé']);
	});
});

describe('getAlbumKey', () => {
	it('keeps the boundary between album artist and title', () => {
		expect(getAlbumKey('ab', 'c')).not.toBe(getAlbumKey('a', 'bc'));
	});
});

describe('getSortKey', () => {
	it('ignores letter case and accents', () => {
		expect(sortTexts(['Zed', 'Øya', 'Mez', 'Mélanie', 'mara'])).toEqual([
			'mara',
			'Mélanie',
			'Mez',
			'Øya',
			'Zed',
		]);
	});

	it('ignores "The" only as a leading word', () => {
		expect(sortTexts(['Theory', 'The', 'Halden', 'The Embers'])).toEqual([
			'The Embers',
			'Halden',
			'The',
			'Theory',
		]);
	});

	it('compares digit runs as numbers', () => {
		expect(sortTexts(['No. 10', 'No. 003', 'No. 2', 'No. 0'])).toEqual([
			'No. 0',
			'No. 2',
			'No. 003',
			'No. 10',
		]);
	});

	it('sorts an absent value last', () => {
		expect(sortTexts([null, '雨', 'Zed'])).toEqual(['Zed', '雨', null]);
	});
});

describe('getSectionLetter', () => {
	it.each([
		['The Embers', 'E'],
		['Été', 'E'],
		['север', 'С'],
		['99 Nights', '#'],
		['÷', '#'],
		[null, '#'],
	])('labels %s with %s', (text, expectedLetter) => {
		expect(getSectionLetter(getSortKey(text))).toBe(expectedLetter);
	});
});

describe('getSearchText', () => {
	it('puts each field on its own line, without case and accents', () => {
		expect(getSearchText('Don’t  Stop', null, 'Größe')).toBe("don't stop\n\ngrosse");
	});
});
