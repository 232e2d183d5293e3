import { afterEach, describe, expect, it, vi } from 'vitest';

import { createCatalogFixture } from '@/test/support/catalog-fixture';

const TOP_25 = { kind: 'smartPlaylist', smartRule: 'top25' } as const;
const TOP_RATED = { kind: 'smartPlaylist', smartRule: 'topRated' } as const;
const RECENTLY_ADDED = { kind: 'smartPlaylist', smartRule: 'recentAdded' } as const;
const RECENTLY_PLAYED = { kind: 'smartPlaylist', smartRule: 'recentPlayed' } as const;

/** Track "N" was played N times, last at time N. */
function createPlayedTracks(trackCount: number) {
	return Array.from({ length: trackCount }, (_, index) => ({
		title: String(index + 1),
		playCount: index + 1,
		lastPlayedAt: index + 1,
	}));
}

afterEach(() => {
	vi.useRealTimers();
});

describe('Top 25 played', () => {
	it('omits a track that was never played', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'Never' },
			...createPlayedTracks(2),
		]);

		expect(await getTitles(TOP_25)).toEqual(['2', '1']);
	});

	it.each([
		[24, 24],
		[25, 25],
		[26, 25],
	])('of %i played tracks holds %i', async (playedCount, expected) => {
		const { catalog } = await createCatalogFixture(createPlayedTracks(playedCount));

		expect(await catalog.countTracks(TOP_25)).toBe(expected);
	});

	it('ends a page at the 25th track', async () => {
		const { catalog } = await createCatalogFixture(createPlayedTracks(30));

		const page = await catalog.getTrackPage(TOP_25, { offset: 24, limit: 5 });

		expect(page).toMatchObject([{ title: '6' }]);
	});

	it('admits the 26th track when another is hidden', async () => {
		const { blacklist, getTitles, getTracksRef } = await createCatalogFixture(
			createPlayedTracks(26)
		);

		await blacklist.hideCollection(getTracksRef('26'));

		const titles = await getTitles(TOP_25);
		expect([titles[0], titles[24]]).toEqual(['25', '1']);
	});
});

describe('Top rated', () => {
	it('starts at rating 4', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'Three', rating: 3 },
			{ title: 'Four', rating: 4 },
		]);

		expect(await getTitles(TOP_RATED)).toEqual(['Four']);
	});

	it('sorts by rating, then by play count', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'A', rating: 4, playCount: 1 },
			{ title: 'B', rating: 4, playCount: 9 },
			{ title: 'C', rating: 5 },
		]);

		expect(await getTitles(TOP_RATED)).toEqual(['C', 'B', 'A']);
	});

	it('drops a track whose rating is lowered', async () => {
		const { catalog, getTitles, getTrackId } = await createCatalogFixture([
			{ title: 'A', rating: 4 },
		]);

		await catalog.setRating(getTrackId('A'), 3);

		expect(await getTitles(TOP_RATED)).toEqual([]);
	});
});

describe('Recently added', () => {
	const SEEDS = [
		{ title: 'Too old', addedAt: Date.parse('2026-03-01T11:59:59.999Z') },
		{ title: 'Boundary', addedAt: Date.parse('2026-03-01T12:00:00.000Z') },
		{ title: 'New', addedAt: Date.parse('2026-03-14T12:00:00.000Z') },
	];

	it('holds the last 14 days, newest first', async () => {
		const { getTitles } = await createCatalogFixture(SEEDS);

		vi.setSystemTime('2026-03-15T12:00:00.000Z');

		expect(await getTitles(RECENTLY_ADDED)).toEqual(['New', 'Boundary']);
	});

	it('drops a track one millisecond after 14 days', async () => {
		const { getTitles } = await createCatalogFixture(SEEDS);

		vi.setSystemTime('2026-03-15T12:00:00.001Z');

		expect(await getTitles(RECENTLY_ADDED)).toEqual(['New']);
	});
});

describe('Recently played', () => {
	it('lists played tracks, latest first', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'Earlier', playCount: 9, lastPlayedAt: 1 },
			{ title: 'Later', playCount: 1, lastPlayedAt: 2 },
			{ title: 'Never' },
		]);

		expect(await getTitles(RECENTLY_PLAYED)).toEqual(['Later', 'Earlier']);
	});

	it.each([
		[50, ['1']],
		[51, ['2']],
	])('of %i played tracks ends at index 49 with %j', async (playedCount, expected) => {
		const { getTitles } = await createCatalogFixture(createPlayedTracks(playedCount));

		const titles = await getTitles(RECENTLY_PLAYED);

		expect(titles.slice(49)).toEqual(expected);
	});
});
