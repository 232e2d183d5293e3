import { QueryClient } from '@tanstack/react-query';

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

export function createQueryClient(): QueryClient {
	// The data is local: it is readable offline and becomes stale only through a published change.
	return new QueryClient({
		defaultOptions: {
			queries: { networkMode: 'always', staleTime: Infinity, retry: false },
			mutations: { networkMode: 'always' },
		},
	});
}

/** Returns a function that ends the subscription. */
export function invalidateQueriesOnChange(
	queryClient: QueryClient,
	changes: ChangeNotifier
): () => void {
	return changes.subscribe((changedTopics) => {
		void queryClient.invalidateQueries({
			predicate: ({ meta }) => changedTopics.some((topic) => meta?.topics.includes(topic)),
		});
	});
}
