import { describe, expect, it } from 'vitest';

import { createCatalogFixture, getAlbumRef, LIBRARY } from '@/test/support/catalog-fixture';
import { SEED_DIRECTORY } from '@/test/support/seed-tracks';

const SORT_SEEDS = [
	{ title: 'The Cave', artist: 'Élan', year: 2001, addedAt: 2, rating: 5 },
	{ title: 'bell 10', artist: 'The Zebras', year: 1999, addedAt: 4, rating: 1 },
	{ title: 'Bell 9', artist: 'Amber', year: 2010, addedAt: 1, rating: 3 },
	{ title: 'Dune', addedAt: 3 },
];

describe('sort orders', () => {
	it.each([
		['title', false, ['Bell 9', 'bell 10', 'The Cave', 'Dune']],
		['title', true, ['Dune', 'The Cave', 'bell 10', 'Bell 9']],
		['artist', false, ['Bell 9', 'The Cave', 'bell 10', 'Dune']],
		['artist', true, ['bell 10', 'The Cave', 'Bell 9', 'Dune']],
		['year', false, ['bell 10', 'The Cave', 'Bell 9', 'Dune']],
		['year', true, ['Bell 9', 'The Cave', 'bell 10', 'Dune']],
		['addedAt', false, ['Bell 9', 'The Cave', 'Dune', 'bell 10']],
		['addedAt', true, ['bell 10', 'Dune', 'The Cave', 'Bell 9']],
		['rating', false, ['Dune', 'bell 10', 'Bell 9', 'The Cave']],
		['rating', true, ['The Cave', 'Bell 9', 'bell 10', 'Dune']],
	] as const)('sorts by %s with isDescending %s', async (field, isDescending, expected) => {
		const { getTitles } = await createCatalogFixture(SORT_SEEDS);

		expect(await getTitles(LIBRARY, { field, isDescending })).toEqual(expected);
	});

	it('keeps an album in track order within a descending year', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'A', album: 'Tides', year: 2001, trackNumber: 2 },
			{ title: 'B', album: 'Tides', year: 2001, trackNumber: 1 },
		]);

		expect(await getTitles(LIBRARY, { field: 'year', isDescending: true })).toEqual(['B', 'A']);
	});

	it('returns the requested range', async () => {
		const { catalog } = await createCatalogFixture(SORT_SEEDS);

		const page = await catalog.getTrackPage(LIBRARY, { offset: 1, limit: 2 });

		expect(page).toMatchObject([{ title: 'bell 10' }, { title: 'The Cave' }]);
	});

	it('returns ids in the order of the pages', async () => {
		const { catalog, getTrackId } = await createCatalogFixture(SORT_SEEDS);

		const trackIds = await catalog.getTrackIds(LIBRARY, {
			field: 'rating',
			isDescending: true,
		});

		expect(trackIds).toEqual(['The Cave', 'Bell 9', 'bell 10', 'Dune'].map(getTrackId));
	});

	it.each([
		['title', 2, 'C'],
		['artist', 1, 'E'],
		['artist', 3, 'Unknown'],
		['year', 0, '1999'],
		['rating', 0, 'Unrated'],
		['rating', 3, '5 ★'],
		['title', 4, null],
	] as const)('labels %s index %i as %s', async (field, index, expected) => {
		const { catalog } = await createCatalogFixture(SORT_SEEDS);

		const label = await catalog.getSectionLabel('tracks', index, {
			field,
			isDescending: false,
		});

		expect(label).toBe(expected);
	});
});

describe('collections', () => {
	it('orders an album by disc, then track number, with unnumbered tracks last', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'A', album: 'Double', discNumber: 2, trackNumber: 1 },
			{ title: 'B', album: 'Double' },
			{ title: 'C', album: 'Double', discNumber: 1, trackNumber: 10 },
			{ title: 'D', album: 'Double', discNumber: 1, trackNumber: 2 },
		]);

		expect(await getTitles(getAlbumRef(null, 'Double'))).toEqual(['D', 'C', 'B', 'A']);
	});

	it('orders selected albums as they were selected', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'A', album: 'First' },
			{ title: 'B', album: 'Second' },
			{ title: 'C', album: 'Third' },
		]);
		const albumKeys = ['Third', 'First'].map((album) => getAlbumRef(null, album).albumKey);

		expect(await getTitles({ kind: 'albums', albumKeys })).toEqual(['C', 'A']);
	});

	it.each([
		[{ kind: 'artist', artistKey: 'mara' }, ['Solo', 'Guest']],
		[{ kind: 'albumArtist', artistKey: 'mara' }, ['Solo']],
		[{ kind: 'genre', genreKey: 'folk' }, ['Guest']],
		[{ kind: 'genre', genreKey: '' }, ['Solo']],
	] as const)('lists the tracks of %j', async (collection, expected) => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'Guest', artist: 'Moss feat. Mara', genre: 'Folk' },
			{ title: 'Solo', artist: 'Mara' },
		]);

		expect(await getTitles(collection)).toEqual(expected);
	});

	it('orders a directory by file name and omits its subdirectories', async () => {
		const { getTitles } = await createCatalogFixture([
			{ title: 'A', uri: `${SEED_DIRECTORY}/10.mp3` },
			{ title: 'B', uri: `${SEED_DIRECTORY}/2.mp3` },
			{ title: 'C', uri: `${SEED_DIRECTORY}/Live/1.mp3` },
		]);

		expect(await getTitles({ kind: 'directory', path: SEED_DIRECTORY })).toEqual(['B', 'A']);
	});

	it('keeps the order and duplicates of a playlist', async () => {
		const { getTitles, insertPlaylist } = await createCatalogFixture(SORT_SEEDS);

		const playlist = await insertPlaylist('Mix', ['Dune', 'Bell 9', 'Dune']);

		expect(await getTitles(playlist)).toEqual(['Dune', 'Bell 9', 'Dune']);
	});

	it('omits an unknown id from track summaries', async () => {
		const { catalog, getTrackId } = await createCatalogFixture(SORT_SEEDS);

		const summaries = await catalog.getTrackSummaries(['unknown', getTrackId('Dune')]);

		expect(summaries).toMatchObject([{ title: 'Dune' }]);
	});
});

describe('a single track', () => {
	it('includes its lyrics', async () => {
		const { catalog, getTrackId } = await createCatalogFixture([
			{ title: 'A', lyrics: 'La la' },
		]);

		expect(await catalog.getTrack(getTrackId('A'))).toMatchObject({ embeddedLyrics: 'La la' });
	});

	it('stores a rating', async () => {
		const { catalog, getTrackId } = await createCatalogFixture([{ title: 'A' }]);

		await catalog.setRating(getTrackId('A'), 5);

		expect(await catalog.getTrack(getTrackId('A'))).toMatchObject({ rating: 5 });
	});

	it.each([-1, 6, 2.5, NaN])('rejects rating %d', async (rating) => {
		const { catalog, getTrackId } = await createCatalogFixture([{ title: 'A' }]);

		await expect(catalog.setRating(getTrackId('A'), rating)).rejects.toThrow(RangeError);
	});
});
