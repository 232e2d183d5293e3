import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { CatalogService } from '@/src/application/services/catalog/catalog-service';
import type { LibraryList } from '@/src/domain/catalog/library-list';
import type { CollectionRef } from '@/src/domain/collection';
import type { Settings } from '@/src/domain/settings';
import { TRACK_TOPICS } from '@/src/hooks/query-client';
import { useServices } from '@/src/hooks/use-services';
import { useSetting } from '@/src/hooks/use-settings';

export type LibraryTabKey = LibraryList | 'playlists';

const FIRST_ITEM_RANGE = { offset: 0, limit: 1 };

async function findDefaultCollection(
	catalog: CatalogService,
	tabKey: LibraryTabKey,
	sortOrders: Settings['sortOrders']
): Promise<CollectionRef | null> {
	if (tabKey === 'playlists') return { kind: 'smartPlaylist', smartRule: 'recentAdded' };

	if (tabKey === 'tracks') {
		const [track] = await catalog.getTrackPage(
			{ kind: 'library' },
			FIRST_ITEM_RANGE,
			sortOrders.tracks
		);
		if (!track) return null;
		const { album } = await catalog.getRelatedCollections({
			kind: 'tracks',
			trackIds: [track.id],
		});
		return album?.collection ?? findDefaultCollection(catalog, 'albums', sortOrders);
	}

	const [group] = await catalog.getGroupPage(tabKey, FIRST_ITEM_RANGE, sortOrders[tabKey]);
	return group?.collection ?? null;
}

/**
 * Returns what the detail pane shows before the user opens anything: the tab's first item, or the
 * album of its first track. The result is undefined while loading, and null when there is none.
 */
export function useDefaultPaneCollection(
	tabKey: LibraryTabKey,
	isEnabled: boolean
): CollectionRef | null | undefined {
	const { catalog } = useServices();
	const sortOrders = useSetting('sortOrders');
	const { data, isError } = useQuery({
		queryKey: ['defaultPaneCollection', tabKey, sortOrders],
		queryFn: () => findDefaultCollection(catalog, tabKey, sortOrders),
		meta: { topics: TRACK_TOPICS },
		placeholderData: keepPreviousData,
		enabled: isEnabled,
		gcTime: 0,
	});

	// The tab's list reads the same rows, and shows the error.
	return isError ? null : data;
}
