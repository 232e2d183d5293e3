import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { updateBuffer } from 'music-metadata';
import { beforeAll, expect, it, vi } from 'vitest';

import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import type { LockerCredential } from '@/src/domain/locker/locker-credential';
import { createSubsonicLockerClient } from '@/src/infrastructure/locker/subsonic-locker-client';
import { connectLocker, COVER_BYTES, listPages } from '@/test/support/locker-fixture';
import { startTestApp } from '@/test/support/test-app';
import { readFixture } from '@/test/support/test-device';

import { startSupysonic } from './supysonic-server';

vi.mock('expo-crypto', () => import('@/test/fakes/node-expo-crypto'));

const TRACK_COUNT = 520;
const SETUP_TIMEOUT_MS = 300_000;

const client = createSubsonicLockerClient();
let credential: LockerCredential;

function createTrackBytes(trackNumber: number) {
	return updateBuffer(readFixture('formats/tone.mp3'), {
		title: `Été ${trackNumber}`,
		artist: 'Moss',
		artists: null,
		albumArtist: 'Various Artists',
		album: 'Low Sun',
	});
}

beforeAll(async () => {
	const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'spindle-supysonic-'));
	const musicDirectory = path.join(dataDirectory, 'music');
	const albumDirectory = path.join(musicDirectory, 'Low Sun');
	fs.mkdirSync(albumDirectory, { recursive: true });
	fs.writeFileSync(path.join(albumDirectory, 'cover.jpg'), COVER_BYTES);
	for (let trackNumber = 1; trackNumber <= TRACK_COUNT; trackNumber += 1) {
		fs.writeFileSync(
			path.join(albumDirectory, `${trackNumber}.mp3`),
			await createTrackBytes(trackNumber)
		);
	}

	const server = await startSupysonic(dataDirectory, musicDirectory);
	credential = server.credential;
	return async () => {
		await server.stopServer();
		fs.rmSync(dataDirectory, { recursive: true });
	};
}, SETUP_TIMEOUT_MS);

async function playFirstCloudTrack() {
	const app = await startTestApp(undefined, { lockerClient: client });
	await connectLocker(app, credential);
	await app.services.playback.playCollection(ALL_TRACKS);
	return app;
}

it('signs in by falling back to the encoded password', async () => {
	expect(await client.connect(credential)).toMatchObject({ authMethod: 'password' });
});

it('gets a wrong password rejected', async () => {
	await expect(client.connect({ ...credential, password: 'wrong' })).rejects.toMatchObject({
		code: 'rejected',
	});
});

it('lists more than one page', async () => {
	const pages = await listPages(client, await client.connect(credential));

	expect(pages.map((page) => page.length)).toEqual([500, 20]);
});

it('syncs tags and art into the library', async () => {
	const { services } = await playFirstCloudTrack();

	expect(services.playback.store.getState().currentTrack).toMatchObject({
		source: 'cloud',
		title: 'Été 1',
		artist: 'Moss',
		albumArtist: 'Various Artists',
		format: 'mp3',
		durationMs: 2000,
		artPath: expect.stringMatching(/^file:/),
	});
});

it('streams the bytes of a track', async () => {
	const { device } = await playFirstCloudTrack();

	const response = await fetch(device.adapters.audioEngine.state.currentSource?.uri ?? '');

	expect(Buffer.from(await response.arrayBuffer())).toEqual(
		Buffer.from(await createTrackBytes(1))
	);
});
