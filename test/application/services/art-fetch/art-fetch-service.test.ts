import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { NetworkError } from '@/src/domain/network-error';
import type { Settings } from '@/src/domain/settings';
import { getAlbumKey } from '@/src/domain/text-keys';
import { createCatalogFixture, getAlbumRef } from '@/test/support/catalog-fixture';
import { COVER_BYTES } from '@/test/support/locker-fixture';
import { seedTracks, type TrackSeed } from '@/test/support/seed-tracks';

function createAlbumSeeds(...albums: string[]): TrackSeed[] {
	return albums.map((album) => ({ title: album, album, artist: 'Moss' }));
}

async function createArtFixture(seeds = createAlbumSeeds('A')) {
	const fixture = await createCatalogFixture(seeds);
	const { artFetch, settingsStore } = fixture.app.services;
	const { artSource, networkMonitor } = fixture.app.device.adapters;

	return {
		...fixture,
		artFetch,
		settingsStore,
		artSource,
		networkMonitor,
		getRequestedTitles: () => artSource.requestedAlbums.map(({ title }) => title),
		getArtSource: async (title: string) =>
			(await fixture.catalog.getTrack(fixture.getTrackId(title)))?.artSource,
		async fetchArt(mode: Settings['artFetch'] = 'always') {
			settingsStore.setState({ artFetch: mode });
			await artFetch.fetchMissingArt();
		},
	};
}

beforeEach(() => void vi.spyOn(console, 'warn').mockReturnValue());
afterEach(() => vi.useRealTimers().restoreAllMocks());

describe('the setting', () => {
	it.each([
		['off', 'wifi', []],
		['wifi', 'wifi', ['A']],
		['wifi', 'other', []],
		['always', 'other', ['A']],
		['always', 'offline', []],
	] as const)('%s on connection %s looks up %j', async (mode, connectionType, expected) => {
		const { networkMonitor, fetchArt, getRequestedTitles } = await createArtFixture();
		networkMonitor.setConnectionType(connectionType);

		await fetchArt(mode);

		expect(getRequestedTitles()).toEqual(expected);
	});

	it.each(['setting', 'connection'])(
		'cancels the lookup in progress when the %s forbids it',
		async (cause) => {
			const { artSource, settingsStore, networkMonitor, fetchArt } = await createArtFixture(
				createAlbumSeeds('A', 'B')
			);
			const findCover = vi.spyOn(artSource, 'findCover').mockImplementation(async () => {
				if (cause === 'setting') settingsStore.setState({ artFetch: 'off' });
				else networkMonitor.setConnectionType('other');
				return null;
			});

			await fetchArt('wifi');

			expect(findCover.mock.calls.map(([, signal]) => signal?.aborted)).toEqual([true]);
		}
	);
});

describe('album selection', () => {
	it('skips albums that have art or an unknown title or artist', async () => {
		const { fetchArt, getRequestedTitles } = await createArtFixture([
			{ album: 'Illustrated', artist: 'Moss', artPath: 'file:///a.jpg' },
			{ album: 'No artist' },
			{ artist: 'Moss' },
			...createAlbumSeeds('Unknown Album', 'Z', 'Z'),
		]);

		await fetchArt();

		expect(getRequestedTitles()).toEqual(['Z']);
	});

	it('skips blacklisted albums', async () => {
		const { blacklist, fetchArt, getRequestedTitles } = await createArtFixture(
			createAlbumSeeds('A', 'B')
		);
		await blacklist.hideCollection(getAlbumRef('Moss', 'A'));

		await fetchArt();

		expect(getRequestedTitles()).toEqual(['B']);
	});

	it('looks up the prioritized album first', async () => {
		const { artFetch, fetchArt, getRequestedTitles } = await createArtFixture(
			createAlbumSeeds('A', 'B', 'C')
		);
		artFetch.prioritizeAlbum(getAlbumKey('Moss', 'C'));

		await fetchArt();

		expect(getRequestedTitles()).toEqual(['C', 'A', 'B']);
	});

	it('looks up an album that is added later', async () => {
		const { app, fetchArt, getRequestedTitles } = await createArtFixture();
		await fetchArt();

		await seedTracks(app.sql, createAlbumSeeds('B'));
		await app.services.changes.publish('tracks');

		await expect.poll(getRequestedTitles).toEqual(['A', 'B']);
	});
});

describe('results', () => {
	it('sets missing art and keeps embedded art', async () => {
		const { artSource, fetchArt, getArtSource } = await createArtFixture([
			...createAlbumSeeds('A'),
			{ title: 'Tagged', album: 'A', artist: 'Moss', artPath: 'file:///a.jpg' },
		]);
		artSource.results.set('A', COVER_BYTES);

		await fetchArt();

		expect([await getArtSource('A'), await getArtSource('Tagged')]).toEqual([
			'fetched',
			'embedded',
		]);
	});

	it('gives a new track the cached image without a request', async () => {
		const { app, catalog, artSource, fetchArt, getRequestedTitles } = await createArtFixture();
		artSource.results.set('A', COVER_BYTES);
		await fetchArt();
		const [trackId = ''] = await seedTracks(app.sql, createAlbumSeeds('A'));

		await fetchArt();

		expect((await catalog.getTrack(trackId))?.artSource).toBe('fetched');
		expect(getRequestedTitles()).toEqual(['A']);
	});

	it.each([
		['no match', null],
		['a timeout', new NetworkError('timeout', 'test')],
		['an undecodable image', new Uint8Array([1, 2, 3])],
	])('caches %s for 7 days', async (_name, result) => {
		const { artSource, fetchArt } = await createArtFixture();
		if (result) artSource.results.set('A', result);
		const requestCounts: number[] = [];

		for (const dayCount of [0, 6.99, 7]) {
			vi.setSystemTime(dayCount * millisecondsInDay);
			await fetchArt();
			requestCounts.push(artSource.requestedAlbums.length);
		}

		expect(requestCounts).toEqual([1, 1, 2]);
	});

	it('does not cache an unreachable server', async () => {
		const { artSource, fetchArt, getArtSource } = await createArtFixture();
		artSource.results.set('A', new NetworkError('unreachable', 'test'));
		await fetchArt();
		artSource.results.set('A', COVER_BYTES);

		await fetchArt();

		expect(await getArtSource('A')).toBe('fetched');
	});

	it('retries on reconnecting after a timeout caused by going offline', async () => {
		const { artSource, networkMonitor, fetchArt, getArtSource } = await createArtFixture();
		artSource.results.set('A', COVER_BYTES);
		vi.spyOn(artSource, 'findCover').mockImplementationOnce(async () => {
			networkMonitor.setConnectionType('offline');
			throw new NetworkError('timeout', 'test');
		});
		await fetchArt();

		networkMonitor.setConnectionType('wifi');

		await expect.poll(() => getArtSource('A'), { timeout: 30_000 }).toBe('fetched');
	});

	it('stops after three consecutive failures', async () => {
		const titles = ['A', 'B', 'C', 'D'];
		const { artSource, fetchArt, getRequestedTitles } = await createArtFixture(
			createAlbumSeeds(...titles)
		);
		for (const title of titles)
			artSource.results.set(title, new NetworkError('serverError', 'test'));

		await fetchArt();

		expect(getRequestedTitles()).toEqual(['A', 'B', 'C']);
	});
});
