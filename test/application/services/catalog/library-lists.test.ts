import { expect, it, vi } from 'vitest';

import { countGroups } from '@/src/application/services/catalog/library-lists';
import { createCatalogFixture, FIRST_PAGE } from '@/test/support/catalog-fixture';
import { SEED_DIRECTORY, seedTracks } from '@/test/support/seed-tracks';

const ALBUM_SEEDS = [
	{ album: 'The Coast', artist: 'Amber', year: 2010, addedAt: 1, rating: 5 },
	{ album: 'The Coast', artist: 'Amber', year: 2010, addedAt: 1 },
	{ album: 'Dune', artist: 'Zed', year: 1999, addedAt: 3, rating: 3 },
	{ album: 'Échos', artist: 'Moss', addedAt: 2 },
];

it.each([
	['title', false, ['The Coast', 'Dune', 'Échos']],
	['title', true, ['Échos', 'Dune', 'The Coast']],
	['artist', false, ['The Coast', 'Échos', 'Dune']],
	['artist', true, ['Dune', 'Échos', 'The Coast']],
	['year', false, ['Dune', 'The Coast', 'Échos']],
	['year', true, ['The Coast', 'Dune', 'Échos']],
	['addedAt', true, ['Dune', 'Échos', 'The Coast']],
	['rating', false, ['Échos', 'Dune', 'The Coast']],
	['trackCount', false, ['Dune', 'Échos', 'The Coast']],
] as const)('sorts albums by %s with isDescending %s', async (field, isDescending, expected) => {
	const { getGroupNames } = await createCatalogFixture(ALBUM_SEEDS);

	expect(await getGroupNames('albums', { field, isDescending })).toEqual(expected);
});

it('labels an album with the month in which it was added', async () => {
	const { catalog } = await createCatalogFixture([{ addedAt: Date.UTC(2024, 2, 15) }]);

	const label = await catalog.getSectionLabel('albums', 0, {
		field: 'addedAt',
		isDescending: true,
	});

	expect(label).toBe('Mar 2024');
});

it('separates albums that share a title', async () => {
	const { catalog } = await createCatalogFixture([
		{ album: 'Dreams', artist: 'Mara' },
		{ album: 'Dreams', artist: 'Moss' },
	]);

	expect(await catalog.countGroups('albums')).toBe(2);
});

it('names a group after its first track when spellings differ', async () => {
	const { getGroupNames } = await createCatalogFixture([
		{ album: 'DREAMS', trackNumber: 2 },
		{ album: 'Dreams', trackNumber: 1 },
	]);

	expect(await getGroupNames('albums')).toEqual(['Dreams']);
});

it.each([
	['albums', ['Zenith', 'Unknown album']],
	['artists', ['Mara', 'Zed', 'Unknown artist']],
	['albumArtists', ['Zed', 'Unknown artist']],
	['genres', ['Zouk', 'Unknown genre']],
] as const)('lists untagged tracks last in %s', async (list, expected) => {
	const { getGroupNames } = await createCatalogFixture([
		{},
		{ album: 'Zenith', artist: 'Zed feat. Mara', genre: 'Zouk' },
	]);

	expect(await getGroupNames(list)).toEqual(expected);
});

it('lists only the directories that directly hold local tracks', async () => {
	const { catalog } = await createCatalogFixture([
		{ uri: `${SEED_DIRECTORY}/Moss/Live/1.mp3` },
		{ uri: 'locker:1' },
	]);

	expect(await catalog.getGroupPage('directories', FIRST_PAGE)).toMatchObject([
		{ name: 'Live', key: '/storage/emulated/0/Music/Moss/Live', trackCount: 1 },
	]);
});

it('marks an album of cloud tracks', async () => {
	const { catalog } = await createCatalogFixture([
		{ album: 'A' },
		{ album: 'B', uri: 'locker:1' },
	]);

	const albums = await catalog.getGroupPage('albums', FIRST_PAGE);

	expect(albums).toMatchObject([{ isCloud: false }, { isCloud: true }]);
});

it('counts albums between the transactions of a bulk write', async () => {
	const createAlbums = (prefix: string) =>
		Array.from({ length: 300 }, (_, index) => ({ album: `${prefix} ${index}` }));
	const { app } = await createCatalogFixture(createAlbums('First'));
	const bulkWrite = seedTracks(app.sql, createAlbums('Second')).then(() =>
		seedTracks(app.sql, createAlbums('Third'))
	);

	const albumCount = await countGroups(app.sql, 'albums');

	await bulkWrite;
	expect(albumCount).toBe(600);
});

it('serves the previous summaries while the database cannot be written', async () => {
	const { app, getGroupNames } = await createCatalogFixture([{ album: 'First' }]);
	await getGroupNames('albums');
	await seedTracks(app.sql, [{ album: 'Second' }]);
	vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

	await app.device.adapters.database.executeScript('PRAGMA query_only = ON');

	expect(await getGroupNames('albums')).toEqual(['First']);
});
