import { describe, expect, it, vi } from 'vitest';

import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import { createLockerTrack } from '@/test/fakes/fake-locker-client';
import { connectLocker, CREDENTIAL } from '@/test/support/locker-fixture';
import { startTestApp } from '@/test/support/test-app';

import { createConnectedFixture, createLockerFixture } from './locker-service-fixture';

describe('connect', () => {
	it('stores no rejected credential', async () => {
		const { locker, server, credentialStore } = await createLockerFixture();
		server.fault = 'rejected';

		await expect(locker.connect(CREDENTIAL)).rejects.toMatchObject({ code: 'rejected' });

		expect(locker.store.getState().status).toBe('failed');
		expect(await credentialStore.loadSession()).toBeNull();
	});

	it('stays disconnected when the credential cannot be stored', async () => {
		const { locker, credentialStore } = await createLockerFixture();
		vi.spyOn(credentialStore, 'saveSession').mockRejectedValue(new Error('Keystore failure'));

		await expect(locker.connect(CREDENTIAL)).rejects.toThrow('Keystore failure');
		await locker.syncTracks();

		expect(locker.store.getState().status).toBe('disconnected');
	});

	it.each([{ username: 'bo' }, { serverUrl: 'https://other.test' }])(
		'gives no user data to the same remote id under %j',
		async (otherAccount) => {
			const { app, getTitles, getTrack, addUserData } = await createConnectedFixture();
			const playlist = await addUserData('Rain');

			await connectLocker(app, otherAccount);

			expect((await getTrack('Rain')).rating).toBe(0);
			expect(await getTitles(playlist)).toEqual([]);
		}
	);

	it("hides the previous account's tracks even when the first sync fails", async () => {
		const { app, server, getTitles } = await createConnectedFixture();
		Object.assign(server, { fault: 'timeout', faultAfterRequestCount: 1 });

		await connectLocker(app, { username: 'bo' });

		expect(await getTitles()).toEqual(['Local']);
	});

	it('restores the user data of an account that returns', async () => {
		const { app, locker, getTitles, getTrack, addUserData } = await createConnectedFixture();
		const playlist = await addUserData('Rain');
		await locker.disconnect();
		await connectLocker(app, { username: 'bo' });

		await connectLocker(app);

		expect((await getTrack('Rain')).rating).toBe(5);
		expect(await getTitles(playlist)).toEqual(['Rain']);
	});
});

describe('a rejected sync', () => {
	async function createRejectedFixture() {
		const fixture = await createConnectedFixture();
		const playlist = await fixture.addUserData('Rain');
		fixture.server.fault = 'rejected';
		await fixture.locker.syncTracks();
		fixture.server.fault = null;
		return { ...fixture, playlist };
	}

	it('sets status failed and hides the cloud tracks', async () => {
		const { locker, getTitles } = await createRejectedFixture();

		expect(locker.store.getState().status).toBe('failed');
		expect(await getTitles()).toEqual(['Local']);
	});

	it('keeps ratings and playlist entries for the next sign-in', async () => {
		const { app, playlist, getTitles, getTrack } = await createRejectedFixture();

		await connectLocker(app, { password: 'new' });

		expect((await getTrack('Rain')).rating).toBe(5);
		expect(await getTitles(playlist)).toEqual(['Rain']);
	});

	it('recovers when a retry is accepted', async () => {
		const { locker, getTitles } = await createRejectedFixture();

		await locker.syncTracks();

		expect(await getTitles()).toEqual(['Local', 'Rain', 'Sun']);
	});

	it('is not retried at launch', async () => {
		const { app } = await createRejectedFixture();

		const { services } = await startTestApp(app.device);

		expect(services.locker.store.getState()).toMatchObject({
			status: 'failed',
			syncProgress: null,
		});
	});
});

describe('disconnect', () => {
	it('hides the cloud tracks', async () => {
		const { locker, getTitles } = await createConnectedFixture();

		await locker.disconnect();

		expect(await getTitles()).toEqual(['Local']);
	});

	it('hides a locker of several batches, which returns at the next sign-in', async () => {
		const tracks = Array.from({ length: 600 }, (_, index) =>
			createLockerTrack(`Track ${index}`)
		);
		const { app, locker } = await createLockerFixture(tracks);
		const countTracks = () => app.services.catalog.countTracks({ kind: 'library' });
		await connectLocker(app);

		await locker.disconnect();
		const disconnectedTrackCount = await countTracks();
		await connectLocker(app);

		expect(disconnectedTrackCount).toBe(1);
		expect(await countTracks()).toBe(601);
	});

	it('cancels a sync that hangs', async () => {
		const { locker, server } = await createConnectedFixture();
		server.fault = 'hang';
		void locker.syncTracks();
		await vi.waitUntil(() => server.requestCount === 1);

		await locker.disconnect();

		expect(locker.store.getState()).toMatchObject({
			status: 'disconnected',
			syncProgress: null,
			syncFailure: null,
		});
	});
});

describe('start', () => {
	it('plays a local track while the launch sync hangs', async () => {
		const { app, server } = await createConnectedFixture();
		server.fault = 'hang';

		const { services, device } = await startTestApp(app.device);
		await services.playback.playCollection(ALL_TRACKS);

		expect(services.locker.store.getState().syncProgress?.phase).toBe('listing');
		expect(device.adapters.audioEngine.state).toMatchObject({
			isPlaying: true,
			currentSource: { metadata: { title: 'Local' } },
		});
	});

	it('hides the cloud tracks that an interrupted disconnect left visible', async () => {
		const { app } = await createConnectedFixture();
		await app.device.adapters.database.runStatement(
			"UPDATE cloud_account SET status = 'disconnected'"
		);

		const { services } = await startTestApp(app.device);

		expect(await services.catalog.countTracks({ kind: 'library' })).toBe(1);
	});

	it('sets status failed when the credential is gone', async () => {
		const { app, credentialStore } = await createConnectedFixture();
		await credentialStore.deleteSession();

		const { services } = await startTestApp(app.device);

		expect(services.locker.store.getState()).toMatchObject({
			status: 'failed',
			identity: null,
		});
	});
});

describe('getStreamUrl', () => {
	it('streams a cloud track through the queue', async () => {
		const { app } = await createConnectedFixture();

		await app.services.playback.playCollection(ALL_TRACKS, { startIndex: 1 });

		expect(app.device.adapters.audioEngine.state.currentSource?.uri).toBe(
			'https://locker.test/stream/Rain'
		);
	});

	it("refuses another account's track", async () => {
		const { app, locker, getTrack } = await createConnectedFixture();
		const { uri } = await getTrack('Rain');

		await connectLocker(app, { username: 'bo' });

		await expect(locker.getStreamUrl(uri)).rejects.toThrow('No locker session exists');
	});
});
