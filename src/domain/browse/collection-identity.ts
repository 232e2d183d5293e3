import type { CollectionRef, NamedCollection } from '@/src/domain/collection';
import type { TrackSummary } from '@/src/domain/track';

export const ALL_TRACKS: NamedCollection = { collection: { kind: 'library' }, name: 'All songs' };

export function toTrackCollection({
	id,
	title,
}: Pick<TrackSummary, 'id' | 'title'>): NamedCollection {
	return { collection: { kind: 'tracks', trackIds: [id] }, name: title };
}

/** Returns the id of the track when `collection` refers to exactly one, else null. */
export function getSingleTrackId(collection: CollectionRef): string | null {
	if (collection.kind !== 'tracks' || collection.trackIds.length !== 1) return null;
	return collection.trackIds[0] ?? null;
}

/** Returns a string that is equal for equal references, whatever their property order. */
export function serializeCollection(collection: CollectionRef): string {
	return JSON.stringify(collection, Object.keys(collection).sort());
}

export function isSameCollection(first: CollectionRef, second: CollectionRef | null): boolean {
	return second !== null && serializeCollection(first) === serializeCollection(second);
}

export function isArtistCollection({ kind }: CollectionRef): boolean {
	return kind === 'artist' || kind === 'albumArtist';
}
