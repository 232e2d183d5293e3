import { describe, expect, it } from 'vitest';

import { matchTracks, type DeviceTrack } from '@/src/domain/backup/match-tracks';
import { skipYield } from '@/test/support/skip-yield';

const ROOT = '/storage/emulated/0';
const OLD_ROOT = '/storage/9F00-11AA';
const NEW_ROOT = '/storage/1A2B-3C4D';

async function getMatchedUris(
	backupUris: string[],
	deviceTracks: (Partial<DeviceTrack> & { uri: string })[]
) {
	const matches = await matchTracks(
		backupUris.map((uri) => ({ uri, durationMs: 60_000 })),
		deviceTracks.map((track) => ({
			id: null,
			isAvailable: true,
			durationMs: 60_000,
			...track,
		})),
		[ROOT, NEW_ROOT],
		skipYield
	);
	return matches.map((track) => track?.uri ?? null);
}

describe('matchTracks', () => {
	it('matches the same path on another volume regardless of its duration', async () => {
		expect(
			await getMatchedUris(
				[`${OLD_ROOT}/A/01.mp3`],
				[{ uri: `${ROOT}/a/01.MP3`, durationMs: 1000 }]
			)
		).toEqual([`${ROOT}/a/01.MP3`]);
	});

	it.each([
		[62_000, `${ROOT}/B/01.mp3`],
		[62_001, null],
	])('checks the duration %i of a file in another directory', async (durationMs, expectedUri) => {
		expect(
			await getMatchedUris(
				[`${OLD_ROOT}/A/01.mp3`],
				[{ uri: `${ROOT}/B/01.mp3`, durationMs }]
			)
		).toEqual([expectedUri]);
	});

	it('gives a file only to the track with the longest suffix', async () => {
		const backupUris = [`${OLD_ROOT}/Music/A/01.mp3`, `${OLD_ROOT}/Music/B/01.mp3`];

		expect(await getMatchedUris(backupUris, [{ uri: `${ROOT}/Songs/B/01.mp3` }])).toEqual([
			null,
			`${ROOT}/Songs/B/01.mp3`,
		]);
	});

	it('gives a file to neither of two tracks with equal suffixes', async () => {
		expect(
			await getMatchedUris(
				[`${OLD_ROOT}/A/01.mp3`, `${OLD_ROOT}/B/01.mp3`],
				[{ uri: `${ROOT}/C/01.mp3` }]
			)
		).toEqual([null, null]);
	});

	it('prefers the same path within a volume to a copy in a subdirectory', async () => {
		const deviceTracks = [{ uri: `${ROOT}/Old/A/01.mp3` }, { uri: `${ROOT}/A/01.mp3` }];

		expect(await getMatchedUris([`${OLD_ROOT}/A/01.mp3`], deviceTracks)).toEqual([
			`${ROOT}/A/01.mp3`,
		]);
	});

	it("gives an old card's track to the copy on the new card", async () => {
		const deviceTracks = [{ uri: `${ROOT}/A/01.mp3` }, { uri: `${NEW_ROOT}/A/01.mp3` }];

		expect(await getMatchedUris([`${OLD_ROOT}/A/01.mp3`], deviceTracks)).toEqual([
			`${NEW_ROOT}/A/01.mp3`,
		]);
	});

	it('matches a track of an unmounted card', async () => {
		const uri = `${OLD_ROOT}/A/01.mp3`;

		expect(await getMatchedUris([uri], [{ uri, isAvailable: false }])).toEqual([uri]);
	});

	it('prefers an available copy to the track of an unmounted card', async () => {
		const uri = `${OLD_ROOT}/A/01.mp3`;

		expect(
			await getMatchedUris([uri], [{ uri, isAvailable: false }, { uri: `${ROOT}/A/01.mp3` }])
		).toEqual([`${ROOT}/A/01.mp3`]);
	});
});
