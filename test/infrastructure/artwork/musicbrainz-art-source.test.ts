import { afterEach, describe, expect, it, vi } from 'vitest';

import {
	createMusicBrainzArtSource,
	type MusicBrainzOptions,
} from '@/src/infrastructure/artwork/musicbrainz-art-source';
import { COVER_BYTES } from '@/test/support/locker-fixture';
import {
	sendBody,
	sendJson,
	startLoopbackServer,
	type RequestHandler,
} from '@/test/support/loopback-server';

const ALBUM = { title: 'Low Sun', artist: 'Moss' };
const MBID = '11111111-2222-3333-4444-555555555555';
const OTHER_MBID = '99999999-2222-3333-4444-555555555555';
const RELEASE_GROUP = {
	id: MBID,
	title: 'Low Sun',
	'primary-type': 'Album',
	'artist-credit': [{ name: 'Moss' }],
};
const SEARCH_PATH = '/ws/2/release-group';
const FRONT_PATH = `/release-group/${MBID}/front-500`;
const IMAGE_PATH = '/download/cover.jpg';

function createSearchHandler(...releaseGroups: object[]): RequestHandler {
	return (response) => sendJson(response, { 'release-groups': releaseGroups });
}

function createStatusHandler(status: number): RequestHandler {
	return (response) => response.writeHead(status).end();
}

function createArtSource(baseUrl: string, options: Partial<MusicBrainzOptions> = {}) {
	return createMusicBrainzArtSource({
		musicBrainzUrl: baseUrl,
		coverArtArchiveUrl: `${baseUrl}/`,
		appVersion: '1.2.3',
		contact: 'team@example.com',
		...options,
	});
}

async function startArtSource(overrides: Record<string, RequestHandler> = {}, timeoutMs?: number) {
	const handlersByPath: Record<string, RequestHandler> = {
		[SEARCH_PATH]: createSearchHandler(RELEASE_GROUP),
		[FRONT_PATH]: (response) => response.writeHead(307, { Location: IMAGE_PATH }).end(),
		[IMAGE_PATH]: (response) => sendBody(response, 'image/jpeg', COVER_BYTES),
		...overrides,
	};
	const { baseUrl, requests } = await startLoopbackServer((response, url) =>
		(handlersByPath[url.pathname] ?? createStatusHandler(400))(response, url)
	);
	return { requests, artSource: createArtSource(baseUrl, { requestIntervalMs: 0, timeoutMs }) };
}

describe('over HTTP', () => {
	it('follows the redirect to the image', async () => {
		const { artSource } = await startArtSource();

		expect(await artSource.findCover(ALBUM)).toEqual(COVER_BYTES);
	});

	it('identifies the app and its contact', async () => {
		const { artSource, requests } = await startArtSource();

		await artSource.findCover(ALBUM);

		expect(requests[0]?.headers['user-agent']).toBe('Spindle/1.2.3 ( team@example.com )');
	});

	it('escapes quotes, slashes and URL syntax in names', async () => {
		const { artSource, requests } = await startArtSource();

		await artSource.findCover({ title: '12" Mixes #1 & 100%\\', artist: 'AM/FM' });

		expect(Object.fromEntries(requests[0]?.url.searchParams ?? [])).toEqual({
			fmt: 'json',
			query: String.raw`releasegroup:"12\" Mixes #1 \& 100%\\" AND artist:"AM\/FM"`,
		});
	});

	it.each([{ title: 'Low Sun Remixes' }, { 'artist-credit': [{ name: 'Moss Tribute Band' }] }])(
		'ignores a result with %j',
		async (difference) => {
			const { artSource } = await startArtSource({
				[SEARCH_PATH]: createSearchHandler({ ...RELEASE_GROUP, ...difference }),
			});

			expect(await artSource.findCover(ALBUM)).toBeNull();
		}
	);

	it('matches a credit of several artists', async () => {
		const credits = [{ name: 'Moss', joinphrase: ' & ' }, { name: 'Mara' }];
		const { artSource } = await startArtSource({
			[SEARCH_PATH]: createSearchHandler({ ...RELEASE_GROUP, 'artist-credit': credits }),
		});

		expect(await artSource.findCover({ ...ALBUM, artist: 'Moss and Mara' })).toEqual(
			COVER_BYTES
		);
	});

	it('prefers the album to a single of the same name', async () => {
		const single = { ...RELEASE_GROUP, id: OTHER_MBID, 'primary-type': 'Single' };
		const { artSource } = await startArtSource({
			[SEARCH_PATH]: createSearchHandler(single, RELEASE_GROUP),
		});

		expect(await artSource.findCover(ALBUM)).toEqual(COVER_BYTES);
	});

	it.each([FRONT_PATH, IMAGE_PATH])('treats 404 from %s as no art', async (path) => {
		const { artSource } = await startArtSource({ [path]: createStatusHandler(404) });

		expect(await artSource.findCover(ALBUM)).toBeNull();
	});

	it('retries after 503', async () => {
		const handleSearch = vi
			.fn(createSearchHandler(RELEASE_GROUP))
			.mockImplementationOnce(createStatusHandler(503));
		const { artSource } = await startArtSource({ [SEARCH_PATH]: handleSearch });

		expect(await artSource.findCover(ALBUM)).toEqual(COVER_BYTES);
	});

	it('fails when 503 persists', async () => {
		const { artSource } = await startArtSource({ [SEARCH_PATH]: createStatusHandler(503) });

		await expect(artSource.findCover(ALBUM)).rejects.toMatchObject({ code: 'serverError' });
	});

	it('times out when no response arrives', async () => {
		const { artSource } = await startArtSource({ [SEARCH_PATH]: vi.fn() }, 50);

		await expect(artSource.findCover(ALBUM)).rejects.toMatchObject({ code: 'timeout' });
	});

	it.each([SEARCH_PATH, IMAGE_PATH])('refuses an HTML body from %s', async (path) => {
		const { artSource } = await startArtSource({
			[path]: (response) => sendBody(response, 'text/html', '<p>Sign in</p>'),
		});

		await expect(artSource.findCover(ALBUM)).rejects.toMatchObject({ code: 'invalidResponse' });
	});

	it('refuses a result whose id is not an MBID', async () => {
		const { artSource } = await startArtSource({
			[SEARCH_PATH]: createSearchHandler({ ...RELEASE_GROUP, id: 'a/b' }),
		});

		await expect(artSource.findCover(ALBUM)).rejects.toThrow('body fails its schema');
	});
});

describe('on a fake clock', () => {
	afterEach(() => vi.useRealTimers().unstubAllGlobals());

	async function recordRequestTimes(status: number, lookupCount: number) {
		vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
		const requestTimes: number[] = [];
		vi.stubGlobal('fetch', async () => {
			requestTimes.push(Date.now());
			return Response.json({ 'release-groups': [] }, { status });
		});
		const artSource = createArtSource('https://art.test');
		const lookups = Array.from({ length: lookupCount }, () => artSource.findCover(ALBUM));
		await Promise.allSettled([...lookups, vi.advanceTimersByTimeAsync(20_000)]);
		return requestTimes;
	}

	it('sends one request per second', async () => {
		expect(await recordRequestTimes(200, 3)).toEqual([0, 1000, 2000]);
	});

	it('doubles the delay after each 503', async () => {
		expect(await recordRequestTimes(503, 1)).toEqual([0, 2000, 6000, 14_000]);
	});
});
