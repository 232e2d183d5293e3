import type { CollectionRef } from './collection';

export type BlacklistType = 'artist' | 'album' | 'track';

/** An entry as the Blacklist screen lists it. */
export interface BlacklistEntry {
	readonly id: string;
	readonly type: BlacklistType;
	/** An artist key, an album key or a track id, according to `type`. */
	readonly key: string;
	readonly name: string;
	/** The artist of a track or the album artist of an album. */
	readonly artist: string | null;
	readonly artPath: string | null;
	/** The number of tracks, in any library, that the entry matches. */
	readonly trackCount: number;
}

export interface BlacklistKeys {
	readonly type: BlacklistType;
	readonly keys: readonly string[];
}

/** Returns null for a collection that no entry type describes, and is hidden track by track. */
export function getGroupBlacklistKeys(collection: CollectionRef): BlacklistKeys | null {
	switch (collection.kind) {
		case 'artist':
		case 'albumArtist':
			return { type: 'artist', keys: [collection.artistKey] };
		case 'album':
			return { type: 'album', keys: [collection.albumKey] };
		case 'albums':
			return { type: 'album', keys: collection.albumKeys };
		default:
			return null;
	}
}

/** Returns true when `collection` is one artist, album or track, which is hidden without asking. */
export function isSingleBlacklistItem(collection: CollectionRef): boolean {
	if (collection.kind === 'tracks') return collection.trackIds.length === 1;
	return getGroupBlacklistKeys(collection)?.keys.length === 1;
}
