import { skipToken, useQuery } from '@tanstack/react-query';

import { isSameCollection } from '@/src/domain/browse/collection-identity';
import type { CollectionRef } from '@/src/domain/collection';
import { useServices } from '@/src/hooks/use-services';

/**
 * A tag edit changes an album's key. Once `collection` is missing, this returns the album that now
 * holds its first track, or null when there is none. Until then it returns undefined.
 */
export function useSuccessorAlbum(
	collection: CollectionRef,
	isMissing: boolean
): CollectionRef | null | undefined {
	const { catalog } = useServices();

	// This query has no topics, so it keeps its result after the album is gone.
	const { data: firstTracks } = useQuery({
		queryKey: ['firstAlbumTrack', collection],
		queryFn:
			collection.kind === 'album'
				? () => catalog.getTrackPage(collection, { offset: 0, limit: 1 })
				: skipToken,
		gcTime: 0,
	});
	const trackId = isMissing ? firstTracks?.[0]?.id : undefined;

	const relatedQuery = useQuery({
		queryKey: ['successorAlbum', collection, trackId],
		queryFn: trackId
			? () => catalog.getRelatedCollections({ kind: 'tracks', trackIds: [trackId] })
			: skipToken,
		gcTime: 0,
	});

	if (!isMissing || relatedQuery.isLoading) return undefined;
	const successor = relatedQuery.data?.album?.collection ?? null;
	return isSameCollection(collection, successor) ? undefined : successor;
}
