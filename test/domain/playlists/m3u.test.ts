import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FileValidationError } from '@/src/domain/files/failure-reason';
import { formatM3u, getM3uFileName, parseM3u } from '@/src/domain/playlists/m3u';
import { resolveLocations } from '@/src/domain/playlists/resolve-locations';
import { skipYield } from '@/test/support/skip-yield';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };
const FRAGMENTS = [
	'a',
	'A',
	'é',
	'e\u0301',
	' ',
	'#',
	'%',
	'%20',
	'%FF',
	'\\',
	'\n',
	'\r',
	'"',
	'?',
	'🎵',
];
const nameArbitrary = fc.string({
	unit: fc.constantFrom(...FRAGMENTS),
	minLength: 1,
	maxLength: 4,
});

describe('parseM3u', () => {
	it.each(['\n', '\r\n', '\r'])('splits lines that end with %j', (lineEnding) => {
		const text = ['#EXTM3U', '#EXTINF:2,A', ' a.mp3 ', '', 'b.mp3', 'a.mp3'].join(lineEnding);

		expect(parseM3u(text).locations).toEqual(['a.mp3', 'b.mp3', 'a.mp3']);
	});

	it('reads the name directive', () => {
		expect(parseM3u('#EXTM3U\n#PLAYLIST: Night drive\n')).toEqual({
			name: 'Night drive',
			locations: [],
		});
	});

	it('distinguishes a file name that starts with a number sign from a comment', () => {
		expect(parseM3u('#9 Dream.mp3\n#/Music/old.mp3\n#1 of 2').locations).toEqual([
			'#9 Dream.mp3',
		]);
	});

	it('rejects a blank file', () => {
		expect(() => parseM3u(' \n')).toThrow("This file doesn't list any songs.");
	});

	it('accounts for every entry of any text, or throws a validation error', async () => {
		const unit = fc.oneof(
			fc.constantFrom(...FRAGMENTS, '/', '..', 'file://', '#EXTM3U', 'a.mp3'),
			fc.string({ unit: 'binary' })
		);
		const tracks = [{ id: '1', uri: '/Music/a.mp3', isAvailable: true }];

		const isHandled = async (text: string) => {
			try {
				const { locations } = parseM3u(text);
				const { trackIds, unresolvedEntries } = await resolveLocations(
					locations,
					'/Music/list.m3u',
					tracks,
					skipYield
				);
				return trackIds.length + unresolvedEntries.length === locations.length;
			} catch (error) {
				return error instanceof FileValidationError;
			}
		};

		await fc.assert(fc.asyncProperty(fc.string({ unit }), isHandled), PROPERTY_OPTIONS);
	});
});

describe('formatM3u', () => {
	it('writes plain paths and one-line labels', () => {
		const track = {
			uri: '/Music/100% #1.mp3',
			title: 'Line\r\nbreak',
			artist: 'Moss',
			durationMs: 61_600,
		};

		expect(formatM3u('Mix', [track])).toBe(
			'#EXTM3U\n#PLAYLIST:Mix\n#EXTINF:62,Moss - Line break\n/Music/100% #1.mp3\n'
		);
	});

	it('writes a file that resolves to the same tracks, for any paths and titles', async () => {
		const uriArbitrary = fc.oneof(
			fc
				.tuple(nameArbitrary, nameArbitrary)
				.map(([directory, stem]) => `/Music/${directory}/${stem}.mp3`),
			nameArbitrary.map((id) => `locker:${id}`)
		);
		const trackArbitrary = fc.record({
			uri: uriArbitrary,
			title: nameArbitrary,
			artist: fc.option(nameArbitrary),
			durationMs: fc.nat(),
		});

		await fc.assert(
			fc.asyncProperty(fc.array(trackArbitrary), async (tracks) => {
				const uris = tracks.map(({ uri }) => uri);
				const library = [...new Set(uris)].map((uri) => ({
					id: uri,
					uri,
					isAvailable: true,
				}));

				const { locations } = parseM3u(formatM3u('Mix', [...tracks, ...tracks]));

				expect(
					await resolveLocations(locations, '/Download/Mix.m3u8', library, skipYield)
				).toEqual({
					trackIds: [...uris, ...uris],
					unresolvedEntries: [],
				});
			}),
			PROPERTY_OPTIONS
		);
	});
});

describe('getM3uFileName', () => {
	it.each([
		['AC/DC: best?', 'AC_DC_ best_.m3u8'],
		['..', '_..m3u8'],
		['🎵'.repeat(80), `${'🎵'.repeat(60)}.m3u8`],
	])('makes a valid file name from %s', (playlistName, expected) => {
		expect(getM3uFileName(playlistName)).toBe(expected);
	});
});
