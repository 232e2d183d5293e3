import { describe, expect, it } from 'vitest';

import { createCatalogFixture, FIRST_PAGE, getAlbumRef } from '@/test/support/catalog-fixture';
import { seedTracks } from '@/test/support/seed-tracks';

const MARA = { kind: 'artist', artistKey: 'mara' } as const;
const FOLK = { kind: 'genre', genreKey: 'folk' } as const;
const SEEDS = [
	{ title: 'Solo', artist: 'Mara', album: 'Dreams', genre: 'Folk' },
	{ title: 'Duet', artist: 'Moss feat. Mara', album: 'Dreams' },
	{ title: 'Alone', artist: 'Moss', album: 'Dreams', genre: 'Folk' },
	{ title: 'Interlude', artist: 'Choir', albumArtist: 'Mara', album: 'Live' },
];

describe('hiding', () => {
	it('hides tracks that credit the artist or have them as album artist', async () => {
		const { blacklist, getTitles } = await createCatalogFixture(SEEDS);

		await blacklist.hideCollection(MARA);

		expect(await getTitles()).toEqual(['Alone']);
	});

	it('hides a track of the artist that is added later', async () => {
		const { app, blacklist, getTitles } = await createCatalogFixture(SEEDS);
		await blacklist.hideCollection(MARA);

		await seedTracks(app.sql, [{ title: 'Later', artist: 'Zed; MARA' }]);

		expect(await getTitles()).toEqual(['Alone']);
	});

	it('matches an album by album artist and title', async () => {
		const { blacklist, getTitles } = await createCatalogFixture(SEEDS);

		await blacklist.hideCollection(getAlbumRef('Moss', 'Dreams'));

		expect(await getTitles()).toEqual(['Interlude', 'Solo']);
	});

	it('hides a genre as one entry for each track', async () => {
		const { blacklist } = await createCatalogFixture(SEEDS);

		await blacklist.hideCollection(FOLK);

		expect(await blacklist.getEntryPage(FIRST_PAGE)).toMatchObject([
			{ type: 'track', name: 'Solo', artist: 'Mara' },
			{ type: 'track', name: 'Alone', artist: 'Moss' },
		]);
	});

	it('counts a track that a playlist repeats once', async () => {
		const { blacklist, insertPlaylist } = await createCatalogFixture(SEEDS);
		const playlist = await insertPlaylist('Mix', ['Solo', 'Duet', 'Solo']);

		expect(await blacklist.countTracksToHide(playlist)).toBe(2);
	});

	it('removes hidden tracks from search', async () => {
		const { blacklist, catalog } = await createCatalogFixture(SEEDS);

		await blacklist.hideCollection(MARA);

		expect(await catalog.searchLibrary('mara', 5)).toMatchObject({
			tracks: { items: [] },
			albums: { items: [] },
			artists: { items: [] },
		});
	});

	it('creates no entry for a key that is already listed', async () => {
		const { blacklist } = await createCatalogFixture(SEEDS);
		await blacklist.hideCollection(MARA);

		expect(await blacklist.hideCollection(MARA)).toEqual([]);
	});
});

describe('restoring', () => {
	it('returns tracks to their playlist positions', async () => {
		const { blacklist, getTitles, insertPlaylist } = await createCatalogFixture(SEEDS);
		const playlist = await insertPlaylist('Mix', ['Solo', 'Alone', 'Duet']);
		const entryIds = await blacklist.hideCollection(MARA);

		await blacklist.removeEntries(entryIds);

		expect(await getTitles(playlist)).toEqual(['Solo', 'Alone', 'Duet']);
	});

	it('keeps a track hidden while another entry matches it', async () => {
		const { blacklist, getTitles, getTracksRef } = await createCatalogFixture(SEEDS);
		await blacklist.hideCollection(getTracksRef('Solo'));
		const entryIds = await blacklist.hideCollection(MARA);

		await blacklist.removeEntries(entryIds);

		expect(await getTitles()).toEqual(['Alone', 'Duet', 'Interlude']);
	});

	it('restores every entry at once', async () => {
		const { blacklist, getTitles } = await createCatalogFixture(SEEDS);
		await blacklist.hideCollection(FOLK);
		await blacklist.hideCollection(MARA);

		await blacklist.removeAllEntries();

		expect(await getTitles()).toEqual(['Alone', 'Duet', 'Interlude', 'Solo']);
	});
});

describe('listing', () => {
	it('counts each track of an artist once', async () => {
		const { blacklist } = await createCatalogFixture(SEEDS);

		await blacklist.hideCollection(MARA);

		expect(await blacklist.getEntryPage(FIRST_PAGE)).toMatchObject([
			{ name: 'Mara', trackCount: 3 },
		]);
	});

	it('takes the art of an artist from a track that has some', async () => {
		const { blacklist } = await createCatalogFixture([
			{ artist: 'Mara' },
			{ artist: 'Mara', artPath: 'a.jpg' },
		]);

		await blacklist.hideCollection(MARA);

		expect(await blacklist.getEntryPage(FIRST_PAGE)).toMatchObject([{ artPath: 'a.jpg' }]);
	});

	it('keeps the name of an artist whose tracks were deleted', async () => {
		const { blacklist, runStatement } = await createCatalogFixture(SEEDS);
		await blacklist.hideCollection(MARA);

		await runStatement('DELETE FROM tracks');

		expect(await blacklist.getEntryPage(FIRST_PAGE)).toMatchObject([
			{ name: 'Mara', trackCount: 0 },
		]);
	});

	it('removes the entry of a deleted track', async () => {
		const { blacklist, getTracksRef, runStatement } = await createCatalogFixture(SEEDS);
		await blacklist.hideCollection(getTracksRef('Solo'));

		await runStatement('DELETE FROM tracks');

		expect(await blacklist.countEntries()).toBe(0);
	});
});
