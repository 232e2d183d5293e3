export type SmartRule = 'top25' | 'topRated' | 'recentAdded' | 'recentPlayed';

/** Identifies an ordered list of tracks without loading it. Serializable as a route parameter. */
export type CollectionRef =
	| { readonly kind: 'library' }
	| { readonly kind: 'tracks'; readonly trackIds: readonly string[] }
	| { readonly kind: 'album'; readonly albumKey: string }
	| { readonly kind: 'albums'; readonly albumKeys: readonly string[] }
	| { readonly kind: 'artist'; readonly artistKey: string }
	| { readonly kind: 'albumArtist'; readonly artistKey: string }
	| { readonly kind: 'genre'; readonly genreKey: string }
	| { readonly kind: 'directory'; readonly path: string }
	| { readonly kind: 'playlist'; readonly playlistId: string }
	| { readonly kind: 'smartPlaylist'; readonly smartRule: SmartRule };

/** A collection with the name that sheets, dialogs and "Playing from" show. */
export interface NamedCollection {
	readonly collection: CollectionRef;
	readonly name: string;
}
