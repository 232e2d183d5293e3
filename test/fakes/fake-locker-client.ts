import type { LockerClient } from '@/src/application/ports/locker-client';
import type { LockerTrack } from '@/src/domain/locker/locker-track';
import { NetworkError, throwIfCancelled, type NetworkErrorCode } from '@/src/domain/network-error';

interface FakeLockerServer {
	tracks: readonly LockerTrack[];
	pageSize: number;
	/** `hang` leaves a request pending until it is cancelled. */
	fault: NetworkErrorCode | 'hang' | null;
	/** `fault` applies once `requestCount` exceeds this value. */
	faultAfterRequestCount: number;
	requestCount: number;
	readonly covers: Map<string, Uint8Array>;
}

export interface FakeLockerClient extends LockerClient {
	readonly server: FakeLockerServer;
}

/** Accepts every credential until `server.fault` is set. */
export function createFakeLockerClient(): FakeLockerClient {
	const server: FakeLockerServer = {
		tracks: [],
		pageSize: 500,
		fault: null,
		faultAfterRequestCount: 0,
		requestCount: 0,
		covers: new Map(),
	};

	async function sendRequest(signal?: AbortSignal): Promise<void> {
		throwIfCancelled(signal);
		server.requestCount += 1;
		if (server.fault === null || server.requestCount <= server.faultAfterRequestCount) return;
		if (server.fault !== 'hang') throw new NetworkError(server.fault, 'injected fault');
		await new Promise((resolve) => signal?.addEventListener('abort', resolve));
		throwIfCancelled(signal);
	}

	return {
		server,
		async connect(credential, signal) {
			await sendRequest(signal);
			const accountId = encodeURIComponent(`${credential.username}@${credential.serverUrl}`);
			return { ...credential, accountId, authMethod: 'token' };
		},
		async listTracks(_session, onPage, signal) {
			for (let offset = 0; offset <= server.tracks.length; offset += server.pageSize) {
				await sendRequest(signal);
				await onPage(server.tracks.slice(offset, offset + server.pageSize));
			}
		},
		async fetchCover(_session, coverId, signal) {
			await sendRequest(signal);
			return server.covers.get(coverId) ?? null;
		},
		getStreamUrl: async ({ serverUrl }, remoteId) => `${serverUrl}/stream/${remoteId}`,
	};
}

export function createLockerTrack(
	remoteId: string,
	overrides: Partial<LockerTrack> = {}
): LockerTrack {
	return {
		remoteId,
		albumId: null,
		coverId: null,
		format: 'mp3',
		sizeBytes: 4_000_000,
		isSubscription: false,
		...overrides,
		tags: { title: remoteId, durationMs: 180_000, ...overrides.tags },
	};
}
