import { describe, expect, it } from 'vitest';

import { isKnownAlbum, isSameAlbum } from '@/src/domain/art-fetch/album-name';

describe('isSameAlbum', () => {
	it.each([
		['Café Azul', 'CAFE AZUL', true],
		['Don’t Look: Vol. 1', "Don't Look - Vol 1", true],
		['Salt & Stone', 'Salt and Stone', true],
		['Low Sun', 'Low Sun (Live)', false],
		['+', '÷', false],
		['!!!', '( )', false],
	])('compares %s with %s', (firstTitle, secondTitle, expected) => {
		expect(
			isSameAlbum(
				{ title: firstTitle, artist: 'Moss' },
				{ title: secondTitle, artist: 'Moss' }
			)
		).toBe(expected);
	});
});

describe('isKnownAlbum', () => {
	it.each([
		['Unknown Album (3/4/2009 1:02:03 PM)', 'Moss', false],
		['[non-album tracks]', 'Moss', false],
		['Low Sun', '<unknown>', false],
		['Low Sun', 'Unknown Artist', false],
		['Unknown Pleasures', 'Moss', true],
		['( )', '!!!', true],
	])('classifies %s by %s', (title, artist, expected) => {
		expect(isKnownAlbum({ title, artist })).toBe(expected);
	});
});
