import { afterEach, expect, it, vi } from 'vitest';

import { createCatalogFixture } from '@/test/support/catalog-fixture';
import { createSyntheticTracks } from '@/test/support/synthetic-tracks';

async function getSuggestionsAt(times: string[]) {
	const { catalog } = await createCatalogFixture(createSyntheticTracks(360));
	const suggestions = [];
	for (const time of times) {
		vi.setSystemTime(time);
		suggestions.push((await catalog.getHomeSections()).suggestedAlbums);
	}
	return suggestions;
}

afterEach(() => {
	vi.useRealTimers();
});

it('offers albums, artists and genres before anything was played', async () => {
	const { catalog } = await createCatalogFixture([
		{ album: 'Old', artist: 'Moss', genre: 'Jazz', addedAt: 2, artPath: 'old.jpg' },
		{ album: 'Old', artist: 'Moss', genre: 'Jazz', addedAt: 2 },
		{ album: 'New', artist: 'Mara', genre: 'Folk', addedAt: 3 },
		{ addedAt: 1 },
	]);

	expect(await catalog.getHomeSections()).toMatchObject({
		trackCount: 4,
		recentlyPlayedTracks: [],
		mostPlayedTracks: [],
		recentlyAddedAlbums: [{ name: 'New' }, { name: 'Old' }, { name: 'Unknown album' }],
		suggestedAlbums: [{ name: 'Old' }, { name: 'New' }],
		topArtists: [{ name: 'Moss' }, { name: 'Mara' }],
		topGenres: [{ name: 'Jazz' }, { name: 'Folk' }],
	});
});

it('lists play history by time and by count', async () => {
	const { catalog } = await createCatalogFixture([
		{ title: 'Frequent', playCount: 9, lastPlayedAt: 1 },
		{ title: 'Latest', playCount: 1, lastPlayedAt: 2 },
	]);

	expect(await catalog.getHomeSections()).toMatchObject({
		recentlyPlayedTracks: [{ title: 'Latest' }, { title: 'Frequent' }],
		mostPlayedTracks: [{ title: 'Frequent' }, { title: 'Latest' }],
	});
});

it('keeps the suggested albums for a day', async () => {
	const [morning, evening] = await getSuggestionsAt(['2026-03-01T08:00', '2026-03-01T22:00']);

	expect(evening).toEqual(morning);
});

it('suggests other albums on the next day', async () => {
	const [today, tomorrow] = await getSuggestionsAt(['2026-03-01T08:00', '2026-03-02T08:00']);

	expect(tomorrow).not.toEqual(today);
});
