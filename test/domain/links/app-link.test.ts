import { describe, expect, it } from 'vitest';

import { getPlayItemUrl, parseAppLink } from '@/src/domain/links/app-link';

describe('parseAppLink', () => {
	it.each([
		['spindle://now-playing', { kind: 'nowPlaying' }],
		['trackplayer://notification.click', { kind: 'nowPlaying' }],
		['spindle://play', { kind: 'play' }],
		[getPlayItemUrl(42), { kind: 'playItem', itemId: 42 }],
		['content://media/7', { kind: 'externalFile', uri: 'content://media/7' }],
		[
			'file:///a/100%25%20%231.mp3',
			{ kind: 'externalFile', uri: 'file:///a/100%25%20%231.mp3' },
		],
	])('parses %s', (url, expectedLink) => {
		expect(parseAppLink(url)).toEqual(expectedLink);
	});

	it.each([
		'',
		'content://',
		'https://music.example/a.mp3',
		'spindle://play/-1',
		'spindle://play/1/2',
		'spindle://expo-development-client/?url=file://a',
	])('returns null for "%s"', (url) => {
		expect(parseAppLink(url)).toBeNull();
	});
});
