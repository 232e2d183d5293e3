import { useQuery } from '@tanstack/react-query';

import type { SortOrder } from '@/src/domain/settings';
import { useServices } from '@/src/hooks/use-services';

const SAMPLED_ALBUM_RANGE = { offset: 0, limit: 12 };
const NEWEST_FIRST: SortOrder = { field: 'year', isDescending: true };

export interface LibraryOverview {
	readonly trackCount: number;
	readonly albumCount: number;
	readonly artistCount: number;
	/** Covers of the newest albums. */
	readonly artPaths: readonly string[];
	/** True from a change to the tracks until the values above reflect it. */
	readonly isStale: boolean;
}

export function useLibraryOverview(): LibraryOverview | undefined {
	const { catalog } = useServices();
	const { data, isStale } = useQuery({
		queryKey: ['libraryOverview'],
		async queryFn() {
			const albums = await catalog.getGroupPage('albums', SAMPLED_ALBUM_RANGE, NEWEST_FIRST);
			return {
				trackCount: await catalog.countTracks({ kind: 'library' }),
				albumCount: await catalog.countGroups('albums'),
				artistCount: await catalog.countGroups('artists'),
				artPaths: albums.flatMap((album) => album.artPaths),
			};
		},
		meta: { topics: ['tracks', 'trackVisibility'] },
	});
	return data && { ...data, isStale };
}
