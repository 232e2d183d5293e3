import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CollectionRef } from '@/src/domain/collection';
import type { DeletePlan, TrackDeletePlan } from '@/src/domain/files/file-operation';
import { useServices } from '@/src/hooks/use-services';

// A delete plan is neither cached nor refetched, so the user confirms exactly what is deleted.

export function useEntryDeletePlan(paths: readonly string[]): UseQueryResult<DeletePlan> {
	const { files } = useServices();
	return useQuery({
		queryKey: ['entryDeletePlan', paths],
		queryFn: () => files.planEntryDelete(paths),
		gcTime: 0,
	});
}

export function useTrackDeletePlan(collection: CollectionRef): UseQueryResult<TrackDeletePlan> {
	const { files } = useServices();
	return useQuery({
		queryKey: ['trackDeletePlan', collection],
		queryFn: () => files.planTrackDelete(collection),
		gcTime: 0,
	});
}
