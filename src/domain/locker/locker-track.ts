import {
	createTrackRecord,
	EMPTY_FILE_TAGS,
	NO_ART,
	type TrackRecord,
} from '@/src/domain/scan/track-record';
import type { FileTags } from '@/src/domain/tags/file-tags';

export interface LockerTrack {
	readonly remoteId: string;
	readonly albumId: string | null;
	readonly coverId: string | null;
	/** Lowercase file extension. */
	readonly format: string;
	readonly sizeBytes: number;
	/** True for an item that the user does not own. */
	readonly isSubscription: boolean;
	readonly tags: Partial<FileTags>;
}

/** Two servers may use the same `remoteId`, so the URI includes the account. */
export function getLockerUri(accountId: string, remoteId: string): string {
	return `locker:${accountId}/${encodeURIComponent(remoteId)}`;
}

/** Returns null when `trackUri` does not belong to `accountId`. */
export function getRemoteId(accountId: string, trackUri: string): string | null {
	const prefix = getLockerUri(accountId, '');
	return trackUri.startsWith(prefix) ? decodeURIComponent(trackUri.slice(prefix.length)) : null;
}

export function createCloudTrackRecord(
	uri: string,
	{ tags, format, sizeBytes }: LockerTrack
): TrackRecord {
	return createTrackRecord(
		{ ...EMPTY_FILE_TAGS, ...tags },
		{ ...NO_ART, uri, source: 'cloud', format, sizeBytes, fileModifiedAt: 0 }
	);
}
