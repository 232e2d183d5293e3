import type { ReactElement } from 'react';

import { TrackList } from '@/src/components/browse/track-list';
import { EmptyLibraryState } from '@/src/components/scan/empty-library-state';
import { ALL_TRACKS } from '@/src/domain/browse/collection-identity';
import { useTrackList } from '@/src/hooks/browse/use-catalog-lists';
import { useSortOrder } from '@/src/hooks/browse/use-sort-order';

import { LIST_TOOLBAR_HEIGHT, ListToolbar, ListToolbarSkeleton } from './list-toolbar';

export function TracksTab(): ReactElement {
	const [sortOrder] = useSortOrder('tracks');
	const tracks = useTrackList(ALL_TRACKS.collection, sortOrder);

	return (
		<>
			{tracks.isLoading && <ListToolbarSkeleton />}
			<TrackList
				testID="library-track-list"
				list={tracks}
				source={ALL_TRACKS}
				sortOrder={sortOrder}
				sectionSource={{ list: 'tracks', sortOrder }}
				header={<ListToolbar list="tracks" itemCount={tracks.itemCount ?? 0} />}
				topInset={LIST_TOOLBAR_HEIGHT}
				emptyState={<EmptyLibraryState />}
			/>
		</>
	);
}
