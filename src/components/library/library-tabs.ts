import type { IconName } from '@/src/components/ui/icon';
import type { LibraryTabKey } from '@/src/hooks/browse/use-default-pane-collection';

export interface LibraryTab {
	readonly key: LibraryTabKey;
	readonly title: string;
	readonly icon: IconName;
}

export const LIBRARY_TABS: LibraryTab[] = [
	{ key: 'tracks', title: 'Songs', icon: 'music-note' },
	{ key: 'albums', title: 'Albums', icon: 'album' },
	{ key: 'artists', title: 'Artists', icon: 'account-music' },
	{ key: 'albumArtists', title: 'Album artists', icon: 'account-box' },
	{ key: 'playlists', title: 'Playlists', icon: 'playlist-music' },
	{ key: 'genres', title: 'Genres', icon: 'guitar-acoustic' },
	{ key: 'directories', title: 'Folders', icon: 'folder' },
];
