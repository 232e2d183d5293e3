import { LOCKER_TEST_LOGIN } from '@/dev/locker-test-login';
import type { LockerClient } from '@/src/application/ports/locker-client';
import type { LockerCredential } from '@/src/domain/locker/locker-credential';
import { NetworkError, throwIfCancelled } from '@/src/domain/network-error';
import { createFakeLockerClient, createLockerTrack } from '@/test/fakes/fake-locker-client';

import { CANNED_TRACKS, type CannedTrack } from './canned-locker-tracks';
import { getAssetUrl, readAsset } from './preview-assets';
import { previewOptions } from './preview-options';

const LATENCY_MS = 600;
const TIMEOUT_MS = 4000;

export function createCannedLockerClient(): LockerClient {
	const fakeClient = createFakeLockerClient();
	fakeClient.server.tracks = [
		...CANNED_TRACKS.map(({ track }) => track),
		createLockerTrack('Subscription single', { isSubscription: true }),
	];

	return {
		async connect(credential, signal) {
			await simulateRequest(credential, signal);
			return fakeClient.connect(credential);
		},
		async listTracks(session, onPage, signal) {
			await simulateRequest(session, signal);
			await fakeClient.listTracks(session, onPage);
		},
		fetchCover: (_session, coverId) => readAsset(getCannedTrack(coverId).coverAsset),
		getStreamUrl: async (_session, remoteId) =>
			getAssetUrl(getCannedTrack(remoteId).audioAsset),
	};
}

async function simulateRequest(
	{ username, password }: LockerCredential,
	signal?: AbortSignal
): Promise<void> {
	const isTimingOut = previewOptions.locker === 'timeout';
	await new Promise((resolve) => {
		setTimeout(resolve, isTimingOut ? TIMEOUT_MS : LATENCY_MS);
		signal?.addEventListener('abort', resolve);
	});
	throwIfCancelled(signal);
	if (isTimingOut) throw new NetworkError('timeout', 'canned locker');

	const isTestLogin =
		username === LOCKER_TEST_LOGIN.username && password === LOCKER_TEST_LOGIN.password;
	if (!isTestLogin || previewOptions.locker === 'rejecting') {
		throw new NetworkError('rejected', 'canned locker');
	}
}

function getCannedTrack(remoteId: string): CannedTrack {
	const cannedTrack = CANNED_TRACKS.find(({ track }) => track.remoteId === remoteId);
	if (!cannedTrack) throw new Error(`No canned track has remoteId ${remoteId}`);
	return cannedTrack;
}
