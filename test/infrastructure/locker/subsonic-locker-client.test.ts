import { createHash } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import type { LockerSession } from '@/src/domain/locker/locker-credential';
import { createSubsonicLockerClient } from '@/src/infrastructure/locker/subsonic-locker-client';
import { COVER_BYTES, CREDENTIAL, listPages } from '@/test/support/locker-fixture';
import {
	sendBody,
	sendSubsonicError,
	sendSubsonicResult,
	startLoopbackServer,
	type RequestHandler,
} from '@/test/support/loopback-server';

vi.mock('expo-crypto', () => import('@/test/fakes/node-expo-crypto'));

const client = createSubsonicLockerClient();

async function startLocker(
	handleRequest: RequestHandler = (response) => sendSubsonicResult(response)
) {
	const { baseUrl, requests } = await startLoopbackServer(handleRequest);
	const credential = { ...CREDENTIAL, serverUrl: baseUrl };
	const session: LockerSession = { ...credential, accountId: 'a', authMethod: 'token' };
	const getParameters = (index: number) =>
		Object.fromEntries(requests[index]?.url.searchParams ?? []);
	return { credential, session, requests, getParameters };
}

/** Lists `tracks` from a server that returns at most two in a page. */
async function listTracks(tracks: object[], albums: object[] = []) {
	const { session } = await startLocker((response, { pathname, searchParams }) => {
		if (pathname.includes('getAlbumList2'))
			return sendSubsonicResult(response, { albumList2: { album: albums } });
		const page = tracks.slice(Number(searchParams.get('songOffset'))).slice(0, 2);
		return sendSubsonicResult(response, {
			searchResult3: page.length > 0 ? { song: page } : {},
		});
	});
	return (await listPages(client, session)).flat();
}

describe('connect', () => {
	it('sends a salted token and no password', async () => {
		const { credential, getParameters } = await startLocker();

		await client.connect(credential);

		const { s: salt, ...parameters } = getParameters(0);
		const token = createHash('md5').update(`sesame${salt}`).digest('hex');
		expect(parameters).toEqual({
			u: 'marguerite',
			t: token,
			v: '1.13.0',
			c: 'Spindle',
			f: 'json',
		});
	});

	it.each([10, 30, 41, 42])('falls back to the encoded password after error %i', async (code) => {
		const { credential, getParameters } = await startLocker((response, { searchParams }) =>
			searchParams.has('t') ? sendSubsonicError(response, code) : sendSubsonicResult(response)
		);

		const session = await client.connect({ ...credential, password: 'clé' });

		expect(session.authMethod).toBe('password');
		expect(getParameters(1).p).toBe('enc:636cc3a9');
	});

	it('reports error 40 as a rejection without sending the password', async () => {
		const { credential, requests } = await startLocker((response) =>
			sendSubsonicError(response, 40)
		);

		await expect(client.connect(credential)).rejects.toMatchObject({ code: 'rejected' });
		expect(requests).toHaveLength(1);
	});

	it("keeps the server's message out of its error", async () => {
		const { credential } = await startLocker((response, url) =>
			sendSubsonicError(response, 0, url.search)
		);

		await expect(client.connect(credential)).rejects.toThrow(
			/^Request failed with code serverError: Subsonic error code 0$/
		);
	});

	it.each([
		[200, 'invalidResponse'],
		[401, 'rejected'],
		[404, 'invalidResponse'],
		[502, 'serverError'],
	])('reports an HTML page with status %i as %s', async (status, code) => {
		const { credential } = await startLocker((response) =>
			response.writeHead(status).end('<p>')
		);

		await expect(client.connect(credential)).rejects.toMatchObject({ code });
	});

	it('derives accountId from the server and user, not the password', async () => {
		const { credential } = await startLocker();
		const differences = [
			{},
			{ password: 'new' },
			{ username: 'bo' },
			{ serverUrl: `${credential.serverUrl}/other` },
		];

		const sessions = await Promise.all(
			differences.map((difference) => client.connect({ ...credential, ...difference }))
		);

		const accountIds = sessions.map(({ accountId }) => accountId);
		expect(accountIds.map((accountId) => accountIds.indexOf(accountId))).toEqual([0, 0, 2, 3]);
	});
});

describe('listTracks', () => {
	it('reads pages until the song key is absent', async () => {
		const tracks = await listTracks([1, 2, 3, 4, 5].map((id) => ({ id })));

		expect(tracks.map(({ remoteId }) => remoteId)).toEqual(['1', '2', '3', '4', '5']);
	});

	it('converts a track, with the album artist of its album', async () => {
		const subsonicTrack = {
			id: 's',
			title: 1979,
			artist: 'Moss',
			albumId: 'a',
			coverArt: 'c',
			suffix: 'FLAC',
			duration: 61,
			year: 'n/a',
		};

		const [track] = await listTracks([subsonicTrack], [{ id: 'a', artist: 'Various Artists' }]);

		expect(track).toMatchObject({
			coverId: 'c',
			format: 'flac',
			isSubscription: false,
			tags: {
				title: '1979',
				artists: ['Moss'],
				albumArtist: 'Various Artists',
				durationMs: 61_000,
				year: null,
			},
		});
	});

	it('marks podcasts as subscription items and drops video', async () => {
		const tracks = await listTracks([
			{ id: '1', isVideo: true },
			{ id: '2', type: 'video' },
			{ id: '3', type: 'podcast' },
		]);

		expect(tracks).toMatchObject([{ remoteId: '3', isSubscription: true }]);
	});

	it('lists album by album when the empty search finds nothing', async () => {
		const { session } = await startLocker((response, { searchParams }) =>
			sendSubsonicResult(response, {
				albumList2: { album: [{ id: 'a' }, { id: 'b' }] },
				album: { song: [{ id: `${searchParams.get('id')}-1` }] },
			})
		);

		expect(await listPages(client, session)).toMatchObject([
			[{ remoteId: 'a-1' }],
			[{ remoteId: 'b-1' }],
		]);
	});

	it('refuses a track without an id', async () => {
		await expect(listTracks([{ title: 'Rain' }])).rejects.toMatchObject({
			code: 'invalidResponse',
		});
	});
});

describe('fetchCover', () => {
	it('resolves with the image', async () => {
		const { session } = await startLocker((response) =>
			sendBody(response, 'image/jpeg', COVER_BYTES)
		);

		expect(await client.fetchCover(session, 'c')).toEqual(COVER_BYTES);
	});

	it('resolves with null for error 70', async () => {
		const { session } = await startLocker((response) => sendSubsonicError(response, 70));

		expect(await client.fetchCover(session, 'c')).toBeNull();
	});
});

describe('getStreamUrl', () => {
	it('uses a fresh salt for each URL', async () => {
		const { session } = await startLocker();

		expect(await client.getStreamUrl(session, '1')).not.toBe(
			await client.getStreamUrl(session, '1')
		);
	});

	it('encodes the id', async () => {
		const { session } = await startLocker();

		expect(await client.getStreamUrl(session, 'a/b&c')).toMatch(
			/\/rest\/stream\.view\?.*&id=a%2Fb%26c$/
		);
	});
});
