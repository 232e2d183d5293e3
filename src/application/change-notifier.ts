import { logError } from '@/src/domain/log-error';

export type ChangeTopic =
	/** Tracks were added, or their tags, path or art changed. */
	| 'tracks'
	/** Tracks were deleted, hidden or shown again, or the active library changed. */
	| 'trackVisibility'
	/** A rating or a play count changed. */
	| 'trackStatistics'
	| 'playlists'
	| 'libraries'
	| 'eqProfiles'
	| 'files';

type ChangeListener = (topics: readonly ChangeTopic[]) => Promise<void> | void;

export interface ChangeNotifier {
	/** Call after the transaction commits. Resolves when every listener has finished. */
	publish(...topics: ChangeTopic[]): Promise<void>;
	/**
	 * Returns a function that removes the listener. The publisher waits for `listener` and may hold
	 * the storage mutex, so a listener must not wait for that mutex or for the network.
	 */
	subscribe(listener: ChangeListener): () => void;
}

export function createChangeNotifier(): ChangeNotifier {
	const listeners = new Set<ChangeListener>();

	return {
		async publish(...topics) {
			await Promise.all([...listeners].map((listener) => callListener(listener, topics)));
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}

/** The change is already committed, so a listener's failure must not reject the publisher. */
async function callListener(
	listener: ChangeListener,
	topics: readonly ChangeTopic[]
): Promise<void> {
	try {
		await listener(topics);
	} catch (error) {
		logError(`Change listener failed for topics ${topics.join(', ')}`, error);
	}
}
