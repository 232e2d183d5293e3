import type { ReactElement } from 'react';

import { Artwork, type ArtworkFrameProps } from '@/src/components/ui/artwork';
import { ArtworkMosaic } from '@/src/components/ui/artwork-mosaic';
import type { IconName } from '@/src/components/ui/icon';
import { isArtistCollection } from '@/src/domain/browse/collection-identity';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import type { CollectionRef } from '@/src/domain/collection';

export const COLLECTION_ICONS: Readonly<Record<CollectionRef['kind'], IconName>> = {
	library: 'music-note',
	tracks: 'music-note',
	album: 'album',
	albums: 'album',
	artist: 'account-music',
	albumArtist: 'account-box',
	genre: 'guitar-acoustic',
	directory: 'folder',
	playlist: 'playlist-music',
	smartPlaylist: 'playlist-star',
};

interface CollectionArtworkProps extends Omit<ArtworkFrameProps, 'shape'> {
	readonly summary: Pick<CollectionSummary, 'collection' | 'name' | 'artPaths'>;
}

/** A circle for an artist; otherwise one cover, or a mosaic when there are several. */
export function CollectionArtwork({
	summary,
	radius,
	...frameProps
}: CollectionArtworkProps): ReactElement {
	const { collection, name, artPaths } = summary;
	const artworkProps = { ...frameProps, name, icon: COLLECTION_ICONS[collection.kind] };

	if (isArtistCollection(collection)) {
		return <Artwork {...artworkProps} artPath={artPaths[0] ?? null} shape="circle" />;
	}
	return <ArtworkMosaic {...artworkProps} artPaths={artPaths} radius={radius} />;
}
