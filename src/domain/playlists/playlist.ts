import { z } from 'zod';

import type { CollectionRef, NamedCollection } from '@/src/domain/collection';
import type { TrackSummary } from '@/src/domain/track';

const MAX_PLAYLIST_NAME_LENGTH = 80;

export interface Playlist {
	readonly id: string;
	readonly name: string;
	readonly createdAt: number;
}

export interface PlaylistEntry {
	readonly id: string;
	readonly track: TrackSummary;
}

export interface EntryCounts {
	readonly playableCount: number;
	/** Entries whose track is blacklisted or unavailable. */
	readonly hiddenCount: number;
}

export interface PlaylistAddition {
	readonly playlist: Playlist;
	readonly trackIds: readonly string[];
	/** The elements of `trackIds` that the playlist does not hold yet. */
	readonly newTrackIds: readonly string[];
}

/** Replaces each run of control characters, line breaks included, with a space. */
export function toSingleLine(text: string): string {
	return text.replace(/[\u0000-\u001F]+/g, ' ').trim();
}

/** Counts code points, as SQLite's `length` does. */
export const playlistNameSchema = z
	.string()
	.overwrite(toSingleLine)
	.min(1, 'Enter a name')
	.refine(
		(name) => [...name].length <= MAX_PLAYLIST_NAME_LENGTH,
		`Use ${MAX_PLAYLIST_NAME_LENGTH} characters or fewer`
	);

/** Returns the message to show under the name field, or null when `name` is valid. */
export function getPlaylistNameError(name: string): string | null {
	return playlistNameSchema.safeParse(name).error?.issues[0]?.message ?? null;
}

export function truncatePlaylistName(name: string): string {
	return [...toSingleLine(name)].slice(0, MAX_PLAYLIST_NAME_LENGTH).join('');
}

export function toPlaylistCollection({ id, name }: Playlist): NamedCollection {
	return { collection: { kind: 'playlist', playlistId: id }, name };
}

export function getPlaylistId(collection: CollectionRef): string {
	if (collection.kind === 'playlist') return collection.playlistId;
	throw new TypeError(`Expected collection.kind playlist, received ${collection.kind}`);
}
