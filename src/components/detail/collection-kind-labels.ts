import type { CollectionRef } from '@/src/domain/collection';

export const COLLECTION_KIND_LABELS: Readonly<Record<CollectionRef['kind'], string>> = {
	library: 'Library',
	tracks: 'Selection',
	album: 'Album',
	albums: 'Selection',
	artist: 'Artist',
	albumArtist: 'Album artist',
	genre: 'Genre',
	directory: 'Folder',
	playlist: 'Playlist',
	smartPlaylist: 'Smart playlist',
};
