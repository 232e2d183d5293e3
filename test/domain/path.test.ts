import { describe, expect, it } from 'vitest';

import { encodePath, getExtension, isWithinDirectory } from '@/src/domain/path';

describe('getExtension', () => {
	it.each([
		['/Music/a.b.MP3', 'mp3'],
		['/Music/.nomedia', ''],
		['/Vol. 1/track', ''],
	])('maps %s to %j', (path, expectedExtension) => {
		expect(getExtension(path)).toBe(expectedExtension);
	});
});

describe('isWithinDirectory', () => {
	it('ignores letter case', () => {
		expect(isWithinDirectory('/music/a.mp3', '/Music')).toBe(true);
	});

	it('excludes a sibling whose name has the same prefix', () => {
		expect(isWithinDirectory('/Musicals/a.mp3', '/Music')).toBe(false);
	});
});

describe('encodePath', () => {
	it('encodes reserved characters but not separators', () => {
		expect(encodePath('/Music/100% #1?.mp3')).toBe('/Music/100%25%20%231%3F.mp3');
	});
});
