import type { LockerCredential, LockerSession } from '@/src/domain/locker/locker-credential';
import type { LockerTrack } from '@/src/domain/locker/locker-track';

export type TrackPageHandler = (tracks: readonly LockerTrack[]) => Promise<void>;

/** Read-only access to a locker. A failed request rejects with `NetworkError`. */
export interface LockerClient {
	connect(credential: LockerCredential, signal?: AbortSignal): Promise<LockerSession>;
	/** Awaits `onPage` for each page. The listing is complete only if the call resolves. */
	listTracks(
		session: LockerSession,
		onPage: TrackPageHandler,
		signal?: AbortSignal
	): Promise<void>;
	/** Resolves with an encoded image, or null when the server has none. */
	fetchCover(
		session: LockerSession,
		coverId: string,
		signal?: AbortSignal
	): Promise<Uint8Array | null>;
	/** Makes no request. The URL authenticates its bearer: give it to the audio engine only. */
	getStreamUrl(session: LockerSession, remoteId: string): Promise<string>;
}
