import type { CollectionRef } from '@/src/domain/collection';
import { getFileName } from '@/src/domain/path';
import { UNKNOWN_ALBUM, UNKNOWN_ARTIST, UNKNOWN_GENRE } from '@/src/domain/track';

import type { GroupList } from './library-list';

/** A group is a collection of the tracks that share a tag or a directory. */
export type GroupKind = 'album' | 'artist' | 'albumArtist' | 'genre' | 'directory';
export type GroupRef = Extract<CollectionRef, { kind: GroupKind }>;

export const GROUP_KIND_BY_LIST: Readonly<Record<GroupList, GroupKind>> = {
	albums: 'album',
	artists: 'artist',
	albumArtists: 'albumArtist',
	genres: 'genre',
	directories: 'directory',
};

export function createGroupRef(kind: GroupKind, key: string): GroupRef {
	switch (kind) {
		case 'album':
			return { kind, albumKey: key };
		case 'artist':
		case 'albumArtist':
			return { kind, artistKey: key };
		case 'genre':
			return { kind, genreKey: key };
		case 'directory':
			return { kind, path: key };
	}
}

export function getGroupKey(group: GroupRef): string {
	switch (group.kind) {
		case 'album':
			return group.albumKey;
		case 'artist':
		case 'albumArtist':
			return group.artistKey;
		case 'genre':
			return group.genreKey;
		case 'directory':
			return group.path;
	}
}

/** Returns the display name of a group whose tracks share `tagValue`. */
export function getGroupName(group: GroupRef, tagValue: string | null): string {
	switch (group.kind) {
		case 'album':
			return tagValue ?? UNKNOWN_ALBUM;
		case 'artist':
		case 'albumArtist':
			return tagValue ?? UNKNOWN_ARTIST;
		case 'genre':
			return tagValue ?? UNKNOWN_GENRE;
		case 'directory':
			return getFileName(group.path);
	}
}
