import { describe, expect, it } from 'vitest';

import { resolveLocations } from '@/src/domain/playlists/resolve-locations';
import { skipYield } from '@/test/support/skip-yield';

const MUSIC = '/storage/emulated/0/Music';
const TRACKS = Object.entries({
	cafe: `${MUSIC}/Río/Café.flac`,
	lowSunIntro: `${MUSIC}/Low Sun/01 Intro.mp3`,
	pinewoodIntro: `${MUSIC}/Pinewood/01 Intro.mp3`,
	escaped: `${MUSIC}/a%20b.mp3`,
	spaced: `${MUSIC}/a b.mp3`,
	percent: `${MUSIC}/100%face.mp3`,
}).map(([id, uri]) => ({ id, uri, isAvailable: true }));

describe('resolveLocations', () => {
	it.each([
		['an absolute path', `${MUSIC}/Río/Café.flac`, 'cafe'],
		[
			'another letter case and normalization form',
			'/Users/ana/RI\u0301O/CAFE\u0301.FLAC',
			'cafe',
		],
		['a Windows path', 'D:\\Songs\\Pinewood\\01 Intro.mp3', 'pinewoodIntro'],
		['a quoted Windows path', '"D:\\Songs\\Pinewood\\01 Intro.mp3"', 'pinewoodIntro'],
		['a network share', '\\\\nas\\Low Sun\\01 Intro.mp3', 'lowSunIntro'],
		['a percent-encoded relative path', '../Low%20Sun/01%20Intro.mp3', 'lowSunIntro'],
		[
			'a document URI',
			'content://documents/primary%3AMusic%2FPinewood%2F01%20Intro.mp3',
			'pinewoodIntro',
		],
		['an escape that is part of the name', '/sdcard/Music/a%20b.mp3', 'escaped'],
		['an escape in a file URI', 'file:///sdcard/Music/a%20b.mp3', 'spaced'],
		['an invalid escape', '100%face.mp3', 'percent'],
	])('resolves %s', async (_description, location, expectedId) => {
		const { trackIds } = await resolveLocations([location], null, TRACKS, skipYield);

		expect(trackIds).toEqual([expectedId]);
	});

	it("resolves a relative path against the playlist's directory", async () => {
		const { trackIds } = await resolveLocations(
			['./01 Intro.mp3'],
			`${MUSIC}/Pinewood/album.m3u`,
			TRACKS,
			skipYield
		);

		expect(trackIds).toEqual(['pinewoodIntro']);
	});

	it('prefers the only available track among equal suffixes', async () => {
		const ejectedTrack = {
			id: 'ejected',
			uri: '/storage/1A2B-3C4D/Río/Café.flac',
			isAvailable: false,
		};

		const { trackIds } = await resolveLocations(
			['Río/Café.flac'],
			null,
			[ejectedTrack, ...TRACKS],
			skipYield
		);

		expect(trackIds).toEqual(['cafe']);
	});

	it.each([
		['deleted.mp3', 'notFound'],
		['fé.flac', 'notFound'],
		['Other/01 Intro.mp3', 'ambiguous'],
		['https://radio.example/Café.flac', 'stream'],
	])('reports %s as %s', async (location, reason) => {
		expect(await resolveLocations([location], null, TRACKS, skipYield)).toEqual({
			trackIds: [],
			unresolvedEntries: [{ location, reason }],
		});
	});
});
