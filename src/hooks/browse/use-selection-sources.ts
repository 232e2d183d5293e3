import { useMemo } from 'react';

import type { CollectionRef } from '@/src/domain/collection';
import type { SortOrder } from '@/src/domain/settings';
import { useServices } from '@/src/hooks/use-services';

import type { SelectionSource } from './use-selection';

export function useTrackSelectionSource(
	collection: CollectionRef,
	sortOrder?: SortOrder
): SelectionSource {
	const { catalog } = useServices();

	return useMemo(
		() => ({ kind: 'tracks', getAllKeys: () => catalog.getTrackIds(collection, sortOrder) }),
		[catalog, collection, sortOrder]
	);
}

export function useAlbumSelectionSource(sortOrder: SortOrder): SelectionSource {
	const { catalog } = useServices();

	return useMemo(
		() => ({
			kind: 'albums',
			getAllKeys: async () => {
				const range = { offset: 0, limit: await catalog.countGroups('albums') };
				const albums = await catalog.getGroupPage('albums', range, sortOrder);
				return albums.map((album) => album.key);
			},
		}),
		[catalog, sortOrder]
	);
}

export function useSearchSelectionSource(query: string): SelectionSource {
	const { catalog } = useServices();

	return useMemo(
		() => ({ kind: 'tracks', getAllKeys: () => catalog.searchTrackIds(query) }),
		[catalog, query]
	);
}
