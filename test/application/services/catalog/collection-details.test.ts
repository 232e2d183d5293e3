import { describe, expect, it } from 'vitest';

import { createCatalogFixture, FIRST_PAGE, getAlbumRef } from '@/test/support/catalog-fixture';

describe('getCollectionDetails', () => {
	it('summarizes an album', async () => {
		const { catalog } = await createCatalogFixture([
			{ album: 'Tides', artist: 'Moss', trackNumber: 1, year: 2001, durationMs: 1000 },
			{ album: 'Tides', artist: 'Moss', trackNumber: 2, artPath: 'a.jpg', durationMs: 2000 },
			{ album: 'Tides', artist: 'Moss', trackNumber: 3, artPath: 'b.jpg', durationMs: 3000 },
		]);

		expect(await catalog.getCollectionDetails(getAlbumRef('Moss', 'Tides'))).toMatchObject({
			name: 'Tides',
			artist: 'Moss',
			year: 2001,
			trackCount: 3,
			durationMs: 6000,
			artPaths: ['a.jpg'],
			discs: [],
		});
	});

	it('gives the start index of each disc', async () => {
		const { catalog } = await createCatalogFixture(
			[3, null, 1, 2].map((discNumber) => ({ album: 'Box', discNumber }))
		);

		const details = await catalog.getCollectionDetails(getAlbumRef(null, 'Box'));

		expect(details?.discs).toEqual([
			{ discNumber: 1, startIndex: 0 },
			{ discNumber: 2, startIndex: 2 },
			{ discNumber: 3, startIndex: 3 },
		]);
	});

	it('gives a genre its first four distinct images', async () => {
		const { catalog } = await createCatalogFixture(
			[...'aabcde'].map((album) => ({ album, genre: 'Folk', artPath: `${album}.jpg` }))
		);

		const details = await catalog.getCollectionDetails({ kind: 'genre', genreKey: 'folk' });

		expect(details?.artPaths).toEqual(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg']);
	});

	it("puts the art of an artist's own album before a guest appearance", async () => {
		const { catalog } = await createCatalogFixture([
			{ artist: 'Amber feat. Zed', artPath: 'guest.jpg' },
			{ artist: 'Zed', artPath: 'own.jpg' },
		]);

		const details = await catalog.getCollectionDetails({ kind: 'artist', artistKey: 'zed' });

		expect(details?.artPaths).toEqual(['own.jpg', 'guest.jpg']);
	});

	it('counts a repeated track of a playlist each time', async () => {
		const { catalog, insertPlaylist } = await createCatalogFixture([
			{ title: 'A', durationMs: 1000, artPath: 'a.jpg' },
			{ title: 'B', durationMs: 2000, artPath: 'b.jpg' },
		]);
		const playlist = await insertPlaylist('Mix', ['B', 'A', 'B']);

		expect(await catalog.getCollectionDetails(playlist)).toMatchObject({
			name: 'Mix',
			trackCount: 3,
			durationMs: 5000,
			artPaths: ['b.jpg', 'a.jpg'],
		});
	});

	it('summarizes an empty smart playlist', async () => {
		const { catalog } = await createCatalogFixture([]);

		const details = await catalog.getCollectionDetails({
			kind: 'smartPlaylist',
			smartRule: 'top25',
		});

		expect(details).toMatchObject({ name: 'Top 25 played', trackCount: 0, durationMs: 0 });
	});

	it.each([
		{ kind: 'playlist', playlistId: 'deleted' },
		{ kind: 'artist', artistKey: 'deleted' },
	] as const)('returns null for a $kind that does not exist', async (collection) => {
		const { catalog } = await createCatalogFixture([{}]);

		expect(await catalog.getCollectionDetails(collection)).toBeNull();
	});
});

describe('related collections', () => {
	const SEEDS = [
		{ title: 'Solo', artist: 'Mara', album: 'Debut', year: 1999 },
		{ title: 'Duet', artist: 'Moss feat. Mara', album: 'Guests', year: 2005 },
	];

	it('lists the albums on which an artist appears, newest first', async () => {
		const { catalog } = await createCatalogFixture(SEEDS);

		const albums = await catalog.getCollectionAlbums(
			{ kind: 'artist', artistKey: 'mara' },
			FIRST_PAGE
		);

		expect(albums).toMatchObject([{ name: 'Guests' }, { name: 'Debut' }]);
	});

	it('relates a track to its album and to its artists in credit order', async () => {
		const { catalog, getTracksRef } = await createCatalogFixture(SEEDS);

		expect(await catalog.getRelatedCollections(getTracksRef('Duet'))).toEqual({
			album: { name: 'Guests', collection: getAlbumRef('Moss', 'Guests') },
			artists: [
				{ name: 'Moss', collection: { kind: 'artist', artistKey: 'moss' } },
				{ name: 'Mara', collection: { kind: 'artist', artistKey: 'mara' } },
			],
		});
	});

	it('relates an album to its album artist', async () => {
		const { catalog } = await createCatalogFixture(SEEDS);

		expect(await catalog.getRelatedCollections(getAlbumRef('Moss', 'Guests'))).toEqual({
			album: null,
			artists: [{ name: 'Moss', collection: { kind: 'albumArtist', artistKey: 'moss' } }],
		});
	});

	it('relates a selection of tracks to nothing', async () => {
		const { catalog, getTracksRef } = await createCatalogFixture(SEEDS);

		const related = await catalog.getRelatedCollections(getTracksRef('Solo', 'Duet'));

		expect(related).toEqual({ album: null, artists: [] });
	});
});
