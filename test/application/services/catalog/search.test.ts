import { describe, expect, it } from 'vitest';

import { createCatalogFixture, FIRST_PAGE } from '@/test/support/catalog-fixture';
import type { TrackSeed } from '@/test/support/seed-tracks';

async function searchTitles(seeds: TrackSeed[], query: string, range = FIRST_PAGE) {
	const { catalog } = await createCatalogFixture(seeds);
	const tracks = await catalog.searchTracks(query, range);
	return tracks.map(({ title }) => title);
}

function createSeeds(titles: string[]): TrackSeed[] {
	return titles.map((title) => ({ title }));
}

describe('matching', () => {
	const SEEDS = [
		{ title: 'Café Été', artist: 'Mélanie', album: 'Paris' },
		{ title: 'Cafe Racer', artist: 'Moss' },
		...createSeeds(['100% Pure', 'snake_case', "Don't", 'Say "Hi"', 'A\\B', 'Кино']),
	];

	it.each([
		['paris ete melanie', ['Café Été']],
		['  CAFÉ ', ['Café Été', 'Cafe Racer']],
		['cafe moss', ['Cafe Racer']],
		['кино', ['Кино']],
		['%', ['100% Pure']],
		['_', ['snake_case']],
		["'", ["Don't"]],
		['"', ['Say "Hi"']],
		['\\', ['A\\B']],
		['c%e', []],
		['paris moss', []],
		[' ', []],
	])('for query %j finds %j', async (query, expected) => {
		expect(await searchTitles(SEEDS, query)).toEqual(expected);
	});

	it('accepts a query of thousands of words', async () => {
		expect(await searchTitles(SEEDS, 'racer '.repeat(5000))).toEqual(['Cafe Racer']);
	});
});

describe('ranking', () => {
	const SEEDS = [
		...createSeeds(['A Train', 'Acid Rain', 'The Rain Dance']),
		{ title: 'Rain', artist: 'Zed' },
	];

	it('puts the exact title first, then prefixes, word starts and substrings', async () => {
		expect(await searchTitles(SEEDS, 'rain')).toEqual([
			'Rain',
			'The Rain Dance',
			'Acid Rain',
			'A Train',
		]);
	});

	it('puts the phrase before its scattered words', async () => {
		const seeds = createSeeds(['A Moon So Blue', 'Old Blue Moon']);

		expect(await searchTitles(seeds, 'blue moon')).toEqual(['Old Blue Moon', 'A Moon So Blue']);
	});

	it.each([
		[0, ['Rain', 'The Rain Dance']],
		[1, ['The Rain Dance', 'Acid Rain']],
		[2, ['Acid Rain', 'A Train']],
	])('keeps the order in the page at offset %i', async (offset, expected) => {
		expect(await searchTitles(SEEDS, 'rain', { offset, limit: 2 })).toEqual(expected);
	});

	it('returns ids in the order of the pages', async () => {
		const { catalog, getTrackId } = await createCatalogFixture(SEEDS);

		expect(await catalog.searchTrackIds('rain')).toEqual(
			['Rain', 'The Rain Dance', 'Acid Rain', 'A Train'].map(getTrackId)
		);
	});
});

describe('categories', () => {
	const SEEDS = [
		{ title: 'Soul Train', artist: 'The Sóul Band', album: 'Soulful', genre: 'Soul' },
		{ title: 'Old Soul', artist: 'Moss', albumArtist: 'Various Artists', album: 'Mix' },
	];

	it('groups the best matches and says where there are more', async () => {
		const { catalog, insertPlaylist } = await createCatalogFixture(SEEDS);
		await insertPlaylist('Sunday soul', ['Old Soul']);

		expect(await catalog.searchLibrary('soul', 1)).toMatchObject({
			tracks: { items: [{ title: 'Soul Train' }], hasMore: true },
			albums: { items: [{ name: 'Soulful' }], hasMore: false },
			artists: { items: [{ name: 'The Sóul Band' }], hasMore: false },
			genres: { items: [{ name: 'Soul' }], hasMore: false },
			playlists: { items: [{ name: 'Sunday soul', trackCount: 1 }], hasMore: false },
		});
	});

	it('finds an album by its album artist', async () => {
		const { catalog } = await createCatalogFixture(SEEDS);

		const albums = await catalog.searchCollections('albums', 'band', FIRST_PAGE);

		expect(albums).toMatchObject([{ name: 'Soulful' }]);
	});

	it('finds an album artist who is credited on no track', async () => {
		const { catalog } = await createCatalogFixture(SEEDS);

		const artists = await catalog.searchCollections('artists', 'various', FIRST_PAGE);

		expect(artists).toMatchObject([
			{ name: 'Various Artists', collection: { kind: 'albumArtist' } },
		]);
	});

	it.each([
		['tracks', 2],
		['artists', 1],
		['playlists', 0],
	] as const)('counts the matching %s', async (category, expected) => {
		const { catalog } = await createCatalogFixture(SEEDS);

		expect(await catalog.countSearchResults(category, 'soul')).toBe(expected);
	});
});
