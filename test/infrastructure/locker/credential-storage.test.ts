import fs from 'node:fs';
import path from 'node:path';
import { inspect } from 'node:util';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import { createSecureCredentialStore } from '@/src/infrastructure/locker/secure-credential-store';
import { createSubsonicLockerClient } from '@/src/infrastructure/locker/subsonic-locker-client';
import { connectLocker, COVER_BYTES, CREDENTIAL } from '@/test/support/locker-fixture';
import {
	sendBody,
	sendSubsonicError,
	sendSubsonicResult,
	startLoopbackServer,
} from '@/test/support/loopback-server';
import { startTestApp } from '@/test/support/test-app';

const secureValues = vi.hoisted(() => new Map<string, string>());
vi.mock('expo-crypto', () => import('@/test/fakes/node-expo-crypto'));
vi.mock('expo-secure-store', () => ({
	getItemAsync: async (key: string) => secureValues.get(key) ?? null,
	setItemAsync: async (key: string, value: string) => secureValues.set(key, value),
	deleteItemAsync: async (key: string) => secureValues.delete(key),
}));

const TRACKS = [
	{ id: '1', title: 'Rain', coverArt: 'valid', duration: 60 },
	{ id: '2', title: 'Sun', coverArt: 'failing', duration: 60 },
];

afterEach(() => {
	secureValues.clear();
	vi.restoreAllMocks();
});

/** Signs in, syncs with one logged failure, plays a cloud track and saves a backup. */
async function runLockerSession(authMethod: string) {
	const warn = vi.spyOn(console, 'warn').mockReturnValue();
	const { baseUrl, requests } = await startLoopbackServer(
		(response, { search, searchParams }) => {
			if (authMethod === 'password' && searchParams.has('t'))
				return sendSubsonicError(response, 41);
			if (searchParams.get('id') === 'valid')
				return sendBody(response, 'image/jpeg', COVER_BYTES);
			if (searchParams.get('id') === 'failing') return sendSubsonicError(response, 0, search);
			return sendSubsonicResult(response, { searchResult3: { song: TRACKS } });
		}
	);
	const app = await startTestApp(undefined, {
		lockerClient: createSubsonicLockerClient(),
		credentialStore: createSecureCredentialStore(),
	});
	await connectLocker(app, { serverUrl: baseUrl });
	await app.services.playback.playCollection(ALL_TRACKS);
	await app.services.playlists.createPlaylist('Cloud', ALL_TRACKS.collection);
	await app.services.backup.saveBackup();

	const sentSecrets = requests.flatMap(({ url }) =>
		['u', 'p', 's', 't'].flatMap((name) => url.searchParams.getAll(name))
	);
	return { ...app, warn, secrets: [CREDENTIAL.password, ...sentSecrets] };
}

function readAllFiles(directory: string) {
	return fs
		.readdirSync(directory, { recursive: true, encoding: 'utf8' })
		.map((relativePath) => path.join(directory, relativePath))
		.filter((filePath) => fs.statSync(filePath).isFile())
		.map((filePath) => fs.readFileSync(filePath, 'latin1'));
}

describe.each(['token', 'password'])('with %s authentication', (authMethod) => {
	it('keeps the credential in the secure store', async () => {
		await runLockerSession(authMethod);

		expect(await createSecureCredentialStore().loadSession()).toMatchObject({
			password: 'sesame',
			authMethod,
		});
	});

	it('writes no secret to a file, the settings, a backup, the log or the media session', async () => {
		const { device, warn, secrets } = await runLockerSession(authMethod);
		const { stateStorage, filePicker, audioEngine } = device.adapters;

		const outputs = [
			readAllFiles(device.rootDirectory).join(),
			[...stateStorage.values.values()].join(),
			filePicker.savedFiles[0]?.text,
			inspect(warn.mock.calls, { depth: null }),
			JSON.stringify(audioEngine.state.currentSource?.metadata),
		];

		expect(outputs).toEqual(
			['Rain', 'resumePoint', 'Cloud', 'error code 0', 'file://'].map((text) =>
				expect.stringContaining(text)
			)
		);
		expect(
			[...secrets, 'stream.view'].filter((secret) => outputs.join().includes(secret))
		).toEqual([]);
	});
});

it('erases the credential on disconnect', async () => {
	const { services } = await runLockerSession('token');

	await services.locker.disconnect();

	expect(secureValues.size).toBe(0);
});
