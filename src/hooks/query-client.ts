import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { ChangeNotifier, ChangeTopic } from '@/src/application/change-notifier';

declare module '@tanstack/react-query' {
	interface Register {
		/** A query is refetched when a service publishes one of its `topics`. */
		queryMeta: { readonly topics: readonly ChangeTopic[] };
	}
}

/** The topics of any query over tracks. */
export const TRACK_TOPICS: readonly ChangeTopic[] = [
	'tracks',
	'trackVisibility',
	'trackStatistics',
];

/** Marks a mutation that publishes a change for each of many files. */
export const FILE_BATCH_MUTATION_KEY = ['fileBatch'];

export function createQueryClient(): QueryClient {
	// The data is local: it is readable offline and becomes stale only through a published change.
	return new QueryClient({
		defaultOptions: {
			queries: { networkMode: 'always', staleTime: Infinity, retry: false },
			mutations: { networkMode: 'always' },
		},
	});
}

/**
 * Refetches the queries that a change affects. Changes accumulate during a file batch and while
 * the app is in the background, and cause one refetch afterwards. Returns a function that ends
 * the subscription.
 */
export function invalidateQueriesOnChange(
	queryClient: QueryClient,
	changes: ChangeNotifier
): () => void {
	const pendingTopics = new Set<ChangeTopic>();

	function invalidatePendingTopics(): void {
		if (pendingTopics.size === 0 || isRefetchDeferred(queryClient)) return;
		const changedTopics = [...pendingTopics];
		pendingTopics.clear();
		void queryClient.invalidateQueries({
			predicate: ({ meta }) => changedTopics.some((topic) => meta?.topics.includes(topic)),
		});
	}

	const unsubscribeFromChanges = changes.subscribe((topics) => {
		for (const topic of topics) pendingTopics.add(topic);
		invalidatePendingTopics();
	});
	const unsubscribeFromMutations = queryClient
		.getMutationCache()
		.subscribe(invalidatePendingTopics);
	const appStateSubscription = AppState.addEventListener('change', invalidatePendingTopics);

	return () => {
		unsubscribeFromChanges();
		unsubscribeFromMutations();
		appStateSubscription.remove();
	};
}

function isRefetchDeferred(queryClient: QueryClient): boolean {
	return (
		AppState.currentState === 'background' ||
		queryClient.isMutating({ mutationKey: FILE_BATCH_MUTATION_KEY }) > 0
	);
}
