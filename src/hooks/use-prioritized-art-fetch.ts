import { useEffect } from 'react';

import { useServices } from './use-services';

/** Puts the album first in the art lookup order while the caller is mounted. */
export function usePrioritizedArtFetch(albumKey: string | null): void {
	const { artFetch } = useServices();

	useEffect(
		() => (albumKey === null ? undefined : artFetch.prioritizeAlbum(albumKey)),
		[artFetch, albumKey]
	);
}
